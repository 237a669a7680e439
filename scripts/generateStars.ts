/**
 * Writes `src/data/generated/stars.json` from the data of d3-celestial (BSD-3-Clause).
 * `src/domain/skyView/starCatalogue.ts` describes the format.
 */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Feature, Geometry, MultiLineString, Point, Position } from 'geojson';

import { roundTo } from '@/domain/numeric';
import {
  CONSTELLATION_IDS,
  FAINTEST_MAGNITUDE,
  NAMED_STAR_HIPPARCOS_NUMBERS,
  type StarCatalogue,
  type StarName,
} from '@/domain/skyView/starCatalogue';

const OUTPUT_PATH = path.join(__dirname, '../src/data/generated/stars.json');

type SourceStar = Feature<Point, { mag: number; bv: string }>;

function readFeatures<Item extends Feature<Geometry, unknown>>(fileName: string): Item[] {
  const filePath = require.resolve(`d3-celestial/data/${fileName}`);
  return JSON.parse(readFileSync(filePath, 'utf8')).features;
}

function getFeature<Item extends Feature>(features: Item[], id: string | number): Item {
  const feature = features.find((candidate) => candidate.id === id);
  if (!feature) throw new RangeError(`id must be in the d3-celestial data, received "${id}"`);
  return feature;
}

const sourceStars = readFeatures<SourceStar>('stars.6.json');
const sourceFigures = readFeatures<Feature<MultiLineString>>('constellations.lines.json');

function findNearestStar([longitude, latitude]: Position): SourceStar {
  const distances = sourceStars.map(({ geometry: { coordinates } }) =>
    Math.hypot(coordinates[0] - longitude, coordinates[1] - latitude),
  );
  return sourceStars[distances.indexOf(Math.min(...distances))];
}

const figures = CONSTELLATION_IDS.map((id) => ({
  id,
  lines: getFeature(sourceFigures, id).geometry.coordinates.map((line) =>
    line.map(findNearestStar),
  ),
}));
const figureStars = new Set(figures.flatMap(({ lines }) => lines.flat()));
const stars = sourceStars
  .filter((star) => star.properties.mag <= FAINTEST_MAGNITUDE || figureStars.has(star))
  .sort((first, second) => first.properties.mag - second.properties.mag);

const catalogue: StarCatalogue = {
  stars: stars.map(({ geometry: { coordinates }, properties }) => [
    roundTo((coordinates[0] + 360) % 360, 1),
    roundTo(coordinates[1], 1),
    roundTo(properties.mag, 1),
    roundTo(Number(properties.bv), 1),
  ]),
  namedStars: Object.entries(NAMED_STAR_HIPPARCOS_NUMBERS).map(([name, hipparcosNumber]) => ({
    name: name as StarName,
    starIndex: stars.indexOf(getFeature(stars, hipparcosNumber)),
  })),
  constellations: figures.map(({ id, lines }) => ({
    id,
    lines: lines.map((line) => line.map((star) => stars.indexOf(star))),
  })),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalogue)}\n`);
