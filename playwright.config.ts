import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const PHONE_VIEWPORTS = [
  { width: 375, height: 667 },
  { width: 393, height: 852 },
  { width: 440, height: 956 },
];

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  maxFailures: 3,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
  },
  webServer: {
    command: `npm run --silent expo:offline -- serve dev/dist --port ${PORT}`,
    port: PORT,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', use: { viewport: PHONE_VIEWPORTS[1] } },
    ...PHONE_VIEWPORTS.flatMap((viewport) =>
      (['dark', 'light'] as const).map((colorScheme) => ({
        name: `${viewport.width}-${colorScheme}`,
        testDir: 'e2e/screenshots',
        testMatch: '*.screenshots.ts',
        use: {
          viewport,
          colorScheme,
          deviceScaleFactor: 2,
          contextOptions: { reducedMotion: 'reduce' as const },
        },
      })),
    ),
  ],
});
