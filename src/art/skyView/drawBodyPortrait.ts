import { Body } from 'astronomy-engine';

import type { SkyBody } from '@/domain/skyView/skyBodies';

import { createGradient, fillRect, type Drawing, type Layer } from '../drawing';
import { drawGlowingPlanet, type PlanetName } from '../layers/planets';
import { drawStars } from '../layers/sky';
import { drawBody } from './drawBody';

const SIZE = 200;

function drawSubject(appearance: SkyBody): Layer {
  const [x, y] = [SIZE / 2, SIZE / 2];
  const { body } = appearance;
  if (body === Body.Sun || body === Body.Moon) {
    return drawBody({ appearance, center: [x, y], radius: 60, zenithAngleDeg: 0 });
  }
  const planet = body.toLowerCase() as PlanetName;
  return drawGlowingPlanet({ planet, x, y, radius: body === Body.Saturn ? 40 : 58 });
}

/** A square close-up of a body. */
export function drawBodyPortrait(appearance: SkyBody): Drawing {
  const layers = [
    fillRect(0, 0, SIZE, SIZE, createGradient(['#080E30', '#1B2D74'])),
    drawStars({ seed: 5, count: 24, bounds: [0, 0, SIZE, SIZE] }),
    drawSubject(appearance),
  ];
  return { width: SIZE, height: SIZE, layers };
}
