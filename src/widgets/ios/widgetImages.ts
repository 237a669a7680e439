import type { Drawing } from '@/art/drawing';

import { WIDGET_ART, type ArtFrame, type WidgetArt } from '../widgetArt';

interface ImageFormat {
  nameSuffix: string;
  frame: ArtFrame;
  /** Pixels per unit of the drawing. */
  scale: number;
}

export interface WidgetImage {
  assetName: string;
  scale: number;
  draw(): Drawing;
}

/** The small and the medium family on the largest iPhone, in points. */
const SMALL_FRAME = { width: 170, height: 170, textHeight: 108 };
const MEDIUM_FRAME = { ...SMALL_FRAME, width: 364 };

/** The scales keep every image below the pixel count at which WidgetKit rejects a timeline. */
const IMAGE_FORMATS: Record<WidgetArt['kind'], ImageFormat[]> = {
  scene: [
    { nameSuffix: '', frame: SMALL_FRAME, scale: 2.4 },
    { nameSuffix: '-wide', frame: MEDIUM_FRAME, scale: 2 },
  ],
  card: [{ nameSuffix: '', frame: SMALL_FRAME, scale: 2.4 }],
  mascot: [{ nameSuffix: '', frame: SMALL_FRAME, scale: 1.8 }],
  symbol: [{ nameSuffix: '', frame: SMALL_FRAME, scale: 2 }],
};

/** Returns the images of the widget extension's asset catalog. */
export function listWidgetImages(): WidgetImage[] {
  return [...WIDGET_ART].flatMap(([artKey, art]) =>
    IMAGE_FORMATS[art.kind].map(({ nameSuffix, frame, scale }) => ({
      assetName: artKey + nameSuffix,
      scale,
      draw: () => art.draw(frame),
    })),
  );
}
