import { buildSvgTree, type SvgNode } from './svgTree';
import type { Drawing } from './types';

function formatAttributeName(name: string): string {
  if (name === 'gradientUnits') return name;
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function serializeNode({ tag, attributes, children }: SvgNode): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${formatAttributeName(name)}="${value}"`)
    .join('');
  return `<${tag}${attributeText}>${children.map(serializeNode).join('')}</${tag}>`;
}

/** Serializes `drawing` as an SVG document, for widgets and generated images. */
export function serializeDrawing({ width, height, layers }: Drawing, idPrefix = 'art'): string {
  const content = buildSvgTree(layers, idPrefix).map(serializeNode).join('');
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMid slice">${content}</svg>`
  );
}
