import { allowBreaksAfterHyphens, fitFontSize } from './fitFontSize';

describe('fitFontSize', () => {
  it('keeps the maximum size for a short title', () => {
    expect(fitFontSize('Raureif', { width: 416, lineCount: 1, maxFontSize: 42 })).toBe(42);
  });

  it('reduces the size of a long title on one line', () => {
    const box = { width: 416, lineCount: 1, maxFontSize: 42 } as const;

    expect(fitFontSize('Partielle Sonnenfinsternis', box)).toBeCloseTo(27.1, 1);
  });

  it('fits two lines by the longer line', () => {
    const box = { width: 416, lineCount: 2, maxFontSize: 54 } as const;

    expect(fitFontSize('Partielle Sonnenfinsternis', box)).toBe(
      fitFontSize('Sonnenfinsternis', box),
    );
  });

  it('fits a hyphenated title on two lines', () => {
    const box = { width: 416, lineCount: 2, maxFontSize: 54 } as const;

    expect(fitFontSize(allowBreaksAfterHyphens('Breitengrad-Zwilling'), box)).toBe(54);
  });

  it('keeps a single word on one line', () => {
    const box = { width: 416, lineCount: 2, maxFontSize: 54 } as const;

    expect(fitFontSize('Weltraumspaziergang', box)).toBeCloseTo(37.1, 1);
  });
});
