import * as fc from 'fast-check';

import { BERLIN, SYDNEY, TROMSO } from '../../../test/builders';
import { wrapDegrees } from '../numeric';
import { computeSkyScene } from './skyScene';

const computeScene = (place, instant) => computeSkyScene(place, Date.parse(instant));
const findBody = (scene, name) => scene.bodies.find(({ body }) => body === name);
const findStar = (scene, name) => scene.namedStars.find((star) => star.name === name);

it('puts the Pole Star in the north, as high as the latitude', () => {
  const polaris = findStar(computeScene(BERLIN, '2027-01-08T21:00Z'), 'Polaris');

  expect(Math.abs(polaris.altitudeDeg - 52.52)).toBeLessThan(0.8);
  expect(Math.abs(wrapDegrees(polaris.azimuthDeg))).toBeLessThan(1.3);
});

it('culminates Sirius 20.8° high around midnight at New Year in Berlin', () => {
  const sirius = findStar(computeScene(BERLIN, '2026-12-31T23:10Z'), 'Sirius');

  expect(sirius.altitudeDeg).toBeCloseTo(20.8, 0);
  expect(Math.abs(sirius.azimuthDeg - 180)).toBeLessThan(2);
});

it('shows the Southern Cross and no Pole Star in Sydney', () => {
  const scene = computeScene(SYDNEY, '2027-06-05T11:00Z');

  expect(scene.constellations.map(({ id }) => id)).toContain('Cru');
  expect(findStar(scene, 'Polaris')).toBeUndefined();
});

it('shows only the Sun at midnight in polar day', () => {
  const scene = computeScene(TROMSO, '2027-06-21T22:45Z');

  expect(scene.bodies.map(({ body }) => body)).toEqual(['Sun']);
  expect(scene.stars).toEqual([]);
});

it('turns the evening crescent upright in Berlin and upside down in Sydney', () => {
  const northernMoon = findBody(computeScene(BERLIN, '2027-01-13T16:30Z'), 'Moon');
  const southernMoon = findBody(computeScene(SYDNEY, '2027-01-13T09:30Z'), 'Moon');

  expect(Math.abs(wrapDegrees(northernMoon.rotationDeg))).toBeLessThan(45);
  expect(Math.abs(wrapDegrees(southernMoon.rotationDeg))).toBeGreaterThan(135);
});

it('covers the lower part of the Sun north of the path of an eclipse', () => {
  const { eclipse } = findBody(computeScene(BERLIN, '2027-08-02T09:13Z'), 'Sun');

  expect(Math.abs(eclipse.positionAngleDeg)).toBeGreaterThan(120);
});

it('shows Venus by day during the total eclipse of 2028 in Sydney', () => {
  expect(findBody(computeScene(SYDNEY, '2028-07-22T04:01Z'), 'Venus')).toBeDefined();
});

it('contains only objects above the horizon, at any place and time', () => {
  const placeArbitrary = fc.record({
    latRounded: fc.integer({ min: -90, max: 90 }),
    lonRounded: fc.integer({ min: -180, max: 180 }),
  });
  const timeArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2050, 0) });

  fc.assert(
    fc.property(placeArbitrary, timeArbitrary, (place, time) => {
      const { bodies, stars } = computeSkyScene(place, time);
      return [...bodies, ...stars].every(
        ({ altitudeDeg, azimuthDeg }) => altitudeDeg > 0 && azimuthDeg >= 0,
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
