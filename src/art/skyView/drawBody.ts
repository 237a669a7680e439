import { Body } from 'astronomy-engine';

import { getEclipseMagnitude } from '@/domain/sky/discs';
import type { Eclipse, MoonAppearance, SunAppearance } from '@/domain/skyView/skyBodies';
import { getMoonBrightness } from '@/domain/skyView/skyScene';

import {
  clipLayer,
  createRadialGradient,
  fillCircle,
  getPolarPoint,
  traceCircle,
  type Circle,
  type Layer,
} from '../drawing';
import { drawMoon } from '../layers/moon';
import { drawGlow, drawSun } from '../layers/sky';
import { BODY_COLORS } from './palette';
import type { BodyDisc } from './skyView';

/** The radius of the penumbra in umbral radii. */
const PENUMBRA_RATIO = 1.75;

const EARTH_SHADOW_PAINT = createRadialGradient([
  [0, '#5A1006D9'],
  [0.75 / PENUMBRA_RATIO, '#96260AC7'],
  [0.97 / PENUMBRA_RATIO, '#7E3014C7'],
  [1.06 / PENUMBRA_RATIO, '#2B223073'],
  [1, '#2B223000'],
]);

function getCoverCircle({ center, radius, zenithAngleDeg }: BodyDisc, eclipse: Eclipse): Circle {
  const unitsPerDegree = radius / eclipse.radiusDeg;
  const directionDeg = zenithAngleDeg + eclipse.positionAngleDeg - 90;
  return [
    ...getPolarPoint(center, eclipse.separationDeg * unitsPerDegree, directionDeg),
    eclipse.coverRadiusDeg * unitsPerDegree,
  ];
}

function drawSunDisc(disc: BodyDisc, { eclipse }: SunAppearance): Layer {
  const { radius } = disc;
  const [x, y] = disc.center;
  if (!eclipse) return drawSun({ x, y, radius });

  const cover = fillCircle(...getCoverCircle(disc, eclipse), '#0B1433');
  if (getEclipseMagnitude(eclipse) < 1) {
    return [drawSun({ x, y, radius }), clipLayer(traceCircle(x, y, radius + 0.5), cover)];
  }
  const corona = [3.6, 2.2, 1.7].map((ratio) =>
    drawGlow({ x, y, radius: radius * ratio, color: '#FFFFFF', opacity: 1 }),
  );
  return [corona, cover];
}

function drawMoonDisc(disc: BodyDisc, moon: MoonAppearance): Layer {
  const { radius } = disc;
  const [x, y] = disc.center;
  const { eclipse, phaseDeg } = moon;
  const opacity = 0.12 + 0.5 * getMoonBrightness(moon);
  const rotationDeg = disc.zenithAngleDeg + moon.rotationDeg;
  const litMoon = [
    drawGlow({ x, y, radius: radius * 3.4, color: '#E0E7FF', opacity }),
    drawMoon({ x, y, radius, phaseDeg, rotationDeg, shadowColor: '#46569A' }),
  ];
  if (!eclipse) return litMoon;

  const [shadowX, shadowY, umbraRadius] = getCoverCircle(disc, eclipse);
  const shadow = fillCircle(shadowX, shadowY, umbraRadius * PENUMBRA_RATIO, EARTH_SHADOW_PAINT);
  return [litMoon, clipLayer(traceCircle(x, y, radius + 0.3), shadow)];
}

export function drawBody(disc: BodyDisc): Layer {
  const { appearance, radius } = disc;
  if (appearance.body === Body.Sun) return drawSunDisc(disc, appearance);
  if (appearance.body === Body.Moon) return drawMoonDisc(disc, appearance);
  const [x, y] = disc.center;
  const color = BODY_COLORS[appearance.body];
  return [drawGlow({ x, y, radius: radius * 4.5, color }), fillCircle(x, y, radius, color)];
}
