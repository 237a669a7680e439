import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setAlpha } from '@/art/drawing';
import { createEventView } from '@/art/skyView/eventView';
import { GROUND_COLOR } from '@/art/skyView/palette';
import { createViewport } from '@/art/skyView/projection';
import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import { SkyPicture } from '@/components/sky/SkyPicture';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { computeEventScene } from '@/domain/skyView/eventScene';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePlace } from '@/state/usePlace';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';
import { describeScene, formatEventRegion } from '@/translations/skyTexts';

import { TITLE_BAR_HEIGHT, type HeroLayout } from './HeroScreen';

/** The event at its true position in the sky. */
export function EventHero(props: HeroLayout & { event: SkyEvent }): ReactElement {
  const { event, width, height, topInset } = props;
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const place = usePlace();
  const eventScene = useMemo(() => computeEventScene(event, place), [event, place]);
  const view = useMemo(
    () => createEventView(event, eventScene, createViewport(width, height), topInset),
    [event, eventScene, width, height, topInset],
  );
  const region = formatEventRegion(localizer, event);
  const caption = region
    ? t('sky.detail.viewFrom', { region })
    : t('sky.detail.viewAt', { time: formatTime(eventScene.time, place.timezone) });

  return (
    <View accessible role="img" aria-label={`${caption}. ${describeScene(localizer, view.scene)}`}>
      <SkyPicture view={view} topInset={topInset} />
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
