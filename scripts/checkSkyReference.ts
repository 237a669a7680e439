/** Compares the sky events with published tables. docs/sky.md lists the tables and tolerances. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { createComparer, type CsvRow, type TableCheck } from './skyReference/comparer';
import {
  checkLocalSolarEclipses,
  checkLunarEclipses,
  checkSolarEclipses,
} from './skyReference/eclipseChecks';
import { checkMeteorShowers } from './skyReference/meteorShowerCheck';
import { checkLunarApsides, checkMoonPhases } from './skyReference/moonChecks';
import { checkPlanetEvents } from './skyReference/planetCheck';
import { checkRiseAndSet } from './skyReference/riseAndSetCheck';
import { checkSeasons } from './skyReference/seasonCheck';

const USAGE = 'Usage: npx tsx scripts/checkSkyReference.ts <sky-reference directory>';

const CHECKS_BY_FILE_NAME: Record<string, TableCheck> = {
  'moon-phases.csv': checkMoonPhases,
  'lunar-apsides.csv': checkLunarApsides,
  'lunar-eclipses.csv': checkLunarEclipses,
  'solar-eclipses.csv': checkSolarEclipses,
  'local-solar-eclipses.csv': checkLocalSolarEclipses,
  'seasons.csv': checkSeasons,
  'planet-events.csv': checkPlanetEvents,
  'meteor-showers.csv': checkMeteorShowers,
  'rise-set.csv': checkRiseAndSet,
};

/** Prints one line for the table, and each mismatch to standard error. Returns whether it passed. */
function checkTable(filePath: string): boolean {
  const fileName = path.basename(filePath);
  const comparer = createComparer();
  CHECKS_BY_FILE_NAME[fileName](parse<CsvRow>(readFileSync(filePath), { columns: true }), comparer);

  const { comparisonCount, failures, maxTimeErrorMinutes } = comparer.result;
  const hasPassed = comparisonCount > 0 && failures.length === 0;
  for (const failure of failures) console.error(`${fileName}: ${failure}`);
  console.log(
    `${hasPassed ? 'PASS' : 'FAIL'} ${fileName}: ${comparisonCount} comparisons, ` +
      `${failures.length} mismatches, largest time error ${maxTimeErrorMinutes.toFixed(1)} min`,
  );
  return hasPassed;
}

function checkDirectory(directory: string): boolean {
  const filePaths = Object.keys(CHECKS_BY_FILE_NAME).map((name) => path.join(directory, name));
  const missingPath = filePaths.find((filePath) => !existsSync(filePath));
  if (missingPath) {
    console.error(`${missingPath} does not exist\n${USAGE}`);
    return false;
  }

  const passedCount = filePaths.filter(checkTable).length;
  console.log(`sky-reference: ${passedCount} passed, ${filePaths.length - passedCount} failed`);
  return passedCount === filePaths.length;
}

const directory = process.argv.at(2);
if (!directory) console.error(USAGE);
process.exitCode = directory && checkDirectory(directory) ? 0 : 1;
