import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';

/** The rest shows the edge of the next card, which says that there is more. */
const CARD_SHARE = 0.85;

interface Props<Item> {
  items: Item[];
  empty: string;
  children: (item: Item) => ReactNode;
}

/** Cards in one line that scrolls sideways to the screen's edges. */
export function Carousel<Item extends { id: string }>({ items, empty, children }: Props<Item>) {
  const line = Math.min(useWindowDimensions().width, CONTENT_WIDTH);
  const wide = useWide();
  if (items.length === 0) return <Text color="secondary">{empty}</Text>;
  // A mouse cannot drag a line sideways.
  if (wide) {
    return (
      <View style={styles.grid}>
        {items.map((item) => (
          <View key={item.id} style={styles.cell}>
            {children(item)}
          </View>
        ))}
      </View>
    );
  }
  const width = items.length === 1 ? line - 2 * SPACE.lg : Math.round(line * CARD_SHARE);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + SPACE.md}
      decelerationRate="fast"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {items.map((item) => (
        <View key={item.id} style={{ width }}>
          {children(item)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the cards' shadows, which a scroll view would cut off.
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg, marginVertical: -SPACE.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { width: '50%', padding: SPACE.md / 2 },
  line: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
