import { Resvg } from '@resvg/resvg-js';
import * as fc from 'fast-check';

import { getContrastRatio } from '@/styles/contrast';

import { fillRect } from '../drawing';
import { serializeDrawing } from '../drawing/svgString';
import { CONDITION_STYLES } from './conditionStyles';
import { createSceneLayers, drawWeatherScene } from './drawWeatherScene';
import { OPEN_VIEW_HEIGHT } from './sceneLayer';
import { SCENE_TEXT_COLOR } from './textScrim';

const CONDITIONS = Object.keys(CONDITION_STYLES);
const SUN_ALTITUDES_DEG = [-40, -12, -8, -5, -2, 0, 3, 5, 7, 8, 12, 18, 80];
const CARD_FRAME = { width: 358, height: 232 };

function buildScene(overrides) {
  return {
    condition: 'clear',
    sunAltitudeDeg: -30,
    moonAltitudeDeg: 60,
    moonPhaseDeg: 180,
    isSouthern: false,
    groundCover: 'snow',
    ...overrides,
  };
}

/** Rasterizes `drawing` and returns the colors of the pixels inside the bounds. */
function readColors(drawing, [left, top, width, height]) {
  const image = new Resvg(serializeDrawing(drawing), { font: { loadSystemFonts: false } }).render();
  const { pixels, width: imageWidth } = image;
  return Array.from({ length: width * height }, (_, index) => {
    const offset = 4 * ((top + Math.floor(index / width)) * imageWidth + left + (index % width));
    return `#${pixels.toString('hex', offset, offset + 3)}`;
  });
}

function getMinTextContrast(drawing, bounds) {
  const colors = [...new Set(readColors(drawing, bounds))];
  return Math.min(...colors.map((color) => getContrastRatio(SCENE_TEXT_COLOR, color)));
}

describe.each([
  [4.5, false],
  [7, true],
])('text contrast of %d:1 with isStrongContrast %s', (minRatio, isStrongContrast) => {
  // Pure white is the brightest that any lower layer can be, in any frame of its animation.
  it.each(CONDITIONS)(
    'holds in every %s scene with pure white below the top layer',
    (condition) => {
      const ratios = SUN_ALTITUDES_DEG.map((sunAltitudeDeg) => {
        const scene = buildScene({ condition, sunAltitudeDeg });
        const topLayer = createSceneLayers(scene, { ...CARD_FRAME, isStrongContrast }).at(-1);
        const height = CARD_FRAME.height - OPEN_VIEW_HEIGHT;
        const layers = [fillRect(0, 0, 1, height, '#FFFFFF'), topLayer.shapes];
        return getMinTextContrast({ width: 1, height, layers }, [0, 0, 1, height]);
      });

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(minRatio);
    },
  );

  it('holds for every pixel above textHeight in a still image of any size', () => {
    const scenes = fc.record({
      condition: fc.constantFrom(...CONDITIONS),
      sunAltitudeDeg: fc.integer({ min: -20, max: 40 }),
    });
    const sizes = fc.integer({ min: 110, max: 360 });

    fc.assert(
      fc.property(scenes, sizes, sizes, (scene, width, height) => {
        const frame = { width, height, textHeight: 80, isStrongContrast };

        const drawing = drawWeatherScene(buildScene(scene), frame);

        expect(getMinTextContrast(drawing, [0, 0, width, 80])).toBeGreaterThanOrEqual(minRatio);
      }),
      { seed: 1, numRuns: 15 },
    );
  });
});

describe('the first quarter Moon', () => {
  const LEFT_HALF = [229, 155, 8, 4];
  const RIGHT_HALF = [250, 155, 8, 4];

  it.each([
    [false, RIGHT_HALF, LEFT_HALF],
    [true, LEFT_HALF, RIGHT_HALF],
  ])('is lit on the correct side with isSouthern %s', (isSouthern, litBounds, unlitBounds) => {
    const scene = buildScene({ moonPhaseDeg: 90, isSouthern });

    const drawing = drawWeatherScene(scene, { ...CARD_FRAME, textHeight: 120 });

    expect(getMinTextContrast(drawing, litBounds)).toBeLessThan(2);
    expect(getMinTextContrast(drawing, unlitBounds)).toBeGreaterThan(7);
  });
});
