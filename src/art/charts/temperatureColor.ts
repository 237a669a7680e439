import { clamp } from '@/domain/numeric';

import { mixColors, type Color } from '../drawing';

const COLDEST_C = -16;
const STEP_C = 8;

/** One color for every `STEP_C` from `COLDEST_C`. */
const SCALE_COLORS = [
  '#A855F7',
  '#6366F1',
  '#38BDF8',
  '#14C4A4',
  '#B5D334',
  '#FBBF24',
  '#F97316',
  '#DC2626',
];

export function getTemperatureColor(celsius: number): Color {
  const position = clamp((celsius - COLDEST_C) / STEP_C, 0, SCALE_COLORS.length - 1);
  return mixColors(
    SCALE_COLORS[Math.floor(position)],
    SCALE_COLORS[Math.ceil(position)],
    position % 1,
  );
}
