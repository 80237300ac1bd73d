import { acceptRules } from '@pumpfoil/core/api/moderation';
import { getSession, patchSession } from '@pumpfoil/core/api/sessions';
import { createSpot, listSpots } from '@pumpfoil/core/api/spots';
import { patchMe } from '@pumpfoil/core/api/user';
import { distanceM, positionAt } from '@pumpfoil/core/geo';
import { placeOf } from '@pumpfoil/core/sharing/shared-ride';
import { expect, expectAccessible, ride, test } from './support/fixtures.ts';
import { figure, trackMap } from './support/session-detail.ts';

const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
/** Markers lie beside the map's canvas, which is what carries the map's name. */
const marker = (page, name) => button(page.locator('.maplibregl-marker'), name);
const addSpot = (rider, name, position) => rider.call(createSpot, { body: { name, ...position } });

test('acceptance 9: a spot needs a name, and then appears on the map', async ({ page, context, openApp }) => {
  await openApp();
  await button(page, 'Community').click();
  await button(page, 'Add spot').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription('Fill this in.');
  await expect(field(page, 'Latitude, longitude')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await page.getByRole('region', { name: 'Map for placing the pin' }).click();
  await expect(field(page, 'Latitude, longitude')).toHaveValue(/^-?\d+\.\d{5}, -?\d+\.\d{5}$/);
  await field(page, 'Name').fill('North <b>dock</b>');
  await context.setOffline(true);
  await expect(button(page, 'Save')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Save').click();
  await button(page, 'Accept the rules').click();
  await expect(marker(page, 'North <b>dock</b>')).toBeInViewport();
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(page.getByText('You are offline. Spots can be added')).toBeVisible();
  await expect(button(page, 'Add spot')).toBeDisabled();
});

test('spots are clustered, searched and sorted from the latest session, or from the device on a tap', async ({
  page,
  context,
  rider,
  openApp,
}) => {
  const origin = { lat: -16.8, lon: 179.99 };
  const eastBy = (eastM) => positionAt(origin, { eastM, northM: 0 });
  await rider.addSession(ride({ origin }).bytes);
  await addSpot(rider, 'Reef Île', eastBy(-6000));
  await addSpot(rider, 'Reef jetty', eastBy(15_000));
  await addSpot(rider, 'Reef ramp', eastBy(15_300));
  await openApp('community');

  await expect(page.getByRole('heading', { name: 'Nearest to your latest session' })).toBeVisible();
  await expect(marker(page, 'Reef Île')).toBeInViewport();
  await marker(page, '2 spots, zoom in').click();
  await expect(marker(page, 'Reef jetty')).toBeInViewport();
  await expect(marker(page, 'Reef ramp')).toBeInViewport();

  const rows = button(page, /^Reef .* k?m$/);
  await expect(rows).toHaveText([/Île/, /jetty/, /ramp/]);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: origin.lat, longitude: eastBy(16_000).lon });
  await button(page, 'Use my position').click();
  await expect(rows).toHaveText([/ramp/, /jetty/, /Île/]);
  await page.getByLabel('Search spots').fill('ile REEF');
  await expect(rows).toHaveText([/Île/]);
});

test('Add Spot without a pin starts where the rider last rode', async ({ page, rider, openApp }) => {
  await rider.addSession(ride({ origin: { lat: 20.5, lon: 40.5 } }).bytes);
  await openApp('add-spot');
  await expect(page.locator('.maplibregl-ctrl-scale')).toHaveText(/^\d+\sm$/);
  await page.getByRole('region', { name: 'Map for placing the pin' }).click();
  await expect(field(page, 'Latitude, longitude')).toHaveValue(/^20\.[45]\d+, 40\.[45]\d+$/);
});

test('a session adds a spot at its first run or takes its twin, and follows a rename and a deletion', async ({
  page,
  rider,
  server,
  openApp,
}) => {
  const session = await rider.addSession(ride({ origin: { lat: 60, lon: 10 } }).bytes);
  const place = placeOf(session);
  await rider.call(acceptRules);
  await addSpot(await server.signIn(), 'Old pier', positionAt(place, { eastM: 60, northM: 0 }));
  const spotRow = button(page, /^Spot /);
  async function addFromSession() {
    await spotRow.click();
    await button(page, 'Add a spot here').click();
    await field(page, 'Name').fill('My ladder');
    await button(page, 'Save').click();
  }

  await openApp(`sessions/${session.id}`);
  await addFromSession();
  await button(page.getByRole('dialog', { name: 'Is it this spot?' }), /^Old pier/).click();
  await expect(spotRow).toContainText('Old pier');
  await addFromSession();
  await button(page, 'Add mine anyway').click();
  await expect(spotRow).toContainText('My ladder');
  const { items } = await rider.call(listSpots, { query: { ...place, withinM: 500 } });
  expect(items.map(({ name }) => name)).toEqual(['My ladder', 'Old pier']);
  expect(distanceM(items[0], place)).toBeLessThan(1);

  await button(page, 'Leaderboard and chat').click();
  await button(page, 'Edit spot').click();
  await field(page, 'Name').fill('The ladder');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'The ladder' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(spotRow).toContainText('The ladder');

  await button(page, 'Leaderboard and chat').click();
  await button(page, 'Edit spot').click();
  await button(page, 'Delete spot').click();
  await button(page, 'Delete').click();
  await expect(spotRow).toContainText('No spot');
  await spotRow.click();
  await expect(page.getByRole('radio', { name: /ladder/ })).toHaveCount(0);
  await expect(page.getByRole('radio', { name: /^Old pier/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Old pier/ }).click();
  await expect(spotRow).toContainText('Old pier');
});

test('one rider previews and shares, another views, and unsharing takes it away', async ({
  page,
  browser,
  rider,
  server,
  openApp,
}) => {
  const origin = { lat: 35, lon: -120 };
  const spot = await addSpot(rider, 'Lagoon', origin);
  await rider.call(patchMe, { body: { displayName: 'Rider A' } });
  const { id } = await rider.addSession(ride({ origin, durationS: 300, heartRate: true }).bytes);
  await rider.call(patchSession, { params: { id }, body: { note: 'A private note' } });
  async function expectSharedView(viewer) {
    await expect(trackMap(viewer)).toBeVisible();
    await expect(figure(viewer, 'Foiling distance')).toBeVisible();
    expect(await viewer.getByRole('main').ariaSnapshot()).not.toMatch(
      /bpm|A private note|Total distance|Delete|Exclude/,
    );
  }

  await openApp(`sessions/${id}`);
  const shareSwitch = page.getByRole('switch', { name: 'Share with the community' });
  await expect(shareSwitch).not.toBeChecked();
  await button(page, 'Preview what others see').click();
  await expect(page.getByText('This is all that others see')).toBeVisible();
  await expectSharedView(page);
  await button(page, 'Back').click();
  await shareSwitch.click();
  await button(page, 'Accept the rules').click();
  await expect(shareSwitch).toBeChecked();

  const other = await (await browser.newContext()).newPage();
  await openApp(`spots/${spot.id}`, { page: other, rider: await server.signIn() });
  const standing = button(other.getByRole('group', { name: 'Leaderboard' }), /Rider A/);
  await expect(standing).toContainText(/\d m$/);
  await other.getByRole('radio', { name: 'Best 3 seconds' }).click();
  await expect(standing).toContainText('km/h');
  await expect(button(other, 'Edit spot')).toHaveCount(0);
  await expectAccessible(other);
  await button(other, /Rider A.*runs?$/).click();
  await expectSharedView(other);
  await expect(button(other, /^Report or block/)).toBeVisible();
  await expectAccessible(other);

  await shareSwitch.click();
  await expect(shareSwitch).not.toBeChecked();
  // The other rider returns to the app, where the session is still open.
  await expect(async () => {
    await other.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
    await expect(other.getByText('This session is not shared')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await button(other, 'Back').click();
  await expect(other.getByText('Nothing shared here yet')).toBeVisible();
  await other.goto(`${server.url}/app/shared/${id}`);
  await expect(other.getByText('This session is not shared')).toBeVisible();
  await other.context().close();
});

test('switched off, the community is hidden, from links too, and only unsharing remains', async ({
  page,
  rider,
  openApp,
}) => {
  const { id } = await rider.addSession(ride().bytes);
  await rider.call(patchSession, { params: { id }, body: { shared: true } });
  await page.route('**/config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, community_enabled: false } });
  });

  await openApp();
  await expect(button(page, 'History')).toBeVisible();
  await expect(button(page, 'Community')).toHaveCount(0);
  for (const path of ['community', 'add-spot', `spots/${id}`, `shared/${id}`]) {
    await page.goto(path);
    await expect(page.getByText('The community is switched off on this server.')).toBeVisible();
  }
  await page.goto(`sessions/${id}`);
  await page.getByRole('switch', { name: 'Share with the community' }).click();
  await expect(page.getByRole('heading', { name: 'Community' })).toHaveCount(0);
  expect((await rider.call(getSession, { params: { id } })).shared).toBe(false);
});
