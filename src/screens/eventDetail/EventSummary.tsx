import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { SafetyNotice } from '@/components/SafetyNotice';
import { EventPills, listEventPills } from '@/components/sky/EventPills';
import { getCard } from '@/domain/cards/catalogue';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import {
  dependsOnClouds,
  findCloudOutlook,
  getFirstOutlookDate,
} from '@/domain/skyView/cloudOutlook';
import { isCalendarEvent } from '@/domain/skyView/eventList';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecast } from '@/state/useForecast';
import { useNow, useToday } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { useSettings } from '@/state/useSettings';
import { formatEventName, formatEventRegion, formatEventTiming } from '@/translations/skyTexts';

/** Says why the event offers no reminder, if it does not. */
function StatusNotice({ event }: { event: SkyEvent }): ReactElement | null {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const place = usePlace();
  const now = useNow();
  const region = formatEventRegion(localizer, event);
  if (region) {
    const text = t('sky.detail.elsewhere', { place: place.label, region });
    return <Notice tone="info" icon="earth" text={text} />;
  }
  if (event.end <= now) return <Notice icon="time" text={t('sky.detail.ended')} />;
  if (event.peak > now || isCalendarEvent(event)) return null;
  const time = formatTime(event.end, place.timezone);
  return <Notice tone="info" icon="time" text={t('sky.detail.peakPassed', { time })} />;
}

export function EventSummary({ event }: { event: SkyEvent }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatContent, formatDate } = localizer;
  const { timezone } = usePlace();
  const today = useToday();
  const { kidsMode } = useSettings();
  const card = getCard(event.cardTemplateId);

  const pills = listEventPills(t, event, findCloudOutlook(event, useForecast()));
  const firstOutlookDate = getFirstOutlookDate(event, timezone);
  if (dependsOnClouds(event) && firstOutlookDate > today) {
    const date = formatDate(firstOutlookDate, 'dayMonthShort');
    pills.push({ text: t('sky.clouds.availableFrom', { date }) });
  }

  return (
    <>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" maxFontScale={1.2}>
          {formatEventName(localizer, event)}
        </AppText>
        <AppText color="textMuted" maxFontScale={1.6}>
          {formatEventTiming(localizer, event, { today, timezone }, 'weekdayDayMonth')}
        </AppText>
        <EventPills pills={pills} />
      </View>
      <SafetyNotice topic={card.safetyTopic} />
      <AppText color="textSecondary" maxFontScale={1.75}>
        {formatContent(card, kidsMode ? 'kidsDescription' : 'description')}
      </AppText>
      <StatusNotice event={event} />
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2 },
});
