import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/findChromium';

// The port of vite.config.mjs.
const PORT = 5183;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/playwright',
  timeout: 300_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: 'screenshots.ts'},
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    port: PORT,
    // Vite allows one dev server per project.
    reuseExistingServer: true,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 5000},
  },
});
