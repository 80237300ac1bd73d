import { expect, expectAccessible, test } from './support/fixtures.ts';
import { openScreen } from './support/open-screen.ts';
import { rideSeason } from './support/season.ts';
import { serve } from './support/serve.ts';

const SESSIONS = 8;
const PHONES = [
  { viewport: { width: 390, height: 844 }, colorScheme: 'light', locale: 'en-GB' },
  { viewport: { width: 320, height: 640 }, colorScheme: 'dark', locale: 'de-DE' },
] as const;

test('filled with sessions, every screen passes axe and fits the phone', async ({ browser }) => {
  test.setTimeout(600_000);
  const server = await serve();
  try {
    const { rider, screens } = await rideSeason(server, SESSIONS);
    for (const phone of PHONES) {
      const page = await (await browser.newContext(phone)).newPage();
      await openScreen(page, (await server.link(rider.handle)).url);
      for (const [name, path] of Object.entries(screens)) {
        await test.step(`${name}, ${phone.colorScheme}`, async () => {
          await openScreen(page, `${server.url}/app/${path}`);
          await expectAccessible(page);
          expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(phone.viewport.width);
        });
      }
      await page.context().close();
    }
  } finally {
    await server.stop();
  }
});
