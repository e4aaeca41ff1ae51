// Renders assets/icon/icon.svg at each size that the iOS icon set lists. Android's icons are vectors.
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../test/browser/support/chromium.js';

const SOURCE_URL = new URL('../assets/icon/icon.svg', import.meta.url);
const ICON_SET_URL = new URL(
  '../ios/Truepenny/Images.xcassets/AppIcon.appiconset/',
  import.meta.url,
);

const { images } = JSON.parse(readFileSync(new URL('Contents.json', ICON_SET_URL), 'utf8'));
const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
await page.goto(SOURCE_URL.href);
for (const { size, scale, filename } of images) {
  const pixelSize = parseFloat(size) * parseFloat(scale);
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  writeFileSync(new URL(filename, ICON_SET_URL), await page.screenshot());
}
await browser.close();
