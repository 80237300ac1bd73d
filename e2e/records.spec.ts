import { pump } from '@pumpfoil/core/analysis/testing/scripted-ride';
import { expect, expectAccessible, test } from './support/fixtures.ts';
import { sessionOf } from './support/scripted.ts';

const button = (page, name) => page.getByRole('button', { name });

test('acceptance 8: after the session with the maximum speed is deleted, Records shows the next best', async ({
  page,
  openApp,
  rider,
}) => {
  await rider.addSession(sessionOf('2026-06-01T09:00Z', pump(30, { kmh: 18 })));
  const fastest = await rider.addSession(sessionOf('2026-06-02T09:00Z', pump(20, { kmh: 21 })));
  await rider.addSession(sessionOf('2026-06-03T09:00Z', pump(60, { kmh: 15 })));
  await openApp();
  await button(page, /^Records$/).click();

  const record = button(page, /^Maximum speed/);
  await expect(record).toContainText(/21\.0\skm\/h/);
  await expect(button(page, /^Longest run(?! time).*Set in your latest session/)).toBeVisible();
  await expect(page.getByText('Needs your foil and weight')).toBeVisible();
  await expectAccessible(page);

  await record.click();
  await expect(page).toHaveURL(new RegExp(fastest.id));
  await expect(button(page, /^Holds 2 records/)).toContainText('Maximum speed, Best 3 seconds');
  await button(page, 'Delete session').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(record).toContainText(/18\.0\skm\/h/);
});

test("the demo's records give way to a real session, which says so on Home; they show offline too", async ({
  page,
  context,
  openApp,
  rider,
}) => {
  await openApp('records');
  await expect(page.getByText('No records yet')).toBeVisible();
  await button(page, 'Try a demo session').click();
  await button(page, /^Holds \d+ records/).click();
  await expect(page.getByText('These come from the demo session.').filter({ visible: true })).toBeVisible();

  await rider.addSession(sessionOf(Date.now(), pump(20, { kmh: 12 })));
  await openApp();
  await expect(button(page, /^Holds 8 records/)).toContainText('Longest run, Longest run time and 6 more');

  // A launch that cannot fetch the records has only the copy of the last one.
  await context.route(
    ({ pathname }) => pathname === '/records',
    (route) => route.abort(),
  );
  await page.reload();
  await expect(button(page, /^Holds 8 records/)).toBeVisible();
  await context.setOffline(true);
  await button(page, /^Holds 8 records/).click();
  await expect(button(page, /^Maximum speed/)).toContainText(/12\.0\skm\/h/);
  await expect(page.getByText('You are offline.', { exact: true }).filter({ visible: true })).toBeVisible();
});
