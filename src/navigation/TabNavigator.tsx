import {
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

import { playHaptic } from '@/components/haptics';
import { layoutStyles } from '@/components/layoutStyles';

import { TabBar, type TabName } from './TabBar';

type TabState = TabNavigationState<ParamListBase>;

/** `useScrollToTop` listens for `tabPress`. */
type TabEventMap = { tabPress: { data: undefined; canPreventDefault: true } };

type TabNavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  TabState,
  object,
  TabEventMap,
  unknown
>;

const SCREEN_DETACHED = 0;
const SCREEN_ACTIVE = 2;

/** Mounts a tab on its first visit and then keeps it, with its scroll position and filters. */
export function TabNavigator(props: TabNavigatorProps): ReactElement {
  const { state, navigation, descriptors, NavigationContent } = useNavigationBuilder<
    TabState,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    object,
    TabEventMap
  >(TabRouter, props);
  const selectedKey = state.routes[state.index].key;
  const [visitedKeys, setVisitedKeys] = useState([selectedKey]);
  if (!visitedKeys.includes(selectedKey)) setVisitedKeys([...visitedKeys, selectedKey]);

  function selectTab(index: number): void {
    const { key, name } = state.routes[index];
    playHaptic('selection');
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (key !== selectedKey) navigation.navigate(name);
  }

  return (
    <NavigationContent>
      <ScreenContainer enabled hasTwoStates style={layoutStyles.fill}>
        {state.routes
          .filter(({ key }) => visitedKeys.includes(key))
          .map(({ key }) => (
            <Screen
              key={key}
              enabled
              activityState={key === selectedKey ? SCREEN_ACTIVE : SCREEN_DETACHED}
              style={StyleSheet.absoluteFill}
            >
              {descriptors[key].render()}
            </Screen>
          ))}
      </ScreenContainer>
      <TabBar
        tabNames={state.routeNames as TabName[]}
        selectedIndex={state.index}
        onSelect={selectTab}
      />
    </NavigationContent>
  );
}
