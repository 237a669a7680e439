import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceCircles,
  tracePolygon,
  traceRect,
  traceScattered,
  transformLayer,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawWheels(centers: Point[], radius: number, color: Color): Layer {
  const traceDiscs = (discRadius: number): string =>
    centers.map((center) => traceCircle(...center, discRadius)).join('');
  const spokes = centers
    .map((center) => traceRadialTicks({ center, radius: 3, length: radius * 0.56, count: 6 }))
    .join('');
  return [
    fillPath(traceDiscs(radius), color),
    strokePath(traceDiscs(radius), color, 6, { dashPattern: [4, 5], lineCap: 'butt' }),
    strokePath(spokes + traceDiscs(radius * 0.68), '#B9A5AB', 2.4),
  ];
}

function drawRover(): Layer {
  const panel = createGradient(['#FFFFFF', '#E8D5CC', '#A58A94']);
  const generator = transformLayer({ x: 120, y: 366, rotationDeg: 32 }, [
    fillPath(traceRect(-62, -22, 76, 44, 5), createGradient(['#D9CCD0', '#5E4A5E'])),
    strokePath('M-60-26H4M-60-10H4M-60 8H4M-60 26H4', '#FFF3EB', 4),
  ]);
  const chassis = [
    fillPath('M112 356H338L348 378L328 428H132Z', panel),
    fillPath(
      traceRect(150, 336, 52, 20, 3) + traceRect(218, 376, 66, 24, 3),
      createGradient(['#FFD97A', '#C9822A'], [0, 0], [1, 0]),
    ),
    strokePath('M112 358H338', '#5E4A5E', 4),
    strokePath('M226 356V330', '#D9CCD0', 6),
    fillEllipse(226, 320, 22, 15, '#EBDDD9'),
  ];
  const mast = [
    fillPath(traceRect(288, 220, 16, 138), createGradient(['#FFFFFF', '#A58A94'], [0, 0], [1, 0])),
    transformLayer({ x: 298, y: 204, rotationDeg: 8 }, [
      fillPath(traceRect(-44, -36, 90, 44, 8) + traceRect(-34, 8, 70, 20, 4), panel),
      fillPath(
        traceCircle(20, -14, 16) + traceRect(-27, 12, 15, 12, 2) + traceRect(13, 12, 15, 12, 2),
        '#241A36',
      ),
      fillCircle(20, -14, 9, createRadialGradient(['#BFF0FF', '#1F6BD0'], [0.3, 0.3], 0.7)),
    ]),
  ];
  const arm = [
    strokePath('M338 392L396 338L440 404', '#F0E3DE', 11),
    fillPath(
      traceCircles([
        [338, 392, 11],
        [396, 338, 11],
      ]) +
        traceRect(420, 398, 42, 32, 6) +
        traceRect(437, 428, 8, 26),
      '#54425C',
    ),
  ];
  const suspension = strokePath(
    'M104 500L116 452L172 440L222 506M172 440L246 408L330 452L346 504',
    '#3A2C44',
    10,
  );
  return [
    drawWheels(
      [
        [146, 474],
        [262, 478],
        [378, 474],
      ],
      27,
      '#54303A',
    ),
    strokePath('M146 474V424M262 478V424M378 474L330 414', '#54303A', 8),
    generator,
    mast,
    chassis,
    arm,
    suspension,
    drawWheels(
      [
        [104, 504],
        [222, 510],
        [346, 508],
      ],
      36,
      '#281C30',
    ),
  ];
}

export default function drawMarsRover(): CardArt {
  const mesas = fillPath(
    'M0 400V300L50 292L84 330L150 340L180 380L330 376L366 300L440 290L470 326L500 330V400Z',
    createGradient(['#C9785E', '#E09A72']),
  );
  const rocks = fillPath(
    traceScattered({ seed: 5, count: 22, bounds: [0, 440, 500, 170] }, (x, y) => {
      const size = (y - 410) * 0.11;
      return tracePolygon(
        [x - size, y],
        [x - size * 0.5, y - size],
        [x + size * 0.6, y - size * 0.8],
        [x + size * 1.2, y],
      );
    }) + 'M408 500l14-40 36-6 26 46Z',
    createGradient(['#8A3A2A', '#6B2826'], [0, 0], [1, 0]),
  );
  const helicopter = transformLayer({ x: 130, y: 190, rotationDeg: 10 }, [
    strokePath('M-36-22L36-16M-36-11L36-27M0-32V0M-8-33H8M-6 8L-20 28M6 8L20 28', '#4A2C38', 2.6),
    fillRect(-9, -6, 18, 17, '#D9963A'),
  ]);

  return {
    background: [
      drawSky([0, '#7A4458'], [0.3, '#DB9670'], [0.55, '#FBD5A5']),
      drawSun({ x: 70, y: 250, radius: 15, glowColor: '#BFE3FF' }),
      mesas,
      drawHills({ seed: 3, y: 420, height: 44, fill: '#C9623A' }),
      fillPath('M0 450Q240 410 500 440V700H0Z', createGradient(['#E8843F', '#A5402A', '#4A1A20'])),
      rocks,
      fillEllipse(260, 540, 200, 15, '#3F141E73'),
      helicopter,
    ],
    subject: drawRover(),
  };
}
