import type { Terms } from '@job-scouting/contract/terms';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { termsTexts } from '@/constants/texts/terms';
import { SPACE } from '@/constants/theme';
import { PayLine } from './PayLine';
import { workingTerms } from './workingTerms';

/** What a scout offers, pay first. */
export function TermsCard({ terms }: { terms: Terms | null }) {
  const stated = workingTerms(terms);
  return (
    <Card testID="terms">
      <Text variant="title" role="heading">
        {termsTexts.title}
      </Text>
      <PayLine terms={terms} large />
      {stated.length > 0 && (
        <Row wrap style={{ columnGap: SPACE.lg }}>
          {stated.map(({ icon, text }) => (
            <IconText key={icon} icon={icon}>
              {text}
            </IconText>
          ))}
        </Row>
      )}
    </Card>
  );
}
