import { DEFAULT_CONFIG } from '@pumpfoil/core/api/config';
import { RAMPS } from '../apps/phone/src/features/session-detail/ride/color-scale.ts';
import { expect, expectAccessible, ride, test } from './support/fixtures.ts';
import { importFiles } from './support/import.ts';
import { chart, countPixels, figure, trackMap } from './support/session-detail.ts';

const { speedMs: SPEED_COLORS, pumpHz: CADENCE_COLORS } = RAMPS.light;
const ACCENT = '#D42A0C';
const expectTrack = (page, colors = SPEED_COLORS) =>
  expect.poll(() => countPixels(trackMap(page), colors)).toBeGreaterThan(100);

test('acceptance 4: switching to pump frequency recolours the track and shows its legend', async ({
  page,
  openApp,
  rider,
}) => {
  const { id } = await rider.addSession(ride({ durationS: 600 }).bytes);
  await openApp(`sessions/${id}`);
  await expectTrack(page);
  await expect(page.getByRole('img', { name: /^Speed: from [\d.]+ km\/h to [\d.]+ km\/h$/ })).toBeVisible();
  await expectAccessible(page);

  const requests: string[] = [];
  page.on('request', (request) => request.url().includes(id) && requests.push(request.url()));
  await page.getByRole('radio', { name: 'Pump frequency' }).click();

  await expect(page.getByRole('img', { name: /^Pump frequency: from \d+ \/min to \d+ \/min$/ })).toBeVisible();
  await expectTrack(page, CADENCE_COLORS);
  expect(await countPixels(trackMap(page), SPEED_COLORS)).toBe(0);
  expect(requests).toEqual([]);

  await test.step('the wheel over the map scrolls the screen, until the map is enlarged', async () => {
    await trackMap(page).hover();
    await page.mouse.wheel(0, 600);
    await expect(trackMap(page)).not.toBeInViewport();

    await page.getByRole('button', { name: 'Enlarge the map' }).click();
    await expect.poll(async () => (await trackMap(page).boundingBox()).height).toBeGreaterThan(500);
    await expectTrack(page, CADENCE_COLORS);
  });

  await test.step('Skia takes over the chart', async () => {
    await expect(chart(page).locator('canvas')).toBeVisible();
    await page.getByRole('button', { name: /^Run 1,/ }).click();
    await expect(chart(page).locator('svg')).toBeHidden();
    await expect.poll(() => countPixels(chart(page), [ACCENT])).toBeGreaterThan(20);
  });
});

test('the track does not wait for a slow map style, and stays on top when it comes', async ({
  page,
  server,
  openApp,
  rider,
}) => {
  const LAND = '#A0E0A0';
  const slow = Promise.withResolvers<void>();
  const style = {
    version: 8,
    sources: { shore: { type: 'geojson', data: { type: 'MultiPoint', coordinates: [] }, attribution: '© Test shore' } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': LAND } },
      { id: 'track', type: 'circle', source: 'shore' },
    ],
  };
  const mapStyleUrl = `${server.url}/style.json`;
  await page.route('**/config', (route) =>
    route.fulfill({ json: { ...DEFAULT_CONFIG, mapStyleUrl, mapStyleUrlDark: null } }),
  );
  await page.route(mapStyleUrl, (route) => slow.promise.then(() => route.fulfill({ json: style })));
  const { id } = await rider.addSession(ride({ durationS: 600 }).bytes);
  await openApp(`sessions/${id}`);

  await expectTrack(page);
  await expect(page.locator('.maplibregl-ctrl-scale')).toHaveText(/^\d+\sm$/);

  slow.resolve();
  await expect(page.getByText('© Test shore')).toBeVisible();
  await expect.poll(() => countPixels(trackMap(page), [LAND])).toBeGreaterThan(50_000);
  await expectTrack(page);
});

test('offline before any map was opened, a new session shows its spinner, raw distance and a labelled preview', async ({
  page,
  context,
  openApp,
}) => {
  const mapWorker = page.waitForEvent('worker', (worker) => worker.url().includes('maplibre'));
  await openApp();
  await mapWorker;
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await importFiles(page, { 'ride.pfs': ride({ durationS: 600 }).bytes });

  await expect(page.getByRole('progressbar', { name: 'Waiting for the analysis' })).toBeVisible();
  await expect(figure(page, 'Raw distance')).toContainText(/\d/);
  await expect(page.getByText(/^Preview/)).toBeVisible();
  await expectTrack(page);
  await expect(page.getByRole('button', { name: /^Exclude run/ })).toHaveCount(0);

  await page.getByRole('button', { name: /^Run 1,/ }).click();
  await expect(trackMap(page)).toBeInViewport({ ratio: 0.9 });
  await expect(chart(page)).toBeInViewport();
});

test('without WebGL the map is unavailable, and figures and chart still show', async ({
  playwright,
  launchOptions,
  openApp,
  rider,
}) => {
  const browser = await playwright.chromium.launch({ ...launchOptions, args: ['--disable-3d-apis'] });
  try {
    const page = await browser.newPage();
    const { id, stats } = await rider.addSession(ride({ durationS: 600 }).bytes);
    await openApp(`sessions/${id}`, { page });

    await expect(page.getByText('Map unavailable')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Pump frequency' })).toBeHidden();
    await expect(figure(page, 'Pumps')).toContainText(String(stats.pumpCount));
    expect(await countPixels(chart(page), [ACCENT])).toBeGreaterThan(20);
  } finally {
    await browser.close();
  }
});
