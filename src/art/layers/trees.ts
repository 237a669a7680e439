import {
  createRandomGenerator,
  fillPath,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceEllipse,
  traceLine,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Color,
  type Layer,
  type Paint,
  type Point,
  type Transform,
} from '../drawing';

const PINE_TIER_COUNT = 5;

/** A conifer whose trunk stands at `x`, `y`. */
export function tracePine(x: number, y: number, height: number): string {
  const tiers = traceRepeated(PINE_TIER_COUNT, (index) => {
    const top = y - height * (1 - index * 0.14);
    const bottom = y - height * (0.76 - index * 0.165);
    const halfWidth = height * (0.075 + index * 0.038);
    return tracePolygon(
      [x, top],
      [x + halfWidth, bottom],
      [x, bottom - height * 0.03],
      [x - halfWidth, bottom],
    );
  });
  return tiers + traceRect(x - height * 0.02, y - height * 0.16, height * 0.04, height * 0.16);
}

interface PineRowOptions {
  seed: number;
  fromX: number;
  toX: number;
  y: number;
  /** The height of the tallest tree. */
  height: number;
  count: number;
  fill: Paint;
}

export function drawPines({ seed, fromX, toX, y, height, count, fill }: PineRowOptions): Layer {
  const getRandom = createRandomGenerator(seed);
  const step = (toX - fromX) / count;
  const pines = traceRepeated(count, (index) =>
    tracePine(fromX + (index + getRandom(0.2, 0.8)) * step, y, height * getRandom(0.55, 1)),
  );
  return fillPath(pines, fill);
}

const FROND_ANGLES_DEG = [150, 185, 220, 255, 290, 325, 0, 32];

/** Fill data of a palm tree that bends from `root` to `crown`. */
export function tracePalm(root: Point, crown: Point, frondLength: number): string {
  const halfWidth = frondLength * 0.07;
  const bendY = (root[1] + crown[1]) / 2;
  const trunk =
    `M${formatPoint([root[0] - halfWidth, root[1]])}Q${formatPoint([root[0] - halfWidth, bendY])} ${formatPoint(crown)}` +
    `Q${formatPoint([root[0] + halfWidth, bendY])} ${formatPoint([root[0] + halfWidth, root[1]])}Z`;
  const fronds = FROND_ANGLES_DEG.map((angleDeg) => {
    const [middleX, middleY] = getPolarPoint(crown, frondLength * 0.55, angleDeg);
    const [tipX, tipY] = getPolarPoint(crown, frondLength, angleDeg);
    const upperControl = formatPoint([
      middleX - Math.sign(tipX - crown[0]) * frondLength * 0.1,
      middleY - frondLength * 0.36,
    ]);
    return `M${formatPoint(crown)}Q${upperControl} ${formatPoint([tipX, tipY + frondLength * 0.2])}Q${formatPoint([middleX, middleY + frondLength * 0.04])} ${formatPoint(crown)}Z`;
  });
  return trunk + fronds.join('');
}

/** Stroke data of a stem that forks in two, `forkCount` times over: a bare tree or a coral. */
export function traceForkedBranch(
  base: Point,
  length: number,
  angleDeg: number,
  forkCount: number,
): string {
  const tip = getPolarPoint(base, length, angleDeg);
  if (forkCount === 0) return traceLine(base, tip);
  const forks = [-27, 23].map((turnDeg) =>
    traceForkedBranch(tip, length * 0.76, angleDeg + turnDeg, forkCount - 1),
  );
  return traceLine(base, tip) + forks.join('');
}

/** An umbrella acacia in two shapes, 94 high at `scale` 1, with its root on the origin. */
export function drawAcacia(transform: Transform, color: Color): Layer {
  return transformLayer(transform, [
    strokePath('M0 0L2-34L-26-66M2-34L28-68M2-40L0-70', color, 5),
    fillPath(traceEllipse(0, -72, 62, 11) + traceEllipse(6, -84, 38, 10), color),
  ]);
}
