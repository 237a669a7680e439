import type { Bounds, Circle } from '../drawing';

export interface LabelRequest {
  /** The label is put beside this circle, or on its center if the radius is 0. */
  anchor: Circle;
  width: number;
  height: number;
}

/** Distances from the anchor, in order of preference. */
const GAPS = [2, 10];

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  const [firstX, firstY, firstWidth, firstHeight] = first;
  const [secondX, secondY, secondWidth, secondHeight] = second;
  return (
    firstX < secondX + secondWidth &&
    secondX < firstX + firstWidth &&
    firstY < secondY + secondHeight &&
    secondY < firstY + firstHeight
  );
}

function containsBounds(outer: Bounds, [x, y, width, height]: Bounds): boolean {
  const [left, top, outerWidth, outerHeight] = outer;
  return x >= left && y >= top && x + width <= left + outerWidth && y + height <= top + outerHeight;
}

export function getCircleBounds([x, y, radius]: Circle): Bounds {
  return [x - radius, y - radius, 2 * radius, 2 * radius];
}

/** Unit offsets in order of preference: above, right, left, below, then the diagonals. */
// prettier-ignore
const DIRECTIONS = [[0, -1], [1, 0], [-1, 0], [0, 1], [1, -1], [-1, -1], [1, 1], [-1, 1]];

function listCandidates({ anchor: [x, y, radius], width, height }: LabelRequest): Bounds[] {
  const directions = radius === 0 ? [[0, 0], ...DIRECTIONS] : DIRECTIONS;
  return GAPS.flatMap((gap) =>
    directions.map(([signX, signY]): Bounds => [
      x - width / 2 + signX * (radius + gap + width / 2),
      y - height / 2 + signY * (radius + gap + height / 2),
      width,
      height,
    ]),
  );
}

/**
 * Positions `requests` in order inside `area`, clear of `obstacles` and of each other. A request
 * without a free position is omitted.
 */
export function layOutLabels<Request extends LabelRequest>(
  requests: Request[],
  area: Bounds,
  obstacles: Bounds[],
): (Request & { bounds: Bounds })[] {
  const occupiedBounds = [...obstacles];
  return requests.flatMap((request) => {
    const bounds = listCandidates(request).find(
      (candidate) =>
        containsBounds(area, candidate) &&
        !occupiedBounds.some((occupied) => doBoundsOverlap(candidate, occupied)),
    );
    if (!bounds) return [];
    occupiedBounds.push(bounds);
    return [{ ...request, bounds }];
  });
}
