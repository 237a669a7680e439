import { findCard } from '@/domain/cards/catalogue';
import { APP_LINKS, createEventLink } from '@/domain/links/appLinks';
import { isSilentAt, type Reminder } from '@/domain/reminders/reminder';
import { getLocalDate } from '@/domain/time';
import type { NotificationContent } from '@/services/notifier';
import type { Localizer } from '@/translations/localizer';
import { formatEventName } from '@/translations/skyTexts';

export function createReminderContent(
  reminder: Reminder,
  timezone: string,
  localizer: Localizer,
): NotificationContent {
  const { t, formatDate, formatTime } = localizer;
  const card = findCard(reminder.cardTemplateId);
  const isSilent = isSilentAt(reminder.fireAt, timezone);
  const channelId = isSilent ? 'silentSkyEvents' : 'skyEvents';
  const timing = t('reminders.eventBody', {
    weekday: formatDate(getLocalDate(reminder.peak, timezone), 'weekday'),
    time: formatTime(reminder.peak, timezone),
  });
  return {
    title: card ? formatEventName(localizer, reminder) : t('reminders.channels.skyEvents'),
    body: card?.safetyTopic ? `${timing} ${t(`common.safety.${card.safetyTopic}`)}` : timing,
    url: createEventLink(reminder.eventId, reminder.packDate),
    channel: { id: channelId, name: t(`reminders.channels.${channelId}`), isSilent },
  };
}

export function createMorningNoticeContent({ t }: Localizer): NotificationContent {
  return {
    title: t('reminders.morningTitle'),
    body: t('reminders.morningBody'),
    url: APP_LINKS.pack,
    channel: { id: 'morningPack', name: t('reminders.channels.morningPack'), isSilent: false },
  };
}
