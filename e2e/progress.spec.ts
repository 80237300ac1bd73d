import { pump } from '@pumpfoil/core/analysis/testing/scripted-ride';
import { createFoil } from '@pumpfoil/core/api/foils';
import { patchSession } from '@pumpfoil/core/api/sessions';
import { createSpot } from '@pumpfoil/core/api/spots';
import { expect, expectAccessible, test } from './support/fixtures.ts';
import { sessionOf } from './support/scripted.ts';
import { countPixels, figure } from './support/session-detail.ts';

const button = (page, name) => page.getByRole('button', { name });
const radio = (page, name) => page.getByRole('radio', { name });
const [ACCENT, INK] = ['#D42A0C', '#0D1319'];

/** Three sessions of one March, long ago. In Zurich, the last one began in April. */
async function addSpring(rider) {
  const addFoil = (name) => rider.call(createFoil, { body: { name, wingAreaCm2: 1900, spanMm: 1300, mastCm: 80 } });
  const [big, small] = [await addFoil('Big wing'), await addFoil('Small wing')];
  const spot = await rider.call(createSpot, { body: { name: 'Far dock', lat: 10, lon: 10 } });
  const add = async (bytes, body) => {
    const { id } = await rider.addSession(bytes);
    return rider.call(patchSession, { params: { id }, body });
  };
  return [
    await add(sessionOf('2020-03-02T09:00Z', pump(30, { hz: 1 }), pump(20, { hz: 1 })), { foilId: big.id }),
    await add(sessionOf('2020-03-18T09:00Z', pump(100, { hz: 1 })), { foilId: big.id, spotId: spot.id }),
    await add(sessionOf('2020-03-31T22:30Z', pump(40, { kmh: 18, hz: 2 })), { foilId: small.id }),
  ];
}

test.use({ timezoneId: 'Europe/Zurich' });

test('progress by week, month and year, for each figure, and by foil and spot', async ({ page, openApp, rider }) => {
  await openApp();
  await button(page, /^Progress$/).click();
  await expect(page.getByText('Nothing to chart yet')).toBeVisible();
  await addSpring(rider);
  await page.reload();

  const bars = (metric) => page.getByRole('radiogroup', { name: metric }).getByRole('radio');
  const hero = (metric) => figure(page, metric);
  const showSpring = async (period) => {
    if (period) await radio(page, period).click();
    await expect(page.getByText('No sessions', { exact: true })).toBeVisible();
    await button(page, 'Earlier').click();
  };
  await showSpring();
  await expect(hero('Foiling time')).toContainText(/4\d\ss/);
  await expect(bars('Foiling time')).toHaveCount(12);
  await expect(button(page, 'Earlier')).toBeDisabled();
  await bars('Foiling time').nth(10).click();
  await expect(hero('Foiling time')).toContainText(/time0\ss/);
  await expectAccessible(page);

  await showSpring('Months');
  await expect(page.getByRole('heading', { name: 'April 2020' })).toBeVisible();
  await radio(page, /^March 2020: 2:3\d min/).click();
  await expect(page.getByText('2 sessions')).toBeVisible();
  for (const [metric, shown] of [
    ['Longest run', /(39|40)\d\sm/],
    ['Start success', /100\s%/],
    ['Distance per pump', /4\.\d\sm/],
  ]) {
    await radio(page, metric).click();
    await expect(hero(metric)).toContainText(shown);
  }

  await showSpring('Years');
  await expect(page.getByText('3 sessions')).toBeVisible();
  await button(page, /^Foil All foils/).click();
  await radio(page, 'Big wing').click();
  await showSpring();
  await expect(page.getByText('2 sessions')).toBeVisible();
  await button(page, /^Spot All spots/).click();
  await radio(page, 'Far dock').click();
  await showSpring();
  await expect(page.getByText('1 session', { exact: true })).toBeVisible();
  await button(page, 'Later').click();
  await expect(page.getByText('No sessions', { exact: true })).toBeVisible();
});

test('foils are ranked by the speed and the metres per pump of their rider', async ({ page, openApp, rider }) => {
  await addSpring(rider);
  await openApp('progress');
  await button(page, 'Compare foils').click();

  const ranking = (name) => page.getByRole('list', { name }).getByRole('listitem');
  await expect(ranking('Average speed')).toHaveText([
    /^Small wing1 session.*1[78]\.\d\skm/,
    /^Big wing2 sessions.*14\.\d\skm/,
  ]);
  await expect(ranking('Distance per pump')).toHaveText([/^Big wing.*4\.\d\sm/, /^Small wing.*2\.5\sm/]);
  await expectAccessible(page);
});

test('any two runs show on one chart, reached from Progress or from a run', async ({ page, openApp, rider }) => {
  const [first] = await addSpring(rider);
  const pair = (name) => page.getByRole('group', { name });
  const chart = page.getByRole('img', { name: 'Speed and pump frequency' });
  await openApp('progress');
  await button(page, 'Compare runs').click();

  await expect(pair(/^Duration, A 4\d s, B 1:4\d min/)).toBeVisible();
  await expect.poll(() => countPixels(chart, [ACCENT])).toBeGreaterThan(100);
  await expect.poll(() => countPixels(chart, [INK])).toBeGreaterThan(300);
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: 0.2 * width, y: 50 } });
  await expect(pair(/^Speed, A 18.0 km.h, B 14.4 km/)).toBeVisible();
  await chart.click({ position: { x: 0.8 * width, y: 50 } });
  await expect(pair(/^Speed, A no data, B 14.4 km/)).toBeVisible();
  await expectAccessible(page);

  await page.goto(`sessions/${first.id}`);
  await button(page, /^Run 2,/).click();
  await button(page, 'Compare with another run').click();
  await expect(pair(/^Duration, A 2\d s, B 1:4\d min/)).toBeVisible();
  await button(page, /^B .*Run 1/).click();
  await button(page, /2 runs/).click();
  await expectAccessible(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Run 1/ })
    .click();
  await expect(pair(/^Duration, A 2\d s, B 3\d s/)).toBeVisible();
  await page.reload();
  await expect(pair(/^Duration, A 2\d s, B 3\d s/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(chart).toBeHidden();
});
