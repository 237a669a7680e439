/** Prints the sky events of 30 days as a JSON array, with times in ISO 8601. */
import { z } from 'zod';

import { roundCoordinates } from '@/domain/place/place';
import { findSkyEvents } from '@/domain/sky/findSkyEvents';
import { getYear, isValidTimezone } from '@/domain/time';

const USAGE =
  'Usage: npm run -s list-sky-events -- <latitude> <longitude> <time zone> <YYYY-MM-DD>';
const DAY_COUNT = 30;
const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
const TIME_KEYS = ['start', 'peak', 'end', 'maximumAt', 'eveningAt'];

function describeRequirement(requirement: string): { error: z.core.$ZodErrorMap; abort: true } {
  return { error: ({ input }) => `${requirement}, received ${JSON.stringify(input)}`, abort: true };
}

function createDegreesSchema(name: string, limit: number): z.ZodType<number, string> {
  const requirement = describeRequirement(
    `${name} must be a number between -${limit} and ${limit}`,
  );
  return z
    .string()
    .regex(z.regexes.number, requirement)
    .refine((text) => Math.abs(Number(text)) <= limit, requirement)
    .transform(Number);
}

const argumentsSchema = z
  .array(z.string())
  .length(4, describeRequirement('exactly 4 arguments are required'))
  .pipe(
    z.tuple([
      createDegreesSchema('latitude', 90),
      createDegreesSchema('longitude', 180),
      z
        .string()
        .refine(
          isValidTimezone,
          describeRequirement('time zone must be an IANA name such as Europe/Berlin'),
        ),
      z.iso
        .date(describeRequirement('date must be a calendar date in the format YYYY-MM-DD'))
        .refine(
          (date) => getYear(date) >= MIN_YEAR && getYear(date) <= MAX_YEAR,
          describeRequirement(`date must be in the years ${MIN_YEAR} to ${MAX_YEAR}`),
        ),
    ]),
  );

function convertTimeToIso(key: string, value: unknown): unknown {
  return TIME_KEYS.includes(key) && typeof value === 'number'
    ? new Date(value).toISOString()
    : value;
}

const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (parsedArguments.success) {
  const [latitude, longitude, timezone, startDate] = parsedArguments.data;
  const place = { ...roundCoordinates(latitude, longitude), timezone };
  console.log(JSON.stringify(findSkyEvents(place, startDate, DAY_COUNT), convertTimeToIso, 2));
} else {
  console.error([...parsedArguments.error.issues.map(({ message }) => message), USAGE].join('\n'));
  process.exitCode = 1;
}
