import {
  fillPath,
  strokePath,
  traceCircle,
  transformLayer,
  type Color,
  type Layer,
} from '../drawing';

/** Poses are drawn at this height, with the feet on the origin, facing right. */
const MODEL_HEIGHT = 100;

const STANDING_LEGS = 'M-5-40L-6-4h3M5-40L6-4h4';

const POSES = {
  standing: { legs: STANDING_LEGS, arms: 'M-9-70L-15-56L-14-43M9-70L15-56L14-43', torsoY: 0 },
  pointing: { legs: STANDING_LEGS, arms: 'M-9-70L-15-56L-13-44M8-70L21-80L32-95', torsoY: 0 },
  cheering: {
    legs: 'M-5-40L-10-4h-3M5-40L10-4h3',
    arms: 'M-8-70L-20-81L-25-97M8-70L20-81L25-97',
    torsoY: 0,
  },
  walking: {
    legs: 'M-3-40L-7-21L-18-6l3 2M3-40L11-23L13-4h4',
    arms: 'M-6-70L-16-58L-17-46M6-70L13-56L23-52',
    torsoY: 0,
  },
  sitting: {
    legs: 'M-4-7L18-22L28-4h4M0-6L24-13L38-4l3-3',
    arms: 'M-7-36L-17-19L-21-3M6-36L19-24',
    torsoY: 35,
  },
};

type Pose = keyof typeof POSES;

interface PersonOptions {
  /** The position of the feet. */
  x: number;
  y: number;
  /** The standing height. */
  height: number;
  pose?: Pose;
  /** The color of the trousers and the hat, and the default of the other colors. */
  color: Color;
  coatColor?: Color;
  skinColor?: Color;
  isMirrored?: boolean;
}

/** A small figure for scale, in five shapes. */
export function drawPerson({
  x,
  y,
  height,
  pose = 'standing',
  color,
  coatColor = color,
  skinColor = color,
  isMirrored,
}: PersonOptions): Layer {
  const { legs, arms, torsoY } = POSES[pose];
  return transformLayer({ x, y, scale: height / MODEL_HEIGHT, isMirrored }, [
    strokePath(legs, color, 8),
    strokePath(arms, coatColor, 7),
    fillPath(traceCircle(1, torsoY - 86, 10), skinColor),
    fillPath(`M-11 ${torsoY - 68}q1-9 11-9t11 9l2 31q-13 4-26 0Z`, coatColor),
    fillPath(`M-10 ${torsoY - 83}q-3-15 10-15q9 0 11 8q-12 0-21 7Z`, color),
  ]);
}
