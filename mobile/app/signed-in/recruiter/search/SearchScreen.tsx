import type { SeekerResult } from '@job-scouting/contract/search';
import { useState } from 'react';
import { PagedList } from '@/components/data/PagedList';
import { byPublicCode, SeekerRow } from '@/components/seekers/SeekerRow';
import { UnverifiedNote } from '@/components/seekers/UnverifiedNote';
import { ListHeading } from '@/components/ui/Headings';
import { searchTexts } from '@/constants/texts/search';
import { useSeekersInfiniteQuery } from '@/store/api/search';
import { hasFilters, NO_FILTERS, SearchFilters } from './SearchFilters';

const renderResult = (result: SeekerResult) => <SeekerRow {...result} />;

export default function SearchScreen() {
  const [filters, setFilters] = useState(NO_FILTERS);
  return (
    <PagedList
      query={useSeekersInfiniteQuery(filters)}
      renderItem={renderResult}
      keyOf={byPublicCode}
      empty={{ icon: 'people-outline', ...(hasFilters(filters) ? searchTexts.noMatch : searchTexts.nobody) }}
      header={
        <>
          <ListHeading title={searchTexts.title} subtitle={searchTexts.subtitle} />
          <UnverifiedNote />
          <SearchFilters filters={filters} onChange={setFilters} />
        </>
      }
    />
  );
}
