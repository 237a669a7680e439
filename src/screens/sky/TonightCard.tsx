import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSkyPalette, GROUND_COLOR } from '@/art/skyView/palette';
import { createViewport, fitProjection } from '@/art/skyView/projection';
import { createSkyView, type SkyView } from '@/art/skyView/skyView';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layoutStyles';
import { NightTheme } from '@/components/sky/NightTheme';
import { SkyPicture } from '@/components/sky/SkyPicture';
import { Touchable } from '@/components/Touchable';
import type { Place } from '@/domain/place/place';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { computeEventScene } from '@/domain/skyView/eventScene';
import { findFeaturedEvent, listFeaturedTargets, selectHeadline } from '@/domain/skyView/headline';
import { computeSkyScene } from '@/domain/skyView/skyScene';
import type { EpochMs } from '@/domain/time';
import { useContentWidth } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { useForecast } from '@/state/useForecast';
import { useNight } from '@/state/useNight';
import { usePlace } from '@/state/usePlace';
import { radii, spacing } from '@/styles/tokens';
import { formatEventName } from '@/translations/skyTexts';

import { formatHeadline } from './formatHeadline';
import { describeClouds, describeDarkness, NightSummary } from './NightSummary';

const PICTURE_ASPECT_RATIO = 2;
const MOON_RADIUS = 11;
const TARGET_MARGINS = { side: 34, top: 32 };

/** The combined height of the header and the summary at the default text size. */
const TEXT_HEIGHT = 110;

export function estimateTonightCardHeight(width: number): number {
  return Math.round(width / PICTURE_ASPECT_RATIO) + TEXT_HEIGHT;
}

function createFeaturedView(
  place: Place,
  time: EpochMs,
  event: SkyEvent | undefined,
  width: number,
): SkyView {
  const eventScene = event && computeEventScene(event, place, time);
  const scene = eventScene?.scene ?? computeSkyScene(place, time);
  const targets = eventScene?.targets ?? listFeaturedTargets(scene, place);
  const viewport = createViewport(width, Math.round(width / PICTURE_ASPECT_RATIO));
  const projection = fitProjection(viewport, targets, TARGET_MARGINS);
  return createSkyView(scene, projection, MOON_RADIUS);
}

export function TonightCard({ events }: { events: SkyEvent[] }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const styles = useStyles();
  const navigation = useNavigation();
  const width = useContentWidth();
  const place = usePlace();
  const forecast = useForecast();
  const { night, now, featuredHour } = useNight();
  const event = findFeaturedEvent(night, events, now);
  const time = Math.max(now, event?.eveningAt ?? event?.peak ?? featuredHour ?? now);
  const view = useMemo(
    () => createFeaturedView(place, time, event, width),
    [place, time, event, width],
  );

  const caption = [
    t(night.kind === 'polarNight' ? 'sky.tonight.kinds.polarNight' : 'sky.tonight.title'),
    time > now ? formatTime(time, place.timezone) : t('sky.tonight.now'),
  ].join(' · ');
  const headline = event
    ? formatEventName(localizer, event)
    : formatHeadline(localizer, selectHeadline(night, view.scene));
  const stats = [
    describeDarkness(localizer, night, place.timezone),
    describeClouds(localizer, night, place.timezone, forecast, now),
  ];
  const statTexts = stats.map(({ label, value }) => `${label}: ${value}`);
  const { zenith } = getSkyPalette(view.scene.lightSource.altitudeDeg);

  return (
    <NightTheme>
      <Touchable
        label={[caption, headline, ...statTexts, t('sky.tonight.open')].join('. ')}
        pressedScale={0.98}
        onPress={() => navigation.navigate('Tonight')}
        style={styles.card}
      >
        <View style={[styles.header, { backgroundColor: zenith }]}>
          <View style={layoutStyles.fill}>
            <AppText variant="label" maxFontScale={1.6} style={styles.caption}>
              {caption}
            </AppText>
            <AppText variant="subheadline" maxFontScale={1.4}>
              {headline}
            </AppText>
          </View>
          <View style={styles.expandMark}>
            <Icon name="expand" size={16} />
          </View>
        </View>
        <SkyPicture view={view} maxMinorLabelCount={1} />
        <NightSummary stats={stats} />
        <View style={[StyleSheet.absoluteFill, styles.outline]} />
      </Touchable>
    </NightTheme>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { borderRadius: radii.featured, overflow: 'hidden', backgroundColor: GROUND_COLOR },
    outline: { borderRadius: radii.featured, borderWidth: 1, borderColor: colors.divider },
    header: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingTop: 14,
      paddingHorizontal: spacing.lg,
    },
    caption: { color: '#BAE6FD' },
    expandMark: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: '#FFFFFF24',
    },
  }),
);
