import type { Album, OpenedPack } from '../album/album';
import { includesDate } from '../album/dateRanges';
import { getLocalDate, getLocalHour, type EpochMs } from '../time';
import { PACK_READY_HOUR, type DailyPack, type PackHistory } from './dailyPack';

export type PackStatus =
  /** It is before `PACK_READY_HOUR`. */
  | { kind: 'notDue'; pack?: undefined }
  | { kind: 'preparing'; pack?: undefined }
  | { kind: 'ready'; pack: DailyPack }
  | { kind: 'opened'; pack: OpenedPack }
  /** Today's pack was opened, then another date's, and the clock or zone has moved back. */
  | { kind: 'openedEarlier'; pack?: undefined };

/** Returns the status of the pack for the local date of `now`. */
export function getPackStatus(
  history: PackHistory,
  album: Album,
  now: EpochMs,
  timezone: string,
): PackStatus {
  const today = getLocalDate(now, timezone);
  if (album.lastOpenedPack?.date === today) return { kind: 'opened', pack: album.lastOpenedPack };
  if (includesDate(album.openedDateRanges, today)) return { kind: 'openedEarlier' };

  const pack = history.packs.find(({ date }) => date === today);
  if (pack) return { kind: 'ready', pack };
  return { kind: getLocalHour(now, timezone) < PACK_READY_HOUR ? 'notDue' : 'preparing' };
}
