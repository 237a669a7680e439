import {
  clipLayer,
  createRadialGradient,
  fillCircle,
  fillPath,
  roundCoordinate,
  setAlpha,
  strokePath,
  traceCircles,
  transformLayer,
  type Color,
  type Layer,
} from '../drawing';
import { drawGlow } from './sky';

/** The surface features below are drawn on a disc of this radius, north up. */
const MODEL_RADIUS = 100;

const MARIA = {
  frigoris: 'M-42-76Q-16-88 16-82Q34-78 30-72Q8-77-14-74Q-36-68-42-76Z',
  imbriumAndProcellarum:
    'M-8-60Q4-46-6-32Q-12-24-6-16Q-8-4-22-6Q-30 2-20 14Q-8 24-12 38Q-22 50-36 42Q-42 32-48 40' +
    'Q-52 52-64 46Q-72 36-64 26Q-66 18-78 12Q-92-4-86-26Q-78-50-58-56Q-46-70-26-68Q-14-67-8-60Z',
  serenitatisToFecunditatis:
    'M14-52Q30-62 44-48Q48-38 46-30Q64-26 66-8Q80-4 82 14Q80 30 68 30Q60 24 58 10Q52 8 52 16' +
    'Q60 28 50 36Q38 34 40 18Q40 6 30 0Q22-10 26-22Q6-32 14-52Z',
  crisium: 'M66-40Q76-44 83-30Q87-16 78-15Q64-24 66-40Z',
  vaporum: 'M2-22Q12-28 18-18Q16-8 6-8Q-2-12 2-22Z',
};

const RAYED_CRATERS = traceCircles([
  [-12, 68, 5.5],
  [-33, -17, 5],
  [-60, -13, 3],
  [-66, -39, 2.5],
]);

const HIGHLAND_CRATERS = traceCircles([
  [16, 52, 6],
  [34, 66, 4.5],
  [4, 20, 5],
  [22, 30, 3],
  [8, 82, 4],
  [56, 56, 5],
  [-40, 70, 4],
]);

const TYCHO_RAYS = 'M-6 60L18 22M-4 66L36 50M-15 59L-22 40M-21 67L-48 60M-8 76L2 90';

/**
 * The sunlit part of a disc of `radius` at the origin, as seen from the northern hemisphere.
 * `phaseDeg` is 0 at new moon, 90 at first quarter, 180 at full moon and 270 at last quarter.
 */
export function traceMoonPhase(radius: number, phaseDeg: number): string {
  const cosine = Math.cos((phaseDeg * Math.PI) / 180);
  const limbSweep = phaseDeg <= 180 ? 1 : 0;
  const terminatorSweep = cosine < 0 ? limbSweep : 1 - limbSweep;
  const terminatorRadius = Math.max(0.1, roundCoordinate(Math.abs(cosine) * radius));
  return (
    `M0 ${-radius}A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}` +
    `A${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}Z`
  );
}

interface MoonOptions {
  x: number;
  y: number;
  radius: number;
  /** As in `traceMoonPhase`; the default is full. */
  phaseDeg?: number;
  rotationDeg?: number;
  highlightColor?: Color;
  limbColor?: Color;
  mariaColor?: Color;
  /** The fill of the unlit side. */
  shadowColor?: Color;
}

export function drawMoon({
  x,
  y,
  radius,
  phaseDeg = 180,
  rotationDeg = 0,
  highlightColor = '#FFFEF5',
  limbColor = '#DDD9CB',
  mariaColor = '#7C8499',
  shadowColor = '#2A3568',
}: MoonOptions): Layer {
  const discGradient = createRadialGradient(
    [
      [0.3, highlightColor],
      [1, limbColor],
    ],
    [0.56, 0.4],
    0.66,
  );
  const surface = [
    fillCircle(0, 0, MODEL_RADIUS, discGradient),
    fillPath(Object.values(MARIA).join(''), setAlpha(mariaColor, 0.34)),
    fillPath(HIGHLAND_CRATERS, setAlpha(mariaColor, 0.2)),
    strokePath(TYCHO_RAYS, setAlpha(highlightColor, 0.45), 1.8),
    fillPath(RAYED_CRATERS, setAlpha(highlightColor, 0.58)),
  ];
  const phase =
    phaseDeg === 180
      ? surface
      : [
          fillPath(traceMoonPhase(MODEL_RADIUS, 180), shadowColor, { opacity: 0.58 }),
          clipLayer(traceMoonPhase(MODEL_RADIUS, phaseDeg), surface),
        ];
  return transformLayer({ x, y, rotationDeg, scale: radius / MODEL_RADIUS }, phase);
}

interface GlowingMoonOptions extends MoonOptions {
  glowColor: Color;
}

/** A Moon in front of a glow of `glowColor`. */
export function drawGlowingMoon({ glowColor, ...moon }: GlowingMoonOptions): Layer {
  const radius = moon.radius * 1.9 + 70;
  return [
    drawGlow({ x: moon.x, y: moon.y, radius, color: glowColor, opacity: 0.95 }),
    drawMoon(moon),
  ];
}
