import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawFogBand } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawLighthouse(): Layer {
  const tower = 'M268 236H332L356 510H244Z';
  const stripes = traceRepeated(3, (index) => `M230 ${276 + index * 92}q70 16 140 0`);
  const dome = 'M268 174Q272 142 298 138V118h4v20Q328 142 332 174Z';
  const gallery = 'M250 222H350V231L334 244H266L250 231Z';
  const railing =
    'M252 204H348M276 174V222M324 174V222' +
    traceRepeated(7, (index) => `M${252 + index * 16} 204v18`);
  const windows = traceRect(293, 316, 14, 24, 7) + traceRect(293, 408, 14, 24, 7);
  return [
    fillPath(tower, '#FBF7EE'),
    clipLayer(tower, strokePath(stripes, '#DB3A3F', 46)),
    fillPath(
      tower,
      createGradient(
        [
          [0.35, '#1F354700'],
          [1, '#1F354799'],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
    fillRect(276, 172, 48, 50, createRadialGradient(['#FFFFFF', '#FFD966'])),
    fillPath(dome + gallery + windows, '#22384A'),
    strokePath(railing, '#22384A', 3),
  ];
}

function drawCottage(): Layer {
  const roof = 'M166 466L186 436H196V422h12v14H262V466Z';
  return [
    fillRect(174, 464, 86, 48, '#E3E6E3'),
    fillPath(roof, '#8F3A44'),
    fillPath(traceRect(188, 474, 15, 17) + traceRect(216, 474, 15, 17), '#FFC94D'),
  ];
}

export default function drawFoggyDay(): CardArt {
  const leftBeam = 'M300 190L0 104V310L300 202Z';
  const rightBeam = 'M300 190L500 146V250L300 202Z';
  const beamStops = ['#FFF3B8F0', '#FFEFA866', '#FFEFA814'];
  const trawler = 'M30 420H124L114 438H40ZM50 420V400H78V420ZM92 420V372h3v48ZM56 400V388h8v12Z';
  const rocks = 'M70 600L120 530L160 504H372L410 528L440 534L490 610V700H70Z';
  const litRockFaces = 'M160 504H240L206 530L150 540L110 580L120 530ZM270 512h60l-30 26-46 22Z';
  return {
    background: [
      drawSky('#39566B', '#6F909E', '#B4C8C9', '#6F909E'),
      drawRidge({ seed: 3, y: 410, height: 80, peakCount: 2, fill: '#56788A44' }),
      drawFogBand(420, 190, '#C6D6D6'),
      fillPath(trawler, '#4F6F8088'),
      drawFogBand(444, 60, '#C6D6D6'),
      fillPath(leftBeam, createGradient(beamStops, [1, 0], [0, 0])),
      fillPath(rightBeam, createGradient(beamStops, [0, 0], [1, 0])),
    ],
    subject: [drawCottage(), drawLighthouse()],
    foreground: [
      drawGlow({ x: 300, y: 194, radius: 120, color: '#FFF3B8', opacity: 0.8 }),
      fillPath(rocks, '#2A4252'),
      fillPath(litRockFaces, '#587685'),
      drawGlow({ x: 400, y: 376, radius: 290, radiusY: 44, color: '#EAF2F0', opacity: 0.95 }),
      drawGlow({ x: 430, y: 480, radius: 220, radiusY: 46, color: '#EAF2F0', opacity: 0.95 }),
      drawGlow({ x: 60, y: 520, radius: 220, radiusY: 50, color: '#EAF2F0', opacity: 0.95 }),
      drawFogBand(586, 130, '#D5E2E0DD'),
      drawDistantBirds(
        [
          [420, 296, 16],
          [452, 320, 10],
        ],
        '#39566B88',
      ),
    ],
  };
}
