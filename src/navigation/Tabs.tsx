import { createNavigatorFactory, useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import { layoutStyles } from '@/components/layoutStyles';
import { AlbumScreen } from '@/screens/album/AlbumScreen';
import { SeasonScreen } from '@/screens/season/SeasonScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SkyScreen } from '@/screens/sky/SkyScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { durationsMs } from '@/styles/tokens';

import { renderScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';

const Tab = createNavigatorFactory(TabNavigator)();

const UNFOCUSED_OPACITY = 0.4;

function FadeOnFocus({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const opacity = useSharedValue(UNFOCUSED_OPACITY);
  useEffect(() => {
    opacity.set(isFocused ? withTiming(1, { duration: durationsMs.fast }) : UNFOCUSED_OPACITY);
  }, [isFocused, opacity]);
  return <Animated.View style={[layoutStyles.fill, { opacity }]}>{children}</Animated.View>;
}

function renderTabLayout(props: PropsWithChildren): ReactElement {
  return <FadeOnFocus>{renderScreenLayout(props)}</FadeOnFocus>;
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenLayout={renderTabLayout}>
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Sky" getComponent={() => SkyScreen} />
      <Tab.Screen name="Album" getComponent={() => AlbumScreen} />
      <Tab.Screen name="Season" getComponent={() => SeasonScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
