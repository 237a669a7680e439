/** Android's widget picker displays a static image of each widget, so these use sample values. */
import {
  createGradient,
  fillPath,
  fillRect,
  setAlpha,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { serializeDrawing } from '@/art/drawing/svgString';
import { getCard } from '@/domain/cards/catalogue';
import type { Language } from '@/domain/locale/locale';
import { getCardKey, getMascotKey, getSceneKey } from '@/domain/widgets/artKeys';
import type { WidgetName } from '@/domain/widgets/widgetSnapshot';
import { createTranslate, type Translate } from '@/translations/translate';
import { ART_PALETTE, LIGHT_PALETTE } from '@/widgets/timeline/palettes';
import { drawWidgetArt } from '@/widgets/widgetArt';

import { renderPng } from '../scripts/lib/renderPng';

const SIZE = 160;
const WIDE_WIDTH = 336;
const CORNER_RADIUS = 22;
const PIXELS_PER_UNIT = 2;
const FONT_FILES = [
  require.resolve('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'),
  require.resolve('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'),
];

interface Preview {
  width: number;
  layers: Layer;
  /** SVG elements. */
  texts: string[];
}

/** `y` is the first baseline, and `text` has explicit line breaks. */
function formatText(text: string, x: number, y: number, size: number, attributes = ''): string {
  return text
    .split('\n')
    .map(
      (line, index) =>
        `<text x="${x}" y="${y + index * size * 1.25}" font-size="${size}" ${attributes}>${line}</text>`,
    )
    .join('');
}

function createWeatherPreview(t: Translate, width: number): Preview {
  const artKey = getSceneKey({ condition: 'partlyCloudy', lighting: 'day', groundCover: 'summer' });
  return {
    width,
    layers: drawWidgetArt(artKey, { width, height: SIZE, textHeight: 84 }).layers,
    texts: [
      formatText('21°', 14, 52, 44, 'font-weight="700"'),
      formatText(t('weather.condition.partlyCloudy'), 14, 74, 14),
    ],
  };
}

function createWeatherWithFactPreview(t: Translate): Preview {
  const { width, layers, texts } = createWeatherPreview(t, WIDE_WIDTH);
  return {
    width,
    layers: [layers, fillPath(traceRect(156, 10, 170, 90, 14), ART_PALETTE.scrim)],
    texts: [
      ...texts,
      formatText(
        t('today.factOfTheDay').toUpperCase(),
        168,
        31,
        11,
        `fill="${ART_PALETTE.accent}"`,
      ),
      formatText(t('widgets.previewFact'), 168, 51, 14),
    ],
  };
}

function createCardPreview(cardId: string, texts: string[]): Preview {
  const { scrim } = ART_PALETTE;
  const { layers } = drawWidgetArt(getCardKey(cardId), { width: SIZE, height: SIZE });
  const fade = createGradient([setAlpha(scrim, 0), scrim, scrim]);
  return { width: SIZE, layers: [layers, fillRect(0, 70, SIZE, SIZE - 70, fade)], texts };
}

function createAdvicePreview(t: Translate): Preview {
  const { backgroundTop, backgroundBottom, text } = LIGHT_PALETTE;
  const mascot = drawWidgetArt(getMascotKey('happy', 'umbrella'), { width: SIZE, height: SIZE });
  return {
    width: SIZE,
    layers: [
      fillRect(0, 0, SIZE, SIZE, createGradient([backgroundTop, backgroundBottom])),
      transformLayer({ x: 19.5, y: 10, scale: 0.55 }, mascot.layers),
    ],
    texts: [
      formatText(
        `${t('widgets.outfits.umbrella')}!`,
        SIZE / 2,
        142,
        16,
        `fill="${text}" text-anchor="middle"`,
      ),
    ],
  };
}

const PREVIEW_FACTORIES: Record<WidgetName, (t: Translate, language: Language) => Preview> = {
  WeatherWithFact: createWeatherWithFactPreview,
  CurrentWeather: (t) => createWeatherPreview(t, SIZE),
  NextSkyEvent(t, language) {
    const card = getCard('perseids');
    return createCardPreview(card.id, [
      formatText(language === 'de' ? card.titleDe : card.titleEn, 14, 128, 17, 'font-weight="700"'),
      formatText(t('sky.tomorrow'), 14, 146, 13, `fill="${ART_PALETTE.accent}"`),
    ]);
  },
  DailyFact: (t) =>
    createCardPreview('longest-day', [formatText(t('widgets.previewFact'), 14, 113, 13)]),
  NimboAdvice: createAdvicePreview,
};

export function renderWidgetPreview(name: WidgetName, language: Language): Buffer {
  const { width, layers, texts } = PREVIEW_FACTORIES[name](createTranslate(language), language);
  // resvg truncates a clipped group that extends far beyond the canvas, so the art is a bitmap.
  const art = renderPng(serializeDrawing({ width, height: SIZE, layers }), PIXELS_PER_UNIT);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${SIZE}">
    <clipPath id="outline"><path d="${traceRect(0, 0, width, SIZE, CORNER_RADIUS)}"/></clipPath>
    <image width="${width}" height="${SIZE}" clip-path="url(#outline)"
      href="data:image/png;base64,${art.toString('base64')}"/>
    <g font-family="Roboto" font-weight="500" fill="${ART_PALETTE.text}">${texts.join('')}</g>
  </svg>`;
  return renderPng(svg, PIXELS_PER_UNIT, FONT_FILES);
}
