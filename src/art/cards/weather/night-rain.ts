import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceLine,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawRain } from '@/art/layers/particles';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawRippleRings, drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const IRON_COLOR = '#0B0E24';

function drawStreetLamp(): Layer {
  const post = 'M130 540V190C130 96 262 84 262 150';
  const scroll = 'M130 230C190 220 204 160 174 156C154 156 154 182 172 182';
  const pedestal = 'M108 556l6-22 4-84h24l4 84 6 22Z';
  const glass = 'M228 186H296L282 246H242Z';
  const cap = 'M216 188Q246 174 252 150H272Q278 174 308 188ZM238 244h48l-8 10h-32Z';
  return [
    strokePath(post, IRON_COLOR, 12),
    strokePath(scroll, IRON_COLOR, 5),
    fillPath(glass, createRadialGradient(['#FFFFFF', '#FFF0B0', '#FFC247']), {
      stroke: IRON_COLOR,
      strokeWidth: 4,
    }),
    fillPath(cap + pedestal, IRON_COLOR),
    strokePath(traceLine([135, 240], [135, 446]), '#FFC864', 2),
  ];
}

function drawBicycle(): Layer {
  const hubs: Point[] = [
    [200, 500],
    [362, 500],
  ];
  const tyres = hubs.map((hub) => traceCircle(...hub, 52)).join('');
  const spokes = hubs
    .map((hub) =>
      traceRepeated(14, (index) => traceLine(hub, getPolarPoint(hub, 50, (index * 360) / 14))),
    )
    .join('');
  const mudguards = hubs.map((hub) => traceArc(hub, 59, 195, 320)).join('');
  const frame = 'M200 500L244 426L268 502ZM244 426H336L268 502M330 402L346 466L362 500';
  const saddleAndHandlebar = 'M244 424l-5-16M224 405h32M330 402l-3-14q-14-8-28 0M268 502l12 20h12';
  return [
    strokePath(spokes, '#FFE2A899', 1),
    strokePath(tyres + saddleAndHandlebar, IRON_COLOR, 7),
    strokePath(mudguards, '#FFE2A8', 3.5),
    strokePath(frame, createGradient(['#5EEAD4', '#0E8F94']), 7),
    fillCircle(268, 502, 11, IRON_COLOR),
  ];
}

export default function drawNightRain(): CardArt {
  const lightCone = 'M240 240H284L470 560H60Z';
  const street = [
    drawSky('#141A4A', '#2E2F7A', '#5B3F8F', '#141A3A'),
    drawBuildingRow({
      seed: 11,
      y: 520,
      height: 260,
      count: 5,
      fill: createGradient(['#232662', '#33307A']),
      windowColor: '#8F86E055',
    }),
    fillRect(0, 516, 500, 184, createGradient(['#2F2B66', '#0B0E24'])),
    drawRain({ seed: 3, count: 150, bounds: [0, 0, 520, 540], color: '#A5B4FC55' }),
  ];
  const lampLight = [
    fillPath(lightCone, createGradient(['#FFD77ACC', '#FFB84D55', '#FFB84D00'])),
    drawGlow({ x: 262, y: 216, radius: 190, color: '#FFC85C', opacity: 0.9 }),
    drawGlow({ x: 270, y: 556, radius: 250, radiusY: 50, color: '#FFC85C', opacity: 1 }),
    clipLayer(
      lightCone + traceCircle(262, 216, 96),
      drawRain({
        seed: 8,
        count: 190,
        bounds: [80, 110, 390, 420],
        color: '#FFF1C2CC',
        length: 26,
      }),
    ),
    drawWaterHighlights({ seed: 4, x: 266, y: 562, width: 170, height: 80, color: '#FFD77AAA' }),
    drawRippleRings(
      [
        [80, 560, 32],
        [430, 566, 36],
        [290, 560, 26],
      ],
      '#FFE9B888',
    ),
  ];
  return { background: [street, lampLight], subject: [drawStreetLamp(), drawBicycle()] };
}
