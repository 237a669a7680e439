import { clamp } from '@/domain/numeric';

import { mixColors, type Color } from '../drawing';

export interface SkyPalette {
  /** Dark enough at every Sun altitude for light text at a contrast ratio of 7:1. */
  zenith: Color;
  middle: Color;
  horizon: Color;
  /** The light around the Sun's azimuth. */
  glow: Color;
  hills: Color;
}

export const GROUND_COLOR = '#070B1C';

/** The lines and the label of the constellation that an event is about. */
export const SUBJECT_FIGURE_COLOR = '#FDE68A';

/** The position of `SkyPalette.middle`, from 0 at the top of a view to 1 at its horizon. */
export const MIDDLE_COLOR_OFFSET = 0.58;

/** By ascending Sun altitude. */
// prettier-ignore
const KEYFRAMES: (SkyPalette & { sunAltitudeDeg: number })[] = [
  { sunAltitudeDeg: -18, zenith: '#080E30', middle: '#111F5A', horizon: '#2A4290', glow: '#3B5BB5', hills: '#111A45' },
  { sunAltitudeDeg: -11, zenith: '#0A1440', middle: '#172C74', horizon: '#3B549F', glow: '#B58BB0', hills: '#151F50' },
  { sunAltitudeDeg: -5, zenith: '#122462', middle: '#33519F', horizon: '#A58BB8', glow: '#FB9A5B', hills: '#232A5E' },
  { sunAltitudeDeg: 1, zenith: '#143878', middle: '#4F7DC4', horizon: '#F6C09A', glow: '#FDBA5A', hills: '#3A3F72' },
  { sunAltitudeDeg: 12, zenith: '#0B3F8A', middle: '#2F80D2', horizon: '#B4DCF7', glow: '#FEF3C7', hills: '#35598C' },
];

export function getSkyPalette(sunAltitudeDeg: number): SkyPalette {
  const passedCount = KEYFRAMES.filter((frame) => frame.sunAltitudeDeg <= sunAltitudeDeg).length;
  const index = clamp(passedCount, 1, KEYFRAMES.length - 1);
  const [from, to] = [KEYFRAMES[index - 1], KEYFRAMES[index]];
  const fraction =
    (sunAltitudeDeg - from.sunAltitudeDeg) / (to.sunAltitudeDeg - from.sunAltitudeDeg);
  const mixColor = (name: keyof SkyPalette): Color =>
    mixColors(from[name], to[name], clamp(fraction, 0, 1));
  return {
    zenith: mixColor('zenith'),
    middle: mixColor('middle'),
    horizon: mixColor('horizon'),
    glow: mixColor('glow'),
    hills: mixColor('hills'),
  };
}

/** The tint of each body's disc, glow and label. */
export const BODY_COLORS = {
  Sun: '#FFFBEB',
  Moon: '#F8FAFC',
  Mercury: '#F5DEC8',
  Venus: '#FFFDF0',
  Mars: '#FFC0A8',
  Jupiter: '#FEF3C7',
  Saturn: '#FDE68A',
  Uranus: '#B5F3F7',
};
