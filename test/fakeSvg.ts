/** Stands in for react-native-svg: a screen has thousands of shapes, and no test queries one. */
import { createElement } from 'react';

export default function Svg({ children, ...props }) {
  return createElement('Svg', props);
}

export const Circle = 'Circle';
export const ClipPath = 'ClipPath';
export const Defs = 'Defs';
export const G = 'G';
export const LinearGradient = 'LinearGradient';
export const Path = 'Path';
export const RadialGradient = 'RadialGradient';
export const Stop = 'Stop';
