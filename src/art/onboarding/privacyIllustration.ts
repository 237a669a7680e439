import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRect,
  transformLayer,
  type Color,
  type Drawing,
  type Layer,
  type Transform,
} from '../drawing';
import { drawMapPin } from '../layers/mapPin';
import { drawMoon } from '../layers/moon';
import { drawGlow, drawStars } from '../layers/sky';
import { drawPines } from '../layers/trees';
import { drawMedallion } from './medallion';

function drawHouse(transform: Transform, wallColor: Color): Layer {
  const walls = fillPath('M-26 0V-36L0-58L26-36V0Z', wallColor);
  const roof = strokePath('M-32-33L0-61L32-33', '#1E1B4B', 8);
  const windows = fillPath(
    traceRect(-17, -28, 12, 13, 2) + traceRect(5, -28, 12, 13, 2),
    '#FDE68A',
  );
  return transformLayer(transform, [walls, roof, windows]);
}

function drawShield(): Layer {
  const plate = fillPath(
    'M0-72Q28-52 60-52Q66 40 0 76Q-66 40-60-52Q-28-52 0-72Z',
    createGradient(['#6EE7B7', '#059669'], [0, 0], [1, 1]),
    { stroke: '#FFFFFF', strokeWidth: 6 },
  );
  const shackle = strokePath('M-15-8V-20a15 15 0 0 1 30 0V-8', '#FFFFFF', 7);
  const lockBody = fillPath(traceRect(-26, -10, 52, 42, 8), '#FFFFFF');
  const keyhole = fillPath(traceCircle(0, 7, 6) + traceRect(-2.5, 7, 5, 15, 2), '#047857');
  return transformLayer({ x: 412, y: 408, rotationDeg: 8 }, [plate, shackle, lockBody, keyhole]);
}

/** A pin marks a whole neighborhood, not a house. */
export function drawPrivacyIllustration(): Drawing {
  const sky = fillCircle(
    250,
    250,
    220,
    createGradient(['#171653', [0.42, '#5B3FA8'], [0.7, '#FBA57A']]),
  );
  const stars = drawStars({ seed: 8, count: 60, bounds: [40, 40, 420, 190] });
  const moon = drawMoon({
    x: 360,
    y: 132,
    radius: 28,
    phaseDeg: 62,
    rotationDeg: 35,
    shadowColor: '#3B2F86',
  });
  const hills = fillPath('M20 322Q130 276 250 312T480 300V480H20Z', '#52409B');
  const ground = fillPath(
    'M20 350Q250 312 480 350V480H20Z',
    createGradient(['#27407F', '#13204F']),
  );
  const pines = [
    drawPines({ seed: 3, fromX: 46, toX: 116, y: 348, height: 84, count: 3, fill: '#1B2462' }),
    drawPines({ seed: 6, fromX: 388, toX: 456, y: 346, height: 80, count: 3, fill: '#1B2462' }),
  ];
  const area = fillPath(traceEllipse(250, 384, 160, 48), '#38BDF840', {
    stroke: '#7DD3FC',
    strokeWidth: 3.5,
    dashPattern: [10, 10],
  });
  const houses = [
    drawHouse({ x: 196, y: 362, scale: 0.78 }, '#818CF8'),
    drawHouse({ x: 302, y: 362, scale: 0.82 }, '#38BDF8'),
    drawHouse({ x: 144, y: 394, scale: 0.95 }, '#FB7185'),
    drawHouse({ x: 246, y: 412, scale: 1.12 }, '#F59E0B'),
  ];
  const pin = [
    drawGlow({ x: 250, y: 180, radius: 140, color: '#FDBA74', opacity: 0.5 }),
    drawMapPin({ x: 250, y: 292, scale: 3 }),
  ];
  return drawMedallion([sky, stars, moon, hills, pines, ground, area, houses, pin], drawShield());
}
