import { LIMITS } from '@job-scouting/contract/limits';
import { withoutUnset } from '@job-scouting/contract/search-criteria';
import { useEffect } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { PagedList } from '@/components/data/PagedList';
import { byPublicCode } from '@/components/seekers/SeekerRow';
import { UnverifiedNote } from '@/components/seekers/UnverifiedNote';
import { Column, Row } from '@/components/ui/Layout';
import { SearchField } from '@/components/ui/SearchField';
import { ownCompanyTexts } from '@/constants/texts/ownCompany';
import { searchTexts } from '@/constants/texts/search';
import { SPACE } from '@/constants/theme';
import { useEditedRows } from '@/hooks/useEditedRows';
import { useUser } from '@/hooks/useUser';
import {
  useMarkSearchSeenMutation,
  useSavedSearchesQuery,
  useSeekersInfiniteQuery,
} from '@/store/api/search';
import { AreaSuggestion } from './AreaSuggestion';
import { FilterChips } from './FilterChips';
import { PassListener } from './passing';
import { ResultBar } from './ResultBar';
import { ResultRow, type Result } from './ResultRow';
import { SavedSearchesButton } from './SavedSearchesButton';
import { SearchFilters } from './SearchFilters';
import { useCriteria } from './useCriteria';

const renderResult = (result: Result) => <ResultRow {...result} />;

/** The saved search that the Dashboard or the sheet has just asked for, which counts as seen from here on. */
function useOpenedSearch({ route, navigation }: ScreenProps<'Search'>) {
  const wanted = route.params?.saved;
  const opened = useSavedSearchesQuery(undefined, { skip: !wanted }).data?.items.find(
    ({ id }) => id === wanted,
  );
  const [markSeen] = useMarkSearchSeenMutation();
  useEffect(() => {
    if (!opened) return;
    void markSeen(opened.id);
    navigation.setParams({ saved: undefined });
  }, [markSeen, navigation, opened]);
  return opened;
}

/** Talent search: keywords, filters, the count and the cards. */
export default function SearchScreen(props: ScreenProps<'Search'>) {
  const { criteria, setCriteria, typed, setTyped, replace } = useCriteria(useOpenedSearch(props));
  const suspended = useUser()?.suspended;
  const asked = withoutUnset(criteria);
  const isNarrowed = Object.keys(asked).some((name) => name !== 'sort');
  const listed = useSeekersInfiniteQuery(asked);
  const { query, edit } = useEditedRows<Result, typeof listed>(listed, byPublicCode);

  const pages = listed.currentData?.pages ?? [];
  const { total, totalCapped } = pages[0] ?? {};
  const justPassed = pages.flatMap(({ items }) => items).filter(({ passed }) => passed).length;
  const count =
    total === undefined
      ? undefined
      : { people: totalCapped ? total : total - justPassed, capped: totalCapped };

  return (
    <PassListener value={edit}>
      <PagedList
        query={query}
        renderItem={renderResult}
        keyOf={byPublicCode}
        empty={{
          icon: 'people-outline',
          ...(isNarrowed
            ? { ...searchTexts.noMatch, action: { label: searchTexts.startOver, onPress: () => replace({}) } }
            : searchTexts.nobody),
          ...(suspended && {
            title: ownCompanyTexts.suspendedTitle,
            text: ownCompanyTexts.suspended,
            action: undefined,
          }),
        }}
        header={
          <Column gap="xs" style={{ marginBottom: -SPACE.md }}>
            <Row>
              <Column grow>
                <SearchField
                  label={searchTexts.keywords}
                  value={typed}
                  maxLength={LIMITS.searchText}
                  onChangeText={setTyped}
                />
              </Column>
              <SavedSearchesButton
                criteria={isNarrowed ? criteria : undefined}
                onOpen={({ id }) => props.navigation.setParams({ saved: id })}
              />
            </Row>
            <Column style={{ gap: 2 }}>
              <SearchFilters criteria={criteria} count={count} onChange={setCriteria} />
              <FilterChips criteria={criteria} onChange={setCriteria} />
              <AreaSuggestion criteria={criteria} onChange={replace} />
              <UnverifiedNote />
              <ResultBar criteria={criteria} count={count} onChange={setCriteria} />
            </Column>
          </Column>
        }
      />
    </PassListener>
  );
}
