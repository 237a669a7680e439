import * as fc from 'fast-check';

import { buildGridRows, getGridMetrics } from './gridLayout';

const METRICS = { columnCount: 3, cardWidth: 100, cardRowHeight: 152, headingHeight: 52 };

function buildSection(key, itemCount) {
  const items = Array.from({ length: itemCount }, (_, index) => `${key}-${index}`);
  return { key, heading: { title: key }, items };
}

it.each([
  { contentWidth: 288, fontScale: 1, isLargeText: false, expected: 2 },
  { contentWidth: 328, fontScale: 1, isLargeText: false, expected: 3 },
  { contentWidth: 608, fontScale: 1, isLargeText: false, expected: 5 },
  { contentWidth: 358, fontScale: 2, isLargeText: true, expected: 2 },
])('has $expected columns at width $contentWidth and font scale $fontScale', (input) => {
  expect(getGridMetrics(input.contentWidth, input).columnCount).toBe(input.expected);
});

it('starts each section with its heading on a new row', () => {
  const rows = buildGridRows([buildSection('moon', 4), buildSection('space', 1)], METRICS);

  expect(rows.map(({ key, offset }) => [key, offset])).toEqual([
    ['moon', 0],
    ['moon/0', 52],
    ['moon/3', 204],
    ['space', 356],
    ['space/0', 408],
  ]);
});

it('omits the heading of a section without items', () => {
  expect(buildGridRows([buildSection('bonus', 0)], METRICS)).toEqual([]);
});

it('lists every item once and in order for any column count', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(30)), fc.integer({ min: 1, max: 6 }), (itemCounts, columnCount) => {
      const sections = itemCounts.map((itemCount, index) => buildSection(`${index}`, itemCount));

      const rows = buildGridRows(sections, { ...METRICS, columnCount });

      expect(rows.flatMap((row) => row.items ?? [])).toEqual(
        sections.flatMap(({ items }) => items),
      );
    }),
    { seed: 1 },
  );
});
