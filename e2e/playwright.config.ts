import { defineConfig } from '@playwright/test';
import { findBrowser } from './testing/browser';
import { CAMERA_FEED } from './testing/camera';

/** The tests drive the app in dist/web, so run `npm run build:web` first. */
export default defineConfig({
  globalSetup: './testing/camera.ts',
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: {
      executablePath: findBrowser(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_FEED}`,
      ],
    },
  },
});
