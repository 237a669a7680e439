import { Resvg } from '@resvg/resvg-js';

/** Rasterizes `svg` at `scale` pixels per unit. Text can use only the fonts in `fontFiles`. */
export function renderPng(svg: string, scale: number, fontFiles: string[] = []): Buffer {
  const image = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: scale },
    font: { loadSystemFonts: false, fontFiles },
  });
  return image.render().asPng();
}
