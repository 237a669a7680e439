import {
  createRandomGenerator,
  interpolatePoint,
  mixColors,
  setAlpha,
  strokePath,
  traceLine,
  traceRepeated,
  type Color,
  type Layer,
  type Point,
  type RandomGenerator,
} from '../drawing';

interface LightningOptions {
  seed: number;
  from: Point;
  to: Point;
  /** The end point of each branch, in the order in which they leave the main channel. */
  branchTips: readonly Point[];
  glowColor: Color;
}

const SEGMENT_LENGTH = 19;

function generateChannel(from: Point, to: Point, getRandom: RandomGenerator): Point[] {
  const segmentCount = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / SEGMENT_LENGTH);
  const innerPoints = Array.from({ length: segmentCount - 1 }, (_, index): Point => {
    const [x, y] = interpolatePoint(from, to, (index + 1) / segmentCount);
    return [x + getRandom(-12, 12), y + getRandom(-7, 7)];
  });
  return [from, ...innerPoints, to];
}

/** A forked lightning flash in four shapes. */
export function drawLightningBolt({
  seed,
  from,
  to,
  branchTips,
  glowColor,
}: LightningOptions): Layer {
  const getRandom = createRandomGenerator(seed);
  const points = generateChannel(from, to, getRandom);
  const mainChannel = traceLine(...points);
  const branches = traceRepeated(branchTips.length, (index) => {
    const forkIndex = Math.floor((points.length * 0.7 * (index + 0.6)) / branchTips.length);
    return traceLine(...generateChannel(points[forkIndex], branchTips[index], getRandom));
  });
  return [
    strokePath(mainChannel, setAlpha(glowColor, 0.2), 26),
    strokePath(mainChannel + branches, setAlpha(glowColor, 0.3), 10),
    strokePath(branches, mixColors(glowColor, '#FFFFFF', 0.7), 2.6),
    strokePath(mainChannel, '#FFFFFF', 6),
  ];
}
