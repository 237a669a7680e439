import type { Headline } from '@/domain/skyView/headline';
import type { Localizer } from '@/translations/localizer';

/** By the number of planets minus one. */
const PLANET_KEYS = ['planet', 'planets2', 'planets3', 'planets4', 'planets5'] as const;

export function formatHeadline(localizer: Localizer, headline: Headline): string {
  const { t } = localizer;
  switch (headline.kind) {
    case 'planets': {
      const { planets, hasMoon } = headline;
      const [planet, other] = planets.map((body) => t(`sky.bodies.${body}`));
      const key =
        hasMoon && planets.length === 1 ? 'moonAndPlanet' : PLANET_KEYS[planets.length - 1];
      return t(`sky.tonight.headlines.${key}`, { planet, other });
    }
    case 'constellation':
      return t('sky.tonight.headlines.constellation', {
        name: t(`sky.constellations.${headline.constellationId}`),
      });
    default:
      return t(`sky.tonight.headlines.${headline.kind}`);
  }
}
