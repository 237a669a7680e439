import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import {
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { layoutStyles } from '@/components/layoutStyles';
import { NightBackdrop } from '@/components/NightBackdrop';
import { PrivacyIllustration } from '@/components/PrivacyIllustration';
import { Surface } from '@/components/Surface';
import { clamp } from '@/domain/numeric';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';
import { KidsModeRow } from '@/screens/settings/KidsModeRow';
import { useDeviceLocation } from '@/state/useDeviceLocation';
import { spacing } from '@/styles/tokens';

import { CardsIllustration, ForecastIllustration } from './illustrations';
import { OnboardingPane } from './OnboardingPane';
import { PageIndicator } from './PageIndicator';

const PANES = [
  { id: 'forecast', Illustration: ForecastIllustration },
  { id: 'cards', Illustration: CardsIllustration },
  { id: 'privacy', Illustration: PrivacyIllustration },
] as const;

/** The combined height of the buttons, the padding and the safe area insets. */
const CONTROLS_HEIGHT = 240;
/** The height of a pane's texts at the default text size. */
const TEXT_HEIGHT = 200;
const MIN_ILLUSTRATION_SIZE = 110;
const MAX_ILLUSTRATION_SIZE = 460;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useLocalizer();
  const { width, height } = useWindowDimensions();
  const { fontScale, isReducedMotion } = useDisplay();
  const { status, followDevice } = useDeviceLocation();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  useAnnouncement(t(`onboarding.${PANES[pageIndex].id}.title`));

  const freeHeight = height - CONTROLS_HEIGHT - TEXT_HEIGHT * fontScale;
  const illustrationSize = clamp(
    Math.min(width * 0.82, freeHeight),
    MIN_ILLUSTRATION_SIZE,
    MAX_ILLUSTRATION_SIZE,
  );

  const showPage = useCallback(
    (index: number) => {
      pagerRef.current?.scrollTo({ x: index * width, animated: !isReducedMotion });
      // An animated scroll updates the index through its scroll events.
      if (isReducedMotion) setPageIndex(index);
    },
    [isReducedMotion, width],
  );

  useFocusEffect(
    useCallback(() => {
      if (pageIndex === 0 || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        showPage(pageIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [pageIndex, showPage]),
  );

  function updatePageIndex(offsetX: number): void {
    setPageIndex(clamp(Math.round(offsetX / width), 0, PANES.length - 1));
  }

  async function requestLocation(): Promise<void> {
    const result = await followDevice();
    if (result === 'denied' || result === 'unavailable') {
      navigation.navigate('PlaceSearch', { locationFailure: result });
    }
  }

  return (
    <NightBackdrop>
      <SafeAreaView style={layoutStyles.fill}>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => updatePageIndex(nativeEvent.contentOffset.x)}
        >
          {PANES.map(({ id, Illustration }, index) => (
            <OnboardingPane
              key={id}
              isCurrent={index === pageIndex}
              illustration={<Illustration size={illustrationSize} />}
              title={t(`onboarding.${id}.title`)}
              message={t(`onboarding.${id}.message`)}
            >
              {id === 'forecast' && (
                <Surface style={styles.kidsMode}>
                  <KidsModeRow />
                </Surface>
              )}
            </OnboardingPane>
          ))}
        </ScrollView>
        <View style={[layoutStyles.column, styles.footer]}>
          <PageIndicator pageIndex={pageIndex} pageCount={PANES.length} />
          {pageIndex < PANES.length - 1 ? (
            <Button label={t('onboarding.next')} onPress={() => showPage(pageIndex + 1)} />
          ) : (
            <>
              <Button
                icon="navigate"
                label={t('place.useLocation')}
                isBusy={status === 'locating'}
                onPress={requestLocation}
              />
              <Button
                variant="secondary"
                label={t('onboarding.choosePlace')}
                onPress={() => navigation.navigate('PlaceSearch')}
              />
            </>
          )}
        </View>
      </SafeAreaView>
    </NightBackdrop>
  );
}

const styles = StyleSheet.create({
  kidsMode: { marginTop: spacing.sm, paddingVertical: 0 },
  footer: { gap: spacing.sm, paddingBottom: spacing.lg },
});
