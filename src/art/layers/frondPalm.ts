import { formatPoint, getPolarPoint, type Point } from '../drawing';

const FROND_ANGLES_DEG = [150, 185, 220, 255, 290, 325, 0, 32];

/** Fill data of a palm tree that bends from `root` to `crown`. */
export function traceFrondPalm(root: Point, crown: Point, frondLength: number): string {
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
