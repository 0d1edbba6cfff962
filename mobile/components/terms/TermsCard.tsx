import type { Terms } from '@job-scouting/contract/terms';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { termsTexts } from '@/constants/texts/terms';
import { SPACE } from '@/constants/theme';
import { formatPay, statesPay } from './formatPay';
import { workingTerms } from './workingTerms';

/** What a scout offers, pay first. */
export function TermsCard({ terms }: { terms: Terms | null }) {
  const stated = workingTerms(terms);
  const hasPay = statesPay(terms);
  return (
    <Card testID="terms">
      <Row gap="md">
        <IconDisc name="cash-outline" tone={hasPay ? 'success' : 'neutral'} square />
        <Column grow style={{ gap: 0 }}>
          <Text variant="caption" role="heading">
            {termsTexts.title}
          </Text>
          <Text variant="strong" color={hasPay ? 'heading' : 'secondary'}>
            {formatPay(terms)}
          </Text>
        </Column>
      </Row>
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
