import { resolve } from 'node:path';
import { test as previewTest } from '../browser/preview-test';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../build/screenshots');
const ANIMATION_TIMEOUT_MS = 300;
const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };

interface CaptureFixtures {
  /** Writes build/screenshots/PROJECT/NAME.png. */
  captureScreen(name: string): Promise<void>;
}

/** A test whose title contains "@tablet" also runs at tablet size. */
export const test = previewTest.extend<CaptureFixtures>({
  captureScreen: async ({ page, context }, runTest, { project }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: project.name.startsWith('phone')
        ? NOTCH_INSETS
        : STATUS_BAR_INSETS,
    });
    await runTest(async name => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${project.name}/${name}.png`,
      });
    });
  },
});
