import type { IsoDate } from '../time';

export const LINK_PREFIX = 'skyfolio://';

/** The URLs that notifications and widgets open. `navigation/linking.ts` maps them to screens. */
export const APP_LINKS = {
  today: `${LINK_PREFIX}today`,
  sky: `${LINK_PREFIX}sky`,
  pack: `${LINK_PREFIX}pack`,
  fact: `${LINK_PREFIX}fact`,
};

export function createEventLink(eventId: string, date: IsoDate): string {
  return `${LINK_PREFIX}event/${date}/${encodeURIComponent(eventId)}`;
}
