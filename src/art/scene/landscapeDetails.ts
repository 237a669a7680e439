/** Objects of the landscape. Each stands on the origin. */
import type { GroundCover } from '@/domain/weather/weatherScene';

import { fillPath, strokePath, traceCircles, traceRect, type Color, type Layer } from '../drawing';
import { drawGlow } from '../layers/sky';

/** Returns `color` in the light of the scene. `haze` is 0 for the nearest and 1 for the farthest. */
export type ApplyLight = (color: Color, haze?: number) => Color;

const FOLIAGE_COLORS: Partial<Record<GroundCover, [shade: Color, highlight: Color]>> = {
  spring: ['#F29BBE', '#FCD3E3'],
  summer: ['#23804F', '#45A857'],
  autumn: ['#D9591E', '#F59A2E'],
};

const CROWN = traceCircles([
  [-8, -19, 7],
  [0, -26, 9],
  [8, -19, 7],
  [0, -17, 6],
]);

const CROWN_HIGHLIGHT = traceCircles([
  [2, -28, 6],
  [9, -21, 4.5],
]);

const BRANCHES =
  'M0-10V-31M0-11Q-8-14-10-23M0-14Q8-17 10-25M0-21L-5-29M0-22L5-30M-7-17L-13-18M7-19L13-19';

export function isFrozen(groundCover: GroundCover): boolean {
  return groundCover === 'snow' || groundCover === 'frost';
}

export function drawDeciduousTree(groundCover: GroundCover, applyLight: ApplyLight): Layer {
  const barkColor = applyLight(groundCover === 'frost' ? '#5E76A0' : '#5B4034');
  const trunk = strokePath('M0 0V-14', barkColor, 2.6);
  const foliage = FOLIAGE_COLORS[groundCover];
  if (!foliage) return [trunk, strokePath(BRANCHES, barkColor, 1.3)];
  return [
    trunk,
    fillPath(CROWN, applyLight(foliage[0])),
    fillPath(CROWN_HIGHLIGHT, applyLight(foliage[1])),
  ];
}

export function drawCottage(
  groundCover: GroundCover,
  applyLight: ApplyLight,
  isLampOn: boolean,
): Layer {
  const windows = [-10, -3, 8].map((x) => traceRect(x, -8, 4, 4.5)).join('');
  return [
    fillPath(`${traceRect(-14, -11, 18, 11)}${traceRect(-7, -24, 3, 6)}`, applyLight('#B23A32')),
    fillPath('M4 0V-11L10-19L16-11V0Z', applyLight('#DC5743')),
    fillPath(
      'M-16-10L-9-20H10L18-10H16L10-17.5L4-10Z',
      applyLight(isFrozen(groundCover) ? '#FFFFFF' : '#3D4660'),
    ),
    isLampOn
      ? drawGlow({ x: 0, y: -5, radius: 26, radiusY: 14, color: '#FFC857', opacity: 0.5 })
      : [],
    fillPath(windows, isLampOn ? '#FFE08A' : applyLight('#EAF4FF')),
  ];
}
