/** `[x, y]` in view box units; y increases downwards. */
export type Point = readonly [x: number, y: number];

/** `[x, y, radius]` in view box units. */
export type Circle = readonly [x: number, y: number, radius: number];

/** A `#RRGGBB` or `#RRGGBBAA` value. */
export type Color = string;

export interface GradientStop {
  offset: number;
  color: Color;
}

export interface Gradient {
  tag: 'linearGradient' | 'radialGradient';
  attributes: Record<string, string | number>;
  stops: GradientStop[];
}

export type Paint = Color | Gradient;

export interface PathShape {
  kind: 'path';
  pathData: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  /** Alternating dash and gap lengths. */
  dashPattern?: readonly number[];
  lineCap?: 'round' | 'butt';
  fillRule?: 'evenodd';
  opacity?: number;
}

export interface GroupShape {
  kind: 'group';
  children: Shape[];
  transform?: string;
  clipPathData?: string;
  opacity?: number;
}

export type Shape = PathShape | GroupShape;

/** One shape, or a nested list of shapes in back-to-front order. */
export type Layer = Shape | readonly Layer[];

/** A renderer-independent vector image. */
export interface Drawing {
  width: number;
  height: number;
  layers: Layer;
}
