import { isValidTimezone } from '../time';
import { loadGazetteer } from './gazetteer';
import { readRegions } from './gazetteerFormat';

const packedText = Object.values(loadGazetteer()).join('');
const timezones = [...new Set(readRegions(loadGazetteer()).map(({ timezone }) => timezone))];

it('contains only ASCII, which Hermes stores in one byte per character', () => {
  expect(packedText.match(/[^\n -~]/g)).toBeNull();
});

it('has at most 1.3 million characters', () => {
  expect(packedText.length).toBeLessThanOrEqual(1_300_000);
});

it('has only valid time zones', () => {
  expect(timezones.filter((timezone) => !isValidTimezone(timezone))).toEqual([]);
});

it.each([
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['America/Godthab', 'America/Nuuk'],
  ['Asia/Rangoon', 'Asia/Yangon'],
])('has %s in place of %s, which older Android versions reject', (legacyName, recentName) => {
  expect(timezones).toContain(legacyName);
  expect(timezones).not.toContain(recentName);
});
