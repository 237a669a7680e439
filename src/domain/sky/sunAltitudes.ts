/** Geometric altitudes of the Sun's center. A twilight altitude is the lower limit of its phase. */

export const SUNRISE_ALTITUDE_DEG = -0.833;
export const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;
export const NAUTICAL_TWILIGHT_ALTITUDE_DEG = -12;
