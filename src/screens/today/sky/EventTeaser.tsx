import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { LinkSurface } from '@/components/LinkSurface';
import { EventPills, listEventPills } from '@/components/sky/EventPills';
import { EventThumbnail } from '@/components/sky/EventThumbnail';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { findCloudOutlook } from '@/domain/skyView/cloudOutlook';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecast } from '@/state/useForecast';
import { useToday } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { formatEventName, formatEventTiming } from '@/translations/skyTexts';

export function EventTeaser({ title, event }: { title: string; event: SkyEvent }): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { timezone } = usePlace();
  const today = useToday();
  const outlook = findCloudOutlook(event, useForecast());

  const name = formatEventName(localizer, event);
  const timing = formatEventTiming(localizer, event, { today, timezone });
  const pills = outlook ? listEventPills(localizer.t, event, outlook) : [];

  return (
    <LinkSurface
      label={`${title}: ${[name, timing, ...pills.map(({ text }) => text)].join(', ')}`}
      onPress={() =>
        navigation.navigate('EventDetail', { eventId: event.id, date: event.packDate })
      }
      thumbnail={<EventThumbnail event={event} />}
    >
      <AppText variant="label" color="primary">
        {title}
      </AppText>
      <AppText weight="medium" maxFontScale={1.75}>
        {name}
      </AppText>
      <AppText variant="detail" color="textMuted" maxFontScale={1.75}>
        {timing}
      </AppText>
      {outlook && <EventPills pills={pills} />}
    </LinkSurface>
  );
}
