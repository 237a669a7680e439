import { CARD_HEIGHT, CARD_WIDTH, composeIllustration } from '@/art/cards/cardArt';
import { loadCardArt } from '@/art/cards/loadCardArt';
import { transformLayer, type Drawing } from '@/art/drawing';
import { drawNimbo } from '@/art/mascot/drawNimbo';
import { drawWeatherScene } from '@/art/scene/drawWeatherScene';
import { drawWeatherSymbol } from '@/art/symbols/weatherSymbol';
import { CARDS } from '@/domain/cards/catalogue';
import { clamp } from '@/domain/numeric';
import { CODES_BY_CONDITION, type WeatherCondition } from '@/domain/weather/conditions';
import { EXPRESSIONS } from '@/domain/weather/expression';
import { OUTFITS } from '@/domain/weather/outfit';
import type { GroundCover } from '@/domain/weather/weatherScene';
import {
  getCardKey,
  getMascotKey,
  getSceneKey,
  getSceneVariant,
  getSymbolKey,
  SCENE_SUN_ALTITUDES_DEG,
  type SceneVariant,
} from '@/domain/widgets/artKeys';

export interface ArtFrame {
  width: number;
  height: number;
  /** The height at the top of a scene in which white text is legible. */
  textHeight?: number;
}

export interface WidgetArt {
  kind: 'scene' | 'card' | 'mascot' | 'symbol';
  /** A scene or a card fills `frame`. The mascot and the symbols have their own size. */
  draw(frame: ArtFrame): Drawing;
}

type ArtEntry = [artKey: string, art: WidgetArt];

const CONDITIONS = Object.keys(CODES_BY_CONDITION) as WeatherCondition[];
const GROUND_COVERS: GroundCover[] = ['spring', 'summer', 'autumn', 'winter', 'frost', 'snow'];

/** One image serves every night, so it cannot have a Moon in the correct phase. */
const HIDDEN_MOON = { moonAltitudeDeg: -90, moonPhaseDeg: 0, isSouthern: false };

/** In card units. */
const SUBJECT_CENTER_Y = 325;

function drawScene({ lighting, ...variant }: SceneVariant, frame: ArtFrame): Drawing {
  const sunAltitudeDeg = SCENE_SUN_ALTITUDES_DEG[lighting];
  return drawWeatherScene({ ...variant, ...HIDDEN_MOON, sunAltitudeDeg }, frame);
}

function drawCroppedCard(artRef: string, { width, height }: ArtFrame): Drawing {
  const scale = Math.max(width / CARD_WIDTH, height / CARD_HEIGHT);
  const x = (width - CARD_WIDTH * scale) / 2;
  const y = clamp(height / 2 - SUBJECT_CENTER_Y * scale, height - CARD_HEIGHT * scale, 0);
  const { layers } = composeIllustration(loadCardArt(artRef));
  return { width, height, layers: transformLayer({ x, y, scale }, layers) };
}

function listScenes(): ArtEntry[] {
  const variants = CONDITIONS.flatMap((condition) =>
    GROUND_COVERS.flatMap((groundCover) =>
      Object.values(SCENE_SUN_ALTITUDES_DEG).map((sunAltitudeDeg) =>
        getSceneVariant({ condition, groundCover, sunAltitudeDeg }, sunAltitudeDeg > 0),
      ),
    ),
  );
  return variants.map((variant) => [
    getSceneKey(variant),
    { kind: 'scene', draw: (frame) => drawScene(variant, frame) },
  ]);
}

/** No fact or sky event has a weather card. */
function listCards(): ArtEntry[] {
  return CARDS.filter(({ trigger }) => trigger.kind !== 'weather').map(({ id, artRef }) => [
    getCardKey(id),
    { kind: 'card', draw: (frame) => drawCroppedCard(artRef, frame) },
  ]);
}

function listMascots(): ArtEntry[] {
  return EXPRESSIONS.flatMap((expression) =>
    [undefined, ...OUTFITS].map((outfit): ArtEntry => [
      getMascotKey(expression, outfit),
      { kind: 'mascot', draw: () => drawNimbo(expression, outfit) },
    ]),
  );
}

function listSymbols(): ArtEntry[] {
  return CONDITIONS.flatMap((condition) =>
    [true, false].map((isDay): ArtEntry => [
      getSymbolKey(condition, isDay),
      { kind: 'symbol', draw: () => drawWeatherSymbol(condition, isDay) },
    ]),
  );
}

/** Every drawing that a snapshot can name, by art key. */
export const WIDGET_ART = new Map([listScenes(), listCards(), listMascots(), listSymbols()].flat());

export function drawWidgetArt(artKey: string, frame: ArtFrame): Drawing {
  const art = WIDGET_ART.get(artKey);
  if (!art) throw new RangeError(`artKey must be in WIDGET_ART, received "${artKey}"`);
  return art.draw(frame);
}
