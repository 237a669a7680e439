import { EXPLAINERS } from '@/domain/explainers/explainerCatalogue';
import { EXPLAINER_CONTENT } from '@/domain/explainers/explainerContent';

import { countShapes } from '../drawing';
import { serializeDrawing } from '../drawing/svgString';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, MARKER_DIAMETER } from './diagram';
import { loadDiagram } from './loadDiagram';

const MAX_SHAPE_COUNT = 80;

const DIAGRAMS = EXPLAINERS.map(({ id }) => {
  const { layers, markers } = loadDiagram(id, { isSouthernHemisphere: false });
  return {
    id,
    layers,
    markers,
    svg: serializeDrawing({ width: DIAGRAM_WIDTH, height: DIAGRAM_HEIGHT, layers }),
  };
});

const findDiagramIds = (predicate) => DIAGRAMS.filter(predicate).map(({ id }) => id);

it('draws a different diagram for each explainer', () => {
  expect(new Set(DIAGRAMS.map(({ svg }) => svg)).size).toBe(EXPLAINERS.length);
});

it('has one marker for each step', () => {
  expect(
    findDiagramIds(
      ({ id, markers }) => markers.length !== EXPLAINER_CONTENT[id].standard.steps.length,
    ),
  ).toEqual([]);
});

it('keeps every marker inside the diagram', () => {
  const isClipped = ([x, y]) =>
    Math.min(x, y, DIAGRAM_WIDTH - x, DIAGRAM_HEIGHT - y) < MARKER_DIAMETER / 2;

  expect(findDiagramIds(({ markers }) => markers.some(isClipped))).toEqual([]);
});

it('has no overlapping markers', () => {
  const overlapsLaterMarker = ([x, y], index, markers) =>
    markers
      .slice(index + 1)
      .some(([otherX, otherY]) => Math.hypot(x - otherX, y - otherY) < MARKER_DIAMETER);

  expect(findDiagramIds(({ markers }) => markers.some(overlapsLaterMarker))).toEqual([]);
});

it('rotates the four Moon phases by 180° in the southern hemisphere', () => {
  const { layers } = loadDiagram('moon-phases', { isSouthernHemisphere: true });

  expect(JSON.stringify(layers).match(/rotate\(180\)/g)).toHaveLength(4);
});

it('has no invalid coordinate or color', () => {
  expect(findDiagramIds(({ svg }) => /NaN|Infinity|undefined/.test(svg))).toEqual([]);
});

it(`has at most ${MAX_SHAPE_COUNT} shapes in a diagram`, () => {
  expect(findDiagramIds(({ layers }) => countShapes(layers) > MAX_SHAPE_COUNT)).toEqual([]);
});
