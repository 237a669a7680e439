import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawEyes } from '@/art/layers/eyes';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawMirroredPair } from '@/art/layers/mirroring';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const MOONLIGHT = '#FFF3CC';

function drawCapedChild(): Layer {
  const cape =
    'M-24-196H24C70-196 110-226 186-196Q158-178 176-146Q140-146 146-104Q104-120 88-78Q40-100-10-84Z';
  const capeFolds = 'M40-184Q100-190 160-166M40-166Q96-156 132-122M36-140Q66-124 82-96';
  const leg = 'M13-106L28-52';
  const boot = 'M16-56L42-62 44-16Q62-12 62 0H24Z';
  const arm = 'M24-184L60-152 32-122';
  const torso = 'M-30-196Q0-204 30-196L25-100H-25Z';
  const hair =
    'M-33-232C-44-268-16-280 0-274L18-286 18-274 38-276 31-262Q40-250 33-232Q24-254 8-256Q-16-246-28-250Z';
  const mask =
    'M-32-242Q-14-250 0-241Q14-250 32-242L54-252 46-238 58-228 30-230Q16-216 0-229Q-16-216-31-228Z';
  const smile = 'M-9-214q9 8 19-1';
  return transformLayer({ x: 212, y: 520 }, [
    drawRimLitShape({
      pathData: cape,
      fill: createGradient(['#5A1A80', '#E0409A'], [0, 0], [1, 0]),
      rimColor: '#FFB08A',
      shadowOffset: [0, 4],
      markings: strokePath(capeFolds, '#6B0F3066', 5),
    }),
    drawMirroredPair(0, [
      strokePath(leg, '#0F5A6B', 25),
      fillPath(boot, '#F58A1F'),
      strokePath(arm, '#0F8F94', 18),
      fillCircle(30, -121, 10, '#E8A87C'),
    ]),
    fillPath(torso, createGradient(['#1AB0AB', '#0F5A6B'])),
    fillPath(traceRect(-26, -118, 52, 11) + traceCircle(0, -162, 17), '#FFD24A'),
    drawSparkles([[0, -162, 15]], '#8F2A9E'),
    fillCircle(0, -230, 32, createGradient(['#F5C096', '#D98F68'])),
    fillPath(hair, '#2E1A24'),
    fillPath(mask, '#8F2A9E'),
    fillPath(traceEllipse(-14, -234, 7, 5.5) + traceEllipse(14, -234, 7, 5.5), '#FFFFFF'),
    drawEyes([
      [-15, -235, 3.8],
      [13, -235, 3.8],
    ]),
    strokePath(smile, '#7A2E28', 2.6),
  ]);
}

export default function drawSupermoon(): CardArt {
  const parapet = 'M-10 520H330V544H314V710H-10Z';
  const dentils = traceMarkGrid(
    { origin: [8, 548], step: [30, 0], columnCount: 10 },
    'h16v16h-16Z',
  );
  return {
    background: [
      drawSky('#0B1240', [0.5, '#283A8F'], [0.8, '#7A5AA8']),
      drawStars({ seed: 31, count: 60, bounds: [0, 0, 500, 300] }),
      drawGlowingMoon({
        x: 250,
        y: 300,
        radius: 226,
        highlightColor: '#FFFDF0',
        limbColor: '#FFE2A0',
        mariaColor: '#B8A07F',
        glowColor: '#FFE9B8',
      }),
      drawCloudStreaks(
        [
          [50, 230, 110],
          [460, 170, 80],
        ],
        '#8F8AD1B3',
      ),
      drawBuildingRow({
        seed: 5,
        y: 600,
        height: 150,
        count: 12,
        fill: '#5A549E',
        windowColor: '#FFE9B899',
        roofPitch: 0,
      }),
      drawBuildingRow({
        seed: 2,
        y: 700,
        height: 200,
        count: 8,
        fill: '#2A2A6B',
        windowColor: '#FFD97A',
        roofPitch: 0,
      }),
      drawRimLitShape({
        pathData: parapet,
        fill: createGradient(['#1C1C4A', '#0B0C26']),
        rimColor: MOONLIGHT,
        shadowOffset: [-2, 4],
      }),
      fillPath(dentils, '#34346E'),
    ],
    subject: drawCapedChild(),
  };
}
