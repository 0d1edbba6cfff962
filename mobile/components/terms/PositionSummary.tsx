import type { ListedPosition } from '@job-scouting/contract/positions';
import { Tag } from '@/components/ui/Badges';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { PayLine } from './PayLine';
import { workingTerms } from './workingTerms';

/** A position's title, pay and other terms, to lie inside a card. */
export function PositionSummary({ position: { title, terms } }: { position: Omit<ListedPosition, 'id'> }) {
  const stated = workingTerms(terms);
  return (
    <Column>
      <Text variant="strong">{title}</Text>
      <PayLine terms={terms} />
      {stated.length > 0 && (
        <Row wrap>
          {stated.map(({ icon, text }) => (
            <Tag key={icon} icon={icon} label={text} />
          ))}
        </Row>
      )}
    </Column>
  );
}
