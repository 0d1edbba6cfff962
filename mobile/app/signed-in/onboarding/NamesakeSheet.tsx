import type { CompanySummary } from '@job-scouting/contract/companies';
import { CompanyFacts } from '@/components/companies/CompanyFacts';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { onboardingTexts } from '@/constants/texts/onboarding';

const texts = onboardingTexts.namesakes;

interface Props {
  companies: CompanySummary[];
  onJoin: () => void;
  onDifferent: () => void;
  onClose: () => void;
}

/** Shows a new recruiter the companies that already have the name they typed. */
export function NamesakeSheet({ companies, onJoin, onDifferent, onClose }: Props) {
  const closeAnd = (next: () => void) => () => {
    onClose();
    next();
  };
  return (
    <Sheet
      visible={companies.length > 0}
      title={texts.title}
      onClose={onClose}
      footer={
        <>
          <Button label={texts.join} onPress={closeAnd(onJoin)} />
          <Button variant="secondary" label={texts.different} onPress={closeAnd(onDifferent)} />
        </>
      }
    >
      <Text>{texts.text}</Text>
      {companies.map((company) => (
        <Card key={company.id}>
          <Row gap="md">
            <CompanyLogo company={company} />
            <Text variant="title" numberOfLines={2}>
              {company.name}
            </Text>
          </Row>
          <CompanyFacts company={company} />
        </Card>
      ))}
    </Sheet>
  );
}
