import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setAlpha } from '@/art/drawing';
import { GROUND_COLOR } from '@/art/skyView/palette';
import { createViewport, fitProjection } from '@/art/skyView/projection';
import { createSkyView, type SkyView } from '@/art/skyView/skyView';
import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import { SkyPicture } from '@/components/sky/SkyPicture';
import type { Place } from '@/domain/place/place';
import type { SkyEvent, SkyEventKind } from '@/domain/sky/skyEvent';
import { getEquatorAzimuthDeg } from '@/domain/skyView/directions';
import { computeEventScene } from '@/domain/skyView/eventScene';
import type { EpochMs } from '@/domain/time';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePlace } from '@/state/usePlace';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';
import { describeScene, formatEventRegion } from '@/translations/skyTexts';

import { TITLE_BAR_HEIGHT, type HeroLayout } from './HeroScreen';

/** The radius of the Moon or the Sun in the events whose subject it is. */
const SUBJECT_RADII: Partial<Record<SkyEventKind, number>> = {
  moonPhase: 36,
  goldenHandle: 38,
  fullMoon: 40,
  lunarEclipse: 42,
  solarEclipse: 38,
  moonConjunction: 20,
  sunTimeExtreme: 20,
};

const DEFAULT_RADIUS = 14;
const LABEL_MARGIN = 24;

/** A constellation extends far beyond its center, which is the target. */
const CONSTELLATION_MARGIN = 50;

function createEventView(
  event: SkyEvent,
  place: Place,
  { width, height, topInset }: HeroLayout,
): { view: SkyView; time: EpochMs } {
  const { scene, targets, time } = computeEventScene(event, place);
  const radius = SUBJECT_RADII[event.kind] ?? DEFAULT_RADIUS;
  const margin = event.kind === 'constellation' ? CONSTELLATION_MARGIN : radius + LABEL_MARGIN;
  const projection = fitProjection(createViewport(width, height), {
    targets,
    defaultAzimuthDeg: getEquatorAzimuthDeg(event.visibleFrom ?? place),
    sideMargin: margin,
    topMargin: topInset + margin,
  });
  return { view: createSkyView(scene, projection, radius), time };
}

/** The event at its true position in the sky. */
export function EventHero(props: HeroLayout & { event: SkyEvent }): ReactElement {
  const { event, width, height, topInset } = props;
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const place = usePlace();
  const { view, time } = useMemo(
    () => createEventView(event, place, { width, height, topInset }),
    [event, place, width, height, topInset],
  );
  const region = formatEventRegion(localizer, event);
  const caption = region
    ? t('sky.detail.viewFrom', { region })
    : t('sky.detail.viewAt', { time: formatTime(time, place.timezone) });

  return (
    <View accessible role="img" aria-label={`${caption}. ${describeScene(localizer, view.scene)}`}>
      <SkyPicture view={view} maxMinorLabelCount={4} topInset={topInset} />
      <View style={[layoutStyles.column, styles.captionRow, { top: topInset - TITLE_BAR_HEIGHT }]}>
        <View style={styles.caption}>
          <AppText variant="caption" weight="medium" maxFontScale={1.3}>
            {caption}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captionRow: {
    position: 'absolute',
    height: TITLE_BAR_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  caption: {
    marginLeft: MIN_TOUCH_TARGET + spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.card,
    backgroundColor: setAlpha(GROUND_COLOR, 0.7),
  },
});
