import type { Outfit } from '@/domain/weather/outfit';

import type { Layer } from '../drawing';
import { drawSnowflakes } from '../symbols/symbolParts';
import * as accessories from './accessories';
import { drawHands } from './body';
import * as garments from './garments';
import * as headwear from './headwear';

export interface OutfitLayers {
  behindBody?: Layer;
  overBody?: Layer;
}

export const OUTFITS_WITH_SUNGLASSES: Outfit[] = ['sunglasses', 'sunHat'];

export const OUTFIT_DRAWERS: Record<Outfit, () => OutfitLayers> = {
  tShirt: () => ({
    behindBody: [garments.drawShoes('#F97316'), garments.drawTShirt('#10B981', '#059669')],
  }),
  sunglasses: () => ({
    behindBody: [garments.drawShoes('#F43F5E'), garments.drawTShirt('#0EA5E9', '#0284C7')],
    overBody: [headwear.drawCap(), headwear.drawSunglasses()],
  }),
  sunHat: () => ({
    behindBody: [garments.drawShoes('#0EA5E9'), garments.drawTShirt('#FB7185', '#F43F5E')],
    overBody: [
      headwear.drawSunHat(),
      headwear.drawSunglasses(),
      accessories.drawWaterBottle(),
      drawHands(garments.RIGHT_HAND),
    ],
  }),
  jumper: () => ({
    behindBody: [garments.drawShoes('#F59E0B'), garments.drawJumper()],
    overBody: garments.drawRollNeck(),
  }),
  jacket: () => ({
    behindBody: [garments.drawShoes('#B45309'), garments.drawJacket('#14B8A6', '#0D9488')],
    overBody: garments.drawCollar('#0F766E'),
  }),
  layers: () => ({
    behindBody: [garments.drawShoes('#0284C7'), garments.drawOpenJacket()],
  }),
  windbreaker: () => ({
    behindBody: [
      accessories.drawWindLines(),
      garments.drawShoes('#0284C7'),
      garments.drawJacket('#EF4444', '#DC2626'),
    ],
    overBody: garments.drawCollar('#B91C1C'),
  }),
  umbrella: () => ({
    behindBody: [
      accessories.drawRaindrops([14, 44], [36, 14], [2, 84], [198, 70]),
      accessories.drawUmbrella(),
      garments.drawBoots('#FACC15', '#CA8A04'),
    ],
    overBody: drawHands([154, 130]),
  }),
  raincoat: () => ({
    behindBody: [
      accessories.drawRaindrops([12, 44], [160, 22], [190, 56]),
      garments.drawShoes('#0284C7'),
      garments.drawRaincoat(),
    ],
    overBody: [garments.drawCollar('#EAB308'), headwear.drawRainHat()],
  }),
  hatAndScarf: () => ({
    overBody: [
      garments.drawScarf('#F97316', '#EA580C'),
      headwear.drawBobbleHat(),
      garments.drawMittens('#0284C7', '#38BDF8'),
    ],
  }),
  snowGear: () => ({
    behindBody: [
      drawSnowflakes(
        [
          [12, 26],
          [176, 14],
          [198, 50],
        ],
        7,
      ),
      garments.drawBoots('#B45309', '#F5CF9B'),
    ],
    overBody: [
      garments.drawScarf('#14B8A6', '#0D9488'),
      headwear.drawEarmuffs(),
      garments.drawMittens('#E11D48', '#FDA4AF'),
    ],
  }),
  indoors: () => ({
    overBody: [accessories.drawBlanket(), accessories.drawMug(), drawHands([140, 143])],
  }),
};
