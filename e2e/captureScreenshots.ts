/** Writes `output/screenshots/<variant>/<state>.png`, and `<state>.2.png` and so on while scrolling. */
import type { Page } from '@playwright/test';

import { createAppDriver, type AppDriver } from './support/appDriver';
import { test } from './support/fixtures';
import { SCREEN_STATES, showState, WEATHER_STATES } from './support/screenStates';
import { DEVICES } from './support/variants';

const MAX_SCREENSHOTS_PER_STATE = 3;
const OUTPUT_DIRECTORY = 'output/screenshots';

/** Scrolls the topmost vertical scroll view by `pageCount` times its height. Resolves to whether it moved. */
function scrollByPages(page: Page, pageCount: number) {
  return page.evaluate((count) => {
    const scrollView = document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.6)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    const previousOffset = scrollView?.scrollTop;
    scrollView?.scrollBy(0, scrollView.clientHeight * count);
    return scrollView?.scrollTop !== previousOffset;
  }, pageCount);
}

async function captureWhileScrolling({ page, waitForIdleDom }: AppDriver, pathPrefix: string) {
  await page.screenshot({ path: `${pathPrefix}.png` });
  for (let number = 2; number <= MAX_SCREENSHOTS_PER_STATE; number += 1) {
    if (!(await scrollByPages(page, 0.92))) break;
    await waitForIdleDom();
    await page.screenshot({ path: `${pathPrefix}.${number}.png` });
  }
  await scrollByPages(page, -MAX_SCREENSHOTS_PER_STATE);
}

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  for (const [deviceName, device] of Object.entries(DEVICES)) {
    test(`capture ${stateName} on a ${deviceName}`, async ({ page }) => {
      const app = await createAppDriver(page, device);
      await showState(app, state);
      for (const variant of device.variants) {
        await app.applyVariant(variant);
        await captureWhileScrolling(app, `${OUTPUT_DIRECTORY}/${variant.name}/${stateName}`);
      }
    });
  }
}

for (const [stateName, state] of Object.entries(WEATHER_STATES)) {
  test(`capture ${stateName}`, async ({ page }) => {
    await showState(await createAppDriver(page, DEVICES.phone), state);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/weather/${stateName}.png` });
  });
}
