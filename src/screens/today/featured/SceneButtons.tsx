import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCENE_TEXT_COLOR } from '@/art/scene/textScrim';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressDots } from '@/components/ProgressDots';
import { Touchable } from '@/components/Touchable';
import { getLocalDate, type EpochMs } from '@/domain/time';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecastRefresh } from '@/state/useForecast';
import { useToday } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { getTheme } from '@/styles/themes';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

/** The scene looks the same in every theme, and so does the light pill on it. */
const LIGHT_PILL_COLORS = getTheme('light', true).colors;
const MAX_PILL_FONT_SCALE = 1.6;

function useIconSize(): number {
  return 14 * Math.min(useDisplay().fontScale, MAX_PILL_FONT_SCALE);
}

interface RefreshButtonProps {
  fetchedAt: EpochMs;
  isCurrent: boolean;
}

/** Shows `fetchedAt` and whether the last request failed. It is the alternative to pull to refresh. */
export function RefreshButton({ fetchedAt, isCurrent }: RefreshButtonProps): ReactElement {
  const { t, formatDate, formatTime } = useLocalizer();
  const { timezone } = usePlace();
  const { hasFailed, isRefreshing, refreshForecast } = useForecastRefresh();
  const iconSize = useIconSize();
  const fetchDate = getLocalDate(fetchedAt, timezone);
  const ageName = fetchDate === useToday() ? 'today' : 'earlier';
  const status = isRefreshing
    ? t('today.updated.inProgress')
    : t(`today.updated.${isCurrent ? 'now' : ageName}`, {
        date: formatDate(fetchDate, 'dayMonthShort'),
        time: formatTime(fetchedAt, timezone),
      });

  return (
    <Touchable
      label={t(hasFailed ? 'today.updated.retry' : 'today.updated.refresh', { status })}
      aria-busy={isRefreshing}
      onPress={refreshForecast}
      style={[styles.target, styles.shrinkable]}
    >
      <View style={[styles.pill, styles.darkPill]}>
        <AppText
          variant="label"
          maxFontScale={MAX_PILL_FONT_SCALE}
          style={[styles.shrinkable, styles.darkPillText]}
        >
          {status}
        </AppText>
        {isRefreshing ? (
          <ProgressDots color={SCENE_TEXT_COLOR} />
        ) : (
          <Icon
            name={hasFailed ? 'cloud-offline' : 'refresh'}
            size={iconSize}
            color={SCENE_TEXT_COLOR}
          />
        )}
      </View>
    </Touchable>
  );
}

export function WhyButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Touchable label={t('today.whyLabel')} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, styles.lightPill]}>
        <Icon name="help-circle" size={useIconSize() + 2} color={LIGHT_PILL_COLORS.primary} />
        <AppText
          size={13}
          weight="bold"
          maxFontScale={MAX_PILL_FONT_SCALE}
          style={styles.lightPillText}
        >
          {t('today.why')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  shrinkable: { flexShrink: 1 },
  pill: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.featured,
  },
  darkPill: { paddingLeft: 10, paddingRight: spacing.sm, backgroundColor: '#02061752' },
  darkPillText: { color: SCENE_TEXT_COLOR },
  lightPill: { paddingLeft: 6, paddingRight: 10, backgroundColor: LIGHT_PILL_COLORS.background },
  lightPillText: { color: LIGHT_PILL_COLORS.primary },
});
