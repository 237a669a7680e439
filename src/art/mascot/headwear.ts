/** Headwear in the coordinates of the mascot's body. */
import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  transformLayer,
  type Layer,
} from '../drawing';

export function drawBobbleHat(): Layer {
  const crown = fillPath('M50 48Q54 8 92 12Q124 14 126 42Z', '#0284C7');
  const ribs = strokePath('M70 38Q72 24 79 17M88 35V16M106 36Q104 24 98 17', '#0369A1', 2.4);
  const cuff = strokePath('M50 51Q86 34 126 43', '#38BDF8', 14);
  return [crown, ribs, cuff, fillCircle(86, 7, 11, '#F97316'), fillCircle(83, 4, 4, '#FDBA74')];
}

export function drawRainHat(): Layer {
  const fill = createGradient(['#FDE047', '#FACC15']);
  return transformLayer({ x: 87, y: 40, rotationDeg: -8 }, [
    fillPath('M-36-4H36L54 12Q57 18 50 18Q0 8-50 18Q-57 18-54 12Z', '#EAB308'),
    fillPath('M-37 0Q-36-32 0-32T37 0Q0-7-37 0Z', fill),
    strokePath('M-24-13q4-9 14-12', '#FEF9C3', 3.4),
  ]);
}

export function drawSunHat(): Layer {
  return transformLayer({ x: 88, y: 42, rotationDeg: -9 }, [
    fillEllipse(0, 2, 64, 14, '#DDA648'),
    fillEllipse(0, -1, 64, 13, '#F3C56B'),
    fillPath('M-32-2Q-32-34 0-34T32-2Q0 8-32-2Z', '#FAD888'),
    fillPath('M-31-11Q0-2 31-11L32-2Q0 8-32-2Z', '#F43F5E'),
  ]);
}

export function drawCap(): Layer {
  return transformLayer({ x: 86, y: 48, rotationDeg: -8 }, [
    fillCircle(0, -35, 4.5, '#C2410C'),
    fillPath('M-40 2Q-40-34 0-34T40-1Q0-6-40 2Z', '#F97316'),
    strokePath('M-1-32Q-16-22-16-4', '#C2410C', 2),
    fillPath('M-6-2Q26-20 68-2Q73 5 62 6Q30-3-6-2Z', '#C2410C'),
    fillCircle(14, -19, 5.5, '#FFF7ED'),
  ]);
}

export function drawEarmuffs(): Layer {
  const band = strokePath('M36 72Q34 15 98 15T168 76', '#E11D48', 7);
  const pads = fillPath(traceEllipse(34, 76, 16, 19) + traceEllipse(169, 80, 16, 19), '#FB7185');
  return [band, pads, fillPath(traceCircle(31, 73, 8) + traceCircle(172, 77, 8), '#FECDD3')];
}

export function drawSunglasses(): Layer {
  const lenses = 'M66 79h31v6q0 13-15 13T66 85ZM107 79h31v6q0 13-16 13t-15-13Z';
  return [
    strokePath('M56 77l10 4M97 82h10M138 81l10-4', '#F43F5E', 3.6),
    fillPath(lenses, '#1E293B', { stroke: '#F43F5E', strokeWidth: 3 }),
    strokePath('M74 91l7-7M115 91l7-7', '#7DD3FC', 2.6),
  ];
}
