import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillEllipse,
  fillPath,
  formatPoint,
  getPolarPoint,
  setAlpha,
  strokePath,
  traceCircle,
  traceEllipse,
  traceLine,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Color,
  type Layer,
  type Point,
  type StopInput,
} from '../drawing';
import { traceMoonPhase } from './moon';
import { drawGlow } from './sky';

export type PlanetName = 'mercury' | 'venus' | 'mars' | 'jupiter' | 'saturn' | 'uranus';

/** Surfaces and rings are drawn for a disc of this radius at the origin, north up. */
const MODEL_RADIUS = 100;

const DISC = traceCircle(0, 0, MODEL_RADIUS);

function drawDisc(...stops: StopInput[]): Layer {
  return fillPath(DISC, createGradient(stops));
}

/** Latitude bands, each `[y, height]`, curved as seen from slightly north of the equator. */
function traceBands(...bands: (readonly [y: number, height: number])[]): string {
  return bands.map(([y, height]) => `M-104 ${y}q104 22 208 0v${height}q-104 22-208 0Z`).join('');
}

function drawMercurySurface(): Layer {
  const craters =
    traceCircle(34, -36, 24) +
    traceCircle(-52, -22, 14) +
    traceCircle(40, 46, 15) +
    traceScattered({ seed: 12, count: 30, bounds: [-95, -95, 190, 190] }, (x, y, getRandom) =>
      traceCircle(x, y, getRandom(2.5, 8)),
    );
  const rayedCrater: Point = [-22, 34];
  const ejectaRays = traceRepeated(9, (index) =>
    traceLine(
      getPolarPoint(rayedCrater, 8, index * 41),
      getPolarPoint(rayedCrater, 22 + (index % 3) * 11, index * 41),
    ),
  );
  return [
    drawDisc('#E4D8CA', '#BFB0A4', '#A3958F'),
    transformLayer({ x: 1, y: 2 }, fillPath(craters, '#F5EDE2B3')),
    fillPath(craters, '#94857F'),
    strokePath(ejectaRays + traceCircle(...rayedCrater, 4), '#FFF8EC99', 2.2),
  ];
}

function drawVenusSurface(): Layer {
  const darkClouds =
    'M96-62Q10-58-58 0Q6 56 96 60Q20 36-16 2Q22-38 96-62Z' +
    'M104-24Q56-20 22 2Q58 22 104 26Q70 12 58 2Q72-12 104-24Z' +
    'M40-84Q-50-74-102-20Q-40-60 40-84ZM-102 24Q-46 78 44 84Q-40 60-102 24Z';
  const brightClouds = 'M60-70Q-24-58-84 0Q-28 56 56 70M88-42Q36-30 4 2Q36 28 90 42';
  return [
    drawDisc('#FFFBEA', '#FDE9B4', '#FFF3CF'),
    fillPath(darkClouds, '#E0A4525E'),
    strokePath(brightClouds, '#FFFFFF99', 5),
  ];
}

function drawMarsSurface(): Layer {
  const syrtisMajorAndSouthernMaria =
    'M-102 8Q-80 0-66 14Q-48 4-34 16Q-12 22 4 8Q8-18 26-34Q40-20 40 2Q58 16 76 6Q92 2 102 14V44' +
    'Q78 52 58 38Q36 30 18 44Q2 62-24 48Q-44 38-60 52Q-84 56-102 34Z';
  const northernMaria =
    'M-78-54Q-56-70-34-58Q-28-42-44-32Q-50-20-62-30Q-80-34-78-54ZM14-66Q46-74 72-56Q44-50 14-66Z';
  const hellasBasin = traceEllipse(36, 60, 19, 12);
  const craters = traceScattered(
    { seed: 5, count: 16, bounds: [-85, -55, 170, 135] },
    (x, y, getRandom) => traceCircle(x, y, getRandom(1.5, 5)),
  );
  const polarCap = 'M-48-100H48V-88Q34-76 20-81Q8-72-6-78Q-20-73-28-82Q-42-80-48-88Z';
  return [
    drawDisc('#F79A5E', '#EC6C3A', '#D2502E'),
    fillPath(syrtisMajorAndSouthernMaria + northernMaria, '#7A2E2694', {
      stroke: '#9B3B264D',
      strokeWidth: 8,
    }),
    fillPath(hellasBasin, '#FBB98299'),
    fillPath(craters, '#8F33224D', { stroke: '#FFC39659', strokeWidth: 0.9 }),
    fillPath(polarCap, '#FFF7F0'),
  ];
}

function drawJupiterSurface(): Layer {
  const equatorialBelts =
    'M-104-40q20-2 36 4t34 3 36 2 34-2 34-2 34-5v21q-18 8-34 5t-34 4-36 1-34-1-34-4-36-5Z' +
    'M-104 6q18 7 36 5t34 4 36 1 34-1 34-4 34-5v22q-18 0-34 6t-34 3-36 2-34-2-34-3-36-6Z';
  const eddies =
    'M-88-27q12-4 20 2t22 1M-26-21q12-6 22 0t24-1M42-22q12-7 22-2t22-4M-84 21q10-4 18 3t20 1 20 2 22-1';
  const whiteOvals = traceRepeated(4, (index) =>
    traceEllipse(-46 + index * 24, 62 + (index % 3), 5, 2.6),
  );
  return [
    drawDisc('#A8917F', [0.24, '#F3DFC0'], [0.5, '#FFF4DF'], [0.76, '#F0D8B4'], '#9C8574'),
    fillPath(traceBands([-80, 5], [-63, 9], [-8, 4], [48, 10], [68, 5]), '#C08A5C99'),
    fillPath(equatorialBelts, '#C4713F'),
    strokePath(eddies, '#F6CFA0B3', 2.4),
    fillPath(whiteOvals + traceEllipse(36, 38, 27, 17), '#FCEFD8'),
    fillEllipse(36, 39, 21, 12.5, '#D9502E'),
    strokePath('M24 40q2-8 14-7t9 8-14 2', '#F79A6A', 2.2),
  ];
}

function drawSaturnSurface(): Layer {
  return [
    drawDisc('#C9B48C', [0.25, '#F6DFA8'], [0.55, '#FCEBBE'], '#DDB574'),
    fillPath(traceBands([-88, 7], [-68, 6], [-50, 14], [-22, 6], [8, 12], [50, 10]), '#C8914C80'),
    fillPath(traceBands([-57, 2], [-30, 3], [-8, 7]), '#FFF8E099'),
  ];
}

function drawUranusSurface(): Layer {
  return [
    drawDisc('#E6FFFC', [0.4, '#9CEBEA'], '#4DB9D2'),
    fillPath(traceBands([-112, 44], [-52, 7], [-16, 12], [36, 6]), '#FFFFFF3D'),
    fillPath(traceEllipse(38, -24, 11, 3) + traceEllipse(-34, 28, 8, 2.5), '#FFFFFFA6'),
  ];
}

const SURFACE_RENDERERS: Record<PlanetName, () => Layer> = {
  mercury: drawMercurySurface,
  venus: drawVenusSurface,
  mars: drawMarsSurface,
  jupiter: drawJupiterSurface,
  saturn: drawSaturnSurface,
  uranus: drawUranusSurface,
};

type Ring = readonly [innerRadius: number, outerRadius: number, color: Color];

const RINGS: Partial<Record<PlanetName, Ring[]>> = {
  saturn: [
    [124, 150, '#A08A6CA6'],
    [150, 172, '#E9CF9C'],
    [171, 193, '#FBEBC4'],
    [200, 226, '#CDB48A'],
  ],
  uranus: [
    [150, 153, '#BDF3F5A6'],
    [164, 168, '#BDF3F5B3'],
    [183, 193, '#E3FDFF'],
  ],
};

/** The ratio of a ring's minor axis to its major axis. */
const RING_AXIS_RATIO = 0.3;

const DEFAULT_TILTS_DEG: Partial<Record<PlanetName, number>> = { saturn: -20, uranus: -82 };

function drawRingHalves(planet: PlanetName, half: 'far' | 'near'): Layer {
  const sweep = half === 'far' ? 1 : 0;
  // The far half extends 1 unit under the near half, which hides the antialiasing seam.
  const overlap = half === 'far' ? 1 : 0;
  return (RINGS[planet] ?? []).map(([innerRadius, outerRadius, color]) => {
    const outerRadii = formatPoint([outerRadius, outerRadius * RING_AXIS_RATIO]);
    const innerRadii = formatPoint([innerRadius, innerRadius * RING_AXIS_RATIO]);
    const outerEdge = `M${-outerRadius} ${overlap}V0A${outerRadii} 0 0 ${sweep} ${outerRadius} 0V${overlap}`;
    const innerEdge = `H${innerRadius}V0A${innerRadii} 0 0 ${1 - sweep} ${-innerRadius} 0V${overlap}Z`;
    return fillPath(outerEdge + innerEdge, color);
  });
}

/** Darkens the disc towards the -x side. */
function drawLimbShading(shadowColor: Color, opacity: number): Layer {
  const stops: StopInput[] = [
    [0.45, setAlpha(shadowColor, 0)],
    [0.75, setAlpha(shadowColor, opacity * 0.35)],
    [1, setAlpha(shadowColor, opacity)],
  ];
  return fillPath(DISC, createRadialGradient(stops, [0.7, 0.5], 0.72));
}

export interface PlanetOptions {
  planet: PlanetName;
  x: number;
  y: number;
  /** The radius of the globe. Rings extend to 2.26 times this for Saturn and 1.93 for Uranus. */
  radius: number;
  /** Clockwise rotation of the polar axis from vertical. */
  tiltDeg?: number;
  /** The direction of the Sun, clockwise from the +x axis; the default is the upper left. */
  sunAngleDeg?: number;
  /** The illuminated fraction of the disc, from 0 to 1. */
  litFraction?: number;
  shadowColor?: Color;
}

/** A planet with its surface features, phase and rings, in 4 to 12 shapes. */
export function drawPlanet({
  planet,
  x,
  y,
  radius,
  tiltDeg = DEFAULT_TILTS_DEG[planet] ?? 0,
  sunAngleDeg = 215,
  litFraction = 1,
  shadowColor = '#1E1440',
}: PlanetOptions): Layer {
  const isFull = litFraction === 1;
  const phaseDeg = (Math.acos(1 - 2 * litFraction) * 180) / Math.PI;
  const globe = transformLayer({ rotationDeg: sunAngleDeg - tiltDeg }, [
    isFull ? [] : fillPath(DISC, setAlpha(shadowColor, 0.5)),
    clipLayer(isFull ? DISC : traceMoonPhase(MODEL_RADIUS, phaseDeg), [
      transformLayer({ rotationDeg: tiltDeg - sunAngleDeg }, SURFACE_RENDERERS[planet]()),
      drawLimbShading(shadowColor, isFull ? 0.72 : 0.3),
    ]),
  ]);
  return transformLayer({ x, y, rotationDeg: tiltDeg, scale: radius / MODEL_RADIUS }, [
    drawRingHalves(planet, 'far'),
    globe,
    drawRingHalves(planet, 'near'),
  ]);
}

const GLOW_COLORS: Record<PlanetName, Color> = {
  mercury: '#FFEBD6',
  venus: '#FFF6D0',
  mars: '#FF8A5C',
  jupiter: '#FFE2B8',
  saturn: '#FDE6A8',
  uranus: '#7DE8F0',
};

/** `drawPlanet` over a glow in the planet's color. */
export function drawGlowingPlanet(options: PlanetOptions): Layer {
  const { planet, x, y, radius } = options;
  return [
    drawGlow({ x, y, radius: radius * 2.4, color: GLOW_COLORS[planet], opacity: 0.7 }),
    drawPlanet(options),
  ];
}
