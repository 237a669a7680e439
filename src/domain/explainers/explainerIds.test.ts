import * as fc from 'fast-check';

import { CARDS, findCard } from '../cards/catalogue';
import { CODES_BY_CONDITION, getWeatherCondition } from '../weather/conditions';
import { EXPLAINERS, findExplainer } from './explainerCatalogue';
import { findCardExplainerId, getConditionExplainerId, METRIC_EXPLAINER_IDS } from './explainerIds';

describe('getConditionExplainerId', () => {
  it('maps each condition to exactly one explainer', () => {
    const mappedConditions = EXPLAINERS.flatMap(({ conditions }) => conditions);

    expect(mappedConditions.sort()).toEqual([...Object.keys(CODES_BY_CONDITION), 'unknown'].sort());
  });

  it('returns an existing explainer for any code and temperature', () => {
    const property = fc.property(
      fc.integer({ min: -1, max: 110 }),
      fc.double({ min: -90, max: 60 }),
      (code, temperatureC) => {
        expect(
          findExplainer(getConditionExplainerId(getWeatherCondition(code), temperatureC)),
        ).toBeDefined();
      },
    );

    fc.assert(property, { seed: 1 });
  });

  it.each([
    ['clear', 0, 'frost'],
    ['mostlyClear', -5, 'frost'],
    ['clear', 0.1, 'clear-sky'],
    ['overcast', -5, 'grey-sky'],
    ['hailstorm', 25, 'hail'],
    ['unknown', -5, 'weather'],
  ] as const)('maps %s at %d °C to %s', (condition, temperatureC, expectedId) => {
    expect(getConditionExplainerId(condition, temperatureC)).toBe(expectedId);
  });
});

describe('findCardExplainerId', () => {
  const mappedCardIds = EXPLAINERS.flatMap(({ cardIds }) => cardIds);

  it('finds an explainer for every weather and sky card', () => {
    const cardIds = CARDS.filter(({ trigger }) => ['weather', 'sky'].includes(trigger.kind)).map(
      ({ id }) => id,
    );

    expect(cardIds.filter((id) => !findCardExplainerId(id))).toEqual([]);
  });

  it('maps only cards of the catalogue', () => {
    expect(mappedCardIds.filter((id) => !findCard(id))).toEqual([]);
  });

  it('maps no card twice', () => {
    expect(mappedCardIds).toEqual([...new Set(mappedCardIds)]);
  });

  it.each([
    ['hoarfrost', 'frost'],
    ['wind-chill', 'feels-like'],
    ['perihelion', 'earth-orbit'],
    ['earliest-sunset', 'solar-time'],
    ['micromoon', 'supermoon'],
    ['venus-brightest', 'inner-planets'],
    ['spin-speed', 'sunrise-sunset'],
    ['black-hole', undefined],
  ])('maps %s to %s', (cardId, expectedId) => {
    expect(findCardExplainerId(cardId)).toBe(expectedId);
  });
});

it('has an explainer for every metric', () => {
  expect(Object.values(METRIC_EXPLAINER_IDS).filter((id) => !findExplainer(id))).toEqual([]);
});
