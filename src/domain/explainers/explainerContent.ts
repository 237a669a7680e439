import lightAndClouds from '@/data/explainers/texts/light-and-clouds.json';
import moistureAndWarmth from '@/data/explainers/texts/moisture-and-warmth.json';
import moon from '@/data/explainers/texts/moon.json';
import planetsAndStars from '@/data/explainers/texts/planets-and-stars.json';
import rainAndStorms from '@/data/explainers/texts/rain-and-storms.json';
import snowAndIce from '@/data/explainers/texts/snow-and-ice.json';
import sun from '@/data/explainers/texts/sun.json';

import type { ExplainerContent } from './explainer';

/** By explainer id. Separate from the catalogue, so a link to an explainer loads no text. */
export const EXPLAINER_CONTENT: Record<string, ExplainerContent> = {
  ...lightAndClouds,
  ...rainAndStorms,
  ...snowAndIce,
  ...moistureAndWarmth,
  ...sun,
  ...moon,
  ...planetsAndStars,
};
