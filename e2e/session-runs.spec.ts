import { getSession } from '@pumpfoil/core/api/sessions';
import { expect, expectAccessible, ride, test } from './support/fixtures.ts';
import { chart, countPixels, figure, trackMap } from './support/session-detail.ts';

const runRows = (page) => page.getByRole('button', { name: /^Run \d+,/ });
const INK = '#0D1319';

test('tapping a run brings map and chart to it, and dragging on the chart follows the track', async ({
  page,
  openApp,
  rider,
}) => {
  const { id, analysis } = await rider.addSession(ride({ seed: 5, durationS: 2700 }).bytes);
  const { runs, startSuccesses, startAttempts } = analysis;
  const best = runs.toSorted((a, b) => b.distM - a.distM)[0];
  const number = runs.indexOf(best) + 1;
  await openApp(`sessions/${id}`);

  await expect(page.getByText(`Starts: ${startSuccesses} of ${startAttempts}`)).toBeVisible();
  await expect(figure(page, 'GPS coverage')).toContainText(`${Math.round(analysis.gpsCoverage * 100)}`);
  await page.getByRole('button', { name: `Show all ${runs.length}` }).click();
  await expect(runRows(page)).toHaveCount(runs.length);
  const inkWithoutDots = await countPixels(trackMap(page), [INK]);

  await page.getByRole('button', { name: new RegExp(`^Run ${number}, Longest run,`) }).click();
  await expect(page.getByRole('heading', { name: `Run ${number} of ${runs.length}` })).toBeVisible();
  await expect(trackMap(page)).toBeInViewport({ ratio: 0.9 });
  await expect(chart(page)).toBeInViewport({ ratio: 0.9 });
  await expect(figure(page, 'Pumps')).toContainText(String(best.pumpCount));
  await expect(page.getByText('Glide', { exact: true })).toBeVisible();
  await expect.poll(() => countPixels(trackMap(page), [INK])).toBeGreaterThan(inkWithoutDots + best.pumpCount);

  const { x, y, width, height } = await chart(page).boundingBox();
  const dragTo = (share: number) => page.mouse.move(x + share * width, y + height / 2, { steps: 5 });
  const marker = page.getByTestId('track-marker');
  const readout = page.getByTestId('chart-readout');
  await dragTo(0.05);
  await page.mouse.down();
  await dragTo(0.3);
  await expect(readout).toContainText(/1\d\.\d\skm\/h.*\d+\sbpm.*\d+\s\/min/);
  const before = await marker.boundingBox();
  await dragTo(1.01);
  await dragTo(1.04);
  await page.mouse.up();
  const seconds = Math.round(best.durationS);
  await expect(readout).toContainText(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`);
  await expect(marker).toBeInViewport();
  expect(await marker.boundingBox()).not.toEqual(before);
  await expectAccessible(page);
  // A finger that moves up or down on the chart still scrolls the screen.
  await expect(chart(page).locator('..')).toHaveCSS('touch-action', 'pan-y');

  const [step, neighbour] = number > 1 ? ['Previous run', number - 1] : ['Next run', 2];
  await page.getByRole('button', { name: step }).click();
  await expect(page.getByRole('heading', { name: `Run ${neighbour} of ${runs.length}` })).toBeVisible();
  await expect(marker).toBeHidden();
  await page.getByRole('button', { name: 'Show the whole session' }).click();
  await expect(figure(page, 'Foiling distance')).toBeVisible();
});

test('one tap excludes a run, the totals follow, and Undo brings it back', async ({
  page,
  context,
  openApp,
  rider,
}) => {
  const { id, analysis } = await rider.addSession(ride({ durationS: 600 }).bytes);
  const { runs, pumpCount } = analysis;
  await openApp(`sessions/${id}`);

  await page.getByRole('button', { name: 'Exclude run 1' }).click();
  await expect(page.getByText('Excluded by you')).toBeVisible();
  await expect(figure(page, 'Pumps')).toContainText(String(pumpCount - runs[0].pumpCount));

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(runRows(page)).toHaveCount(runs.length);
  await expect(figure(page, 'Pumps')).toContainText(String(pumpCount));
  expect((await rider.call(getSession, { params: { id } })).overrides).toEqual([]);

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Exclude run 1' }).click();
  await expect(page.getByRole('status').filter({ hasText: /offline|reach/i })).toBeVisible();
  await expect(runRows(page)).toHaveCount(runs.length);
});

test('a session without runs says why, and a rejected stretch counts with one tap', async ({
  page,
  openApp,
  rider,
}) => {
  const { id, analysis } = await rider.addSession(ride({ durationS: 300, accelRateHz: 0 }, { sport: 'cycling' }).bytes);
  await openApp(`sessions/${id}`);
  await expect(page.getByRole('heading', { name: 'No runs this time' })).toBeVisible();

  await page
    .getByRole('button', { name: /^Recorded as a land sport/ })
    .first()
    .click();
  await expect(page.getByText(/names a sport on land/)).toBeVisible();
  await page
    .getByRole('button', { name: /^Count the stretch/ })
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'Counted by you' })).toBeVisible();
  await expect(figure(page, 'Distance')).toContainText(String(Math.round(analysis.rejected[0].distM)));
  await page.reload();
  await expect(runRows(page)).toHaveCount(1);
  await expect(figure(page, 'Pumps')).toContainText('no data');
});
