import * as fc from 'fast-check';

import { isOnNearSide, projectPoint, traceGlobeDisc, traceLand, traceParallel } from './globe';

const VIEW = { x: 250, y: 300, radius: 100, center: [0, 0] } as const;

describe('projectPoint', () => {
  it('projects any view center to the center of the disc', () => {
    const geoPoint = fc.tuple(
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: -90, max: 90 }),
    );

    fc.assert(
      fc.property(geoPoint, (center) => {
        expect(projectPoint({ ...VIEW, center }, center)).toEqual([
          expect.closeTo(250),
          expect.closeTo(300),
        ]);
      }),
      { seed: 1 },
    );
  });

  it('projects north upwards', () => {
    expect(projectPoint(VIEW, [0, 30])).toEqual([expect.closeTo(250), expect.closeTo(250)]);
  });

  it('projects east to the right', () => {
    expect(projectPoint(VIEW, [30, 0])).toEqual([expect.closeTo(300), expect.closeTo(300)]);
  });
});

describe('isOnNearSide', () => {
  it.each([
    [89, true],
    [91, false],
  ])('for longitude %d returns %s', (longitude, expected) => {
    expect(isOnNearSide(VIEW, [longitude, 0])).toBe(expected);
  });
});

describe('traceParallel', () => {
  it('returns empty path data for a parallel on the far side', () => {
    expect(traceParallel({ ...VIEW, center: [0, 90] }, -30)).toBe('');
  });
});

describe('traceLand', () => {
  it('inverts a ring that contains the antipode of the view center', () => {
    expect(traceLand({ ...VIEW, center: [-100, -45] })).toContain(traceGlobeDisc(VIEW));
  });

  it('inverts no ring when the antipode is in the ocean', () => {
    expect(traceLand(VIEW)).not.toContain(traceGlobeDisc(VIEW));
  });
});
