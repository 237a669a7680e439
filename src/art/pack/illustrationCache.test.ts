import { getIllustration, MAX_CACHED_ILLUSTRATIONS } from './illustrationCache';

jest.mock('../cards/loadCardArt', () => ({ loadCardArt: () => ({ background: [], subject: [] }) }));

function loadIllustrations(prefix, count) {
  for (let index = 0; index < count; index++) getIllustration(`${prefix}/${index}`);
}

describe('getIllustration', () => {
  it('evicts the least recently used drawing at its limit', () => {
    const drawing = getIllustration('weather/gale');

    loadIllustrations('first', MAX_CACHED_ILLUSTRATIONS);

    expect(getIllustration('weather/gale')).not.toBe(drawing);
  });

  it('keeps a drawing that was used again', () => {
    const drawing = getIllustration('weather/thaw');

    loadIllustrations('second', MAX_CACHED_ILLUSTRATIONS - 1);
    getIllustration('weather/thaw');
    loadIllustrations('third', MAX_CACHED_ILLUSTRATIONS - 1);

    expect(getIllustration('weather/thaw')).toBe(drawing);
  });
});
