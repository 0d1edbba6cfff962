import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useContext, type ComponentType } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountPill, shortCount } from '@/components/ui/Badges';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { navigationTexts as texts } from '@/constants/texts/navigation';
import { useDocumentTitle } from '@/hooks/useDocumentTitle';
import { BesideContext } from '@/hooks/useInView';
import { useWide } from '@/hooks/useWide';
import { useCountsQuery } from '@/store/api/account';
import { homeListOf } from '../navigation/listTabs';
import { PanesContext } from '../navigation/PaneNavigator';
import type { TabParams } from '../navigation/routes';
import type { RoleRoutes } from '../navigation/tables';
import { AccountMenu } from './AccountMenu';
import { usePush } from './inbox/usePush';
import { SideRail } from './SideRail';
import { TabFrame } from './TabFrame';
import { useKeptLink } from './useKeptLink';

const Tabs = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 60;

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

/** The tabs of a role's table, with their live badges: at the bottom, or at the side of a wide window. */
export function createRoleTabs({ tabs, menu, useDisplayName }: RoleRoutes) {
  function RoleTabs() {
    usePush();
    useKeptLink();
    const { bottom } = useSafeAreaInsets();
    const counts = useCountsQuery().data;
    const accountMenu = <AccountMenu name={useDisplayName()} entries={menu} />;
    useDocumentTitle(counts?.unreadInbox);
    const wide = useWide();
    const linkedList = homeListOf(useContext(PanesContext).opened?.name);
    return (
      <Tabs.Navigator
        initialRouteName={linkedList && linkedList in tabs ? linkedList : undefined}
        tabBar={wide ? (bar) => <SideRail {...bar} menu={accountMenu} /> : undefined}
        screenLayout={({ route, children }) => (
          <TabFrame name={route.name} headerRight={!wide && accountMenu}>
            {children}
          </TabFrame>
        )}
        screenOptions={{
          headerShown: false,
          tabBarPosition: wide ? 'left' : 'bottom',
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
  }

  // A rail's badges stay in view, and so stay fresh, whatever is open.
  return function TabsInView() {
    return (
      <BesideContext value={useWide()}>
        <RoleTabs />
      </BesideContext>
    );
  };
}

const styles = StyleSheet.create({
  title: { fontSize: 11, maxWidth: '120%' },
  badge: { position: 'absolute', top: 0, left: '55%' },
});
