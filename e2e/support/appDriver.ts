import type { Page } from '@playwright/test';

import { createTranslate, type MessageKey } from '@/translations/translate';

import { launchApp } from './fixtures';
import type { Device, Variant } from './variants';

const IDLE_FRAME_COUNT = 12;

/**
 * Resolves after `IDLE_FRAME_COUNT` consecutive frames in which the main thread became idle and the
 * DOM did not change. Unlike a fixed delay, this also holds on a busy machine.
 */
function waitForIdleDom(page: Page) {
  return page.evaluate(async (requiredCount) => {
    let idleCount = 0;
    const observer = new MutationObserver(() => (idleCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (; idleCount < requiredCount; idleCount += 1) {
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/** Drives the app in English with reduced motion. Each step waits until the page has settled. */
export async function createAppDriver(page: Page, { viewport, insets }: Device) {
  const t = createTranslate('en');
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);

  async function pressNamed(name: string | RegExp, role = 'button') {
    await page.getByRole(role, { name }).first().click();
    await waitForIdleDom(page);
  }

  return {
    page,
    pressNamed,
    waitForIdleDom: () => waitForIdleDom(page),
    press: (key: MessageKey, role?: string) => pressNamed(t(key), role),
    async launch(path: string) {
      await launchApp(page, path, { motion: 'reduced' });
      await waitForIdleDom(page);
    },
    async applyVariant({ colorScheme, settings }: Variant) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate((changes) => window.devSettings.setState(changes), settings);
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
