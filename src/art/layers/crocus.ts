import {
  createGradient,
  fillPath,
  mixColors,
  setAlpha,
  strokePath,
  transformLayer,
  type Color,
  type Layer,
  type Transform,
} from '../drawing';

/** A crocus in six shapes; the base of the flower is on the origin, 190 above the root at `scale` 1. */
export function drawCrocus(transform: Transform, lightColor: Color, darkColor: Color): Layer {
  const stem = 'M-13-16Q-4 60-8 190H8Q6 60 13-16Z';
  const rearPetals =
    'M0 0C-70-40-84-130-50-178Q-28-166-20-148Q-14-180 0-194Q16-180 22-148Q32-168 52-178C84-130 70-40 0 0Z';
  const stigma = 'M0-80V-160M0-100L-20-150M0-100L22-152';
  const leftPetal = 'M0 6C-70-10-112-80-102-152C-40-140 4-80 0 6Z';
  const rightPetal = 'M0 6C70-10 112-80 102-152C40-140-4-80 0 6Z';
  const frontPetal = 'M0 10C-62-24-56-100 0-134C56-100 62-24 0 10Z';
  const veins =
    'M0 0V-104M-4-8Q-26-50-20-88M4-8Q26-50 20-88M-44-40Q-78-76-86-124M44-40Q78-76 86-124';
  const midColor = mixColors(lightColor, darkColor, 0.5);
  return transformLayer(transform, [
    fillPath(stem, createGradient([darkColor, '#F3F0DC', '#9AD47E'])),
    fillPath(rearPetals, createGradient([midColor, [0.45, darkColor]])),
    strokePath(stigma, '#FFA51F', 10),
    fillPath(
      leftPetal + rightPetal,
      createGradient([lightColor, midColor, darkColor], [0.9, 0], [0.2, 0.9]),
    ),
    fillPath(frontPetal, createGradient([lightColor, midColor], [0.8, 0.1], [0.2, 1])),
    strokePath(veins, setAlpha(darkColor, 0.4), 2.5),
  ]);
}
