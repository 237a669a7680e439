import type { Place } from '../place/place';
import { addDays, getInstant, getLocalDate, getLocalHour, HOUR_MS, type EpochMs } from '../time';
import { selectClothingTopic, type ClothingTopic } from './clothingTopic';
import type { Expression } from './expression';
import type { ForecastCache } from './forecast';
import { findHazard, type Hazard } from './hazards';
import type { Outfit } from './outfit';
import { selectDaylightHours } from './sunTimes';
import { getWeatherAt, selectHours } from './weatherAt';

/** Local hours. Advice covers the time from the first to the second, and changes day at the third. */
const OUTDOOR_START_HOUR = 7;
const OUTDOOR_END_HOUR = 20;
const EVENING_HOUR = 18;

const BEDTIME_HOUR = 21;
const WAKING_HOUR = 5;

/** A hazard that calls for shelter within this time replaces any other advice. */
const SHELTER_LOOKAHEAD_MS = 2 * HOUR_MS;

const SHELTER_HAZARDS = ['thunder', 'ice', 'wind'] as const satisfies Hazard[];

type AdviceTopic = Hazard | ClothingTopic;

export interface Advice {
  outfit: Outfit;
  expression: Expression;
  messageKey:
    | `mascot.${'today' | 'tomorrow'}.${AdviceTopic}`
    | `mascot.shelter.${(typeof SHELTER_HAZARDS)[number]}`;
}

const APPEARANCES: Record<AdviceTopic, Omit<Advice, 'messageKey'>> = {
  thunder: { outfit: 'indoors', expression: 'worried' },
  ice: { outfit: 'indoors', expression: 'worried' },
  wind: { outfit: 'indoors', expression: 'worried' },
  cold: { outfit: 'snowGear', expression: 'worried' },
  heat: { outfit: 'sunHat', expression: 'curious' },
  snow: { outfit: 'snowGear', expression: 'excited' },
  coldRain: { outfit: 'raincoat', expression: 'sad' },
  windyRain: { outfit: 'raincoat', expression: 'curious' },
  rain: { outfit: 'umbrella', expression: 'happy' },
  shower: { outfit: 'raincoat', expression: 'happy' },
  warmingUp: { outfit: 'layers', expression: 'curious' },
  frost: { outfit: 'hatAndScarf', expression: 'happy' },
  breeze: { outfit: 'windbreaker', expression: 'excited' },
  cool: { outfit: 'jacket', expression: 'happy' },
  mild: { outfit: 'jumper', expression: 'happy' },
  sunny: { outfit: 'sunglasses', expression: 'excited' },
  warm: { outfit: 'tShirt', expression: 'excited' },
};

function getShelterAdvice(cache: ForecastCache, now: EpochMs): Advice | null {
  const weather = getWeatherAt(cache, now);
  if (!weather) return null;
  const hazard = findHazard([weather, ...selectHours(cache, now, now + SHELTER_LOOKAHEAD_MS)]);
  const topic = SHELTER_HAZARDS.find((shelterHazard) => shelterHazard === hazard);
  return topic ? { ...APPEARANCES[topic], messageKey: `mascot.shelter.${topic}` } : null;
}

function getDayAdvice(cache: ForecastCache, now: EpochMs, place: Place): Advice | null {
  const { timezone } = place;
  const localHour = getLocalHour(now, timezone);
  const isEvening = localHour >= EVENING_HOUR;
  const date = addDays(getLocalDate(now, timezone), isEvening ? 1 : 0);
  const hours = selectHours(
    cache,
    Math.max(now, getInstant(date, OUTDOOR_START_HOUR, timezone)),
    getInstant(date, OUTDOOR_END_HOUR, timezone),
  );
  if (hours.length === 0) return null;

  const hazard = findHazard(hours);
  const topic = hazard ?? selectClothingTopic(hours, selectDaylightHours(hours, date, place));
  const { outfit, expression } = APPEARANCES[topic];
  const isSleepy = !hazard && (localHour >= BEDTIME_HOUR || localHour < WAKING_HOUR);
  return {
    outfit,
    expression: isSleepy ? 'sleepy' : expression,
    messageKey: `mascot.${isEvening ? 'tomorrow' : 'today'}.${topic}`,
  };
}

/** Returns the mascot's advice at `now`, or `null` if `cache` does not cover the hours ahead. */
export function getAdvice(cache: ForecastCache, now: EpochMs, place: Place): Advice | null {
  return getShelterAdvice(cache, now) ?? getDayAdvice(cache, now, place);
}
