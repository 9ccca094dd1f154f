import { defineConfig } from '@playwright/test';

import { launchOptions } from '@/e2e/chromium';

const PORT = Number(process.env.PORT ?? 8091);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 10_000,
    launchOptions,
  },
  webServer: { command: `npm run expo -- serve --port ${PORT}`, port: PORT },
  projects: [
    {
      name: 'tests',
      testMatch: ['e2e/*.spec.ts', 'tests/journeys/*.ts'],
      // A test's page is gone before optimizing its code pays.
      use: {
        launchOptions: { ...launchOptions, args: [...launchOptions.args, '--js-flags=--no-maglev --no-opt'] },
      },
    },
    { name: 'pictures', testMatch: 'scripts/*.shot.ts' },
    { name: 'bench', testMatch: 'bench/*.spec.ts', timeout: 1_800_000 },
  ],
});
