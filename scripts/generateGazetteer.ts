/**
 * Writes `src/data/generated/gazetteer.json` from GeoNames (https://www.geonames.org, CC BY 4.0),
 * in the format of `src/domain/place/gazetteerFormat.ts`.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { convertRecords } from './gazetteer/convertRecords';
import { packGazetteer } from './gazetteer/packGazetteer';
import { readRecords } from './gazetteer/readRecords';
import { selectRecords } from './gazetteer/selectRecords';

const OUTPUT_PATH = path.join(__dirname, '../src/data/generated/gazetteer.json');

/** An ASCII character takes one byte of Hermes bytecode. */
const MAX_BYTE_COUNT = 1_300_000;

const cities = convertRecords(selectRecords(readRecords()));
const gazetteer = packGazetteer(cities);

const byteCount = Object.values(gazetteer).join('').length;
if (byteCount > MAX_BYTE_COUNT) {
  throw new RangeError(`byteCount must be at most ${MAX_BYTE_COUNT}, received ${byteCount}`);
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(gazetteer, null, 2)}\n`);
console.log(`${cities.length} cities in ${byteCount} bytes`);
