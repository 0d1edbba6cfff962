import { NO_CRITERIA } from '@job-scouting/contract/search-criteria';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Chip, PillRow } from '@/components/ui/Pills';
import { searchTexts } from '@/constants/texts/search';
import { useWide } from '@/hooks/useWide';
import { useChosenFilters, type FilterProps } from './filters';

/** On a phone they keep to one line, to leave the screen to the cards. A mouse cannot swipe, so there they wrap. */
export function FilterChips({ criteria, onChange }: FilterProps) {
  const filters = useChosenFilters(criteria);
  const wide = useWide();
  if (filters.length === 0) return null;
  const chips = (
    <>
      {filters.map(({ key, label, without }) => (
        <Chip key={key} label={label} onRemove={() => onChange(without)} />
      ))}
      <Button
        compact
        variant="link"
        label={searchTexts.clear}
        onPress={() => onChange({ ...NO_CRITERIA, q: criteria.q })}
      />
    </>
  );
  return wide ? (
    <Row wrap style={{ rowGap: 0 }}>
      {chips}
    </Row>
  ) : (
    <PillRow>{chips}</PillRow>
  );
}
