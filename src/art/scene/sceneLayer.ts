import type { Bounds, Layer, Point } from '../drawing';

/** The height of the open view at the bottom of a scene. White text is legible anywhere above it. */
export const OPEN_VIEW_HEIGHT = 112;

const LAND_HEIGHT = 40;

/** Positions in scene units, which are points in the featured card. */
export interface SceneGeometry {
  width: number;
  height: number;
  textBottomY: number;
  horizonY: number;
  /** The x coordinate of the Sun or the Moon. */
  discX: number;
}

export function createSceneGeometry(width: number, height: number): SceneGeometry {
  return {
    width,
    height,
    textBottomY: height - OPEN_VIEW_HEIGHT,
    horizonY: height - LAND_HEIGHT,
    discX: width * 0.68,
  };
}

/** One period of a looping animation. A still image shows the start of the period. */
export interface LayerMotion {
  periodMs: number;
  /** The layer's pattern repeats after this translation. */
  travel?: Point;
  /** The amplitude of a horizontal oscillation. */
  swayX?: number;
  /** Opacities at even intervals; the first and the last are equal. */
  opacities?: number[];
}

export interface SceneLayer {
  name: string;
  /** Contains the visible part of `shapes`. It limits the size of the layer's bitmap on Android. */
  bounds: Bounds;
  shapes: Layer;
  motion?: LayerMotion;
}
