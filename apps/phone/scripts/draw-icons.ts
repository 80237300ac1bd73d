// Draws the PNGs in assets/ from icon.svg: node apps/phone/scripts/draw-icons.ts
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumPath } from '../../../e2e/support/chromium.ts';

const ASSETS = join(import.meta.dirname, '../assets');
/** iOS rounds the app icon itself, and refuses one with transparency. */
const ICONS = [
  { name: 'icon.png', size: 1024, rounded: false },
  { name: 'splash.png', size: 512, rounded: true },
  { name: 'favicon.png', size: 96, rounded: true },
];

const svg = readFileSync(join(ASSETS, 'icon.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const { name, size, rounded } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block; border-radius: ${rounded ? 22 : 0}% }</style>${svg}`,
  );
  await page.screenshot({ path: join(ASSETS, name), omitBackground: rounded });
}
await browser.close();
