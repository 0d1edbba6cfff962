import type { CompanyDetail } from '@job-scouting/contract/companies';
import { AnswerButtons } from '@/components/favorites/AnswerButtons';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { companyTexts as texts } from '@/constants/texts/companies';
import { useAnswerFavoriteMutation } from '@/store/api/favorites';

/** A favorite's notice opens the company's page, so it can be answered here too. */
export function FavoritedCard({ company }: { company: CompanyDetail }) {
  const [send, { isLoading }] = useAnswerFavoriteMutation();
  return (
    <Card>
      <Row>
        <Icon name="heart" color="heart" />
        <Text variant="strong">{texts.favoritedTitle}</Text>
      </Row>
      <AnswerButtons
        company={company.name}
        answer={company.answer}
        hidden={company.hidden}
        disabled={isLoading}
        onAnswer={(answer) => send({ companyId: company.id, answer })}
      />
    </Card>
  );
}
