import { Body } from 'astronomy-engine';

import type { SkyTarget } from './positions';

/** Sun altitudes are geometric, as in the definition of twilight; target altitudes are apparent. */
export interface VisibilityRule {
  maxSunAltitudeDeg: number;
  /** A darker sky than this does not improve the view. */
  idealSunAltitudeDeg: number;
  /** The default is the horizon. */
  getMinAltitudeDeg?: (target: SkyTarget) => number;
}

export const MOON_RULE: VisibilityRule = { maxSunAltitudeDeg: 0, idealSunAltitudeDeg: -8 };

export const PLANET_RULE: VisibilityRule = { maxSunAltitudeDeg: -6, idealSunAltitudeDeg: -10 };

/** For meteors and the night of the new moon. */
export const DARK_SKY_RULE: VisibilityRule = { maxSunAltitudeDeg: -12, idealSunAltitudeDeg: -18 };

/** For weekly planet events, which are listed only when the planet is high enough to find. */
export const HIGH_PLANET_RULE: VisibilityRule = {
  ...PLANET_RULE,
  getMinAltitudeDeg: (target) => (target === Body.Mercury || target === Body.Venus ? 5 : 10),
};

export const CONSTELLATION_RULE: VisibilityRule = {
  maxSunAltitudeDeg: -9,
  idealSunAltitudeDeg: -15,
  getMinAltitudeDeg: () => 10,
};
