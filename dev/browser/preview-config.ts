import { resolve } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { findChromium } from './chromium';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';
const port = Number(process.env.PREVIEW_PORT ?? 4317);

/** Builds and serves the preview for browser tests, screenshots and timings. */
export const previewConfig: PlaywrightTestConfig = {
  outputDir: `${PROJECT_DIRECTORY}/build/test-results`,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${port} --strictPort`,
    cwd: PROJECT_DIRECTORY,
    port,
    timeout: 180_000,
  },
};
