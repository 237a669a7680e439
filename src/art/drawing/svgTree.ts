import { getAlpha } from './paint';
import { flattenLayer } from './shapes';
import type { Color, Gradient, GroupShape, Layer, Paint, PathShape, Shape } from './types';

export type SvgTag = Gradient['tag'] | 'defs' | 'stop' | 'clipPath' | 'g' | 'path';

/** Attribute names are in camel case; an `undefined` value is omitted. */
export type SvgAttributes = Record<string, string | number | undefined>;

export interface SvgNode {
  tag: SvgTag;
  attributes: SvgAttributes;
  children: SvgNode[];
}

function createNode(tag: SvgTag, attributes: SvgAttributes, children: SvgNode[] = []): SvgNode {
  return { tag, attributes, children };
}

/** react-native-svg discards the alpha channel of `stopColor`, so alpha is a separate attribute. */
function splitColor(color: Color): [rgb: Color, opacity: number | undefined] {
  const alpha = getAlpha(color);
  return [color.slice(0, 7), alpha === 1 ? undefined : Math.round(alpha * 100) / 100];
}

/** Converts `layers` to SVG nodes. `idPrefix` must be unique among the images of one document. */
export function buildSvgTree(layers: Layer, idPrefix: string): SvgNode[] {
  const definitions: SvgNode[] = [];
  const gradientUrls = new Map<Gradient, string>();

  function addDefinition(tag: SvgTag, attributes: SvgAttributes, children: SvgNode[]): string {
    const id = `${idPrefix}-${definitions.length}`;
    definitions.push(createNode(tag, { id, ...attributes }, children));
    return `url(#${id})`;
  }

  function defineGradient(gradient: Gradient): string {
    const stops = gradient.stops.map(({ offset, color }) => {
      const [stopColor, stopOpacity] = splitColor(color);
      return createNode('stop', { offset, stopColor, stopOpacity });
    });
    const url = addDefinition(gradient.tag, gradient.attributes, stops);
    gradientUrls.set(gradient, url);
    return url;
  }

  function resolvePaint(paint: Paint | undefined): [value?: string, opacity?: number] {
    if (paint === undefined) return [];
    if (typeof paint === 'string') return splitColor(paint);
    return [gradientUrls.get(paint) ?? defineGradient(paint)];
  }

  function convertPath(shape: PathShape): SvgNode {
    const [fill = 'none', fillOpacity] = resolvePaint(shape.fill);
    const [stroke, strokeOpacity] = resolvePaint(shape.stroke);
    return createNode('path', {
      d: shape.pathData,
      opacity: shape.opacity,
      fill,
      fillOpacity,
      fillRule: shape.fillRule,
      ...(stroke && {
        stroke,
        strokeOpacity,
        strokeWidth: shape.strokeWidth,
        strokeDasharray: shape.dashPattern?.join(' '),
        strokeLinecap: shape.lineCap ?? 'round',
        strokeLinejoin: 'round',
      }),
    });
  }

  function convertGroup({ transform, opacity, clipPathData, children }: GroupShape): SvgNode {
    // react-native-svg clips with the even-odd rule unless `clipRule` is set.
    const clipRule = clipPathData && 'nonzero';
    const clipPath =
      clipPathData &&
      addDefinition('clipPath', {}, [createNode('path', { d: clipPathData, clipRule })]);
    return createNode('g', { transform, opacity, clipPath, clipRule }, children.map(convertShape));
  }

  function convertShape(shape: Shape): SvgNode {
    return shape.kind === 'path' ? convertPath(shape) : convertGroup(shape);
  }

  const shapeNodes = flattenLayer(layers).map(convertShape);
  return definitions.length > 0 ? [createNode('defs', {}, definitions), ...shapeNodes] : shapeNodes;
}
