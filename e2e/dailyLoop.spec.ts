import { expect, type Page } from '@playwright/test';

import { launchApp, test } from './support/fixtures';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** The seal's distance from the top of the pack, as a share of the pack's height. */
const SEAL_HEIGHT_SHARE = 0.14;

async function dragAlongSeal(page: Page, widthShare: number) {
  const pack = await page.getByRole('img', { name: /^Sealed pack/ }).boundingBox();
  const y = pack.y + pack.height * SEAL_HEIGHT_SHARE;
  await page.mouse.move(pack.x + 4, y);
  await page.mouse.down();
  await page.mouse.move(pack.x + pack.width * widthShare, y, { steps: 20 });
  await page.mouse.up();
}

test('a new user completes onboarding, slices the pack and finds its cards in the album', async ({
  page,
}) => {
  await launchApp(page, '/?scenario=hoarfrost&date=2027-01-22');
  await pressButton(page, 'Next');
  await page.getByRole('img', { name: 'Page 2 of 3' }).waitFor();
  await pressButton(page, 'Next');
  await pressButton(page, 'Use my location');
  await pressButton(page, /Your pack is ready/);

  await dragAlongSeal(page, 1);
  await pressButton(page, 'Turn the card over');
  await pressButton(page, 'Turn the next card');
  await expect(page.getByText(/clear and calm/)).toBeVisible();
  await pressButton(page, 'Turn the next card');
  await pressButton(page, 'Done');
  await pressButton(page, 'No, thanks');

  await openTab(page, 'Album');
  await expect(page.getByText('3 of 240 cards found')).toBeVisible();
  await pressButton(page, 'Search cards');
  await page.getByRole('searchbox').fill('hoarfrost');
  await pressButton(page, /^Hoarfrost/);
  await expect(page.getByText('22 Jan 2027').first()).toBeVisible();
});

test('an abandoned slice leaves the pack sealed', async ({ page }) => {
  await launchApp(page, '/pack?days=0');

  await dragAlongSeal(page, 0.4);
  await pressButton(page, 'Close');

  await expect(page.getByText('Your pack is ready')).toBeVisible();
});

test.describe('a scrolled tab', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, '/today?days=0');
    await page.getByText('Fact of the day').scrollIntoViewIfNeeded();
  });

  test('keeps its position after a visit to another tab', async ({ page }) => {
    await openTab(page, 'Album');
    await openTab(page, 'Today');

    await expect(page.getByText('Fact of the day')).toBeInViewport();
  });

  test('returns to the top on a second tap', async ({ page }) => {
    await openTab(page, 'Today');

    await expect(page.getByText('Why?')).toBeInViewport();
  });
});

test('the dev panel plays days into the album', async ({ page }) => {
  await page.goto('/album?days=0&date=2027-01-22');

  await pressButton(page, 'Open dev panel');
  await pressButton(page, /^Play days: 1$/);

  await expect(page.getByText('3 of 240 cards found')).toBeVisible();
});
