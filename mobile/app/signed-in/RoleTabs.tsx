import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shortCount } from '@/components/ui/Badges';
import { Icon } from '@/components/ui/Icon';
import { navigationTexts as texts } from '@/constants/texts/navigation';
import { useTheme } from '@/hooks/useTheme';
import { useCountsQuery } from '@/store/api/account';
import { Header } from '../navigation/Header';
import type { TabParams } from '../navigation/routes';
import { ScreenBoundary } from '../navigation/ScreenBoundary';
import type { RoleRoutes } from '../navigation/tables';
import { AccountMenu } from './AccountMenu';
import { usePush } from './inbox/usePush';

const Tabs = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 60;

/** A browser would otherwise let the keyboard reach the controls of a tab that lies behind. */
function WhileFocused({ children, grow }: { children: ReactNode; grow?: boolean }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[grow && { flex: 1 }, hidden && { display: 'none' }]}>{children}</View>;
}

/** The bottom tabs of a role's table, with their live badges. */
export function createRoleTabs({ tabs, menu, useDisplayName }: RoleRoutes) {
  return function RoleTabs() {
    usePush();
    const colors = useTheme();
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
          tabBarInactiveTintColor: colors.secondary,
          tabBarLabelPosition: 'below-icon',
          tabBarHideOnKeyboard: Platform.OS === 'android',
          tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2 },
          tabBarLabelStyle: {
            fontFamily: 'System',
            fontSize: 11,
            lineHeight: 16,
            fontWeight: '600',
            marginHorizontal: -5,
          },
          tabBarBadgeStyle: { fontFamily: 'System', color: colors.onAction, fontSize: 11, fontWeight: '700' },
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
                tabBarBadge: news ? shortCount(news) : undefined,
                tabBarAccessibilityLabel: news ? texts.tabWithNews(title, news) : title,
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
