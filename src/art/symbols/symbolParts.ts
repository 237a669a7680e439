/** Parts of weather symbols in a 48 × 48 view box. Their colors suit light and dark surfaces. */
import {
  createGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceLine,
  traceRepeated,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
  type Transform,
} from '../drawing';

const RAIN_COLOR = '#47A5FA';
const ICE_COLOR = '#38BDF8';

const CLOUD_FILLS = {
  light: createGradient(['#DFE8F4', '#AEBFD6']),
  medium: createGradient(['#BDCADC', '#8FA2BD']),
  dark: createGradient(['#9DABC4', '#6F7F9E']),
};

export type CloudShade = keyof typeof CLOUD_FILLS;

/** 40 wide and 25 high, with its base centered on the origin. */
const CLOUD_OUTLINE = 'M-12 0a8 8 0 0 1-1.2-15.9a11.2 11.2 0 0 1 21.6-2a9.1 9.1 0 1 1 2.5 17.9Z';

export function drawSymbolSun([x, y, radius]: Circle): Layer {
  const rays = traceRepeated(8, (index) =>
    traceLine(
      getPolarPoint([x, y], radius * 1.45, index * 45),
      getPolarPoint([x, y], radius * 1.85, index * 45),
    ),
  );
  return [
    strokePath(rays, '#FBB016', radius * 0.29),
    fillCircle(x, y, radius, createGradient(['#FDD835', '#FBA711'])),
  ];
}

export function drawSymbolMoon([x, y, radius]: Circle): Layer {
  const crescent = 'M-1-14A14 14 0 1 0 13.6 3.4A11.4 11.4 0 0 1-1-14Z';
  return transformLayer(
    { x, y, scale: radius / 9.5 },
    fillPath(crescent, createGradient(['#CFC2FE', '#9B7DF8'])),
  );
}

export function drawSymbolCloud(transform: Transform, shade: CloudShade): Layer {
  return transformLayer(transform, fillPath(CLOUD_OUTLINE, CLOUD_FILLS[shade]));
}

/** Each of `tops` is the upper end of a streak. */
export function drawRainStreaks(tops: Point[], length: number): Layer {
  const streaks = tops.map(([x, y]) => traceLine([x, y], [x - length * 0.33, y + length]));
  return strokePath(streaks.join(''), RAIN_COLOR, 2.8);
}

export function drawSnowflakes(centers: Point[], radius: number): Layer {
  const flakes = centers.map((center) =>
    traceRepeated(3, (index) =>
      traceLine(
        getPolarPoint(center, radius, 30 + index * 60),
        getPolarPoint(center, radius, 210 + index * 60),
      ),
    ),
  );
  return strokePath(flakes.join(''), ICE_COLOR, 1.9);
}

export function drawIcePellets(centers: Point[], radius: number): Layer {
  return fillPath(centers.map(([x, y]) => traceCircle(x, y, radius)).join(''), ICE_COLOR);
}

export function drawSymbolBolt(): Layer {
  const fill = createGradient(['#FDE047', '#F59E0B']);
  return fillPath('M23 22h7l-4 8.5h6L20 46l2.5-11H17Z', fill, { stroke: fill, strokeWidth: 1 });
}
