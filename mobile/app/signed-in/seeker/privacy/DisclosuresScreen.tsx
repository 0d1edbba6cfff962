import type { Disclosure } from '@job-scouting/contract/profiles';
import { PagedList } from '@/components/data/PagedList';
import { Text } from '@/components/ui/Text';
import { privacyTexts } from '@/constants/texts/privacy';
import { useDisclosuresInfiniteQuery } from '@/store/api/privacy';
import { DisclosureCard } from './DisclosureCard';

const renderDisclosure = (disclosure: Disclosure) => <DisclosureCard {...disclosure} />;
const keyOf = ({ company, revealedAt }: Disclosure) => `${company.id} ${revealedAt}`;

export default function DisclosuresScreen() {
  return (
    <PagedList
      query={useDisclosuresInfiniteQuery()}
      renderItem={renderDisclosure}
      keyOf={keyOf}
      header={<Text variant="small">{privacyTexts.disclosuresLine}</Text>}
      footer={<Text variant="caption">{privacyTexts.earlierDetails}</Text>}
      empty={{
        icon: 'lock-closed-outline',
        title: privacyTexts.noDisclosuresTitle,
        text: privacyTexts.noDisclosures,
      }}
    />
  );
}
