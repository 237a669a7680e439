import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/layoutStyles';
import { useTheme } from '@/hooks/useTheme';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorBoundary } from '@/screens/recovery/ErrorBoundary';
import { SaveFailureBanner } from '@/screens/recovery/SaveFailureBanner';
import { StorageRecoveryScreen } from '@/screens/recovery/StorageRecoveryScreen';
import { PresentationProvider } from '@/state/PresentationProvider';
import { RuntimeContext } from '@/state/RuntimeContext';
import { useDailyJobTriggers } from '@/state/useDailyJobTriggers';
import { useIsStorageLoaded, useLoadFailure } from '@/state/useStorageStatus';
import type { Runtime } from '@/usecases/runtime';

const FONTS = { Roboto_400Regular, Roboto_500Medium, Roboto_700Bold, ...Ionicons.font };

function AppContent({ areFontsSettled }: { areFontsSettled: boolean }): ReactElement | null {
  const { colors, isDark } = useTheme();
  const isStorageLoaded = useIsStorageLoaded();
  const loadFailure = useLoadFailure();
  const isReady = areFontsSettled && (isStorageLoaded || loadFailure !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <View role="main" style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorBoundary>
        {loadFailure ? <StorageRecoveryScreen failure={loadFailure} /> : <RootNavigator />}
      </ErrorBoundary>
      <SaveFailureBanner />
    </View>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  // Without initial metrics `SafeAreaProvider` delays its children, so the fonts load from here.
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  useDailyJobTriggers(runtime);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <PresentationProvider>
            <AppContent areFontsSettled={areFontsLoaded || fontError !== null} />
          </PresentationProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
