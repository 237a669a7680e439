import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/lib/browser';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/e2e',
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: [['dot'], ['json', { outputFile: 'output/e2e-results.json' }]],
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
  },
  projects: [
    { name: 'checks', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts' },
  ],
});
