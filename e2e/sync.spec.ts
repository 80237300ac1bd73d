import type { Page } from '@playwright/test';
import { getSession, listSessions } from '@pumpfoil/core/api/sessions';
import { expect, expectAccessible, ride, test } from './support/fixtures.ts';
import { expectAnalysed, importFiles } from './support/import.ts';

// A browser has no watch. An imported session file enters the same queue, and watch-arrival.test.tsx covers the link.

const isUpload = (url: URL) => url.pathname === '/sessions' && !url.searchParams.has('limit');
const isApi = (url: URL) => !url.pathname.startsWith('/app');
const isAnalyser = /\/analyser-/;
const visible = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });
const back = (page: Page) => page.getByRole('button', { name: 'Back' }).click();
const idsOnServer = async (rider) => (await rider.call(listSessions)).items.map((session) => session.id);

async function deleteOpenSession(page: Page) {
  await page.getByRole('button', { name: 'Delete session' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
}

test('acceptance 2: in History a new session moves to analyzed by itself, with foil distance and pumps', async ({
  page,
  openApp,
  rider,
}) => {
  const { id, bytes } = ride();
  const upload = Promise.withResolvers<void>();
  await page.route(isUpload, (route) => upload.promise.then(() => route.continue()));
  await openApp('history');
  await importFiles(page, { 'ride.pfs': bytes });
  await expect(visible(page, 'Raw distance')).toBeVisible();
  await back(page);
  const row = page.getByRole('button', { name: /1 Jun/ });
  await expect(row).toContainText('Uploading');

  // The row must stay, and stay single, while the session passes from the phone to the server.
  const rowCounts = await row.evaluateHandle(() => {
    const counts = new Set<number>();
    const isRow = (button: HTMLElement) => button.checkVisibility() && button.textContent.includes('1 Jun');
    const count = () => counts.add([...document.querySelectorAll('button')].filter(isRow).length);
    new MutationObserver(count).observe(document.body, { subtree: true, childList: true });
    return counts;
  });
  upload.resolve();

  await expect(row).toContainText('Analyzed');
  const { stats } = await rider.call(getSession, { params: { id } });
  await expect(row).toContainText(`${stats.pumpCount} pumps`);
  await expect(row).toContainText(new RegExp(`${Math.round(stats.foilDistM)}\\s*m`));
  expect(await rowCounts.evaluate((counts) => [...counts])).toEqual([1]);
});

test('acceptance 3: offline a session is recorded with 1 pending upload, and reconnecting uploads it', async ({
  page,
  context,
  openApp,
  rider,
}) => {
  const { id, bytes } = ride();
  await openApp();
  await context.setOffline(true);
  await importFiles(page, { 'ride.pfs': bytes });
  await expect(visible(page, 'Raw distance')).toBeVisible();
  await back(page);
  await expect(visible(page, 'Recorded')).toBeVisible();
  await expect(visible(page, '1 pending upload')).toBeVisible();
  await expectAccessible(page);
  expect(await idsOnServer(rider)).toEqual([]);

  await context.setOffline(false);
  await expect(visible(page, 'No pending uploads')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Foiling distance' })).toBeVisible();
  expect(await idsOnServer(rider)).toEqual([id]);
});

for (const place of ['a worker', 'the page']) {
  test(`on the dock without signal, the preview in ${place} shows what the server will find`, async ({
    page,
    context,
    openApp,
  }) => {
    if (place === 'the page') await context.route(isAnalyser, (route) => route.abort());
    await openApp();
    if (place === 'a worker')
      await expect
        .poll(() =>
          page
            .workers()
            .map((worker) => worker.url())
            .join(),
        )
        .toMatch(isAnalyser);
    await context.setOffline(true);
    await importFiles(page, { 'ride.pfs': ride({ durationS: 600 }).bytes });
    await expect(page.getByText('Preview, worked out on this device')).toBeVisible();
    const figures = page.getByRole('group', { name: /Foiling|Total|speed|Pump|Glides|heart rate|Best/ });
    await expect(figures.filter({ hasText: 'Pumps' })).toContainText(/\d/);
    const preview = await figures.allInnerTexts();
    expect(preview.length).toBeGreaterThan(10);

    await context.setOffline(false);
    await expectAnalysed(page);
    expect(await figures.allInnerTexts()).toEqual(preview);
  });
}

test('a queued session, History and opened sessions survive a reload without the server', async ({
  page,
  context,
  openApp,
  rider,
}) => {
  const [old, fresh] = [ride({ startedAt: '2026-05-01T09:00:00.000Z' }), ride()];
  await rider.addSession(old.bytes);
  await openApp('history');
  await page.getByRole('button', { name: /1 May/ }).click();
  await expectAnalysed(page);
  await back(page);

  await context.route(isApi, (route) => route.abort());
  await importFiles(page, { 'ride.pfs': fresh.bytes });
  await expect(visible(page, 'Raw distance')).toBeVisible();
  await page.goto('history');
  await expect(page.getByRole('button', { name: /1 Jun/ })).toContainText('Recorded');
  await page.getByRole('button', { name: /1 May/ }).click();
  await expectAnalysed(page);

  await context.unroute(isApi);
  await expect.poll(() => idsOnServer(rider)).toEqual([fresh.id, old.id]);
});

test('an upload that the server fails waits, a refused one names its reason, and Retry sends it', async ({
  page,
  openApp,
}) => {
  const answers = [
    { status: 503, json: {} },
    { status: 413, json: {} },
  ];
  await page.route(isUpload, (route) => (answers.length > 0 ? route.fulfill(answers.shift()) : route.continue()));
  await openApp();
  await importFiles(page, { 'ride.pfs': ride().bytes });
  await expect(page.getByText('The upload did not get through.')).toBeVisible();
  await back(page);
  await expect(page.getByText(/Next try at \d\d:\d\d/)).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(visible(page, '1 upload failed')).toBeVisible();
  await page.getByRole('button', { name: /Latest session/ }).click();
  await expect(page.getByRole('alert')).toContainText('The upload failed. The recording is larger than 64 MB.');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expectAnalysed(page);
});

test('a failed analysis offers Retry, and the result then comes by itself', async ({ page, openApp, rider }) => {
  const session = await rider.addSession(ride().bytes);
  const isSession = (url: URL) => url.pathname === `/sessions/${session.id}`;
  const unanalysed = { ...session, stats: null, analysis: null, track: null };
  await page.route(isSession, (route) => route.fulfill({ json: { ...unanalysed, status: 'failed' } }));
  await openApp(`sessions/${session.id}`);
  await expect(page.getByRole('alert')).toContainText('The server could not analyze this session.');

  await page.unroute(isSession);
  await page.route(isSession, (route) => route.fulfill({ json: { ...unanalysed, status: 'analyzing' } }), { times: 1 });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expectAnalysed(page);
});

test('a session deleted after an unanswered upload leaves the server too', async ({ page, openApp, rider }) => {
  const { id, bytes } = ride();
  await page.route(isUpload, async (route) => {
    await rider.upload(bytes);
    await route.abort();
  });
  await openApp();
  await importFiles(page, { 'ride.pfs': bytes });
  await expect(page.getByText('The upload did not get through.')).toBeVisible();
  expect(await idsOnServer(rider)).toEqual([id]);

  await deleteOpenSession(page);
  await expect(visible(page, 'Record your first session on the watch.')).toBeVisible();
  await expect.poll(() => idsOnServer(rider)).toEqual([]);
});

test("a queued session waits for its own rider, who may find its id taken by another's", async ({
  page,
  context,
  openApp,
  rider,
  server,
}) => {
  const { id, bytes } = ride();
  await openApp();
  await context.route(isApi, (route) => route.abort());
  await importFiles(page, { 'ride.pfs': bytes });
  await expect(visible(page, 'Raw distance')).toBeVisible();
  await page.goto('about:blank');
  await context.unroute(isApi);

  const next = await server.signIn();
  await openApp(undefined, { rider: next });
  await expect(visible(page, 'Record your first session on the watch.')).toBeVisible();
  await expect(visible(page, 'No pending uploads')).toBeVisible();
  await next.upload(bytes);
  await page.goto('about:blank');

  await openApp();
  await expect(page.getByRole('group', { name: 'Foiling distance' })).toBeVisible();
  expect(await idsOnServer(next)).toEqual([id]);
  expect(await idsOnServer(rider)).toEqual([expect.not.stringContaining(id)]);
});

test('two tabs show one queue, and upload a file once', async ({ page, context, openApp }) => {
  await openApp();
  const other = await context.newPage();
  await other.goto('./');
  await expect(visible(other, 'No pending uploads')).toBeVisible();
  const answered = [];
  context.on('response', (response) => isUpload(new URL(response.url())) && answered.push(response.status()));

  await context.setOffline(true);
  await importFiles(page, { 'ride.pfs': ride().bytes });
  await expect(visible(other, '1 pending upload')).toBeVisible();
  await context.setOffline(false);
  await expectAnalysed(page);
  await expect(other.getByRole('group', { name: 'Foiling distance' })).toBeVisible();
  expect(answered).toEqual([200]);
});
