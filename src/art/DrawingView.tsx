import { createElement, memo, useId, type ElementType, type ReactElement } from 'react';
import Svg, {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
  type SvgProps,
} from 'react-native-svg';

import { buildSvgTree, type SvgNode, type SvgTag } from './drawing/svgTree';
import type { Drawing } from './drawing/types';

const COMPONENTS: Record<SvgTag, ElementType> = {
  clipPath: ClipPath,
  defs: Defs,
  g: G,
  linearGradient: LinearGradient,
  path: Path,
  radialGradient: RadialGradient,
  stop: Stop,
};

function renderNode({ tag, attributes, children }: SvgNode, index: number): ReactElement {
  return createElement(COMPONENTS[tag], { key: index, ...attributes }, ...children.map(renderNode));
}

interface DrawingViewProps extends Pick<
  SvgProps,
  'width' | 'height' | 'style' | 'preserveAspectRatio'
> {
  /** Compared by reference: pass a module constant or a memoized value. */
  drawing: Drawing;
}

/** Renders `drawing`, hidden from screen readers. By default it fills its parent and is cropped. */
export const DrawingView = memo(function DrawingView({
  drawing,
  width = '100%',
  height = '100%',
  preserveAspectRatio = 'xMidYMid slice',
  style,
}: DrawingViewProps): ReactElement {
  const idPrefix = useId();
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      style={style}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      preserveAspectRatio={preserveAspectRatio}
    >
      {buildSvgTree(drawing.layers, idPrefix).map(renderNode)}
    </Svg>
  );
});
