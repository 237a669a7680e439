import {
  flattenLayer,
  getAlpha,
  type Color,
  type Drawing,
  type Layer,
  type Paint,
  type Shape,
} from '../drawing';

export const CARD_WIDTH = 500;
export const CARD_HEIGHT = 700;

/** A card's illustration, from back to front. */
export interface CardArt {
  background: Layer;
  /** Lies between y = 80 and y = 560. Its opaque shapes form the silhouette. */
  subject: Layer;
  foreground?: Layer;
  /** Replaces `subject` in the silhouette, for a subject that is translucent or a plain disc. */
  silhouette?: Layer;
}

export function composeIllustration({ background, subject, foreground = [] }: CardArt): Drawing {
  return { width: CARD_WIDTH, height: CARD_HEIGHT, layers: [background, subject, foreground] };
}

const MIN_SILHOUETTE_OPACITY = 0.6;

function isOpaque(paint: Paint | undefined): boolean {
  if (paint === undefined) return false;
  const colors = typeof paint === 'string' ? [paint] : paint.stops.map((stop) => stop.color);
  return colors.every((color) => getAlpha(color) >= MIN_SILHOUETTE_OPACITY);
}

function recolorOpaqueShapes(layer: Layer, color: Color): Shape[] {
  return flattenLayer(layer).flatMap(({ opacity = 1, ...shape }): Shape[] => {
    if (opacity < MIN_SILHOUETTE_OPACITY) return [];
    if (shape.kind === 'group') {
      return [{ ...shape, children: recolorOpaqueShapes(shape.children, color) }];
    }
    const fill = isOpaque(shape.fill) ? color : undefined;
    const stroke = isOpaque(shape.stroke) ? color : undefined;
    return fill || stroke ? [{ ...shape, fill, stroke }] : [];
  });
}

/** Returns the subject in the flat `color`, without its glows and other translucent shapes. */
export function composeSilhouette(art: CardArt, color: Color): Drawing {
  const layers = recolorOpaqueShapes(art.silhouette ?? art.subject, color);
  return { width: CARD_WIDTH, height: CARD_HEIGHT, layers };
}
