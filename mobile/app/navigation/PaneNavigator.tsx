import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type Route,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import {
  NativeStackView,
  type createNativeStackNavigator,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { createContext, useMemo, useState } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';
import { WIDE } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';

type StackState = StackNavigationState<ParamListBase>;

interface Panes {
  /** In a wide window, the first screen above the tabs. */
  opened?: Route<string>;
  /** Leaves room for the current tab's list. */
  setListBeside?: (beside: boolean) => void;
}

export const PanesContext = createContext<Panes>({});

/** What a tab opens takes the place of what it opened before, so that Back leads to the list and not through it. */
const PaneRouter: typeof StackRouter = (options) => {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const fromTab =
        action.type === 'NAVIGATE' && action.source && !state.routes.some(({ key }) => key === action.source);
      const kept = fromTab ? { ...state, index: 0, routes: state.routes.slice(0, 1) } : state;
      return router.getStateForAction(kept, action, config);
    },
  };
};

/** Android's line between a phone and a tablet, in points. */
const TABLET_SIDE = 600;

function canBeWide(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS === 'web' || Math.min(width, height) >= TABLET_SIDE;
}

/**
 * On a phone, a native stack. Elsewhere the screens above the tabs have a pane, which stands beside the tabs in a wide
 * window and covers them in a narrow one. So resizing a window or turning a tablet remounts no screen.
 */
function PaneNavigator(props: NativeStackNavigatorProps) {
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(PaneRouter, props);
  const wide = useWide();
  const [usesPane] = useState(canBeWide);
  const hasPane = usesPane && state.routes[0]?.name === 'Tabs' && state.routes.length > 1;
  const opened = hasPane && wide ? state.routes[1] : undefined;
  const covered = hasPane && !wide;
  const [listBeside, setListBeside] = useState(false);
  const panes = useMemo(() => ({ opened, setListBeside }), [opened]);

  const stackOf = (routes: StackState['routes']) => (
    <NativeStackView
      {...{ describe, descriptors, navigation }}
      state={{ ...state, routes, index: routes.length - 1 }}
    />
  );
  return render(
    <PanesContext value={panes}>
      <View aria-hidden={covered} style={[styles.fill, covered && Platform.OS === 'web' && styles.hidden]}>
        {stackOf(hasPane ? state.routes.slice(0, 1) : state.routes)}
      </View>
      {hasPane && (
        <View style={[StyleSheet.absoluteFill, wide && { left: WIDE.rail + (listBeside ? WIDE.list : 0) }]}>
          {stackOf(state.routes.slice(1))}
        </View>
      )}
    </PanesContext>,
  );
}

export const createPaneNavigator = createNavigatorFactory(PaneNavigator) as typeof createNativeStackNavigator;

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
