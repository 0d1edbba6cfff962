import type { ListedCompany } from '@job-scouting/contract/companies';
import { LIMITS } from '@job-scouting/contract/limits';
import type { Block } from '@job-scouting/contract/profiles';
import { useState } from 'react';
import { View } from 'react-native';
import { byId, PagedList } from '@/components/data/PagedList';
import { Callout } from '@/components/ui/Callout';
import { pageStyles } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { privacyTexts } from '@/constants/texts/privacy';
import { useDebounced } from '@/hooks/useDebounced';
import { useCompaniesInfiniteQuery } from '@/store/api/companies';
import { useBlocksInfiniteQuery } from '@/store/api/privacy';
import { BlockRow } from './BlockRow';

const renderMatch = (company: ListedCompany) => <BlockRow company={company} blocked={company.blocked} />;
const renderBlock = ({ company }: Block) => <BlockRow company={company} blocked />;
const byCompany = ({ company }: Block) => company.id;

function Matches({ name }: { name: string }) {
  return (
    <PagedList
      query={useCompaniesInfiniteQuery({ q: name })}
      renderItem={renderMatch}
      keyOf={byId}
      empty={{ icon: 'search-outline', title: privacyTexts.noMatchTitle, text: privacyTexts.notRegistered }}
    />
  );
}

function Blocked() {
  return (
    <PagedList
      query={useBlocksInfiniteQuery()}
      renderItem={renderBlock}
      keyOf={byCompany}
      header={<Callout icon="information-circle" text={privacyTexts.notRegistered} />}
      empty={{ icon: 'ban-outline', title: privacyTexts.noBlocksTitle, text: privacyTexts.noBlocks }}
    />
  );
}

export default function BlocksScreen() {
  const [typed, setTyped] = useState('');
  const name = useDebounced(typed.trim());
  return (
    <>
      <View style={[pageStyles.page, { flexGrow: 0, paddingBottom: 0 }]}>
        <Text variant="small">{privacyTexts.blocksLine}</Text>
        <SearchField
          label={privacyTexts.search}
          value={typed}
          maxLength={LIMITS.searchText}
          onChangeText={setTyped}
        />
      </View>
      {name ? <Matches name={name} /> : <Blocked />}
    </>
  );
}
