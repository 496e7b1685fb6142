import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './dev/chromium';

// Tests build their sample plans in the browser's time zone.
process.env.TZ = PHONE.timezoneId;

const port = Number(process.env.TEST_PORT ?? 5183);
const baseURL = `http://localhost:${port}`;

const inTestFolder = '--outDir ../dist/test --logLevel error';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    baseURL,
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
  // A development build, because only there does React report mistakes to the console.
  webServer: {
    command: `vite build ${inTestFolder} --mode development --minify false && vite preview ${inTestFolder} --port ${port} --strictPort`,
    env: { NODE_ENV: 'development' },
    url: baseURL,
    timeout: 180_000,
  },
});
