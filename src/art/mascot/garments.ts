/** Garments and accessories in the coordinates of the mascot's body. */
import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceRect,
  transformLayer,
  type Color,
  type Layer,
} from '../drawing';

export function drawBobbleHat(): Layer {
  const crown = fillPath('M52 48Q56 8 92 12Q122 14 124 42Z', '#0284C7');
  const ribs = strokePath('M70 38Q72 22 80 15M88 35V14M106 36Q104 22 97 15', '#0369A1', 2.4);
  const cuff = strokePath('M52 50Q86 34 124 43', '#38BDF8', 13);
  return [crown, ribs, cuff, fillCircle(86, 8, 10, '#F97316')];
}

export function drawScarf(color: Color, tailColor: Color): Layer {
  const tail = fillPath('M126 128l20-3 8 34-21 4Z', tailColor);
  const loop = strokePath('M50 124Q102 140 154 124', color, 16);
  const stripes = strokePath(
    'M70 123v12M92 126v12M114 126v12M136 123v12M134 151l16-3',
    '#FFF7ED',
    3,
  );
  return [tail, loop, stripes];
}

export function drawMittens(color: Color): Layer {
  const mitten = [
    fillPath(traceRect(-9, -22, 18, 24, 9) + traceCircle(10, -7, 5), color),
    fillPath(traceRect(-9, -2, 18, 7, 3), '#FFF7ED'),
  ];
  return [
    transformLayer({ x: 22, y: 118, rotationDeg: -48 }, mitten),
    transformLayer({ x: 179, y: 119, rotationDeg: 48, isMirrored: true }, mitten),
  ];
}

export function drawBoots(color: Color, trimColor: Color): Layer {
  const boot = [
    fillPath('M0 0h19v18q12 1 12 10v3H0Z', color),
    strokePath('M1 31h29M0 1h19', trimColor, 5),
  ];
  return [
    strokePath('M84 126v14M120 126v14', '#7DB8E8', 7),
    transformLayer({ x: 93.5, y: 139, isMirrored: true }, boot),
    transformLayer({ x: 110.5, y: 139 }, boot),
  ];
}

export function drawUmbrella(): Layer {
  const shaft = strokePath('M0-46V78q0 10-8 10t-8-8', '#475569', 4);
  const canopy = fillPath(
    'M-72 0Q-62-40 0-40T72 0Q54-10 36 0Q18-10 0 0Q-18-10-36 0Q-54-10-72 0Z',
    createGradient(['#FB7185', '#E11D48']),
  );
  const panels = fillPath(
    'M0-40Q-30-30-36 0Q-18-10 0 0ZM0-40Q30-30 36 0Q54-10 72 0Q62-40 0-40Z',
    '#FFFFFF40',
  );
  return transformLayer({ x: 134, y: 26, rotationDeg: 14 }, [shaft, canopy, panels]);
}

export function drawRainHat(): Layer {
  const brim = fillPath('M30 66Q40 38 86 34T146 50Q90 42 30 66Z', '#EAB308');
  const crown = fillPath(
    'M52 46Q54 10 88 12T124 39Q86 32 52 46Z',
    createGradient(['#FDE047', '#FACC15']),
  );
  return [brim, crown, strokePath('M64 30q5-10 16-12', '#FEF9C3', 3)];
}

export function drawSunglasses(): Layer {
  const lenses = fillPath(
    'M66 80h31v8q0 13-15 13T66 88ZM107 80h31v8q0 13-16 13t-15-13Z',
    '#1E293B',
  );
  const frame = strokePath('M58 79l8 2h72l8-2', '#F43F5E', 4.5);
  return [lenses, frame, strokePath('M74 94l8-8M115 94l8-8', '#7DD3FC', 2.6)];
}

export function drawSunHat(): Layer {
  return transformLayer({ x: 88, y: 42, rotationDeg: -9 }, [
    fillEllipse(0, 0, 64, 13, '#F3C56B'),
    fillPath('M-32-2Q-32-34 0-34T32-2Q0 8-32-2Z', '#FBDD95'),
    fillPath('M-31-11Q0-2 31-11L32-2Q0 8-32-2Z', '#F43F5E'),
  ]);
}

export function drawWaterBottle(): Layer {
  return transformLayer({ x: 178, y: 126, rotationDeg: 14 }, [
    fillPath(traceRect(-6, -32, 12, 12, 3), '#0369A1'),
    fillPath(traceRect(-12, -23, 24, 48, 8), createGradient(['#7DD3FC', '#0EA5E9'])),
    fillPath('M0-8q7 9 7 13a7 7 0 0 1-14 0q0-4 7-13Z', '#FFFFFF'),
  ]);
}

export function drawCap(color: Color, visorColor: Color): Layer {
  const visor = fillPath('M96 34Q132 24 154 42Q126 48 96 44Z', visorColor);
  const crown = fillPath('M50 52Q48 14 86 14Q116 14 122 42Q86 40 50 52Z', color);
  return [
    visor,
    crown,
    strokePath('M84 16Q74 28 76 44', visorColor, 2),
    fillCircle(84, 13, 4, visorColor),
  ];
}

const TORSO = 'M56 119Q102 130 148 119L146 158Q102 167 58 158Z';

export function drawTShirt(): Layer {
  const sleeves = fillPath(
    'M58 119L34 130L43 147L60 141ZM146 119L170 130L161 147L144 141Z',
    '#059669',
  );
  const stripes = strokePath('M60 139Q102 147 144 139M61 150Q102 158 143 150', '#ECFDF5', 4.5);
  return [sleeves, fillPath(TORSO, '#10B981'), stripes];
}

function drawLongSleevedTop(color: Color, sleeveColor: Color): Layer {
  return [strokePath('M58 128L36 146M146 128L168 146', sleeveColor, 17), fillPath(TORSO, color)];
}

export function drawJumper(): Layer {
  const collar = strokePath('M62 121Q102 132 142 121', '#A78BFA', 9);
  const pattern = strokePath('M62 146l10-6 10 9 10-7 10 8 10-8 10 7 10-9 10 6', '#FDE68A', 3.4);
  return [drawLongSleevedTop('#7C3AED', '#6D28D9'), collar, pattern];
}

export function drawJacket(color: Color, shadeColor: Color): Layer {
  const collar = fillPath('M58 116L102 126L84 140ZM146 116L102 126L120 140Z', shadeColor);
  const pockets = strokePath('M70 146l8 7M134 146l-8 7', shadeColor, 3.4);
  return [
    drawLongSleevedTop(color, shadeColor),
    collar,
    pockets,
    strokePath('M102 128v33', '#FFFFFF', 2.8),
  ];
}

export function drawOpenJacket(): Layer {
  const sleeves = strokePath('M58 128L36 146M146 128L168 146', '#C2410C', 19);
  return [
    sleeves,
    fillPath('M56 118L86 123L80 164L57 160ZM148 118L118 123L124 164L147 160Z', '#F97316'),
  ];
}

export function drawWindLines(): Layer {
  return strokePath(
    'M-4 44h32a8 8 0 1 0-7-12M-6 56h40M146 24h34a8 8 0 1 0-7-12M166 38h34',
    '#38BDF8',
    3.6,
  );
}

export function drawEarmuffs(): Layer {
  const band = strokePath('M42 70Q38 16 96 16T166 72', '#BE123C', 6);
  const pads = fillPath(traceCircle(42, 72, 16) + traceCircle(165, 74, 16), '#FB7185');
  return [band, pads, fillPath(traceCircle(40, 70, 8) + traceCircle(167, 72, 8), '#FECDD3')];
}

export function drawBlanket(): Layer {
  const cloth = fillPath(
    'M18 104Q50 124 102 126Q154 124 183 106L188 152Q102 172 14 152Z',
    '#4F46E5',
  );
  const checks = strokePath(
    'M18 138Q102 158 185 138M46 120l-2 37M82 128v32M122 128v32M158 121l2 35',
    '#A5B4FC',
    2.6,
  );
  return [cloth, checks];
}

export function drawMug(): Layer {
  const handle = strokePath('M182 122a8 8 0 0 1 0 16', '#EA580C', 4.5);
  const steam = strokePath('M164 109q-4-5 0-9t0-9M174 109q-4-5 0-9t0-9', '#94A3B8', 2.4);
  return [handle, fillPath(traceRect(154, 115, 29, 31, 6), '#F97316'), steam];
}
