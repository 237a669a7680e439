import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { buildOwnedCard } from '../builders';
import { openLink, renderApp } from '../renderApp';
import { RENDER_ERROR_TITLE } from '../userFlows';

describe('fuzzed links', () => {
  const valueArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', '..', '%', '%E0%A4%A', '%00', '__proto__', 'constructor', 'x'.repeat(5000)),
    fc.constantFrom('2027-01-22', '2027-02-30', '2000-01-01', '2099-12-31', '9999-12-31'),
    fc.constantFrom('rainy-day', 'frost', 'spin-speed-here', 'fullMoon-2027-01-22'),
  );
  const PARAMETER_NAMES = [
    'origin',
    'cardId',
    'factId',
    'locationFailure',
    'screen',
    'params',
    'state',
  ];

  async function listCrashingUrls(urls) {
    const { device } = await renderApp({ weatherMode: 'offline', ownedCards: [buildOwnedCard()] });
    const crashingUrls = [];
    for (const url of urls) {
      await openLink(device, url);
      if (screen.queryByText(RENDER_ERROR_TITLE)) crashingUrls.push(url);
    }
    return crashingUrls;
  }

  it.each([
    ['card', 1],
    ['fact', 1],
    ['explainer', 1],
    ['event', 2],
    ['', 2],
  ])('cause no render error with the route "%s" and %i segments', async (route, segmentCount) => {
    const urlArbitrary = fc
      .array(valueArbitrary, { minLength: segmentCount, maxLength: segmentCount })
      .map((segments) => `skyfolio://${route}/${segments.join('/')}`);

    const urls = fc.sample(urlArbitrary, { seed: 2027, numRuns: 15 });

    expect(await listCrashingUrls(urls)).toEqual([]);
  });

  it.each(['today', 'place', 'fact', 'card/rainy-day', 'explainer/frost'])(
    'cause no render error with the path "%s" and query parameters',
    async (path) => {
      const urlArbitrary = fc
        .dictionary(fc.constantFrom(...PARAMETER_NAMES), valueArbitrary, { minKeys: 3 })
        .map(
          (parameters) => `skyfolio://${path}?${new URLSearchParams(Object.entries(parameters))}`,
        );

      const urls = fc.sample(urlArbitrary, { seed: 2027, numRuns: 6 });

      expect(await listCrashingUrls(urls)).toEqual([]);
    },
  );
});
