import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawRain } from '@/art/layers/particles';
import { drawSky } from '@/art/layers/sky';
import { drawRippleRings, drawSplashCrown, drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawUmbrella(): Layer {
  const shaft = 'M0-128V150q0 16-13 16t-13-13';
  const canopy =
    'M-168 10C-156-76-70-112 0-112S156-76 168 10Q138-10 106 14Q72-10 36 16Q0-10-36 16Q-72-10-106 14Q-138-10-168 10Z';
  const lightPanels =
    'M0-112Q-92-86-106 14Q-72-10-36 16Q-34-66 0-112ZM0-112Q92-86 106 14Q72-10 36 16Q34-66 0-112Z';
  const highlight = 'M-146-28Q-116-88-36-102';
  return transformLayer({ x: 274, y: 232, rotationDeg: -9 }, [
    strokePath(shaft, '#26304A', 6),
    fillPath(canopy, createGradient(['#FF6B4A', '#C81E3A'])),
    fillPath(lightPanels, '#FFC2A055'),
    strokePath(highlight, '#FFFFFF99', 4),
  ]);
}

function drawChild(): Layer {
  const legs = 'M222 460L218 510M262 460L294 494';
  const boots = 'M204 500h29v32q20 4 20 18h-50ZM276 494l23-17 20 26q18-10 27 2l-40 30Z';
  const coat = 'M210 334Q236 322 262 336Q280 396 298 456Q240 482 176 460Q188 390 210 334Z';
  const hood = 'M196 302C194 256 250 246 272 280Q286 310 264 336Q232 350 206 334Q196 322 196 302Z';
  const fringe = 'M224 296Q228 272 252 274Q268 278 272 294Q254 294 246 284Q238 296 224 296Z';
  const sleeve = 'M222 356Q244 396 282 368';
  const smile = 'M247 316q7 6 14-1';
  const coatSeams = 'M260 396L270 464M204 424l26 3';
  return [
    strokePath(legs, '#26304A', 19),
    fillPath(boots, createGradient(['#F4513F', '#B4182F'])),
    fillPath(coat + hood, createGradient(['#FFE866', '#FBBF24', '#E58A0B'], [0, 0], [1, 0.6])),
    fillEllipse(248, 303, 25, 27, '#F7C39B'),
    fillPath(fringe + traceCircle(244, 303, 3) + traceCircle(263, 302, 3), '#4A2A1E'),
    fillCircle(235, 313, 5, '#F58F7C'),
    strokePath(smile, '#9A3F2C', 2),
    strokePath(coatSeams, '#C9770A', 3),
    strokePath(sleeve, '#D98A0C', 25),
    strokePath(sleeve, '#FFD93D', 20),
  ];
}

export default function drawRainyDay(): CardArt {
  const sky = drawSky('#2F5B7C', '#5A9DB8', '#B0DCDC', '#B0DCDC');
  const clouds = [
    drawBillows({ seed: 2, from: [0, 84], to: [500, 90], radius: 60 }, '#35607F', '#5088A5'),
    drawBillows({ seed: 5, from: [0, 16], to: [500, 20], radius: 62 }, '#203F5E', '#335D7D'),
  ];
  const street = [
    drawBuildingRow({
      seed: 8,
      y: 500,
      height: 190,
      count: 8,
      fill: '#6BA3B8',
      windowColor: '#9CC8D2',
    }),
    drawBuildingRow({
      seed: 3,
      y: 504,
      height: 130,
      count: 6,
      fill: '#3C7090',
      windowColor: '#FDE68A',
    }),
    fillRect(0, 500, 500, 200, createGradient(['#2C5674', '#12263F'])),
    fillEllipse(250, 556, 190, 32, createGradient(['#9AD3DD', '#3F7F9F'])),
    drawWaterHighlights({ seed: 2, x: 232, y: 556, width: 90, height: 40, color: '#FBBF24AA' }),
    drawRippleRings(
      [
        [230, 550, 76],
        [70, 524, 30],
        [430, 530, 34],
        [370, 566, 26],
      ],
      '#E0F7FA99',
    ),
  ];
  return {
    background: [
      sky,
      clouds,
      street,
      drawRain({ seed: 4, count: 150, bounds: [0, 60, 520, 500], length: 42 }),
    ],
    subject: [drawChild(), drawUmbrella(), fillCircle(293, 362, 10, '#F7C39B')],
    foreground: drawSplashCrown({ x: 346, y: 554, scale: 0.7, rotationDeg: 12 }, '#E0F7FACC'),
  };
}
