import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { createAppDriver } from './support/appDriver';
import { findTextDefects } from './support/findTextDefects';
import { test } from './support/fixtures';
import { SCREEN_STATES, showState } from './support/screenStates';
import { DEVICES } from './support/variants';

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  for (const [deviceName, device] of Object.entries(DEVICES)) {
    test(`${stateName} on a ${deviceName} is legible and accessible`, async ({ page }) => {
      const app = await createAppDriver(page, device);
      await showState(app, state);

      const defects = [];
      for (const variant of device.variants) {
        await app.applyVariant(variant);
        const textDefects = await page.evaluate(findTextDefects);
        const axeViolations = await findAxeViolations(page);
        defects.push(
          ...[...textDefects, ...axeViolations].map((text) => `${variant.name}: ${text}`),
        );
      }

      expect(defects).toEqual([]);
    });
  }
}

for (const [expectedDefect, html] of [
  ['broken inside a word', '<div style="width: 40px; overflow-wrap: anywhere">Thunderstorm</div>'],
  ['outside its container', '<div style="width: 40px; overflow: hidden">Thunderstorm</div>'],
  ['overlaps "Fog"', '<div style="height: 0">Thunderstorm</div><div>Fog</div>'],
]) {
  test(`findTextDefects reports a text that is ${expectedDefect}`, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(findTextDefects)).toEqual([`"Thunderstorm" ${expectedDefect}`]);
  });
}
