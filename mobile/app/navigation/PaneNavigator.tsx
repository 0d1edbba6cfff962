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
import { createContext, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** A native stack. In a wide window the tabs stay in view, and the screens above them get a pane of their own. */
function PaneNavigator(props: NativeStackNavigatorProps) {
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(PaneRouter, props);
  const hasPanes = useWide() && state.routes[0]?.name === 'Tabs';
  // A screen clears its options as it unmounts, so it leaves one stack a render before it joins the other.
  const moving = useDeferredValue(hasPanes) !== hasPanes;
  const opened = hasPanes && !moving ? state.routes[1] : undefined;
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
      {stackOf(opened || moving ? state.routes.slice(0, 1) : state.routes)}
      {opened && (
        <View style={[StyleSheet.absoluteFill, { left: WIDE.rail + (listBeside ? WIDE.list : 0) }]}>
          {stackOf(state.routes.slice(1))}
        </View>
      )}
    </PanesContext>,
  );
}

export const createPaneNavigator = createNavigatorFactory(PaneNavigator) as typeof createNativeStackNavigator;
