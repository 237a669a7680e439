import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Skeleton } from '@/components/Skeleton';
import { Surface } from '@/components/Surface';
import type { CardTemplate } from '@/domain/cards/cardTemplate';
import { SEARCH_SPAN_YEARS } from '@/domain/cards/occurrenceSearch';
import { countDaysBetween } from '@/domain/time';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useNextOccurrence } from '@/state/useNextOccurrence';
import { useToday } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { durationsMs, spacing } from '@/styles/tokens';
import type { Translate } from '@/translations/translate';

/** Longer than the sheet's opening animation. */
const SEARCH_DELAY_MS = durationsMs.slow;

const MEAN_DAYS_PER_MONTH = 30.44;
const MAX_EXACT_DAY_COUNT = 60;
const MAX_MONTH_COUNT = 20;
const ICON_SIZE = 28;

function describeWaitTime(t: Translate, dayCount: number): string {
  if (dayCount === 0) return t('album.hint.openToday');
  if (dayCount <= MAX_EXACT_DAY_COUNT) return t('album.hint.inDays', { count: dayCount });
  const monthCount = Math.round(dayCount / MEAN_DAYS_PER_MONTH);
  return monthCount <= MAX_MONTH_COUNT
    ? t('album.hint.inMonths', { count: monthCount })
    : t('album.hint.inYears', { count: Math.round(monthCount / 12) });
}

interface OccurrenceText {
  icon: IconName;
  caption?: string;
  title: string;
  detail: string;
}

/** Returns `null` while the search is running. */
function useOccurrenceText(card: CardTemplate): OccurrenceText | null {
  const { t, formatDate } = useLocalizer();
  const place = usePlace().label;
  const today = useToday();
  const occurrence = useNextOccurrence(card, SEARCH_DELAY_MS);
  if (occurrence.status === 'searching') return null;
  if (occurrence.status === 'notVisible') {
    return {
      icon: 'airplane',
      title: t('album.hint.journeyTitle'),
      detail: t('album.hint.journey', { place, yearCount: SEARCH_SPAN_YEARS }),
    };
  }
  const { date } = occurrence;
  return {
    icon: 'calendar',
    caption: t('album.hint.nextChance', { place }),
    title: date === today ? t('album.hint.today') : formatDate(date, 'dayMonthYear'),
    detail: describeWaitTime(t, countDaysBetween(today, date)),
  };
}

/** The next date on which the sky card `card` can be found from the current place. */
export function NextOccurrence({ card }: { card: CardTemplate }): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const text = useOccurrenceText(card);

  if (!text) {
    return (
      <Surface
        isTinted
        accessible
        role="progressbar"
        aria-label={t('album.hint.searching')}
        style={styles.panel}
      >
        <Skeleton width={ICON_SIZE} height={ICON_SIZE} />
        <View style={[styles.lines, styles.skeletonLines]}>
          <Skeleton width="60%" height={12} />
          <Skeleton width="42%" height={18} />
          <Skeleton width="52%" height={12} />
        </View>
      </Surface>
    );
  }
  return (
    <Surface isTinted accessible role="group" style={styles.panel}>
      {!isLargeText && <Icon name={text.icon} size={ICON_SIZE} color={colors.primaryGraphic} />}
      <View style={styles.lines}>
        {text.caption !== undefined && (
          <AppText variant="label" color="textMuted" maxFontScale={1.6}>
            {text.caption}
          </AppText>
        )}
        <AppText variant="heading">{text.title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {text.detail}
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  // `minHeight` fits every result at the default font size, so the sheet does not resize.
  panel: { minHeight: 96, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  lines: { flex: 1 },
  skeletonLines: { gap: spacing.sm },
});
