import { createFoil, listFoils } from '@pumpfoil/core/api/foils';
import { getSession } from '@pumpfoil/core/api/sessions';
import { getMe } from '@pumpfoil/core/api/user';
import { expect, expectAccessible, ride, test } from './support/fixtures.ts';
import { figure } from './support/session-detail.ts';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page, name) => page.getByRole('textbox', { name });
const FOIL = { name: 'Lake wing', wingAreaCm2: 1940, spanMm: 1350, mastCm: 80 };

test('acceptance 7: a foil of 100 cm² is rejected, and one of 1200 cm² gives its session a power', async ({
  page,
  server,
  rider,
  openApp,
}) => {
  const { id } = await rider.addSession(ride().bytes);
  await openApp(`sessions/${id}`);
  await expect(figure(page, 'Theoretical power')).toContainText('—');
  await button(page, 'Add your foil').click();

  await field(page, 'Name').fill('Garage wing');
  await field(page, 'Front wing area').fill('100');
  await field(page, 'Span').fill('1100');
  await field(page, 'Mast length').fill('80');
  await field(page, 'Rider weight').fill('72,5');
  await button(page, 'Save').click();
  await expect(field(page, 'Front wing area')).toHaveAccessibleDescription(/300/);
  expect((await rider.call(listFoils)).items).toEqual([]);
  await expectAccessible(page);

  // A save that fails halfway is tried again, and adds no second foil.
  await field(page, 'Front wing area').fill('1200');
  await page.route(`${server.url}/sessions/${id}`, (route) => route.fulfill({ status: 500 }));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'The server has a problem' })).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Save').click();
  await expect(figure(page, 'Theoretical power')).toContainText(/\d+ W/);
  const { analysis, foilId } = await rider.call(getSession, { params: { id } });
  await expect(figure(page, 'Theoretical power')).toContainText(`${Math.round(analysis.powerW)} W`);
  expect((await rider.call(listFoils)).items).toMatchObject([{ id: foilId, wingAreaCm2: 1200 }]);
  expect((await rider.call(getMe)).riderWeightKg).toBe(72.5);
});

test('a wing beyond the limits is picked from the catalogue, shared, changed and deleted', async ({
  page,
  context,
  rider,
  openApp,
}) => {
  await openApp();
  await button(page, 'Foils').click();
  await page.getByRole('searchbox', { name: 'Search wings' }).fill('leviatan 1550');
  await expect(button(page, /^AXIS/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, /LEVIATHAN 1550/).click();
  await expect(field(page, 'Span')).toHaveValue('1550');
  await field(page, 'Mast length').fill('85');
  await field(page, 'Rider weight').fill('80');
  await page.getByRole('switch', { name: 'Share in the catalogue' }).click();

  await context.setOffline(true);
  await expect(button(page, 'Save')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Save').click();
  await button(page, 'Accept the rules').click();
  await button(page, /Most efficient at/).click();
  await expect(figure(page, 'Most efficient speed')).toContainText('12.2 km/h');
  await expect(page.getByRole('img', { name: 'Power over speed' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await field(page, 'Span').fill('1560');
  await button(page, 'Save').click();
  await expect(field(page, 'Span')).toHaveAccessibleDescription(/1,500/);
  await field(page, 'Span').fill('1550');
  await field(page, 'Name').fill('Big wing');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Big wing' })).toBeVisible();
  expect((await rider.call(listFoils)).items).toMatchObject([{ name: 'Big wing', spanMm: 1550, shared: true }]);

  await button(page, 'Delete foil').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Add the foil that you ride')).toBeVisible();
  expect((await rider.call(listFoils)).items).toEqual([]);
});

test('a session asks for what its power lacks, and takes another foil', async ({ page, rider, openApp }) => {
  const { id } = await rider.addSession(ride().bytes);
  await rider.call(createFoil, { body: FOIL });
  const power = figure(page, 'Theoretical power');
  await openApp(`sessions/${id}`);
  await button(page, 'Choose a foil').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /Lake wing/ }).click();
  await button(page, 'Set your weight').click();
  await field(page, 'Rider weight').fill('75');
  await page.keyboard.press('Enter');
  await expect(power).toContainText(/\d+ W/);
  const onLakeWing = await power.textContent();

  await button(page, /^Foil Lake wing/).click();
  await button(page, 'Add a foil').click();
  await field(page, 'Name').fill('sirus 5xl');
  await button(page, /Gong SIRUS 5XL/).click();
  await expect(field(page, 'Mast length')).toHaveValue('80');
  await button(page, 'Save').click();
  await expect(button(page, /^Foil Gong SIRUS 5XL/)).toBeVisible();
  await expect(power).not.toHaveText(onLakeWing);
});
