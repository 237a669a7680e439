/** Clothes in the coordinates of the mascot's body. They form a small figure below the cloud. */
import {
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRect,
  transformLayer,
  type Color,
  type Layer,
  type Point,
} from '../drawing';
import { drawMirroredPair } from '../layers/mirroring';
import { drawHands, drawLimbs } from './body';

const CENTER_X = 102;
const LEFT_HAND: Point = [47, 149];
export const RIGHT_HAND: Point = [157, 149];

const TORSO = 'M72 124H132Q138 142 137 156Q137 161 131 161H73Q67 161 67 156Q66 142 72 124Z';
const LONG_SLEEVES = 'M74 132L51 146.5M130 132L153 146.5';

/** Draws `rightSide`, whose origin is on the figure's axis, together with its mirror image. */
function drawPair(rightSide: Layer): Layer {
  return drawMirroredPair(CENTER_X, rightSide);
}

export function drawShoes(color: Color): Layer {
  return drawPair([
    fillPath('M7 158h16v4q11 1 11 10H7Z', color),
    strokePath('M8 173h25', '#CBD5E1', 3.6),
  ]);
}

export function drawBoots(color: Color, trimColor: Color): Layer {
  return drawPair([
    drawLimbs('M18 126v14'),
    fillPath('M8 143h20v16q12 1 12 10v3H8Z', color),
    strokePath('M9 173h30M8 144h20', trimColor, 5.5),
  ]);
}

function drawStripedTorso(color: Color): Layer {
  const stripes = strokePath('M68 142h68M67 152h70', '#FFFFFFD9', 4.5, { lineCap: 'butt' });
  return [fillPath(TORSO, color), stripes];
}

export function drawTShirt(color: Color, sleeveColor: Color): Layer {
  return [
    drawPair([drawLimbs('M30 133L54 148'), fillPath('M28 121L49 134L39 151L22 141Z', sleeveColor)]),
    drawStripedTorso(color),
  ];
}

function drawLongSleeves(color: Color): Layer {
  return [
    drawHands(LEFT_HAND, RIGHT_HAND),
    strokePath(LONG_SLEEVES, color, 18, { lineCap: 'butt' }),
  ];
}

export function drawJumper(): Layer {
  const pattern = strokePath(
    'M72 147l7.5-6 7.5 6 7.5-6 7.5 6 7.5-6 7.5 6 7.5-6 7.5 6',
    '#FDE68A',
    3.4,
  );
  const hem = strokePath('M70 158h64', '#A78BFA', 7);
  return [drawLongSleeves('#7C3AED'), fillPath(TORSO, '#8B5CF6'), pattern, hem];
}

export function drawRollNeck(): Layer {
  return strokePath('M76 129Q102 135 128 129', '#A78BFA', 10);
}

export function drawJacket(color: Color, shadeColor: Color): Layer {
  const pockets = strokePath('M77 147l7 7M127 147l-7 7', shadeColor, 3.4);
  const zip = strokePath('M102 130v29', '#FFFFFF', 2.8);
  return [drawLongSleeves(shadeColor), fillPath(TORSO, color), pockets, zip];
}

export function drawCollar(color: Color): Layer {
  return drawPair(fillPath('M2 132L30 125L18 141Z', color, { stroke: color, strokeWidth: 4 }));
}

export function drawRaincoat(): Layer {
  const buttons = fillPath(traceCircle(108, 145, 2.6) + traceCircle(108, 156, 2.6), '#854D0E');
  return [
    drawLongSleeves('#EAB308'),
    fillPath('M72 124H132L142 161Q102 168 62 161Z', '#FACC15'),
    strokePath('M101 132v31', '#CA8A04', 2),
    buttons,
  ];
}

export function drawOpenJacket(): Layer {
  return [
    drawLongSleeves('#EA580C'),
    drawStripedTorso('#10B981'),
    drawPair(fillPath('M11 124H31Q38 142 37 163H18Q11 146 11 124Z', '#F97316')),
  ];
}

export function drawScarf(color: Color, tailColor: Color): Layer {
  const tail = fillPath('M130 128l20-3 10 32-21 5Z', tailColor);
  const loop = strokePath('M50 124Q102 140 154 124', color, 16);
  const stripes = 'M70 123v12M92 126v12M114 126v12M136 123v12M139 151l16-4';
  return [tail, loop, strokePath(stripes, '#FFF7ED', 3)];
}

export function drawMittens(color: Color, cuffColor: Color): Layer {
  const mitten = [
    fillPath(traceEllipse(0, -15, 10.5, 15), color),
    strokePath('M-4-7l-9-7', color, 8),
    fillPath(traceRect(-10, -4, 20, 9, 4), cuffColor),
  ];
  return drawPair(transformLayer({ x: 74, y: 121, rotationDeg: 52 }, mitten));
}
