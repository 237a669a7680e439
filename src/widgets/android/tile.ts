import type { WidgetPalette } from '@/domain/widgets/widgetSnapshot';

/** The area that one content occupies. Lengths are in dp. */
export interface Tile {
  width: number;
  height: number;
  palette: WidgetPalette;
  /** Multiplies margins and symbols, so that the design fits the launcher's grid. */
  scale: number;
  /** Multiplies font sizes. It includes `scale` and the system's text size. */
  textScale: number;
}

export const MARGIN = 14;

const MIN_WIDE_ASPECT_RATIO = 1.2;
const MIN_WIDE_WIDTH = 240;

/** A wide tile has two columns. */
export function isWide({ width, height }: Pick<Tile, 'width' | 'height'>): boolean {
  return width >= MIN_WIDE_WIDTH && width / height >= MIN_WIDE_ASPECT_RATIO;
}
