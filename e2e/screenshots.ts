// `npm run screenshots` redraws the README's picture from a simulated season.
// `npm run screenshots -- DIR` instead saves every screen there, in light and dark, wide and narrow, English and German.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { buildWebApp } from '../bin/launcher/checkout.js';
import playwright from '../playwright.config.ts';
import { openScreen } from './support/open-screen.ts';
import { rideSeason } from './support/season.ts';
import { serve } from './support/serve.ts';

const SESSIONS = 60;
const PHONES = {
  light: { viewport: { width: 390, height: 844 }, colorScheme: 'light', locale: 'en-GB' },
  dark: { viewport: { width: 390, height: 844 }, colorScheme: 'dark', locale: 'en-GB' },
  narrowLight: { viewport: { width: 320, height: 640 }, colorScheme: 'light', locale: 'de-DE' },
  narrowDark: { viewport: { width: 320, height: 640 }, colorScheme: 'dark', locale: 'de-DE' },
};
const README_SCREENS = [
  ['light', 'home'],
  ['dark', 'session'],
  ['light', 'progress'],
  ['dark', 'watch'],
];
/** The map and the chart draw on canvases, which tell nobody when they are done. */
const DRAWING_MS = 2000;

if (!process.env.PUMPFOIL_WEB_DIR) buildWebApp();
const server = await serve();
const browser = await chromium.launch(playwright.use.launchOptions);
try {
  const { rider, screens } = await rideSeason(server, SESSIONS);

  async function signIn(phone) {
    const page = await browser.newPage({ ...PHONES[phone], timezoneId: 'Europe/Zurich', serviceWorkers: 'block' });
    await openScreen(page, (await server.link(rider.handle)).url);
    return page;
  }

  async function capture(page, screen, options) {
    await openScreen(page, `${server.url}/app/${screens[screen]}`);
    await page.waitForTimeout(DRAWING_MS);
    return page.screenshot(options);
  }

  const [folder] = process.argv.slice(2);
  if (folder) {
    const captureAll = async (phone) => {
      const page = await signIn(phone);
      for (const screen in screens) await capture(page, screen, { path: join(folder, `${phone}-${screen}.png`) });
    };
    await Promise.all(Object.keys(PHONES).map(captureAll));
  } else {
    const images = [];
    for (const [phone, screen] of README_SCREENS) {
      const png = await capture(await signIn(phone), screen);
      images.push(
        `<img width="390" style="outline: 1px solid #8886" src="data:image/png;base64,${png.toString('base64')}">`,
      );
    }
    const sheet = await browser.newPage();
    await sheet.setContent(`<div style="display: inline-flex; gap: 16px; padding: 1px">${images.join('')}</div>`);
    await sheet
      .locator('div')
      .screenshot({ path: join(import.meta.dirname, '../docs/screens.png'), omitBackground: true });
  }
} finally {
  await browser.close();
  await server.stop();
}
