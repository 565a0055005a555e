import { defineConfig } from '@playwright/test';
import { previewConfig } from '../browser/preview-config';

const DEVICES = [
  { name: 'phone', viewport: { width: 390, height: 844 } },
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, grep: /@tablet/ },
];

export default defineConfig(previewConfig, {
  testMatch: '*.capture.ts',
  reporter: 'dot',
  projects: DEVICES.flatMap(({ name, viewport, grep }) =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${name}-${colorScheme}`,
      grep,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
