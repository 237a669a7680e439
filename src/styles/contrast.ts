const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getRelativeLuminance(color: string): number {
  return CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#RRGGBB` colors. */
export function getContrastRatio(first: string, second: string): number {
  const ratio = (getRelativeLuminance(first) + 0.05) / (getRelativeLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
