import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  mixColors,
  strokePath,
  traceCircle,
  traceLine,
  traceRect,
  transformLayer,
  type Color,
  type Layer,
  type Point,
  type Transform,
} from '../drawing';

interface ExplorerOptions extends Transform {
  coatColor: Color;
  hatColor: Color;
  /** The elbow and the hand, in model units; the shoulders are at y = -122. */
  leftArm?: readonly [Point, Point];
  rightArm?: readonly [Point, Point];
  skinColor?: Color;
}

const OUTLINES = {
  legs: 'M-10-70L-14-10M10-70L13-10',
  boots: 'M-22-18h16v8q10 2 10 10h-26ZM5-18h16v8q11 2 11 10H5Z',
  backpack: traceRect(-38, -128, 26, 48, 10),
  coat: 'M-20-120Q-18-137 0-137T20-120L26-66Q0-57-26-66Z',
  zipAndPocket: 'M7-130L10-64M-16-86h13',
  hair: 'M-22-170Q-30-150-22-138L-4-140L20-172Z',
  face: 'M-10-170L22-176L24-164L28-158L24-155Q22-138 4-138Q-12-140-10-170Z',
  hat: 'M-25-163Q-26-194-2-194Q18-194 23-177Z' + traceCircle(-10, -198, 8),
  scarf: 'M-14-136Q2-129 16-135M-14-136Q-30-144-44-136',
  smile: 'M13-149q5 3 9-1',
};

/** A child in a coat and bobble hat, in 13 shapes: 200 high at `scale` 1, feet on the origin, facing right. */
export function drawExplorerChild({
  coatColor,
  hatColor,
  leftArm = [
    [-26, -100],
    [-24, -78],
  ],
  rightArm = [
    [26, -100],
    [30, -78],
  ],
  skinColor = '#F6C39A',
  ...transform
}: ExplorerOptions): Layer {
  const coatShade = mixColors(coatColor, '#3A1440', 0.3);
  return transformLayer(transform, [
    strokePath(OUTLINES.legs, '#26325E', 15),
    fillPath(OUTLINES.boots + OUTLINES.backpack, mixColors(hatColor, '#1B1440', 0.3)),
    strokePath(
      traceLine([-14, -122], ...leftArm) + traceLine([14, -122], ...rightArm),
      mixColors(coatColor, coatShade, 0.4),
      13,
    ),
    fillPath(OUTLINES.coat, createGradient([coatShade, coatColor, coatColor], [0, 0], [1, 0])),
    strokePath(OUTLINES.zipAndPocket, coatShade, 2),
    fillPath(OUTLINES.hair, '#4A2820'),
    fillPath(OUTLINES.face, skinColor),
    fillPath(traceCircle(...leftArm[1], 7) + traceCircle(...rightArm[1], 7), skinColor),
    fillCircle(6, -153, 4.5, '#F0655A66'),
    fillEllipse(15, -163, 2.2, 3, '#2A1730'),
    strokePath(OUTLINES.smile, '#7A3030', 1.6),
    fillPath(OUTLINES.hat, hatColor),
    strokePath(OUTLINES.scarf, hatColor, 9),
  ]);
}
