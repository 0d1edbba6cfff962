import { StyleSheet, View } from 'react-native';
import type { MyAreaTab, ScreenProps } from '@/app/navigation/routes';
import { pageStyles } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { myAreaTexts } from '@/constants/texts/myArea';
import { SPACE } from '@/constants/theme';
import { useCountsQuery } from '@/store/api/account';
import { BookingList } from './BookingList';
import { FavoritedByList } from './FavoritedByList';
import { ReceivedScouts } from './ReceivedScouts';

const TABS: readonly MyAreaTab[] = ['favorites', 'bookings', 'scouts'];

export default function MyAreaScreen({ route, navigation }: ScreenProps<'MyArea'>) {
  // A link can name a tab that does not exist.
  const tab = TABS.find((id) => id === route.params?.tab) ?? 'favorites';
  const counts = useCountsQuery().data;
  const news = counts && {
    favorites: counts.newFavorites,
    bookings: 0,
    scouts: counts.newScouts + counts.unreadMessages,
  };
  return (
    <View style={styles.screen}>
      <View style={[pageStyles.page, styles.tabs]}>
        <SegmentedTabs
          tabs={TABS.map((id) => ({
            id,
            label: myAreaTexts.tabs[id],
            count: counts?.[id],
            hasNews: !!news?.[id],
          }))}
          value={tab}
          onChange={(id) => navigation.setParams({ tab: id })}
        />
      </View>
      {tab === 'favorites' && <FavoritedByList />}
      {tab === 'bookings' && <BookingList />}
      {tab === 'scouts' && <ReceivedScouts />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, tabs: { flexGrow: 0, paddingBottom: SPACE.xs } });
