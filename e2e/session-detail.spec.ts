import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { getSession, listSessions, patchSession } from '@pumpfoil/core/api/sessions';
import { createSpot } from '@pumpfoil/core/api/spots';
import { RAMPS } from '../apps/phone/src/features/session-detail/ride/color-scale.ts';
import { expect, expectAccessible, ride, test } from './support/fixtures.ts';
import { expectAnalysed, importFiles } from './support/import.ts';
import { countPixels, figure } from './support/session-detail.ts';

const SKIA = '**/canvaskit.wasm';

async function downloadBy(page, name: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name }).click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('acceptance 11: a session without heart rate is analysed, and its heart-rate fields show "no data"', async ({
  page,
  openApp,
}) => {
  await openApp();
  await importFiles(page, { 'ride.pfs': ride({ heartRate: false }).bytes });
  await expectAnalysed(page);

  await expect(figure(page, 'Average heart rate')).toContainText('no data');
  await expect(figure(page, 'Maximum heart rate')).toContainText('no data');
  await page.getByRole('radio', { name: 'Heart rate' }).click();
  await expect(page.getByText('Heart rate: no data')).toBeVisible();

  await expect(figure(page, 'Theoretical power')).toContainText('—');
  const measured = [
    'Total distance',
    'Foiling distance',
    'Total time',
    'Foiling time',
    'Average speed',
    'Maximum speed',
    'Best 3 seconds',
    'Pumps',
    'Pump frequency',
    'Glides',
  ];
  for (const name of measured) await expect(figure(page, name).filter({ visible: true })).toHaveText(/\d(?!.*no data)/);
});

test('a note outlives a failed save and a reload, and deleting asks first', async ({
  page,
  context,
  openApp,
  rider,
}) => {
  const { id } = await rider.addSession(ride({}, { simulated: true }).bytes);
  const note = page.getByRole('textbox', { name: 'Note' });
  const save = page.getByRole('button', { name: 'Save note' });
  await openApp(`sessions/${id}`);
  await expect(page.getByRole('main').getByText('Simulated').filter({ visible: true })).toBeVisible();

  await note.fill('x'.repeat(501));
  await save.click();
  await expect(page.getByRole('alert')).toContainText('500');

  await note.fill(' Glassy <b>water</b> ');
  await context.setOffline(true);
  await save.click();
  await expect(page.getByRole('alert')).toContainText(/offline|reach/i);
  await context.setOffline(false);
  await page.reload();
  await expect(note).toHaveValue(' Glassy <b>water</b> ');
  await save.click();
  await expect(save).toBeHidden();
  expect((await rider.call(getSession, { params: { id } })).note).toBe('Glassy <b>water</b>');

  for (const answer of ['Cancel', 'Delete']) {
    expect((await rider.call(listSessions)).items).toHaveLength(1);
    await page.getByRole('button', { name: 'Delete session' }).click();
    await page.getByRole('dialog').getByRole('button', { name: answer }).click();
  }
  await expect(page.getByText('Record your first session on the watch.')).toBeVisible();
  expect((await rider.call(listSessions)).items).toEqual([]);

  await page.goto(`sessions/${randomUUID()}`);
  await expect(page.getByText('Session not found')).toBeVisible();
});

test('a session leaves as GPX, as its original file and, after a lost connection, as a picture', async ({
  page,
  openApp,
  rider,
}) => {
  const { bytes } = ride({ durationS: 600 });
  const { id } = await rider.addSession(bytes);
  await page.route(SKIA, (route) => route.abort());
  await openApp(`sessions/${id}`);

  const gpx = await downloadBy(page, /^Export as GPX/);
  expect(gpx.name).toBe('pumpfoil-2026-06-01-0900.gpx');
  expect(gpx.bytes.toString()).toContain('<trkpt');
  expect((await downloadBy(page, /^Export the original file/)).bytes.equals(bytes)).toBe(true);

  await page.getByRole('button', { name: /^Share a picture/ }).click();
  const retry = page.getByRole('dialog').getByRole('button', { name: /Retry|Try again/ });
  await expect(retry).toBeVisible();
  await page.unroute(SKIA);
  await retry.click();
  const preview = page.getByRole('dialog').locator('img');
  await expect.poll(() => countPixels(preview, RAMPS.light.speedMs)).toBeGreaterThan(100);
  await expectAccessible(page);
  const picture = await downloadBy(page, 'Share or save');
  expect(picture.name).toBe('pumpfoil-2026-06-01-0900.png');
  expect([picture.bytes.readUInt32BE(16), picture.bytes.readUInt32BE(20)]).toEqual([1080, 1350]);

  // The typeface has no emoji, and draws no box in its place.
  const spot = await rider.call(createSpot, { body: { name: '🌊', lat: -45, lon: 100 } });
  await rider.call(patchSession, { params: { id }, body: { spotId: spot.id } });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Spot 🌊' })).toBeVisible();
  await page.getByRole('button', { name: /^Share a picture/ }).click();
  expect((await downloadBy(page, 'Share or save')).bytes.equals(picture.bytes)).toBe(true);
});

test('a failed analysis shows the raw distance and a Retry', async ({ page, openApp, rider }) => {
  const session = await rider.addSession(ride().bytes);
  const isSession = (url: URL) => url.pathname === `/sessions/${session.id}`;
  const failed = { ...session, status: 'failed', stats: null, analysis: null, track: null };
  await page.route(isSession, (route) => route.fulfill({ json: failed }));
  await openApp(`sessions/${session.id}`);
  await expect(figure(page, 'Raw distance')).toContainText(String(Math.round(session.rawDistanceM)));
  await expect(page.getByRole('progressbar')).toBeHidden();

  await page.unroute(isSession);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expectAnalysed(page);
});
