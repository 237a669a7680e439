import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceArc,
  type Drawing,
  type Layer,
} from '../drawing';
import { traceCloud } from '../layers/clouds';
import { drawRain } from '../layers/particles';
import { drawPines } from '../layers/trees';
import { drawMedallion } from './medallion';

const RAINBOW_COLORS = ['#FB7185', '#FDBA74', '#FDE68A', '#86EFAC', '#7DD3FC', '#A78BFA'];

function drawRainbow(): Layer {
  return RAINBOW_COLORS.map((color, index) =>
    strokePath(traceArc([270, 400], 250 - index * 10, 180, 360), color, 10.5, { opacity: 0.8 }),
  );
}

/** The backdrop of the first pane; the animated mascot is placed over its center. */
export function drawForecastIllustration(): Drawing {
  const sky = fillCircle(250, 250, 220, createGradient(['#1D6FD1', '#5DBBF5', [0.8, '#FFE9C2']]));
  const fairCloud = fillPath(traceCloud(150, 128, 130), createGradient(['#FFFFFF', '#FFE9C2']));
  const shower = [
    drawRain({
      seed: 4,
      count: 26,
      bounds: [340, 140, 110, 130],
      color: '#FFFFFFB0',
      strokeWidth: 2.4,
    }),
    fillPath(traceCloud(386, 150, 170), createGradient(['#FFFFFF', '#B9D3F0'])),
  ];
  const farHills = fillPath('M20 372Q120 318 250 366T480 346V480H20Z', '#6FD0A8');
  const pines = [
    drawPines({ seed: 2, fromX: 62, toX: 150, y: 402, height: 92, count: 3, fill: '#0F766E' }),
    drawPines({ seed: 5, fromX: 352, toX: 440, y: 408, height: 104, count: 3, fill: '#0F766E' }),
  ];
  const meadow = fillPath(
    'M20 404Q250 372 480 408V480H20Z',
    createGradient(['#34C28A', '#0D8F6F']),
  );
  return drawMedallion([sky, fairCloud, drawRainbow(), shower, farHills, pines, meadow]);
}
