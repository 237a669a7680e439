import { EXPRESSIONS } from '@/domain/weather/expression';
import { OUTFITS } from '@/domain/weather/outfit';

import { serializeDrawing } from '../drawing/svgString';
import { drawBlinkOverlay, drawNimbo } from './drawNimbo';

describe('the mascot', () => {
  it('has a distinct drawing for each pair of expression and outfit', () => {
    const drawings = EXPRESSIONS.flatMap((expression) =>
      OUTFITS.map((outfit) => serializeDrawing(drawNimbo(expression, outfit))),
    );

    expect(new Set(drawings).size).toBe(72);
  });

  it('blinks only with open eyes', () => {
    const expressions = EXPRESSIONS.filter((expression) => drawBlinkOverlay(expression));

    expect(expressions).toEqual(['happy', 'curious', 'sad', 'worried']);
  });

  it('does not draw eyelids over sunglasses', () => {
    expect(drawBlinkOverlay('happy', 'sunHat')).toBeNull();
  });
});
