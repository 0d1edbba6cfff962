import type { Disclosure } from '@job-scouting/contract/profiles';
import { useNavigation } from '@react-navigation/native';
import { PagedList } from '@/components/data/PagedList';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Text } from '@/components/ui/Text';
import { privacyTexts } from '@/constants/texts/privacy';
import { useDisclosuresInfiniteQuery } from '@/store/api/privacy';
import { formatDate } from '@/utils/dates';
import { CompanyLine } from './CompanyLine';

function DisclosureCard({ company, revealedAt, revokedAt }: Disclosure) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Company', { id: company.id })}>
      <CompanyLine company={company} />
      <IconText icon="lock-open-outline">{privacyTexts.revealed(formatDate(revealedAt))}</IconText>
      {revokedAt ? (
        <IconText icon="ban-outline">{privacyTexts.revoked(formatDate(revokedAt))}</IconText>
      ) : null}
    </Card>
  );
}

const renderDisclosure = (disclosure: Disclosure) => <DisclosureCard {...disclosure} />;
const keyOf = ({ company, revealedAt }: Disclosure) => `${company.id} ${revealedAt}`;

export default function DisclosuresScreen() {
  return (
    <PagedList
      query={useDisclosuresInfiniteQuery()}
      renderItem={renderDisclosure}
      keyOf={keyOf}
      header={
        <>
          <Text variant="small">{privacyTexts.disclosuresLine}</Text>
          <Text variant="caption">{privacyTexts.earlierDetails}</Text>
        </>
      }
      empty={{
        icon: 'lock-closed-outline',
        title: privacyTexts.noDisclosuresTitle,
        text: privacyTexts.noDisclosures,
      }}
    />
  );
}
