import {
  createGradient,
  createRandomGenerator,
  fillPath,
  mixColors,
  setAlpha,
  transformLayer,
  type Bounds,
  type Color,
  type Layer,
  type Paint,
  type Point,
} from '../drawing';
import { traceCloud } from '../layers/clouds';
import { drawLightningBolt } from '../layers/lightningBolt';
import { drawGlow } from '../layers/sky';
import type { SceneGeometry, SceneLayer } from './sceneLayer';
import type { ScenePalette } from './scenePalette';

const NEAR_DRIFT = { periodMs: 34_000, swayX: 22 };
const FAR_DRIFT = { periodMs: 52_000, swayX: 14 };
const FOG_DRIFT = { periodMs: 24_000, swayX: 30 };
/** Drifting layers extend this far beyond both sides. */
const DRIFT_MARGIN = 30;
/** With a larger spacing between clouds, the sky overhead is clear. */
const MAX_OVERHEAD_SPACING = 200;

function getDriftBounds({ width }: SceneGeometry, topY: number, bottomY: number): Bounds {
  return [-DRIFT_MARGIN, topY, width + 2 * DRIFT_MARGIN, bottomY - topY];
}

/** Returns x coordinates at intervals of `spacing` that include `anchorX` and span the scene. */
function listColumns({ width }: SceneGeometry, anchorX: number, spacing: number): number[] {
  const firstX = anchorX - Math.ceil((anchorX + DRIFT_MARGIN) / spacing) * spacing;
  const count = Math.ceil((width + DRIFT_MARGIN - firstX) / spacing) + 1;
  return Array.from({ length: count }, (_, index) => firstX + index * spacing);
}

interface CloudRow {
  /** The position of one cloud's base, relative to `discX` and `textBottomY`. */
  offset: Point;
  spacing: number;
  cloudWidth: number;
  fill: Paint;
}

function drawCloudRow(geometry: SceneGeometry, row: CloudRow): Layer {
  const { offset, spacing, cloudWidth, fill } = row;
  const getRandom = createRandomGenerator(cloudWidth);
  return listColumns(geometry, geometry.discX + offset[0], spacing).map((x) => {
    const y = geometry.textBottomY + offset[1] + cloudWidth * getRandom(-0.06, 0.06);
    return fillPath(traceCloud(x, y, cloudWidth * getRandom(0.88, 1.12)), fill);
  });
}

/** Large clouds behind the text. The text scrim removes most of their contrast. */
function drawOverheadClouds(geometry: SceneGeometry, color: Color, spacing: number): Layer {
  const fill = createGradient([color, setAlpha(color, 0)]);
  return [
    drawCloudRow(geometry, { offset: [-70, -42], spacing, cloudWidth: 150, fill }),
    drawCloudRow(geometry, { offset: [50, 12], spacing, cloudWidth: 170, fill }),
  ];
}

function createDriftingLayers(geometry: SceneGeometry, far: Layer, near: Layer): SceneLayer[] {
  const { textBottomY, horizonY } = geometry;
  const nearBounds = getDriftBounds(geometry, textBottomY - DRIFT_MARGIN, horizonY);
  return [
    {
      name: 'farClouds',
      bounds: getDriftBounds(geometry, 0, horizonY),
      shapes: far,
      motion: FAR_DRIFT,
    },
    { name: 'nearClouds', bounds: nearBounds, shapes: near, motion: NEAR_DRIFT },
  ];
}

/** Separate clouds at two distances. One of the near ones passes the Sun or the Moon. */
export function createCumulusLayers(
  geometry: SceneGeometry,
  { cloudTop, cloudBase, lowerSky }: ScenePalette,
  spacing: number,
): SceneLayer[] {
  const nearFill = createGradient([[0.3, cloudTop], cloudBase]);
  const farFill = createGradient([mixColors(cloudTop, lowerSky, 0.3), lowerSky]);
  return createDriftingLayers(
    geometry,
    [
      spacing <= MAX_OVERHEAD_SPACING ? drawOverheadClouds(geometry, cloudTop, spacing * 1.8) : [],
      drawCloudRow(geometry, {
        offset: [-38 - spacing / 2, 39],
        spacing,
        cloudWidth: 44,
        fill: farFill,
      }),
    ],
    drawCloudRow(geometry, { offset: [-38, 58], spacing, cloudWidth: 70, fill: nearFill }),
  );
}

/** A closed cloud cover at two distances. */
export function createOvercastLayers(
  geometry: SceneGeometry,
  { upperSky, cloudTop, cloudBase }: ScenePalette,
): SceneLayer[] {
  const nearFill = createGradient([[0.2, cloudTop], cloudBase]);
  const farFill = createGradient([
    mixColors(upperSky, cloudBase, 0.2),
    mixColors(upperSky, cloudBase, 0.7),
  ]);
  return createDriftingLayers(
    geometry,
    [
      drawOverheadClouds(geometry, cloudTop, 190),
      drawCloudRow(geometry, { offset: [-66, 42], spacing: 132, cloudWidth: 112, fill: farFill }),
    ],
    drawCloudRow(geometry, { offset: [0, 48], spacing: 132, cloudWidth: 88, fill: nearFill }),
  );
}

export function createFogLayer(geometry: SceneGeometry, { cloudTop }: ScenePalette): SceneLayer {
  const { discX, textBottomY, horizonY, height } = geometry;
  const banks = listColumns(geometry, discX, 64).map((x, index) =>
    drawGlow({
      x,
      y: horizonY + [16, -22, 0][index % 3],
      radius: 130,
      radiusY: 20,
      color: cloudTop,
      opacity: 0.9,
    }),
  );
  const bounds = getDriftBounds(geometry, textBottomY, height);
  return { name: 'fog', bounds, shapes: banks, motion: FOG_DRIFT };
}

/** It brightens once in each period, far below the three flashes a second that WCAG allows. */
export function createLightningLayer({ discX, textBottomY, height }: SceneGeometry): SceneLayer {
  const bolt = drawLightningBolt({
    seed: 4,
    from: [0, 0],
    to: [-16, 190],
    branchTips: [
      [52, 130],
      [-62, 160],
    ],
    glowColor: '#E4DAFF',
  });
  const glow = { x: discX, y: textBottomY + 46, radius: 130, radiusY: 46 };
  return {
    name: 'lightning',
    bounds: [discX - glow.radius, textBottomY, 2 * glow.radius, height - textBottomY],
    shapes: [
      drawGlow({ ...glow, color: '#E4DAFF', opacity: 0.4 }),
      transformLayer({ x: discX, y: textBottomY + 42, scale: 0.26 }, bolt),
    ],
    motion: { periodMs: 6000, opacities: [1, 0.6, 0.25, 0, 0, 0, 0, 0, 0, 0, 0, 0.5, 1] },
  };
}
