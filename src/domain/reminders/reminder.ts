import { REMINDER_LEADS_MIN } from '../settings/settings';
import type { EventNameFields, SkyEvent } from '../sky/skyEvent';
import { getLocalHour, MINUTE_MS, type EpochMs, type IsoDate } from '../time';

export interface Reminder extends EventNameFields {
  eventId: string;
  fireAt: EpochMs;
  /** `null` while no notification is scheduled for the reminder. */
  notificationId: string | null;
  /** The lead time in effect; 0 is the peak itself. */
  leadMin: number;
  /** The place for which the following fields of the event were computed. */
  placeId: string;
  packDate: IsoDate;
  peak: EpochMs;
  visibleHere: boolean;
}

export const MORNING_NOTICE_HOUR = 7;

const SILENT_FROM_HOUR = 21;
const SILENT_UNTIL_HOUR = 7;

/** Uses `preferredLeadMin` or, if that time has passed, the next shorter lead or the peak itself. */
export function planReminder(
  peak: EpochMs,
  preferredLeadMin: number,
  now: EpochMs,
): Pick<Reminder, 'fireAt' | 'leadMin'> {
  const possibleLeadsMin = REMINDER_LEADS_MIN.filter(
    (leadMin) => leadMin <= preferredLeadMin && peak - leadMin * MINUTE_MS > now,
  );
  const leadMin = Math.max(0, ...possibleLeadsMin);
  return { fireAt: peak - leadMin * MINUTE_MS, leadMin };
}

export function isSilentAt(time: EpochMs, timezone: string): boolean {
  const hour = getLocalHour(time, timezone);
  return hour >= SILENT_FROM_HOUR || hour < SILENT_UNTIL_HOUR;
}

export function createReminder(
  event: SkyEvent,
  placeId: string,
  preferredLeadMin: number,
  now: EpochMs,
): Reminder {
  const { id: eventId, packDate, peak, visibleHere, cardTemplateId, bodies, measurements } = event;
  return {
    eventId,
    notificationId: null,
    placeId,
    packDate,
    peak,
    visibleHere,
    cardTemplateId,
    bodies,
    measurements,
    ...planReminder(peak, preferredLeadMin, now),
  };
}

/** Whether the system should hold a notification for `reminder`. */
export function isPending(reminder: Reminder, now: EpochMs): boolean {
  return reminder.visibleHere && reminder.fireAt > now;
}
