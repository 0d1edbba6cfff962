import type { Company } from '@job-scouting/contract/companies';
import { LIMITS } from '@job-scouting/contract/limits';
import { useState } from 'react';
import { CompanyCard } from '@/components/companies/CompanyCard';
import { byId, PagedList } from '@/components/data/PagedList';
import { FilterSelect } from '@/components/form/FilterSelect';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { ListHeading } from '@/components/ui/Headings';
import { PillRow } from '@/components/ui/Pills';
import { SearchField } from '@/components/ui/SearchField';
import { companyTexts as texts } from '@/constants/texts/companies';
import { useCatalog } from '@/hooks/useCatalog';
import { useDebounced } from '@/hooks/useDebounced';
import { useCompaniesInfiniteQuery } from '@/store/api/companies';

const renderCompany = (company: Company) => <CompanyCard company={company} />;
const NONE_YET: EmptyStateProps = { icon: 'business-outline', title: texts.emptyTitle, text: texts.empty };

export default function CompaniesScreen() {
  const { industries, areas } = useCatalog();
  const [name, setName] = useState('');
  const [industry, setIndustry] = useState<string>();
  const [area, setArea] = useState<string>();
  const q = useDebounced(name.trim()) || undefined;
  const query = useCompaniesInfiniteQuery({ q, industry, area });

  const clear = () => {
    setName('');
    setIndustry(undefined);
    setArea(undefined);
  };
  const noMatch: EmptyStateProps = {
    icon: 'search-outline',
    title: texts.noMatchTitle,
    text: texts.noMatch,
    action: { label: texts.clear, variant: 'secondary', onPress: clear },
  };
  return (
    <PagedList
      query={query}
      renderItem={renderCompany}
      keyOf={byId}
      empty={q || industry || area ? noMatch : NONE_YET}
      header={
        <>
          <ListHeading title={texts.title} subtitle={texts.subtitle} />
          <SearchField
            label={texts.search}
            value={name}
            onChangeText={setName}
            maxLength={LIMITS.searchText}
          />
          <PillRow>
            <FilterSelect
              label={texts.industry}
              options={industries}
              value={industry}
              onChange={setIndustry}
            />
            <FilterSelect label={texts.area} options={areas} value={area} onChange={setArea} />
          </PillRow>
        </>
      }
    />
  );
}
