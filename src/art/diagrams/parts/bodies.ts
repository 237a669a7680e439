import {
  createGradient,
  createRadialGradient,
  fillCircle,
  getPolarPoint,
  setAlpha,
  strokePath,
  traceLine,
  transformLayer,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { drawGlobe, type GeoPoint } from '@/art/layers/globe';
import { drawGlow } from '@/art/layers/sky';

/** The Sun as seen from space. */
export function drawSolarDisc(x: number, y: number, radius: number): Layer {
  return [
    drawGlow({ x, y, radius: radius * 2 + 40, color: '#FFA83D', opacity: 0.95 }),
    fillCircle(
      x,
      y,
      radius,
      createRadialGradient([[0.2, '#FFFDEB'], [0.75, '#FFE27A'], '#FFB93D']),
    ),
  ];
}

/** Darkens the half of `disc` that faces away from `sunAngleDeg`, measured as in `getPolarPoint`. */
export function drawNightSide(disc: Circle, sunAngleDeg: number): Layer {
  const shadowColor = '#060A26';
  const gradient = createGradient(
    [
      setAlpha(shadowColor, 0),
      [0.47, setAlpha(shadowColor, 0)],
      [0.55, setAlpha(shadowColor, 0.72)],
    ],
    getPolarPoint([0.5, 0.5], 0.5, sunAngleDeg),
    getPolarPoint([0.5, 0.5], -0.5, sunAngleDeg),
  );
  return fillCircle(...disc, gradient);
}

interface EarthOptions {
  x: number;
  y: number;
  radius: number;
  center?: GeoPoint;
  /** As in `drawNightSide`; the default is the left. `null` shows the day side only. */
  sunAngleDeg?: number | null;
  /** The clockwise tilt of the axis, which is drawn only if this is set. */
  tiltDeg?: number;
}

/** The Earth with its day and night sides. */
export function drawEarth(options: EarthOptions): Layer {
  const { x, y, radius, center = [25, 18], sunAngleDeg = 180, tiltDeg } = options;
  const axisLength = radius * 1.1 + 12;
  return [
    transformLayer({ x, y, rotationDeg: tiltDeg }, [
      tiltDeg === undefined
        ? []
        : strokePath(traceLine([0, -axisLength], [0, axisLength]), '#FFFFFF', 3),
      drawGlobe({
        x: 0,
        y: 0,
        radius,
        center,
        lightAngleDeg: sunAngleDeg ?? undefined,
        shadowColor: '#050B2E33',
      }),
      tiltDeg === undefined
        ? []
        : strokePath(traceLine([-radius, 0], [radius, 0]), '#FFFFFFB3', 1.5),
    ]),
    sunAngleDeg === null ? [] : drawNightSide([x, y, radius], sunAngleDeg),
  ];
}
