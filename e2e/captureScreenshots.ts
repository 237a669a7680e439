/** Writes `output/screenshots/<variant>/<state>.png`, and `<state>.2.png` and so on while scrolling. */
import type { Page } from '@playwright/test';

import { createAppDriver } from './support/appDriver';
import { test } from './support/fixtures';
import { SCREEN_STATES, showState, WEATHER_STATES } from './support/screenStates';
import { VARIANTS } from './support/variants';

const MAX_SCREENSHOTS_PER_STATE = 3;
const LIST_RENDER_DELAY_MS = 350;

/** Scrolls the topmost vertical scroll view by most of its height. Resolves to whether it moved. */
function scrollDown(page: Page) {
  return page.evaluate(() => {
    const scrollView = document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.6)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    const previousOffset = scrollView?.scrollTop;
    scrollView?.scrollBy(0, scrollView.clientHeight * 0.92);
    return scrollView?.scrollTop !== previousOffset;
  });
}

for (const [stateName, state] of Object.entries({ ...SCREEN_STATES, ...WEATHER_STATES })) {
  const isWeatherState = stateName in WEATHER_STATES;
  for (const variant of isWeatherState ? VARIANTS.slice(0, 1) : VARIANTS) {
    test(`${stateName} in ${variant.name} is captured`, async ({ page }) => {
      const pathPrefix = `output/screenshots/${variant.name}/${stateName}`;
      await showState(await createAppDriver(page, variant), state);
      await page.screenshot({ path: `${pathPrefix}.png` });

      for (let number = 2; number <= MAX_SCREENSHOTS_PER_STATE; number += 1) {
        if (isWeatherState || !(await scrollDown(page))) break;
        await page.waitForTimeout(LIST_RENDER_DELAY_MS);
        await page.screenshot({ path: `${pathPrefix}.${number}.png` });
      }
    });
  }
}
