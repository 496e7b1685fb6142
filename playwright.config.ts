import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './dev/chromium';

// Tests build their sample plans in the browser's time zone.
process.env.TZ = PHONE.timezoneId;

const port = Number(process.env.TEST_PORT ?? 5183);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  reporter: 'list',
  timeout: 150_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    baseURL,
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
  // The dev server, because React reports mistakes to the console only there.
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    url: baseURL,
  },
});
