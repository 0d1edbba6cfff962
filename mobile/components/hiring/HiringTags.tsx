import type { Hiring } from '@job-scouting/contract/hiring';
import { Tag } from '@/components/ui/Badges';
import { Row } from '@/components/ui/Layout';
import { hiringTexts as texts } from '@/constants/texts/hiring';
import { ownerLabel } from './labels';

export function HiringTags({ hiring: { stage, ownerName } }: { hiring: Hiring }) {
  return (
    <Row wrap gap="xs">
      <Tag icon="flag-outline" label={texts.stages[stage]} />
      <Tag icon="person-outline" label={ownerLabel(ownerName)} />
    </Row>
  );
}
