import { getAltitudeBand, getCompassPoint } from './directions';

it.each([
  [82, 'E'],
  [338, 'N'],
  [-45, 'NW'],
  [585, 'SW'],
])('maps the azimuth %d° to %s', (azimuthDeg, expectedPoint) => {
  expect(getCompassPoint(azimuthDeg)).toBe(expectedPoint);
});

it.each([
  [-0.5, 'horizon'],
  [18, 'fists2'],
  [74, 'fists7'],
  [90, 'zenith'],
])('maps the altitude %d° to %s', (altitudeDeg, expectedBand) => {
  expect(getAltitudeBand(altitudeDeg)).toBe(expectedBand);
});
