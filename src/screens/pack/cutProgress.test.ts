import * as fc from 'fast-check';

import { getCutProgress } from './cutProgress';

const PACK_WIDTH = 200;

describe('getCutProgress', () => {
  it('reaches the finger from the left edge in a drag to the right', () => {
    expect(getCutProgress(120, 110, PACK_WIDTH)).toBe(0.6);
  });

  it('reaches the finger from the right edge in a drag to the left', () => {
    expect(getCutProgress(80, -110, PACK_WIDTH)).toBe(-0.6);
  });

  it('cuts little in a short drag at the far edge', () => {
    expect(getCutProgress(200, 10, PACK_WIDTH)).toBeCloseTo(0.11);
  });

  it('cuts nothing before the finger reaches the pack', () => {
    expect(getCutProgress(-5, 30, PACK_WIDTH)).toBe(0);
  });

  it('is symmetric and never exceeds the seal', () => {
    const offset = fc.integer({ min: -500, max: 500 });
    fc.assert(
      fc.property(offset, offset, (fingerX, translationX) => {
        const progress = getCutProgress(fingerX, translationX, PACK_WIDTH);

        expect(Math.abs(progress)).toBeLessThanOrEqual(1);
        expect(getCutProgress(PACK_WIDTH - fingerX, -translationX, PACK_WIDTH)).toBeCloseTo(
          -progress,
        );
      }),
      { seed: 1 },
    );
  });
});
