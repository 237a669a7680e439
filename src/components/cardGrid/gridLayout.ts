import { CARD_HEIGHT_RATIO } from '@/styles/cardStyles';
import { spacing, textVariants } from '@/styles/tokens';

import type { GridHeading, GridItem, GridSection } from './gridTypes';

export const GRID_GAP = spacing.md;
export const HEADING_LINE_COUNT = 2;
export const HEADING_MAX_FONT_SCALE = 1.4;

const MIN_CARD_WIDTH = 100;

/** A title scales with its card, so large text needs wider cards. */
const LARGE_TEXT_MIN_CARD_WIDTH = 136;

export interface GridMetrics {
  columnCount: number;
  cardWidth: number;
  /** Includes the gap below the cards. */
  cardRowHeight: number;
  headingHeight: number;
}

export function getGridMetrics(
  contentWidth: number,
  { fontScale, isLargeText }: { fontScale: number; isLargeText: boolean },
): GridMetrics {
  const minCardWidth = isLargeText ? LARGE_TEXT_MIN_CARD_WIDTH : MIN_CARD_WIDTH;
  const columnCount = Math.max(
    1,
    Math.floor((contentWidth + GRID_GAP) / (minCardWidth + GRID_GAP)),
  );
  const cardWidth = (contentWidth + GRID_GAP) / columnCount - GRID_GAP;
  const headingLineHeight =
    textVariants.heading.lineHeight * Math.min(fontScale, HEADING_MAX_FONT_SCALE);
  return {
    columnCount,
    cardWidth,
    cardRowHeight: Math.round(cardWidth * CARD_HEIGHT_RATIO) + GRID_GAP,
    headingHeight: Math.ceil(headingLineHeight) * HEADING_LINE_COUNT + spacing.xs,
  };
}

type RowContent = { heading: GridHeading } | { items: GridItem[] };

/** The key of a heading row is its section's key. `offset` is measured from the first row. */
export type GridRow = RowContent & { key: string; offset: number; height: number };

/** Flattens `sections` into rows of known height. A section without items has no heading either. */
export function buildGridRows(sections: GridSection[], metrics: GridMetrics): GridRow[] {
  const { columnCount, cardRowHeight, headingHeight } = metrics;
  const rows: GridRow[] = [];
  let offset = 0;

  function appendRow(key: string, height: number, content: RowContent): void {
    rows.push({ ...content, key, offset, height });
    offset += height;
  }

  for (const { key, heading, items } of sections) {
    if (items.length > 0) appendRow(key, headingHeight, { heading });
    for (let index = 0; index < items.length; index += columnCount) {
      appendRow(`${key}/${index}`, cardRowHeight, {
        items: items.slice(index, index + columnCount),
      });
    }
  }
  return rows;
}
