/** Draws the app icons and the splash images into `assets`. */
import path from 'node:path';

import {
  clipLayer,
  fillCircle,
  traceCircle,
  transformLayer,
  type Color,
  type Layer,
} from '@/art/drawing';
import { serializeDrawing } from '@/art/drawing/svgString';

import {
  DAY_SKY,
  DIAL_RADIUS,
  drawCornerStars,
  drawGlyph,
  drawIconEmblem,
  drawIconSky,
  drawMonochromeEmblem,
  NIGHT_SKY,
} from './icons/iconLayers';
import { renderPng } from './lib/renderPng';
import { writeOutputFile } from './lib/writeOutputFile';

interface Icon {
  layers: Layer;
  /** The diameter of the dial as a fraction of the image's width. */
  dialFraction: number;
  sizePx: number;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

const STORE_FORMAT = { dialFraction: 0.86, sizePx: 1024 };
/** A launcher's mask is certain to keep only the central 66 of an adaptive icon's 108 dp. */
const ADAPTIVE_FORMAT = { dialFraction: 0.57, sizePx: 432 };
const SPLASH_FORMAT = { dialFraction: 0.85, sizePx: 704 };

/** Radii that reach the corners of a store icon and of an adaptive icon. */
const SKY_RADIUS = 170;
const ADAPTIVE_SKY_RADIUS = 250;

function drawMedallion(skyColors: Color[]): Layer {
  return [clipLayer(traceCircle(0, 0, 116), drawIconSky(skyColors, SKY_RADIUS)), drawIconEmblem()];
}

const ICONS: Record<string, Icon> = {
  icon: {
    ...STORE_FORMAT,
    layers: [drawIconSky(DAY_SKY, SKY_RADIUS), drawCornerStars(), drawIconEmblem()],
  },
  'icon-dark': {
    ...STORE_FORMAT,
    layers: [drawIconSky(NIGHT_SKY, SKY_RADIUS), drawCornerStars(), drawIconEmblem()],
  },
  'icon-tinted': {
    ...STORE_FORMAT,
    layers: [fillCircle(0, 0, SKY_RADIUS, '#000000'), drawMonochromeEmblem()],
  },
  'adaptive-background': {
    ...ADAPTIVE_FORMAT,
    layers: drawIconSky([...DAY_SKY, DAY_SKY[2]], ADAPTIVE_SKY_RADIUS),
  },
  'adaptive-foreground': { ...ADAPTIVE_FORMAT, layers: drawIconEmblem() },
  'adaptive-monochrome': { ...ADAPTIVE_FORMAT, layers: drawMonochromeEmblem() },
  'notification-icon': {
    dialFraction: 1.4,
    sizePx: 96,
    layers: transformLayer({ x: 2.5, y: 4.5 }, drawGlyph()),
  },
  'splash-icon': { ...SPLASH_FORMAT, layers: drawMedallion(DAY_SKY) },
  'splash-icon-dark': { ...SPLASH_FORMAT, layers: drawMedallion(NIGHT_SKY.slice(0, 2)) },
};

for (const [name, { layers, dialFraction, sizePx }] of Object.entries(ICONS)) {
  const transform = {
    x: sizePx / 2,
    y: sizePx / 2,
    scale: (sizePx * dialFraction) / (2 * DIAL_RADIUS),
  };
  const svg = serializeDrawing({
    width: sizePx,
    height: sizePx,
    layers: transformLayer(transform, layers),
  });
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  writeOutputFile(outputPath, renderPng(svg, 1));
  console.log(path.relative(process.cwd(), outputPath));
}
