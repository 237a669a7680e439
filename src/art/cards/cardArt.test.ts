import { Resvg } from '@resvg/resvg-js';

import { CARDS } from '@/domain/cards/catalogue';

import { listArtRefs } from '../../../scripts/lib/cardArtFiles';
import { countShapes, flattenLayer } from '../drawing';
import { serializeDrawing } from '../drawing/svgString';
import { ART_MODULE_LOADERS } from './artIndex';
import { composeIllustration, composeSilhouette } from './cardArt';
import { loadCardArt } from './loadCardArt';

const MAX_SHAPE_COUNT = 60;
const MIN_SILHOUETTE_COVERAGE = 0.04;
const SILHOUETTE_COLOR = '#123456';
const HEX_COLOR_PATTERN = /^#[0-9A-F]{6}([0-9A-F]{2})?$/i;

const CATALOGUE_ART_REFS = CARDS.map(({ artRef }) => artRef).sort();

const DRAWN_CARDS = Object.keys(ART_MODULE_LOADERS).map((artRef) => {
  const art = loadCardArt(artRef);
  const illustration = composeIllustration(art);
  const silhouette = composeSilhouette(art, SILHOUETTE_COLOR);
  return {
    artRef,
    illustration,
    silhouette,
    illustrationSvg: serializeDrawing(illustration),
    silhouetteSvg: serializeDrawing(silhouette),
  };
});

const findArtRefs = (predicate) => DRAWN_CARDS.filter(predicate).map(({ artRef }) => artRef);

function listColors(layer) {
  return flattenLayer(layer).flatMap((shape) => {
    if (shape.kind === 'group') return listColors(shape.children);
    return [shape.fill, shape.stroke]
      .filter((paint) => paint !== undefined)
      .flatMap((paint) => paint.stops?.map(({ color }) => color) ?? paint);
  });
}

/** Returns the fraction of the image that `svg` paints. */
function measureCoverage(svg) {
  const options = { font: { loadSystemFonts: false }, fitTo: { mode: 'width', value: 50 } };
  const alphas = new Resvg(svg, options).render().pixels.filter((_, index) => index % 4 === 3);
  return alphas.reduce((sum, alpha) => sum + alpha, 0) / (255 * alphas.length);
}

describe('the art index', () => {
  it('names the art of each card after its theme and id', () => {
    expect(CARDS.map(({ theme, id }) => `${theme}/${id}`).sort()).toEqual(CATALOGUE_ART_REFS);
  });

  it('has one file for each card and no other file', () => {
    expect(listArtRefs()).toEqual(CATALOGUE_ART_REFS);
  });

  it('has one entry for each card and no other entry', () => {
    expect(Object.keys(ART_MODULE_LOADERS).sort()).toEqual(CATALOGUE_ART_REFS);
  });
});

describe('every illustration', () => {
  it('differs from all others', () => {
    expect(new Set(DRAWN_CARDS.map(({ illustrationSvg }) => illustrationSvg)).size).toBe(
      CARDS.length,
    );
  });

  it(`has at most ${MAX_SHAPE_COUNT} shapes`, () => {
    expect(
      findArtRefs(({ illustration }) => countShapes(illustration.layers) > MAX_SHAPE_COUNT),
    ).toEqual([]);
  });

  it('has no invalid value in its SVG or that of its silhouette', () => {
    const hasInvalidValue = ({ illustrationSvg, silhouetteSvg }) =>
      /NaN|Infinity|undefined/.test(illustrationSvg + silhouetteSvg);

    expect(findArtRefs(hasInvalidValue)).toEqual([]);
  });

  it('has only #RRGGBB and #RRGGBBAA colors', () => {
    const hasInvalidColor = ({ illustration }) =>
      listColors(illustration.layers).some((color) => !HEX_COLOR_PATTERN.test(color));

    expect(findArtRefs(hasInvalidColor)).toEqual([]);
  });
});

describe('every silhouette', () => {
  it(`covers at least ${MIN_SILHOUETTE_COVERAGE * 100} % of the card`, () => {
    expect(
      findArtRefs(({ silhouetteSvg }) => measureCoverage(silhouetteSvg) < MIN_SILHOUETTE_COVERAGE),
    ).toEqual([]);
  });

  it('has only the requested color', () => {
    const hasOtherColor = ({ silhouette }) =>
      listColors(silhouette.layers).some((color) => color !== SILHOUETTE_COLOR);

    expect(findArtRefs(hasOtherColor)).toEqual([]);
  });
});
