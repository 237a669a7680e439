import { Body, DEG2RAD } from 'astronomy-engine';

import meteorShowers from '@/data/meteorShowers.json';

import { HOUR_MS, type EpochMs } from '../time';
import { createApparentTrack } from './altitudeTrack';
import { getMidpoint, type TimeFunction } from './intervals';
import { getMoonIllumination } from './moon';
import { createDarknessTrack } from './nightViewing';
import type { SkyCoordinates } from './positions';
import type { SkyDay } from './skyDay';
import { DARK_SKY_RULE } from './visibilityRules';

export interface MeteorShower {
  id: string;
  /** For the equinox J2000. */
  peakSolarLongitudeDeg: number;
  radiant: SkyCoordinates;
  /** Meteors an hour at the maximum, with the radiant overhead in a perfectly dark sky. */
  zenithalHourlyRate: number;
  /** The approximate time from the maximum to half its rate. */
  halfWidthHours: number;
}

export const METEOR_SHOWERS: MeteorShower[] = meteorShowers;

/** The factor by which the count falls for each magnitude of sky brightness. */
const POPULATION_INDEX = 2.3;

/** Magnitudes lost at the edge of a town, under a full moon overhead, and in twilight at -12°. */
const LIGHT_POLLUTION_MAGNITUDES = 1;
const FULL_MOON_MAGNITUDES = 1.5;
const TWILIGHT_MAGNITUDES = 1;

/** Returns the brightness of moonlight, from 0 for none to 1 for a full moon overhead. */
export function createMoonlightTrack(day: SkyDay): TimeFunction {
  const getAltitudeDeg = createApparentTrack(day, Body.Moon);
  const illumination = getMoonIllumination(day.ephemeris, getMidpoint(day.night));
  return (time) => illumination * Math.sqrt(Math.max(0, Math.sin(getAltitudeDeg(time) * DEG2RAD)));
}

/** Returns the estimated number of meteors that one observer sees in an hour. */
export function createHourlyCountTrack(
  day: SkyDay,
  shower: MeteorShower,
  maximumAt: EpochMs,
): TimeFunction {
  const getRadiantAltitudeDeg = createApparentTrack(day, shower.radiant);
  const getMoonlight = createMoonlightTrack(day);
  const getDarkness = createDarknessTrack(day, DARK_SKY_RULE);
  return (time) => {
    const activity = 0.5 ** (Math.abs(time - maximumAt) / (shower.halfWidthHours * HOUR_MS));
    const radiantFactor = Math.sin(getRadiantAltitudeDeg(time) * DEG2RAD);
    const lostMagnitudes =
      LIGHT_POLLUTION_MAGNITUDES +
      FULL_MOON_MAGNITUDES * getMoonlight(time) +
      TWILIGHT_MAGNITUDES * (1 - getDarkness(time));
    return (
      (shower.zenithalHourlyRate * activity * radiantFactor) / POPULATION_INDEX ** lostMagnitudes
    );
  };
}
