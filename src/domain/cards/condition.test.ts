import { evaluateCondition } from './condition';

it.each([
  ['minTempC <= 0', { minTempC: 0 }, true],
  ['minTempC < 0', { minTempC: 0 }, false],
  ['minTempC >= -2.5', { minTempC: -2 }, true],
  ['kind == fullMoon', { kind: 'fullMoon' }, true],
  ['a > 1 and b > 1', { a: 2, b: 0 }, false],
  ['a > 1 and b > 1 or c > 1', { a: 0, b: 0, c: 2 }, true],
])('evaluates "%s" on %j as %s', (condition, measurements, expectedResult) => {
  expect(evaluateCondition(condition, measurements)).toBe(expectedResult);
});

it.each(['gustKmh < 10', 'gustKmh != 10', 'gustKmh == 0'])(
  'does not match "%s" on an absent value',
  (condition) => {
    expect(evaluateCondition(condition, {})).toBe(false);
  },
);

it('names a malformed comparison', () => {
  expect(() => evaluateCondition('minTempC =< 0', {})).toThrow('received "minTempC =< 0"');
});
