import { test as baseTest, expect, type Page } from '@playwright/test';

import { serveDirectory } from '../../scripts/lib/browser';

/** Serves the dev entry's web export and fails a test on any uncaught error in the page. */
export const test = baseTest.extend<object, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      const server = await serveDirectory(process.env.PREVIEW_DIRECTORY ?? 'dev/dist');
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

const DEFAULT_SETTINGS = { panel: 'hidden', date: '2027-01-08' };

/** Launches the app at `path`. Its query and `settings` hold dev settings; the query takes precedence. */
export async function launchApp(page: Page, path: string, settings: Record<string, string> = {}) {
  const [pathname, query] = path.split('?');
  const pathSettings = Object.fromEntries(new URLSearchParams(query));
  await page.goto(
    `${pathname}?${new URLSearchParams({ ...DEFAULT_SETTINGS, ...settings, ...pathSettings })}`,
  );
  await page.getByRole('main').getByRole('heading').first().waitFor();
}
