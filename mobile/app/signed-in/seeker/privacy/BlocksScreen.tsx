import type { Company, ListedCompany } from '@job-scouting/contract/companies';
import { LIMITS } from '@job-scouting/contract/limits';
import type { Block } from '@job-scouting/contract/profiles';
import { useState } from 'react';
import { View } from 'react-native';
import { CompanyFacts } from '@/components/companies/CompanyFacts';
import { byId, PagedList } from '@/components/data/PagedList';
import { Card } from '@/components/ui/Card';
import { pageStyles } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { privacyTexts } from '@/constants/texts/privacy';
import { useDebounced } from '@/hooks/useDebounced';
import { useCompaniesInfiniteQuery } from '@/store/api/companies';
import { useBlocksInfiniteQuery } from '@/store/api/privacy';
import { BlockButton, UnblockButton } from './BlockButtons';
import { CompanyLine } from './CompanyLine';
import { useHideFrom } from './useHideFrom';

function BlockRow({ company, blocked }: { company: Company; blocked: boolean }) {
  return (
    <Card>
      <CompanyLine company={company}>
        {blocked ? <UnblockButton company={company} /> : <BlockButton company={company} />}
      </CompanyLine>
      <CompanyFacts company={company} />
    </Card>
  );
}

const renderMatch = (company: ListedCompany) => <BlockRow company={company} blocked={company.blocked} />;
const renderBlock = ({ company }: Block) => <BlockRow company={company} blocked />;
const byCompany = ({ company }: Block) => company.id;

function Matches({ name }: { name: string }) {
  return (
    <PagedList
      query={useCompaniesInfiniteQuery({ q: name })}
      renderItem={renderMatch}
      keyOf={byId}
      empty={{
        icon: 'search-outline',
        title: privacyTexts.noMatchTitle,
        text: privacyTexts.notRegistered,
        action: useHideFrom(name),
      }}
    />
  );
}

function Blocked() {
  return (
    <PagedList
      query={useBlocksInfiniteQuery()}
      renderItem={renderBlock}
      keyOf={byCompany}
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
