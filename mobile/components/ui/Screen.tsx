import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { PAGE_WIDTH, SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useOnline } from '@/hooks/useOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { makeStyles } from '@/hooks/useTheme';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { Text } from './Text';

interface Props {
  children: ReactNode;
  /** The buttons pinned at the bottom. */
  action?: ReactNode;
  /** For an action that writes nothing, which would otherwise be said to need a connection. */
  worksOffline?: boolean;
  /** Turns on pull to refresh: pass a query's `refetch`. */
  onRefresh?: () => unknown;
  /** For content without a control: it takes the keyboard's focus itself, so that arrow keys scroll it. */
  textOnly?: boolean;
}

/** Room for an input's error or hint below it. */
const INPUT_MARGIN = 2 * SPACE.xxl;

/** The frame of a detail screen or form: it scrolls, and stays clear of the keyboard and the home bar. */
export function Screen({ children, action, worksOffline, onRefresh, textOnly }: Props) {
  const bottom = useBottomInset();
  const [barHeight, setBarHeight] = useState(bottom);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={INPUT_MARGIN + (action ? barHeight - bottom : 0)}
        extraKeyboardSpace={-bottom}
        keyboardShouldPersistTaps="handled"
        tabIndex={textOnly ? 0 : undefined}
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={[pageStyles.page, { paddingBottom: SPACE.xxl + (action ? 0 : bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {action ? (
        // The keyboard covers the room that the bar leaves for the home bar.
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
        >
          <ActionBar worksOffline={worksOffline}>{action}</ActionBar>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/** Pins buttons below a list. `Screen` has one built in. */
export function ActionBar({ children, worksOffline }: Pick<Props, 'children' | 'worksOffline'>) {
  const styles = useStyles();
  const online = useOnline();
  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() }]}>
      <View style={styles.buttons}>
        {!online && !worksOffline && (
          <Text variant="caption" centered>
            {commonTexts.offlineAction}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const column = { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' } as const;

export const pageStyles = StyleSheet.create({
  page: { ...column, flexGrow: 1, padding: SPACE.lg, gap: SPACE.lg },
});

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border, backgroundColor: colors.card },
  buttons: { ...column, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
