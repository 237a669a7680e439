import { getWindChillC } from './windChill';

it.each([
  [-10, 20, -18],
  [-20, 30, -33],
  [-10, 3, -10],
  [15, 40, 15],
])('makes %i °C with a wind of %i km/h feel like %i °C', (tempC, windKmh, expectedC) => {
  expect(getWindChillC(tempC, windKmh)).toBeCloseTo(expectedC, 0);
});
