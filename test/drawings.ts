import { composeIllustration, composeSilhouette } from '@/art/cards/cardArt';
import { loadCardArt } from '@/art/cards/loadCardArt';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from '@/art/diagrams/diagram';
import { loadDiagram } from '@/art/diagrams/loadDiagram';
import type { Drawing } from '@/art/drawing';
import { drawNimbo } from '@/art/mascot/drawNimbo';
import { drawForecastIllustration } from '@/art/onboarding/forecastIllustration';
import { drawPrivacyIllustration } from '@/art/onboarding/privacyIllustration';
import { drawCardCover } from '@/art/pack/cardCover';
import { drawFramedCard } from '@/art/pack/cardFace';
import { drawFoilPack } from '@/art/pack/foilPack';
import {
  drawCutTrail,
  drawGlowDisc,
  drawGlowingSparkle,
  drawRayDisc,
} from '@/art/pack/lightEffects';
import { drawShareBackdrop } from '@/art/pack/shareBackdrop';
import { CONDITION_STYLES } from '@/art/scene/conditionStyles';
import { drawWeatherScene } from '@/art/scene/drawWeatherScene';
import { drawMedal } from '@/art/seasons/medal';
import { drawSeasonPage } from '@/art/seasons/seasonArt';
import { drawAltitudeDial, drawCompass } from '@/art/skyView/dials';
import { drawBodyPortrait } from '@/art/skyView/drawBodyPortrait';
import { drawDayNightGlobe } from '@/art/skyView/drawDayNightGlobe';
import { drawPanoramaTile, TILE_COUNT } from '@/art/skyView/panorama';
import { NEW_CARD_SYMBOL } from '@/art/symbols/newCardSymbol';
import { drawWeatherSymbol } from '@/art/symbols/weatherSymbol';
import { TIERS } from '@/domain/album/tier';
import { CARDS } from '@/domain/cards/catalogue';
import { EXPLAINERS } from '@/domain/explainers/explainerCatalogue';
import { SEASON_NAMES } from '@/domain/season/season';
import { computeSkyScene } from '@/domain/skyView/skyScene';
import { EXPRESSIONS } from '@/domain/weather/expression';
import { OUTFITS } from '@/domain/weather/outfit';
import { getTheme } from '@/styles/themes';

import { BERLIN, SYDNEY } from './builders';

type NamedDrawing = [name: string, drawing: Drawing];

const WHITE = '#FFFFFF';

function listCardDrawings(): NamedDrawing[] {
  return CARDS.flatMap(({ artRef }) => {
    const art = loadCardArt(artRef);
    return [
      [`card ${artRef}`, composeIllustration(art)],
      [`silhouette ${artRef}`, composeSilhouette(art, WHITE)],
    ];
  });
}

function listDiagrams(): NamedDrawing[] {
  return EXPLAINERS.map(({ id }) => {
    const { layers } = loadDiagram(id, { isSouthernHemisphere: false });
    return [`diagram ${id}`, { width: DIAGRAM_WIDTH, height: DIAGRAM_HEIGHT, layers }];
  });
}

function listWeatherDrawings(): NamedDrawing[] {
  const settings = [
    { sunAltitudeDeg: 40, groundCover: 'spring' },
    { sunAltitudeDeg: 1, groundCover: 'autumn' },
    { sunAltitudeDeg: -30, groundCover: 'snow' },
  ];
  return Object.keys(CONDITION_STYLES).flatMap((condition) =>
    settings.flatMap((setting) => {
      const scene = {
        condition,
        moonAltitudeDeg: 40,
        moonPhaseDeg: 90,
        isSouthern: false,
        ...setting,
      };
      const name = `${condition} at ${setting.sunAltitudeDeg}°`;
      return [
        [`scene ${name}`, drawWeatherScene(scene, { width: 358, height: 232 })],
        [`symbol ${name}`, drawWeatherSymbol(condition, setting.sunAltitudeDeg > 0)],
      ];
    }),
  );
}

function listSkyDrawings(): NamedDrawing[] {
  return [11, 16, 23].flatMap((hour) => {
    const scene = computeSkyScene(BERLIN, Date.UTC(2027, 0, 20, hour));
    return [
      ...Array.from({ length: TILE_COUNT }, (_, index) => [
        `panorama tile ${index} at ${hour}:00`,
        drawPanoramaTile(scene, 400, index),
      ]),
      ...scene.bodies.map((body, index) => [
        `portrait ${index} at ${hour}:00`,
        drawBodyPortrait(body),
      ]),
    ];
  });
}

function listInterfaceDrawings(): NamedDrawing[] {
  const { colors } = getTheme('night', false);
  return [
    ...EXPRESSIONS.map((expression) => [`mascot ${expression}`, drawNimbo(expression)]),
    ...OUTFITS.map((outfit) => [`mascot in ${outfit}`, drawNimbo('happy', outfit)]),
    ...SEASON_NAMES.map((name) => [`season page ${name}`, drawSeasonPage(name)]),
    ...TIERS.map((tier) => [`frame ${tier}`, drawFramedCard([], tier)]),
    ['altitude dial', drawAltitudeDial(0, colors)],
    ['card cover', drawCardCover()],
    ['compass', drawCompass(120, colors)],
    ['cut trail', drawCutTrail()],
    ['day and night globe', drawDayNightGlobe(SYDNEY, BERLIN)],
    ['foil pack', drawFoilPack()],
    ['forecast illustration', drawForecastIllustration()],
    ['glow disc', drawGlowDisc(WHITE)],
    ['glowing sparkle', drawGlowingSparkle(WHITE)],
    ['medal', drawMedal()],
    ['new card symbol', NEW_CARD_SYMBOL],
    ['privacy illustration', drawPrivacyIllustration()],
    ['ray disc', drawRayDisc(WHITE, 12)],
    ['share backdrop', drawShareBackdrop('legendary')],
  ];
}

/** Returns every fixed drawing of the app, and samples of those that depend on live data. */
export function listDrawings(): NamedDrawing[] {
  return [
    ...listCardDrawings(),
    ...listDiagrams(),
    ...listWeatherDrawings(),
    ...listSkyDrawings(),
    ...listInterfaceDrawings(),
  ];
}
