import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SectionTitle } from '@/components/ui/Headings';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { searchTexts as texts } from '@/constants/texts/search';
import { useSavedSearchesQuery } from '@/store/api/search';

const SHOWN_AT_FIRST = 3;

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
        {shown.map(({ id, name, newCount }) => (
          <SettingsRow
            key={id}
            icon={newCount > 0 ? 'bookmark' : 'bookmark-outline'}
            tone={newCount > 0 ? 'success' : 'neutral'}
            title={name}
            subtitle={texts.newMatches(newCount)}
            onPress={() => navigation.navigate('Tabs', { screen: 'Search', params: { saved: id } })}
          />
        ))}
      </SettingsGroup>
    </>
  );
}
