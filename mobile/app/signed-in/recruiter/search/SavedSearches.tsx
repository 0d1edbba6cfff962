import type { SavedSearch } from '@job-scouting/contract/search';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SectionTitle } from '@/components/ui/Headings';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { searchTexts as texts } from '@/constants/texts/search';
import { useSavedSearchesQuery } from '@/store/api/search';

const SHOWN_AT_FIRST = 3;

export function SavedSearchRow({ search, onPress }: { search: SavedSearch; onPress: () => void }) {
  const { name, newCount } = search;
  return (
    <SettingsRow
      icon={newCount > 0 ? 'bookmark' : 'bookmark-outline'}
      tone={newCount > 0 ? 'success' : 'neutral'}
      title={name}
      subtitle={newCount > 0 ? texts.newMatches(newCount) : texts.noNewMatches}
      onPress={onPress}
    />
  );
}

/** For the Dashboard: the saved searches, those with the most new matches first. */
export function SavedSearches() {
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const searches = [...(useSavedSearchesQuery().data?.items ?? [])].sort((a, b) => b.newCount - a.newCount);
  if (searches.length === 0) return null;
  const shown = showsAll ? searches : searches.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <SectionTitle
        title={texts.savedSearches}
        onSeeAll={shown.length < searches.length ? () => setShowsAll(true) : undefined}
      />
      <SettingsGroup>
        {shown.map((search) => (
          <SavedSearchRow
            key={search.id}
            search={search}
            onPress={() => navigation.navigate('Tabs', { screen: 'Search', params: { saved: search.id } })}
          />
        ))}
      </SettingsGroup>
    </>
  );
}
