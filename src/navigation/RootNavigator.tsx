import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { useTheme } from '@/hooks/useTheme';
import { CardDetailScreen } from '@/screens/cardDetail/CardDetailScreen';
import { CreditsScreen } from '@/screens/credits/CreditsScreen';
import { EventDetailScreen } from '@/screens/eventDetail/EventDetailScreen';
import { ExplainerScreen } from '@/screens/explainer/ExplainerScreen';
import { FactScreen } from '@/screens/fact/FactScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PackScreen } from '@/screens/pack/PackScreen';
import { PlaceSearchScreen } from '@/screens/placeSearch/PlaceSearchScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { TonightScreen } from '@/screens/tonight/TonightScreen';
import { useRuntime } from '@/state/RuntimeContext';
import { useOptionalPlace } from '@/state/usePlace';
import { useSettings } from '@/state/useSettings';

import { createLinkingOptions } from './linking';
import type { RootStackParamList } from './routes';
import { renderScreenLayout } from './ScreenLayout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 the back swipe starts anywhere, which would capture a screen's horizontal drags. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

/** With inline requires, `getComponent` defers a screen's modules until the screen is opened. */
export function RootNavigator(): ReactElement {
  const { notifier } = useRuntime().services;
  const { colors, isDark } = useTheme();
  const { isReducedMotion } = useDisplay();
  const hasPlace = useOptionalPlace() !== null;
  const isOnboarded = useSettings().onboarded && hasPlace;
  const linking = useMemo(() => createLinkingOptions(notifier), [notifier]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animation: isReducedMotion ? 'fade' : 'default' }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => Tabs} />
            <Stack.Screen
              name="Pack"
              getComponent={() => PackScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen
              name="CardDetail"
              getComponent={() => CardDetailScreen}
              options={{ animation: 'fade', ...EDGE_SWIPE_ONLY }}
            />
            <Stack.Screen name="Fact" getComponent={() => FactScreen} />
            <Stack.Screen name="Explainer" getComponent={() => ExplainerScreen} />
            <Stack.Screen name="EventDetail" getComponent={() => EventDetailScreen} />
            <Stack.Screen
              name="Tonight"
              getComponent={() => TonightScreen}
              options={EDGE_SWIPE_ONLY}
            />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
        <Stack.Screen
          name="PlaceSearch"
          navigationKey={isOnboarded ? 'main' : 'onboarding'}
          getComponent={() => PlaceSearchScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
