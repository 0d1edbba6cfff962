import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, WIDE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { HeaderBar } from '../navigation/Header';

/** The tabs of a wide window, under the account's menu. They stay in view whatever is open. */
export function SideRail({ state, descriptors, navigation, menu }: BottomTabBarProps & { menu: ReactNode }) {
  const styles = useStyles();
  const stack = useNavigation();

  function open(screen: string, params: object | undefined) {
    if (stack.isFocused()) navigation.navigate(screen, params);
    // Through the stack, so that an editor with unsaved changes can ask first.
    else stack.dispatch(StackActions.popTo('Tabs', { screen, params }));
  }

  return (
    <View style={styles.rail}>
      <HeaderBar>{menu}</HeaderBar>
      <ScrollView style={styles.edge}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name, params }, index) => {
            const { tabBarIcon, tabBarLabel, tabBarAccessibilityLabel } = descriptors[key]?.options ?? {};
            const look = { focused: index === state.index, color: '' };
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={look.focused}
                aria-label={tabBarAccessibilityLabel}
                onPress={() => open(name, params)}
                style={[styles.tab, look.focused && styles.current]}
              >
                {tabBarIcon?.({ ...look, size: 24 })}
                {typeof tabBarLabel === 'function' &&
                  tabBarLabel({ ...look, position: 'below-icon', children: name })}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: { width: WIDE.rail, backgroundColor: colors.card },
  edge: { borderRightWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  tabs: { gap: SPACE.xs, padding: SPACE.sm },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 10, borderRadius: RADIUS.md },
  current: { backgroundColor: colors.subtle },
}));
