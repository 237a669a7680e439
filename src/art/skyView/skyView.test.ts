import * as fc from 'fast-check';

import { findSkyEvents } from '@/domain/sky/findSkyEvents';
import { computeEventScene } from '@/domain/skyView/eventScene';
import { computeSkyScene } from '@/domain/skyView/skyScene';

import { BERLIN, buildLocalizer, KIRITIMATI, SYDNEY, TROMSO } from '../../../test/builders';
import { drawSkyView } from './drawSkyView';
import { createEventView } from './eventView';
import { doBoundsOverlap } from './labelLayout';
import { createFullPanorama } from './panorama';
import { createStereographicProjection, createViewport, isInViewport } from './projection';
import { listSkyLabels } from './skyLabels';

const VIEWPORT = createViewport(390, 350);
const { t } = buildLocalizer();

it('puts east on the left of a view to the south', () => {
  const { projectPosition } = createStereographicProjection(VIEWPORT, 180, 50);

  expect(projectPosition({ azimuthDeg: 90, altitudeDeg: 0 })).toEqual([95, 320]);
});

it('keeps the direction behind the observer out of view', () => {
  const { projectPosition } = createStereographicProjection(VIEWPORT, 180, 50);

  expect(isInViewport(VIEWPORT, projectPosition({ azimuthDeg: 0, altitudeDeg: 0 }))).toBe(false);
});

it('never overlaps two labels', () => {
  const inputArbitrary = fc.record({
    place: fc.constantFrom(BERLIN, SYDNEY, TROMSO, KIRITIMATI),
    time: fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2050, 0) }),
    height: fc.integer({ min: 280, max: 860 }),
    fontScale: fc.constantFrom(1, 2),
  });

  fc.assert(
    fc.property(fc.noBias(inputArbitrary), ({ place, time, height, fontScale }) => {
      const view = createFullPanorama(computeSkyScene(place, time), height);
      const boxes = listSkyLabels(view, { t, fontScale }).map(({ bounds }) => bounds);
      return boxes.every(
        (box, index) => !boxes.slice(0, index).some((other) => doBoundsOverlap(box, other)),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});

it.each([BERLIN, SYDNEY, TROMSO])(
  'draws every event of a month in $label with its targets in view',
  (place) => {
    const faultyEvents = findSkyEvents(place, '2027-12-01', 30).filter((event) => {
      const eventScene = computeEventScene(event, place);
      const view = createEventView(event, eventScene, VIEWPORT, 100);
      const points = eventScene.targets.map(view.projection.projectPosition);
      const hasInvalidNumber = /NaN|Infinity/.test(JSON.stringify(drawSkyView(view)));
      return hasInvalidNumber || !points.every((point) => isInViewport(VIEWPORT, point));
    });

    expect(faultyEvents).toEqual([]);
  },
);
