import { Body } from 'astronomy-engine';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getUnitsPerDegree } from '@/art/skyView/panorama';
import { layoutStyles } from '@/components/layoutStyles';
import { Notice } from '@/components/Notice';
import { SafetyNotice } from '@/components/SafetyNotice';
import { clamp, wrapDegrees } from '@/domain/numeric';
import { listFeaturedTargets } from '@/domain/skyView/headline';
import { listNightHours } from '@/domain/skyView/night';
import type { SkyBody } from '@/domain/skyView/skyBodies';
import { computeSkyScene } from '@/domain/skyView/skyScene';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNight } from '@/state/useNight';
import { usePlace } from '@/state/usePlace';
import { spacing } from '@/styles/tokens';

import { BodyButtons } from './BodyButtons';
import { BodySheet } from './BodySheet';
import { HourPicker, type HourChoice } from './HourPicker';
import { Panorama } from './Panorama';
import { TurnControls } from './TurnControls';

/** The title bar and the three rows of controls, at the default text size. */
const CONTROLS_HEIGHT = 246;
/** The additional height of those controls with large text. */
const LARGE_TEXT_EXTRA_HEIGHT = 16;

/** The height of the notices below the controls. */
const NOTICE_HEIGHTS = { ordinary: 0, whiteNight: 74, polarNight: 56, polarDay: 186 };

const MIN_PANORAMA_HEIGHT = 280;
const MAX_PANORAMA_HEIGHT = 860;

/** A wider view would show a tile's labels moving from one side to the other. */
const MAX_FIELD_OF_VIEW_DEG = 240;

function usePanoramaSize(reservedHeight: number): { width: number; height: number } {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = Math.floor(window.height - insets.top - insets.bottom - reservedHeight);
  const height = clamp(freeHeight, MIN_PANORAMA_HEIGHT, MAX_PANORAMA_HEIGHT);
  return {
    width: Math.min(window.width, MAX_FIELD_OF_VIEW_DEG * getUnitsPerDegree(height)),
    height,
  };
}

/** The panorama with its controls for direction, body and hour. */
export function SkyExplorer(): ReactElement {
  const { t } = useLocalizer();
  const { isLargeText, isReducedMotion } = useDisplay();
  const place = usePlace();
  const { night, now, featuredHour } = useNight();
  const size = usePanoramaSize(
    CONTROLS_HEIGHT + (isLargeText ? LARGE_TEXT_EXTRA_HEIGHT : 0) + NOTICE_HEIGHTS[night.kind],
  );

  const [requestedHour, setRequestedHour] = useState<HourChoice>(featuredHour ?? 'now');
  const hours: HourChoice[] = ['now', ...listNightHours(night, now, place.timezone)];
  const selectedHour = hours.includes(requestedHour) ? requestedHour : 'now';
  const time = useDeferredValue(selectedHour === 'now' ? now : selectedHour);
  const scene = useMemo(() => computeSkyScene(place, time), [place, time]);

  const initialAzimuthDeg = listFeaturedTargets(scene, place)[0].azimuthDeg;
  const azimuthDeg = useSharedValue(initialAzimuthDeg);
  const [selectedBody, setSelectedBody] = useState<SkyBody | null>(null);

  function turnView(targetDeg: number): void {
    const nearestDeg = azimuthDeg.get() + wrapDegrees(targetDeg - azimuthDeg.get());
    azimuthDeg.set(isReducedMotion ? nearestDeg : withTiming(nearestDeg));
  }

  function selectBody(body: SkyBody): void {
    turnView(body.azimuthDeg);
    setSelectedBody(body);
  }

  return (
    <>
      <ScrollView style={layoutStyles.fill} contentContainerStyle={styles.content}>
        <View style={styles.panorama}>
          <Panorama
            {...size}
            scene={scene}
            azimuthDeg={azimuthDeg}
            initialAzimuthDeg={initialAzimuthDeg}
            onSelectBody={selectBody}
          />
        </View>
        <TurnControls
          azimuthDeg={azimuthDeg}
          initialAzimuthDeg={initialAzimuthDeg}
          onTurn={turnView}
        />
        <BodyButtons bodies={scene.bodies} onSelect={selectBody} />
        {scene.bodies.some(({ body }) => body === Body.Sun) && (
          <View style={layoutStyles.column}>
            <SafetyNotice topic="sun" />
          </View>
        )}
        {night.kind !== 'ordinary' && (
          <View style={layoutStyles.column}>
            <Notice icon="earth" text={t(`sky.tonight.notes.${night.kind}`)} />
          </View>
        )}
      </ScrollView>
      <HourPicker
        // A remount centers the selected hour after a change of width.
        key={size.width}
        choices={hours}
        selectedChoice={selectedHour}
        timezone={place.timezone}
        onSelect={setRequestedHour}
      />
      {selectedBody && (
        <BodySheet appearance={selectedBody} onClose={() => setSelectedBody(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.md },
  panorama: { alignSelf: 'center' },
});
