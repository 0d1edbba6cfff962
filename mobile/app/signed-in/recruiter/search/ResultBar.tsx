import { canRank, orderOf } from '@job-scouting/contract/search-criteria';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { searchTexts as texts } from '@/constants/texts/search';
import { SPACE } from '@/constants/theme';
import type { FilterProps } from './filters';
import { LeaveOutSheet } from './LeaveOutSheet';

/** How many were found, who is left out, and the order. */
export function ResultBar(props: FilterProps) {
  const { criteria, count, onChange } = props;
  const [leavingOut, setLeavingOut] = useState(false);
  const order = orderOf(criteria);
  const other = order === 'match' ? 'newest' : 'match';
  return (
    <Row spread wrap style={{ gap: 0 }}>
      <Text variant="label" color="heading" aria-live="polite">
        {count ? texts.count(count.people, count.capped) : ''}
      </Text>
      <Row wrap style={{ gap: 0, flexShrink: 1, marginRight: -SPACE.sm }}>
        {canRank(criteria) && (
          <Button
            compact
            variant="link"
            icon="swap-vertical"
            label={texts.orders[order]}
            aria-label={texts.sort(texts.orders[order], texts.orders[other])}
            onPress={() => onChange({ ...criteria, sort: other })}
          />
        )}
        <Button compact variant="link" label={texts.chooseLeftOut} onPress={() => setLeavingOut(true)} />
      </Row>
      {leavingOut && <LeaveOutSheet {...props} onClose={() => setLeavingOut(false)} />}
    </Row>
  );
}
