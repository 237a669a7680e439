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
  traceCircles,
  traceEllipse,
  tracePolygon,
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
  const darkPlains =
    'M-100-10Q-70-44-44-24Q-20-30-14-4Q20 0 30 24Q70 20 84 52Q50 60 34 84Q6 62-20 70Q-34 34-64 38Q-76 8-100-10Z';
  const calorisBasin = traceCircle(36, -38, 27);
  const craters = traceRepeated(34, (index) =>
    traceCircle(
      ...getPolarPoint([0, 0], 16.5 * Math.sqrt(index + 1), index * 137.5),
      2 + ((index * 7) % 11) ** 2 / 15,
    ),
  );
  const rayedCrater: Point = [-30, 30];
  const ejectaRays = traceRepeated(11, (index) =>
    tracePolygon(
      getPolarPoint(rayedCrater, 3, index * 33 - 90),
      getPolarPoint(rayedCrater, 40 + (index % 3) * 26, index * 33),
      getPolarPoint(rayedCrater, 3, index * 33 + 90),
    ),
  );
  return [
    drawDisc('#FBE9CC', '#EBCFAA', '#E0C0A0'),
    fillPath(darkPlains, '#66709459', { stroke: '#66709426', strokeWidth: 14 }),
    fillPath(calorisBasin, '#EDB468', { stroke: '#A87A4E66', strokeWidth: 5 }),
    fillPath(craters, '#6E564E73', { stroke: '#FFF0D68C', strokeWidth: 1.3 }),
    fillPath(ejectaRays + traceCircle(...rayedCrater, 7), '#FFF8EC80'),
  ];
}

function drawVenusSurface(): Layer {
  const darkClouds =
    'M100-66C50-78 30-46-6-44S-56-14-84 0C-50 4-40 40 4 44S60 74 100 60C60 54 50 24 14 20Q-16 14-24-2Q0-24 32-26T100-66Z' +
    'M104-26C80-26 66-4 30-2C62 4 74 30 104 26Q80 2 104-26Z' +
    'M50-86C0-92-14-70-46-64L-102-22C-70-46-44-46-16-62L50-86Z' +
    'M-102 24C-80 66-50 60-22 76L50 86C10 78-6 58-40 50L-102 24Z';
  const brightClouds =
    'M70-76C30-78 16-54-16-52S-66-24-92-12M92-42C70-22 40-18 4-4Q36 8 56 24T94 42M-88 12C-56 20-44 44-4 52S40 74 66 76';
  return [
    drawDisc('#FFFBEA', '#FFEDB8', '#FFF6D9'),
    fillPath(darkClouds, '#EDAE4E59', { stroke: '#EDAE4E24', strokeWidth: 10 }),
    strokePath(brightClouds, '#FFFFFF8C', 5),
  ];
}

function drawMarsSurface(): Layer {
  const maria =
    'M-98 40q16-8 28 2t26 2q10-14 28-6t26-6q14-2 20-14t22-4q10-8 8-24t14-26q12 8 10 26t18 20V44' +
    'q-16 12-30 4t-22 8q-6 14-24 8t-28 6q-18 6-30-4t-30 0q-22-4-36-26Z' +
    'M-8-66q20-10 42-2t34 4q-2 14-18 14t-12 16q-12 6-16-8t-16-10Z';
  const vallesMarineris = 'M-34-4l14 1 5-5 1 6 16 4 8-4-1 7 18 5 18-2-6 14-16-5-18-7-6 4-2-6Z';
  const tharsisVolcanoes = traceCircles([
    [-62, -32, 12],
    [-62, -32, 3],
    [-36, -26, 4.5],
    [-47, -10, 4.5],
    [-58, 6, 4.5],
  ]);
  const craters = traceScattered(
    { seed: 5, count: 26, bounds: [-60, -30, 150, 115] },
    (x, y, getRandom) => traceCircle(x, y, getRandom(1, 3.6)),
  );
  const polarCap = 'M-48-100H48V-88Q34-76 20-81Q8-72-6-78Q-20-73-28-82Q-42-80-48-88Z';
  return [
    drawDisc('#F9A468', '#F0763E', '#D9582E'),
    fillPath(maria, '#7A2E2673', { stroke: '#9B3B2630', strokeWidth: 10 }),
    fillPath(vallesMarineris, '#8A302099'),
    fillPath(craters + tharsisVolcanoes, '#8F33223D', { stroke: '#FFC39680', strokeWidth: 1 }),
    fillPath(polarCap, '#FFFFFF', { stroke: '#FFFFFF4D', strokeWidth: 6 }),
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
      drawLimbShading(shadowColor, isFull ? 0.62 : 0.3),
    ]),
  ]);
  return transformLayer({ x, y, rotationDeg: tiltDeg, scale: radius / MODEL_RADIUS }, [
    drawRingHalves(planet, 'far'),
    globe,
    drawRingHalves(planet, 'near'),
  ]);
}

const GLOW_COLORS: Record<PlanetName, Color> = {
  mercury: '#5A5486',
  venus: '#FFF6D0',
  mars: '#FF8A5C',
  jupiter: '#FFE2B8',
  saturn: '#FDE6A8',
  uranus: '#7DE8F0',
};

function drawGlare({ x, y, radius }: PlanetOptions): Layer {
  const spikes = traceRepeated(4, (index) =>
    tracePolygon(
      getPolarPoint([x, y], radius * 0.13, index * 90 - 90),
      getPolarPoint([x, y], radius * 2.3, index * 90),
      getPolarPoint([x, y], radius * 0.13, index * 90 + 90),
    ),
  );
  return fillPath(
    spikes,
    createRadialGradient([
      [0.4, '#FFFFFFE6'],
      [1, '#FFFFFF00'],
    ]),
  );
}

/** `drawPlanet` over a glow that separates it from the sky. Venus also has glare spikes. */
export function drawGlowingPlanet(options: PlanetOptions): Layer {
  const { planet, x, y, radius } = options;
  return [
    drawGlow({ x, y, radius: radius * 2.4, color: GLOW_COLORS[planet], opacity: 0.7 }),
    planet === 'venus' ? drawGlare(options) : [],
    drawPlanet(options),
  ];
}
