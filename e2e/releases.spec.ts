import { readFile, rm } from 'node:fs/promises';
import { getSession } from '@pumpfoil/core/api/sessions';
import { listReleases, SESSION_IDS, TOKEN_PLACEHOLDER, unpackDataFolder } from '../test/releases/releases.ts';
import { expect, test } from './support/fixtures.ts';
import { expectAnalysed } from './support/import.ts';
import { serve } from './support/serve.ts';

// The values are those that test/releases/fill-server.ts and fill-phone.ts entered.

const isBeyondApp = (url: URL) => !url.pathname.startsWith('/app');

for (const release of listReleases()) {
  test(`the phone's storage of ${release.version} opens without the server, and its queue then goes up`, async ({
    page,
    context,
  }) => {
    const dataDir = await unpackDataFolder(release);
    const server = await serve({ PUMPFOIL_DATA: dataDir });
    const open = (path: string) => page.goto(`${server.url}/app/${path}`);
    const text = (content: string | RegExp) => page.getByText(content).filter({ visible: true }).first();
    const field = (name: string) => page.getByRole('textbox', { name });
    try {
      const rider = await server.signIn('first');
      const stored = JSON.parse((await readFile(release.phoneStorage, 'utf8')).replace(TOKEN_PLACEHOLDER, rider.token));
      await context.setStorageState({ cookies: [], origins: [{ origin: server.url, ...stored }] });
      await context.route(isBeyondApp, (route) => route.abort());

      await open('history');
      await expect(page.getByRole('button', { name: /5 Jun/ })).toContainText('Recorded');
      await expect(page.getByRole('button', { name: /2 Jun/ })).toContainText('Analyzed');
      await page.getByRole('button', { name: /1 Jun.*Mythenquai, Zürich/ }).click();
      await expectAnalysed(page);
      await expect(field('Note')).toHaveValue('Glassy at 7° 🌊\nNew shim.');
      await open(`sessions/${SESSION_IDS.overruled}`);
      await expect(field('Note')).toHaveValue('Towed back, not yet saved');

      await open('profile');
      await expect(field('Display name')).toHaveValue('Rider A');
      await expect(field('Weight')).toHaveValue('73,2');
      await expect(field('Your feedback')).toHaveValue('Half a thought');

      await open('watch');
      await expect(text(/^Version 1 /)).toBeVisible();
      await expect(page.getByLabel('Low limit (kn)')).toHaveValue('5.5');
      await expect(page.getByLabel('High limit (kn)')).toHaveValue('14');
      await expect(page.getByRole('region', { name: /^Preview/ }).getByRole('group')).toHaveCount(2);

      const { spotId } = await rider.call(getSession, { params: { id: SESSION_IDS.shared } });
      const keptScreens = { records: /1 Jun/, foils: 'Flügel 1850', [`spots/${spotId}`]: 'Mythenquai, Zürich' };
      for (const [path, shown] of Object.entries(keptScreens)) {
        await open(path);
        await expect(text(shown)).toBeVisible();
      }

      await open('');
      await expect(text('1 pending upload')).toBeVisible();
      await context.unroute(isBeyondApp);
      await expect(text('No pending uploads')).toBeVisible();
      const file = await rider.fetch(`/sessions/${SESSION_IDS.queued}/file`);
      expect(Buffer.from(await file.arrayBuffer())).toEqual(release.readSessionFile('queued'));
    } finally {
      await page.close();
      await server.stop();
      await rm(dataDir, { recursive: true });
    }
  });
}
