import { findSkyEvents } from '@/domain/sky/findSkyEvents';

import { BERLIN, buildLocalizer } from '../../test/builders';
import { formatEventName } from './skyTexts';

it.each([
  ['planetConjunction', '2026-06-01', 'Venus meets Jupiter'],
  ['meteorShower', '2026-08-10', 'Perseids'],
  ['daylightChange', '2027-01-20', 'An Hour More Light'],
  ['daylightChange', '2027-02-01', '2 Hours More Light'],
])('names the first %s from %s "%s"', (kind, startDate, expectedName) => {
  const [event] = findSkyEvents(BERLIN, startDate, 15, [kind]);

  expect(formatEventName(buildLocalizer(), event)).toBe(expectedName);
});
