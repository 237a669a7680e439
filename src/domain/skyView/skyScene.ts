import { Body, DEG2RAD } from 'astronomy-engine';

import { clamp, wrapDegrees } from '../numeric';
import type { Coordinates } from '../place/place';
import { getEclipseMagnitude } from '../sky/discs';
import { BRIGHT_PLANETS } from '../sky/planets';
import { isBody, type HorizontalPosition, type SkyTarget } from '../sky/positions';
import { PLANET_RULE } from '../sky/visibilityRules';
import type { EpochMs } from '../time';
import {
  computeMoonAppearance,
  computePlanetAppearance,
  computeSunAppearance,
  type MoonAppearance,
  type Planet,
  type SkyBody,
  type SunAppearance,
} from './skyBodies';
import type { ConstellationId } from './starCatalogue';
import { computeStarField, isAboveHorizon, type StarField } from './starField';

/** What an observer sees in a cloudless sky at one instant. */
export interface SkyScene extends StarField {
  /** The Sun's position, lowered to a twilight altitude during totality. It sets the sky's color. */
  lightSource: HorizontalPosition;
  /** The visible bodies in the order Sun, Moon, planets. */
  bodies: SkyBody[];
  /** The radiant of a meteor shower. */
  radiant?: HorizontalPosition;
  /** The constellation that an event is about. */
  subjectConstellationId?: ConstellationId;
  /** The Sun's positions during the day. */
  sunPath?: HorizontalPosition[];
}

/** Apparent altitudes below the horizon exceed the geometric ones of a rule by less than this. */
const REFRACTION_MARGIN_DEG = 1;

const TOTALITY_SUN_ALTITUDE_DEG = -7;

/** A thinner crescent is not visible to the unaided eye. */
const MIN_MOON_PHASE_DEG = 12;

const SUNSET_LIMITING_MAGNITUDE = -2;
const DARK_SKY_LIMITING_MAGNITUDE = 6;
const STAR_SUBJECT_LIMITING_MAGNITUDE = 4.4;
const FULL_MOON_MAGNITUDE_LOSS = 1.6;
const MAGNITUDES_PER_SUN_DEGREE = 0.55;

/** Returns the sunlit fraction of the Moon's disc, from 0 to 1. */
export function getLitFraction({ phaseDeg }: MoonAppearance): number {
  return (1 - Math.cos(phaseDeg * DEG2RAD)) / 2;
}

/** Returns the lit fraction less the part in the Earth's umbra. */
export function getMoonBrightness(moon: MoonAppearance): number {
  const shadowedFraction = moon.eclipse ? clamp(getEclipseMagnitude(moon.eclipse), 0, 1) : 0;
  return getLitFraction(moon) * (1 - shadowedFraction);
}

function getLimitingMagnitude(sunAltitudeDeg: number, moon: MoonAppearance): number {
  const moonlight = isAboveHorizon(moon) ? getMoonBrightness(moon) : 0;
  return Math.min(
    SUNSET_LIMITING_MAGNITUDE - sunAltitudeDeg * MAGNITUDES_PER_SUN_DEGREE,
    DARK_SKY_LIMITING_MAGNITUDE - moonlight * FULL_MOON_MAGNITUDE_LOSS,
  );
}

function getLightSource({ altitudeDeg, azimuthDeg, eclipse }: SunAppearance): HorizontalPosition {
  const isTotality = eclipse !== undefined && getEclipseMagnitude(eclipse) >= 1;
  return {
    azimuthDeg,
    altitudeDeg: isTotality ? Math.min(altitudeDeg, TOTALITY_SUN_ALTITUDE_DEG) : altitudeDeg,
  };
}

/** `subjects` are included whatever their altitude and the brightness of the sky. */
export function computeSkyScene(
  place: Coordinates,
  time: EpochMs,
  subjects: readonly SkyTarget[] = [],
): SkyScene {
  const sun = computeSunAppearance(place, time);
  const moon = computeMoonAppearance(place, time);
  const lightSource = getLightSource(sun);
  const planetNames: Planet[] = subjects.includes(Body.Uranus)
    ? [...BRIGHT_PLANETS, Body.Uranus]
    : [...BRIGHT_PLANETS];
  const planets = planetNames.map((planet) => computePlanetAppearance(planet, place, time));
  const limitingMagnitude = Math.max(
    getLimitingMagnitude(lightSource.altitudeDeg, moon),
    subjects.every(isBody) ? -Infinity : STAR_SUBJECT_LIMITING_MAGNITUDE,
  );

  function isBrightEnough({ body }: SkyBody): boolean {
    if (body === Body.Sun) return true;
    if (body === Body.Moon) return Math.abs(wrapDegrees(moon.phaseDeg)) >= MIN_MOON_PHASE_DEG;
    return lightSource.altitudeDeg < PLANET_RULE.maxSunAltitudeDeg + REFRACTION_MARGIN_DEG;
  }

  return {
    lightSource,
    bodies: [sun, moon, ...planets].filter(
      (item) => subjects.includes(item.body) || (isAboveHorizon(item) && isBrightEnough(item)),
    ),
    ...computeStarField(place, time, limitingMagnitude),
  };
}
