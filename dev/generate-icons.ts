import { chromium, type Page } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import { lightPalette } from '../src/themes/palettes';
import { findChromium } from './browser/chromium';

const LOGO_SVG = readFileSync('assets/icon/logo.svg', 'utf8');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Rolltick/Images.xcassets/AppIcon.appiconset';

const CSS_BY_SHAPE = {
  logo: '',
  circle: `background: ${lightPalette.primary}; border-radius: 50%`,
  square: `background: ${lightPalette.primary}`,
};

const PIXEL_SIZE_BY_DENSITY = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const IOS_ICONS = [
  { idiom: 'iphone', pointSizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', pointSizes: [20, 29, 40, 76], scales: [1, 2] },
  { idiom: 'ipad', pointSizes: [83.5], scales: [2] },
  { idiom: 'ios-marketing', pointSizes: [1024], scales: [1] },
].flatMap(({ idiom, pointSizes, scales }) =>
  pointSizes.flatMap(pointSize =>
    scales.map(scale => ({ idiom, pointSize, scale })),
  ),
);

async function writeIcon(
  page: Page,
  shape: keyof typeof CSS_BY_SHAPE,
  pixelSize: number,
  path: string,
): Promise<void> {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(
    `<style>svg { position: fixed; inset: 0; width: 100%; height: 100%; ${CSS_BY_SHAPE[shape]} }</style>${LOGO_SVG}`,
  );
  // The App Store rejects an icon with an alpha channel.
  await page.screenshot({ path, omitBackground: shape !== 'square' });
}

/** For Android 7 only. Later versions draw the adaptive vector icon. */
async function writeAndroidIcons(page: Page): Promise<void> {
  for (const [density, pixelSize] of Object.entries(PIXEL_SIZE_BY_DENSITY)) {
    const pathPrefix = `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher`;
    await writeIcon(page, 'logo', pixelSize, `${pathPrefix}.png`);
    await writeIcon(page, 'circle', pixelSize, `${pathPrefix}_round.png`);
  }
}

async function writeIosIcons(page: Page): Promise<void> {
  const images = [];
  for (const { idiom, pointSize, scale } of IOS_ICONS) {
    const pixelSize = pointSize * scale;
    const filename = `icon-${pixelSize}.png`;
    await writeIcon(page, 'square', pixelSize, `${IOS_DIRECTORY}/${filename}`);
    images.push({
      filename,
      idiom,
      scale: `${scale}x`,
      size: `${pointSize}x${pointSize}`,
    });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeFileSync(
    `${IOS_DIRECTORY}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await writeAndroidIcons(page);
    await writeIosIcons(page);
  } finally {
    await browser.close();
  }
}

generateIcons();
