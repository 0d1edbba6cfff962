import { FUNNEL_STEPS } from '@job-scouting/contract/hiring';
import { useState } from 'react';
import { BarList } from '@/components/charts/BarList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Headings';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { candidateTexts } from '@/constants/texts/candidates';
import { scoutTexts } from '@/constants/texts/scouts';
import { useFunnelQuery } from '@/store/api/hiring';

const { funnel: texts } = candidateTexts;
const SHOWN_AT_FIRST = 3;

/** How far the scouts for each position got, and why people declined. */
export function HiringFunnel() {
  const { positions = [], declines = [] } = useFunnelQuery().data ?? {};
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (positions.length === 0) return null;
  return (
    <Column gap="md">
      <SectionTitle title={texts.title} />
      {positions.slice(0, shown).map(({ position, steps }) => (
        <Card key={position} testID="funnel">
          <Text variant="strong">{position}</Text>
          <BarList rows={FUNNEL_STEPS.map((step) => ({ label: texts.steps[step], value: steps[step] }))} />
        </Card>
      ))}
      {positions.length > shown && (
        <Button variant="link" label={texts.showAll(positions.length)} onPress={() => setShown(Infinity)} />
      )}
      {declines.length > 0 && (
        <Card testID="declines">
          <Text variant="strong">{texts.declines}</Text>
          <BarList
            rows={declines.map(({ reason, count }) => ({
              label: reason ? scoutTexts.declineReasons[reason] : texts.noReason,
              value: count,
              color: 'secondary',
            }))}
          />
        </Card>
      )}
    </Column>
  );
}
