import type { Page } from '@playwright/test';

import type { Language } from '@/domain/locale/locale';
import { createTranslate, type MessageKey } from '@/translations/translate';

import { launchApp } from './fixtures';
import type { Variant } from './variants';

const DOM_IDLE_MS = 450;

/** Resolves when the DOM has not changed for `DOM_IDLE_MS`; reduced motion stops idle animation. */
function waitForIdleDom(page: Page) {
  return page.evaluate(
    (idleMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, idleMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, idleMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    DOM_IDLE_MS,
  );
}

/** Drives the app in the language, size and palette of `variant`. Each step waits until it settles. */
export async function createAppDriver(page: Page, { device, colorScheme, settings }: Variant) {
  const t = createTranslate(settings.language as Language);
  await page.setViewportSize({ width: device.width, height: device.height });
  await page.emulateMedia({ colorScheme });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });

  async function pressNamed(name: string | RegExp, role = 'button') {
    await page.getByRole(role, { name }).first().click();
    await waitForIdleDom(page);
  }

  return {
    page,
    t,
    pressNamed,
    press: (key: MessageKey, role?: string) => pressNamed(t(key), role),
    async launch(path: string) {
      await launchApp(page, path, { motion: 'reduced', ...settings });
      await waitForIdleDom(page);
    },
    async search(text: string) {
      await page.getByRole('searchbox').fill(text);
      await waitForIdleDom(page);
    },
    replaceStoredText: (key: string, pattern: RegExp, replacement: string) =>
      page.evaluate(
        (edit) =>
          localStorage.setItem(
            edit.key,
            localStorage.getItem(edit.key).replace(edit.pattern, edit.replacement),
          ),
        { key, pattern, replacement },
      ),
  };
}

export type AppDriver = Awaited<ReturnType<typeof createAppDriver>>;
