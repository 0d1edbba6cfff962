import type { ComponentType, ReactNode } from 'react';
import { navigationTexts } from '@/constants/texts/navigation';
import { Header } from './Header';
import { createPaneNavigator } from './PaneNavigator';
import type { StackParams } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { subjectOf } from './subject';
import type { ScreenTable } from './tables';

const Stack = createPaneNavigator<StackParams>();

const WITHOUT_HEADER: (keyof StackParams)[] = ['Welcome', 'SignInReturn', 'Tabs'];

/** A stack of a table's screens, starting at its first. A screen can set its own `title` and `headerRight`. */
export function ScreenStack({ screens, headerRight }: { screens: ScreenTable; headerRight?: ReactNode }) {
  return (
    <Stack.Navigator
      // A link can give an open screen another subject, which must not inherit what was typed for the last.
      screenLayout={({ route, children }) => (
        <ScreenBoundary key={subjectOf(route)}>{children}</ScreenBoundary>
      )}
      screenOptions={({ route }) => ({
        title: navigationTexts.titles[route.name],
        headerShown: !WITHOUT_HEADER.includes(route.name),
        header: ({ options, navigation }) => {
          const isFirst = navigation.getState().routes[0]?.key === route.key;
          return (
            <Header
              title={options.title}
              onBack={isFirst ? undefined : () => navigation.goBack()}
              right={options.headerRight ? options.headerRight({}) : isFirst && headerRight}
            />
          );
        },
      })}
    >
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen key={name} name={name as keyof StackParams} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
