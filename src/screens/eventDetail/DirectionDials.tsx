import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { DIAL_SIZE, drawAltitudeDial } from '@/art/skyView/dials';
import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import { Surface } from '@/components/Surface';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { getAltitudeBand } from '@/domain/skyView/directions';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useHeading } from '@/state/useHeading';
import { usePlace } from '@/state/usePlace';
import { spacing } from '@/styles/tokens';
import { formatPosition } from '@/translations/skyTexts';

import { Compass } from './Compass';

function Dial(props: PropsWithChildren<{ title: string; detail: string }>): ReactElement {
  const { title, detail, children } = props;
  const { isLargeText } = useDisplay();
  return (
    <Surface
      accessible
      role="img"
      aria-label={`${title}, ${detail}`}
      style={[styles.dial, !isLargeText && layoutStyles.fill]}
    >
      {children}
      <AppText weight="bold" align="center" maxFontScale={1.6} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {detail}
      </AppText>
    </Surface>
  );
}

/** Where to look at the event's peak. */
export function DirectionDials({ event }: { event: SkyEvent }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatQuantity, formatTime } = localizer;
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const { timezone } = usePlace();
  const { headingDeg, hasHeading } = useHeading();
  const { azimuthDeg, altitudeDeg } = event;
  const altitudeDial = useMemo(
    () => drawAltitudeDial(Math.max(0, altitudeDeg), colors),
    [altitudeDeg, colors],
  );
  const { direction, altitude } = formatPosition(localizer, event);
  const bearing = t('sky.detail.bearing', {
    angle: formatQuantity(Math.round(azimuthDeg) % 360, 'degrees'),
    time: formatTime(event.peak, timezone),
  });

  return (
    <View style={styles.section}>
      <View style={[styles.dials, !isLargeText && styles.row]}>
        <Dial title={t('sky.detail.look', { direction })} detail={bearing}>
          <Compass azimuthDeg={azimuthDeg} headingDeg={headingDeg} />
        </Dial>
        <Dial
          title={t(`sky.altitudes.${getAltitudeBand(altitudeDeg)}`)}
          detail={t('sky.detail.altitude', { angle: altitude })}
        >
          <DrawingView drawing={altitudeDial} width={DIAL_SIZE} height={DIAL_SIZE} />
        </Dial>
      </View>
      {hasHeading && (
        <AppText variant="detail" color="textMuted" maxFontScale={1.75}>
          {t('sky.detail.headingHint')}
        </AppText>
      )}
      <AppText variant="detail" color="textMuted" maxFontScale={1.75}>
        {t('sky.detail.fistHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  dials: { gap: spacing.md },
  row: { flexDirection: 'row' },
  dial: { alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  title: { marginTop: spacing.xs },
});
