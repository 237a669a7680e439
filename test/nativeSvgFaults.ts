/**
 * Finds SVG that react-native-svg rejects, or draws differently from a browser. The rules follow
 * its native sources: `PathParser.java`, `Brush.java`, `RNSVGPathParser` and `RNSVGPainter`.
 */
import { Resvg } from '@resvg/resvg-js';

import { flattenLayer, type Gradient, type Layer, type PathShape } from '@/art/drawing';

const ARGUMENT_COUNTS = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7, z: 0 };
const COMMAND_PATTERN = /([mlhvcsqtaz])([^mlhvcsqtaz]*)/gi;
const NUMBER_PATTERN = /[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)? ?,?/g;

/** Below this angle, the two renderings of a shading gradient look alike. */
const MAX_GRADIENT_SKEW_DEG = 30;

function findArcFault(values: number[]): string | undefined {
  const radii = values.filter((_, index) => index % ARGUMENT_COUNTS.a < 2);
  const flags = values.filter((_, index) => [3, 4].includes(index % ARGUMENT_COUNTS.a));
  if (flags.some((flag) => flag !== 0 && flag !== 1)) return 'invalid arc flag';
  // A browser draws a straight line; the native parsers substitute another radius.
  return radii.includes(0) ? 'arc with a zero radius' : undefined;
}

function findCommandFault(
  command: string,
  argumentText: string,
  previousCommand: string,
): string | undefined {
  if (argumentText.replace(NUMBER_PATTERN, '').trim() !== '') return 'invalid number';

  const values = (argumentText.match(NUMBER_PATTERN) ?? []).map(parseFloat);
  const isComplete =
    command === 'z'
      ? values.length === 0
      : values.length > 0 && values.length % ARGUMENT_COUNTS[command] === 0;
  if (!isComplete) return 'wrong argument count';

  // The native parsers reflect the control point of any curve; a browser only one of equal degree.
  if (/[qt]s|[cs]t/.test(previousCommand + command)) return 'smooth curve after another degree';
  return command === 'a' ? findArcFault(values) : undefined;
}

function findPathDataFaults(pathData: string): string[] {
  if (pathData.trim() === '') return ['empty path'];
  if (!/^\s*m/i.test(pathData)) return ['no initial moveto'];

  const matches = [...pathData.matchAll(COMMAND_PATTERN)];
  return matches.flatMap(([commandText, command, argumentText], index) => {
    const previousCommand = matches[index - 1]?.[1].toLowerCase() ?? '';
    const fault = findCommandFault(command.toLowerCase(), argumentText, previousCommand);
    return fault ? [`${fault} in "${commandText}"`] : [];
  });
}

function measurePath(pathData: string): { width: number; height: number } {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"><path d="${pathData}"/></svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).getBBox() ?? { width: 0, height: 0 };
}

/** A browser stretches a gradient with its bounding box; native code only moves its end points. */
function getSkewDeg({ x1, y1, x2, y2 }, width: number, height: number): number {
  const browserRad = Math.atan2((y2 - y1) / height, (x2 - x1) / width);
  const nativeRad = Math.atan2((y2 - y1) * height, (x2 - x1) * width);
  return (Math.abs(browserRad - nativeRad) * 180) / Math.PI;
}

function findGradientFault(
  { tag, attributes, stops }: Gradient,
  pathData: string,
): string | undefined {
  // react-native-svg sorts the stops; a browser clamps them.
  const offsets = [0, ...stops.map(({ offset }) => offset), 1];
  if (!offsets.slice(1).every((offset, index) => offset >= offsets[index]))
    return 'unordered stops';
  if (attributes.gradientUnits === 'userSpaceOnUse') return undefined;

  const { width, height } = measurePath(pathData);
  if (width * height === 0) return 'bounding box without area';
  const isSkewed =
    tag === 'linearGradient' && getSkewDeg(attributes, width, height) > MAX_GRADIENT_SKEW_DEG;
  return isSkewed ? 'diagonal direction on an elongated bounding box' : undefined;
}

function findPaintFaults({ pathData, fill, stroke }: PathShape): string[] {
  return [fill, stroke].flatMap((paint) => {
    const fault = typeof paint === 'object' && findGradientFault(paint, pathData);
    return fault ? [`${fault} in the gradient from ${paint.stops[0].color}`] : [];
  });
}

/** Returns one description for each fault in `layer`. */
export function findNativeSvgFaults(layer: Layer): string[] {
  return flattenLayer(layer).flatMap((shape) => {
    if (shape.kind === 'path')
      return [...findPathDataFaults(shape.pathData), ...findPaintFaults(shape)];
    const clipFaults =
      shape.clipPathData === undefined ? [] : findPathDataFaults(shape.clipPathData);
    return [...clipFaults, ...findNativeSvgFaults(shape.children)];
  });
}
