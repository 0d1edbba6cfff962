import type { Company } from '@job-scouting/contract/companies';
import { useNavigation } from '@react-navigation/native';
import { CompanyLogo } from '@/components/ui/Avatars';
import { StatusPill } from '@/components/ui/Badges';
import { Card, CardLink, type CardProps } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { companyTexts } from '@/constants/texts/companies';
import { CompanyFacts } from './CompanyFacts';

interface Props extends Pick<CardProps, 'style'> {
  company: Company & { blocked?: boolean };
}

export function CompanyCard({ company, style }: Props) {
  const navigation = useNavigation();
  return (
    <Card style={style} onPress={() => navigation.navigate('Company', { id: company.id })}>
      <Row gap="md">
        <CompanyLogo company={company} />
        <Column grow>
          <Text variant="title" numberOfLines={2}>
            {company.name}
          </Text>
        </Column>
      </Row>
      <CompanyFacts company={company}>
        {company.blocked && <StatusPill icon="ban" tone="danger" label={companyTexts.blockedMark} />}
      </CompanyFacts>
      {company.description ? (
        <Text variant="small" numberOfLines={2}>
          {company.description}
        </Text>
      ) : null}
      <CardLink label={companyTexts.view} />
    </Card>
  );
}
