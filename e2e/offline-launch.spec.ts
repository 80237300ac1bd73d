import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { listSessions } from '@pumpfoil/core/api/sessions';
import { buildServiceWorker } from '../apps/phone/scripts/build-service-worker.ts';
import { readSettings } from '../apps/server/src/settings.ts';
import { createTemporaryDir } from '../apps/server/test/database.ts';
import { expect, ride, test } from './support/fixtures.ts';
import { expectAnalysed, importFiles } from './support/import.ts';
import { serve } from './support/serve.ts';
import { chart, trackMap } from './support/session-detail.ts';

test.use({ serviceWorkers: 'allow' });

const home = (page: Page) => page.getByRole('banner').getByRole('heading', { name: 'Pumpfoil' });
const hasCopy = (page: Page) => page.evaluate(() => navigator.serviceWorker.controller?.state === 'activated');
const keptPaths = (page: Page) =>
  page.evaluate(async () => {
    const kept = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });

test('without a connection the app opens with History, sessions and the queue, which goes up later', async ({
  page,
  context,
  openApp,
  rider,
  server,
}) => {
  const [old, fresh] = [ride({ startedAt: '2026-05-01T09:00:00.000Z' }), ride()];
  await rider.addSession(old.bytes);
  await openApp('history');
  await page.getByRole('button', { name: /1 May/ }).click();
  await expectAnalysed(page);
  await expect.poll(() => hasCopy(page)).toBe(true);

  await context.setOffline(true);
  await server.restart(async () => {
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await page.reload();
    await expectAnalysed(page);
    await expect(trackMap(page)).toBeVisible();
    await expect(chart(page).locator('canvas')).toBeAttached();

    await page.goto('history');
    await importFiles(page, { 'ride.pfs': fresh.bytes });
    await expect(page.getByText('Preview, worked out on this device')).toBeVisible();
    await page.goto('history');
    await expect(page.getByRole('button', { name: /1 Jun/ })).toContainText('Recorded');
    await expect(page.getByRole('button', { name: /1 May/ })).toContainText('Analyzed');
    await page.goto('./');
    await expect(page.getByText('1 pending upload')).toBeVisible();
  });

  await context.setOffline(false);
  await expect(page.getByText('No pending uploads')).toBeVisible();
  expect((await rider.call(listSessions)).items.map(({ id }) => id)).toEqual([fresh.id, old.id]);
  expect((await keptPaths(page)).filter((path) => !path.startsWith('/app/'))).toEqual([]);
});

test('a new release shows at the first reload and replaces the copy, which also covers a silent server', async ({
  page,
  context,
}) => {
  const webDir = await createTemporaryDir();
  await cp(readSettings({}).webDir, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const server = await serve({ PUMPFOIL_WEB_DIR: webDir });
  try {
    await page.goto((await server.link()).url);
    await expect.poll(() => hasCopy(page)).toBe(true);

    const files = (await keptPaths(page)).map((path) => path.slice('/app/'.length));
    const index = join(webDir, 'index.html');
    await writeFile(index, (await readFile(index, 'utf8')).replace('<body>', '<body data-release="next">'));
    await buildServiceWorker(
      webDir,
      files.filter((file) => file !== 'favicon.ico'),
    );

    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
    await expect.poll(() => keptPaths(page)).not.toContain('/app/favicon.ico');

    const troubles = [(route) => route.fulfill({ status: 502 }), () => {}];
    for (const trouble of troubles) {
      await context.route('**/*', trouble);
      await page.reload();
      await expect(home(page)).toBeVisible();
      await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
    }
  } finally {
    await page.close();
    await server.stop();
    await rm(webDir, { recursive: true });
  }
});

test('where the browser offers no service worker, the app runs as before', async ({ page, openApp }) => {
  await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
  await page.clock.install();
  await openApp();
  await page.clock.fastForward('01:00');
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page).toHaveURL(/history$/);
});
