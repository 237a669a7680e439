/**
 * Renders sheets of card illustrations, each with its album thumbnail and its silhouette, to
 * `output/card-previews`. Arguments are theme ids or card ids; the default is every card.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import {
  CARD_HEIGHT,
  CARD_WIDTH,
  composeIllustration,
  composeSilhouette,
  type CardArt,
} from '@/art/cards/cardArt';
import { countShapes, createGradient, fillRect, type Layer } from '@/art/drawing';
import { serializeDrawing } from '@/art/drawing/svgString';

import { CARD_ART_DIRECTORY, listArtRefs } from './lib/cardArtFiles';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output/card-previews');
const COLUMN_COUNT = 4;
const CARDS_PER_SHEET = 8;
const GAP = 24;
const THUMBNAIL_SCALE = 0.3;
const CELL_WIDTH = CARD_WIDTH + GAP;
const CELL_HEIGHT = CARD_HEIGHT * (1 + THUMBNAIL_SCALE) + 2 * GAP;

/** The gradient that the card frame draws behind the title. */
const TITLE_SCRIM = fillRect(0, 520, CARD_WIDTH, 180, createGradient(['#0B102000', '#0B1020E6']));
const SILHOUETTE_BACKGROUND = fillRect(0, 0, CARD_WIDTH, CARD_HEIGHT, '#F1F5F9');

const loadModule = createRequire(__filename);

function serializeCard(layers: Layer, idPrefix: string): string {
  return serializeDrawing({ width: CARD_WIDTH, height: CARD_HEIGHT, layers }, idPrefix);
}

function serializeCell(artRef: string, index: number): string {
  const art: CardArt = loadModule(path.join(CARD_ART_DIRECTORY, artRef)).default();
  const illustration = composeIllustration(art).layers;
  const silhouette = [SILHOUETTE_BACKGROUND, composeSilhouette(art, '#AEB8C7').layers];
  const x = GAP + (index % COLUMN_COUNT) * CELL_WIDTH;
  const y = GAP + Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
  return `<g transform="translate(${x} ${y})" font-family="DejaVu Sans, Arial" fill="#FFFFFF">
    ${serializeCard([illustration, TITLE_SCRIM], `card${index}`)}
    <text x="24" y="660" font-size="30">${path.basename(artRef)}</text>
    <g transform="translate(0 ${CARD_HEIGHT + GAP / 2}) scale(${THUMBNAIL_SCALE})">
      ${serializeCard([illustration, TITLE_SCRIM], `thumbnail${index}`)}
      <g transform="translate(${CELL_WIDTH} 0)">${serializeCard(silhouette, `silhouette${index}`)}</g>
      <text x="${2 * CELL_WIDTH + GAP}" y="90" font-size="84">${countShapes(illustration)} shapes</text>
    </g>
  </g>`;
}

function writeSheet(sheetName: string, artRefs: string[]): void {
  const width = GAP + Math.min(COLUMN_COUNT, artRefs.length) * CELL_WIDTH;
  const height = GAP + Math.ceil(artRefs.length / COLUMN_COUNT) * CELL_HEIGHT;
  const cells = artRefs.map(serializeCell).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${cells}</svg>`;
  const image = new Resvg(svg, { background: '#0F172A', fitTo: { mode: 'zoom', value: 0.7 } });
  const outputPath = path.join(OUTPUT_DIRECTORY, `${sheetName}.png`);
  writeFileSync(outputPath, image.render().asPng());
  console.log(path.relative(process.cwd(), outputPath));
}

function writeSheets(namePrefix: string, artRefs: string[]): void {
  for (let start = 0; start < artRefs.length; start += CARDS_PER_SHEET) {
    const sheetNumber = start / CARDS_PER_SHEET + 1;
    writeSheet(`${namePrefix}-${sheetNumber}`, artRefs.slice(start, start + CARDS_PER_SHEET));
  }
}

const requestedIds = process.argv.slice(2);
const allArtRefs = listArtRefs();
const themes = [...new Set(allArtRefs.map((artRef) => path.dirname(artRef)))];
const requestedArtRefs = allArtRefs.filter((ref) => requestedIds.includes(path.basename(ref)));

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const theme of themes) {
  if (requestedIds.length > 0 && !requestedIds.includes(theme)) continue;
  writeSheets(
    theme,
    allArtRefs.filter((artRef) => path.dirname(artRef) === theme),
  );
}
if (requestedArtRefs.length > 0) writeSheets(path.basename(requestedArtRefs[0]), requestedArtRefs);
