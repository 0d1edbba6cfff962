import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountPill, shortCount } from '@/components/ui/Badges';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { navigationTexts as texts } from '@/constants/texts/navigation';
import { useCountsQuery } from '@/store/api/account';
import { Header } from '../navigation/Header';
import type { TabParams } from '../navigation/routes';
import { ScreenBoundary } from '../navigation/ScreenBoundary';
import type { RoleRoutes } from '../navigation/tables';
import { AccountMenu } from './AccountMenu';
import { usePush } from './inbox/usePush';
import { useKeptLink } from './useKeptLink';

const Tabs = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 60;

/** A browser would otherwise let the keyboard reach the controls of a tab that lies behind. */
function WhileFocused({ children, grow }: { children: ReactNode; grow?: boolean }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[grow && { flex: 1 }, hidden && { display: 'none' }]}>{children}</View>;
}

/** The badge lies over the icon but follows the title, so that what is shown and what is spoken agree. */
function TabLabel({ title, news, focused }: { title: string; news: number | undefined; focused: boolean }) {
  return (
    <>
      <Text
        variant="badge"
        color={focused ? 'action' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.badge}>
        <CountPill count={news} />
      </View>
    </>
  );
}

/** The bottom tabs of a role's table, with their live badges. */
export function createRoleTabs({ tabs, menu, useDisplayName }: RoleRoutes) {
  return function RoleTabs() {
    usePush();
    useKeptLink();
    const { bottom } = useSafeAreaInsets();
    const counts = useCountsQuery().data;
    const accountMenu = <AccountMenu name={useDisplayName()} entries={menu} />;
    return (
      <Tabs.Navigator
        screenLayout={({ children }) => (
          <WhileFocused grow>
            <ScreenBoundary>{children}</ScreenBoundary>
          </WhileFocused>
        )}
        screenOptions={{
          header: ({ options }) => (
            <WhileFocused>
              <Header title={options.title} right={accountMenu} />
            </WhileFocused>
          ),
          tabBarLabelPosition: 'below-icon',
          tabBarHideOnKeyboard: Platform.OS === 'android',
          tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2 },
        }}
      >
        {Object.entries(tabs).map(([key, { screen, icon, activeIcon, badge }]) => {
          const name = key as keyof TabParams;
          const title = texts.titles[name];
          const news = counts && badge?.(counts);
          return (
            <Tabs.Screen
              key={name}
              name={name}
              component={screen as ComponentType}
              options={{
                title,
                tabBarLabel: ({ focused }) => <TabLabel title={title} news={news} focused={focused} />,
                tabBarAccessibilityLabel: news ? texts.tabWithNews(title, shortCount(news)) : title,
                tabBarIcon: ({ focused }) => (
                  <Icon
                    name={focused ? activeIcon : icon}
                    size={24}
                    color={focused ? 'action' : 'secondary'}
                  />
                ),
              }}
            />
          );
        })}
      </Tabs.Navigator>
    );
  };
}

const styles = StyleSheet.create({
  title: { fontSize: 11, maxWidth: '120%' },
  badge: { position: 'absolute', top: 0, left: '55%' },
});
