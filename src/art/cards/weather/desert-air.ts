import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceRepeated,
  traceScattered,
  traceSparkle,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawSky, drawSun } from '@/art/layers/sky';
import { traceDrip } from '@/art/layers/waterDrops';

import type { CardArt } from '../cardArt';

function drawDromedary(): Layer {
  const farLegs =
    'M-36-130L-22-70L-8-8L-18 0H6L-8-72L-8-130ZM56-136L62-72L40-8L28 0H52L78-70L86-136Z';
  const body =
    'M-176-246Q-172-262-150-264Q-136-274-122-268L-114-280L-110-262C-100-236-110-196-84-190Q-62-190-44-212C-20-226-10-264 20-264C52-264 62-222 88-206Q116-188 108-146Q104-112 120-78L122-8L126 0H100L109-10L104-72Q78-100 68-126Q20-108-30-126L-50-72L-62-8L-58 0H-86L-74-10L-66-74L-62-140C-120-140-136-186-138-230Q-156-228-170-232Q-178-236-176-246Z';
  const tail = 'M106-178Q128-156 124-116';
  const blanket = 'M-24-234Q-6-268 20-267Q48-268 66-226L62-166H-20Z';
  const blanketBands = 'M-21-180H62M-22-214H64';
  const blanketDiamonds = traceRepeated(5, (index) => traceSparkle(-11 + index * 16, -197, 10));
  const tassels = traceRepeated(6, (index) => traceDrip(-17 + index * 15, -156, 4.5));
  const halter = 'M-156-262L-152-230Q-100-150-22-206';
  const rimLight =
    'M-110-260C-100-236-110-196-84-190M68-222Q76-212 88-206Q116-188 108-146Q104-112 120-78';
  return transformLayer({ x: 272, y: 530, scale: 1.2 }, [
    fillPath(farLegs, '#6B3524'),
    strokePath(tail, '#6B3524', 6),
    fillPath(body, createGradient(['#D9904A', '#8A4526'], [0.8, 0], [0.3, 1])),
    strokePath(rimLight, '#FFE3A8', 2.4),
    fillPath(blanket + tassels, createGradient(['#DB2F4A', '#8F1840'])),
    strokePath(blanketBands, '#2FD1C2', 5, { lineCap: 'butt' }),
    fillPath(blanketDiamonds, '#FFE08A'),
    strokePath(halter, '#8F1840', 2.4),
    fillCircle(-137, -255, 3.2, '#231414'),
  ]);
}

export default function drawDesertAir(): CardArt {
  const farDunes = 'M0 400Q60 380 120 340Q220 400 300 396Q370 380 420 356Q470 384 500 390V700H0Z';
  const farDuneShadows =
    'M120 340Q90 390 150 420T120 480H0V400Q60 380 120 340ZM420 356Q396 396 430 430L250 420Q360 390 420 356Z';
  const middleDune = 'M0 470Q200 470 380 424Q450 450 500 456V700H0Z';
  const nearDune = 'M0 548Q200 514 500 530V700H0Z';
  const sandRipples = traceScattered(
    { seed: 4, count: 20, bounds: [-20, 552, 480, 80] },
    (x, y) => `M${x} ${y}q20-7 40-2t40-3`,
  );
  const castShadow = 'M176 530H424L300 566H60Z';
  return {
    background: [
      drawSky('#0F6F9E', [0.3, '#5FC0CC'], [0.54, '#FFEBC2']),
      drawSun({ x: 404, y: 136, radius: 32, color: '#FFFFFF', glowColor: '#FFF8E0' }),
      fillPath(farDunes, '#FBCB8A'),
      fillPath(farDuneShadows, createGradient(['#D18A6B', '#EBAE7A'])),
      fillPath(middleDune, createGradient(['#FFDC9A', '#E8853D'])),
      fillPath(nearDune, createGradient(['#F5A54F', '#A8451F'])),
      fillPath(castShadow, createGradient(['#7A2F1F66', '#7A2F1F00'])),
      strokePath(sandRipples, '#FFD99A66', 2.4),
    ],
    subject: drawDromedary(),
  };
}
