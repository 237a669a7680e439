import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import { EventPills, listEventPills } from '@/components/sky/EventPills';
import { EVENT_THUMBNAIL_SIZE, EventThumbnail } from '@/components/sky/EventThumbnail';
import { NightTheme } from '@/components/sky/NightTheme';
import { Surface } from '@/components/Surface';
import { Touchable } from '@/components/Touchable';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { findCloudOutlook } from '@/domain/skyView/cloudOutlook';
import { getEventDate } from '@/domain/skyView/eventList';
import type { EpochMs } from '@/domain/time';
import type { ForecastCache } from '@/domain/weather/forecast';
import { useContentWidth, useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';
import {
  formatEventName,
  formatEventTiming,
  formatNearbyTime,
  type LocalCalendar,
} from '@/translations/skyTexts';

import { NewCardBadge } from './NewCardBadge';
import { ReminderBell } from './ReminderBell';

const HIGHLIGHT_COLORS = ['#2B1D73', '#0E1745'] as const;

/** The row width that fits each element beside the thumbnail, at the default text size. */
const MIN_ROW_WIDTHS = { timing: 265, pills: 340 };

interface EventRowProps extends LocalCalendar {
  event: SkyEvent;
  forecast: ForecastCache | null;
  bringsNewCard: boolean;
  hasBell: boolean;
  /** Absent without a reminder. */
  fireAt: EpochMs | undefined;
  onToggleReminder(event: SkyEvent, isOn: boolean): void;
}

export const EventRow = memo(function EventRow(props: EventRowProps): ReactElement {
  const { event, forecast, bringsNewCard, hasBell, fireAt, today, timezone } = props;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { fontScale, isLargeText } = useDisplay();
  const rowWidth = useContentWidth();
  const isStacked = isLargeText || rowWidth < MIN_ROW_WIDTHS.timing * fontScale;
  const arePillsInline = rowWidth >= MIN_ROW_WIDTHS.pills * fontScale;
  const navigation = useNavigation();

  const isHighlight = event.significance === 'major' && event.visibleHere;
  const name = formatEventName(localizer, event);
  const timing = formatEventTiming(localizer, event, { today, timezone });
  const pills = listEventPills(t, event, findCloudOutlook(event, forecast));
  if (hasBell && fireAt !== undefined) {
    const time = formatNearbyTime(localizer, fireAt, getEventDate(event, timezone), timezone);
    pills.push({ text: t('sky.reminder.firesAt', { time }), icon: 'notifications', tone: 'info' });
  }
  const label = [
    name,
    timing,
    ...pills.map(({ text }) => text),
    ...(isHighlight ? [t('sky.highlight')] : []),
    ...(bringsNewCard ? [t('sky.newCardDescription')] : []),
  ].join(', ');

  const row = (
    <Surface style={styles.surface}>
      {isHighlight && (
        <LinearGradient
          colors={HIGHLIGHT_COLORS}
          start={[0, 0]}
          end={[1, 1]}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      <Touchable
        label={label}
        pressedScale={0.98}
        onPress={() =>
          navigation.navigate('EventDetail', { eventId: event.id, date: event.packDate })
        }
        style={[styles.button, !isStacked && styles.besideBell]}
      >
        <View style={[styles.summary, !isStacked && styles.summaryRow]}>
          <View style={styles.picture}>
            <EventThumbnail event={event} />
            {bringsNewCard && <NewCardBadge style={styles.mark} />}
          </View>
          <View style={!isStacked && layoutStyles.fill}>
            {isHighlight && (
              <AppText variant="label" color="warning">
                {t('sky.highlight')}
              </AppText>
            )}
            <AppText weight="bold" maxFontScale={1.75}>
              {name}
            </AppText>
            <AppText
              variant="detail"
              color={isHighlight ? 'textSecondary' : 'textMuted'}
              maxFontScale={1.75}
            >
              {timing}
            </AppText>
            {arePillsInline && <EventPills pills={pills} />}
          </View>
        </View>
        {!arePillsInline && (
          <View style={styles.pillsBelow}>
            <EventPills pills={pills} />
          </View>
        )}
      </Touchable>
      {hasBell && (
        <View style={isStacked ? styles.cornerBell : styles.bell}>
          <ReminderBell
            eventName={name}
            isOn={fireAt !== undefined}
            onChange={(isOn) => props.onToggleReminder(event, isOn)}
          />
        </View>
      )}
    </Surface>
  );
  return isHighlight ? <NightTheme>{row}</NightTheme> : row;
});

const styles = StyleSheet.create({
  surface: { flexDirection: 'row', alignItems: 'center', padding: 0, marginTop: spacing.sm },
  gradient: { borderRadius: radii.card - 1 },
  button: { flex: 1, padding: spacing.md },
  besideBell: { paddingRight: spacing.xs },
  summary: { gap: spacing.md },
  summaryRow: { flexDirection: 'row', alignItems: 'center' },
  pillsBelow: { marginTop: spacing.xs },
  picture: { width: EVENT_THUMBNAIL_SIZE },
  mark: { position: 'absolute', top: -5, right: -5 },
  bell: { marginRight: spacing.md },
  cornerBell: {
    position: 'absolute',
    top: spacing.md + (EVENT_THUMBNAIL_SIZE - MIN_TOUCH_TARGET) / 2,
    right: spacing.md,
  },
});
