import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { awardBadge, listFeedback } from '@pumpfoil/core/api/feedback';
import { listSessions } from '@pumpfoil/core/api/sessions';
import { getMe } from '@pumpfoil/core/api/user';
import { expect, expectAccessible, ride, test } from './support/fixtures.ts';
import { importFiles } from './support/import.ts';
import type { Rider, Server } from './support/serve.ts';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const button = (page: Page | ReturnType<Page['getByRole']>, name: string) => page.getByRole('button', { name });

async function feedbackOf(server: Server, rider: Rider) {
  const { items } = await server.staff.call(listFeedback);
  return items.filter(({ userId }) => userId === rider.user.id).map(({ text }) => text);
}

test('acceptance 12: feedback of 5 characters is rejected, and of 20 is sent', async ({
  page,
  server,
  rider,
  openApp,
}) => {
  await openApp();
  await button(page, 'Profile').click();
  await expect(page.getByRole('img', { name: 'No badge yet' })).toBeVisible();
  const feedback = field(page, 'Your feedback');
  await feedback.fill('Hello');
  await button(page, 'Send feedback').click();
  await expect(page.getByRole('alert')).toContainText('10 characters');
  await expectAccessible(page);

  await feedback.fill('Twenty characters ok');
  await button(page, 'Send feedback').click();
  await expect(page.getByRole('status')).toContainText('Thank you');
  await expect(feedback).toHaveValue('');
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await feedbackOf(server, rider)).toEqual(['Twenty characters ok']);

  await server.staff.call(awardBadge, { body: { rider: rider.handle, level: 2 } });
  await page.reload();
  await expect(page.getByRole('img', { name: 'Supporter, level 2' })).toBeVisible();
  await expect(feedback).toHaveValue('');
});

test('name, weight and units are saved as people type them', async ({ page, rider, openApp }) => {
  await openApp('profile');
  await field(page, 'Display name').fill('  Rider A ');
  await field(page, 'Weight').fill('7');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('30');

  await page.getByRole('radio', { name: 'Knots' }).click();
  await field(page, 'Weight').fill('72,5');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Rider A' })).toBeVisible();
  await expect(field(page, 'Weight')).toHaveValue('72.5');
  await expect(button(page, 'Save changes')).toBeHidden();
  await expect
    .poll(() => rider.call(getMe))
    .toMatchObject({ displayName: 'Rider A', riderWeightKg: 72.5, units: 'kn' });

  await field(page, 'Weight').clear();
  await button(page, 'Save changes').click();
  await expect.poll(() => rider.call(getMe)).toMatchObject({ riderWeightKg: null });
});

test('edits are refused with a reason while offline, and outlast a 401', async ({ page, server, rider, openApp }) => {
  const asked = page.waitForRequest('**/me');
  await openApp('profile');
  const { authorization } = (await asked).headers();
  await field(page, 'Display name').fill('Rider A');
  await field(page, 'Your feedback').fill('Typed on the dock');
  await page.context().setOffline(true);
  await button(page, 'Save changes').click();
  await page.getByRole('radio', { name: 'Knots' }).click();
  await button(page, 'Send feedback').click();
  await expect(page.getByText('You are offline. Try again once you are connected.')).toHaveCount(3);
  await expect(page.getByRole('radio', { name: 'km/h' })).toBeChecked();
  await expect(field(page, 'Your feedback')).toHaveValue('Typed on the dock');
  await expectAccessible(page);

  await fetch(`${server.url}/auth/sign-out`, { method: 'POST', headers: { authorization } });
  // Coming back online checks the profile, which is the request that meets the 401.
  await page.context().setOffline(false);
  await expect(field(page, 'Sign-in link')).toBeVisible();

  await openApp('profile');
  await button(page, 'Save changes').click();
  await button(page, 'Send feedback').click();
  await expect.poll(() => feedbackOf(server, rider)).toEqual(['Typed on the dock']);
  await expect.poll(() => rider.call(getMe)).toMatchObject({ displayName: 'Rider A' });
});

test('signing out warns of a pending upload, which is sent after the next sign-in', async ({
  page,
  rider,
  openApp,
}) => {
  const { id, bytes } = ride();
  await openApp();
  await page.context().setOffline(true);
  await importFiles(page, { 'ride.pfs': bytes });
  await button(page, 'Back').click();
  await button(page, 'Profile').click();
  await expect(button(page, 'Export everything')).toContainText('without the session that is not uploaded yet');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 session is not uploaded yet');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Sign-in link')).toBeVisible();

  await page.context().setOffline(false);
  await openApp();
  await expect.poll(() => rider.call(listSessions)).toMatchObject({ items: [{ id }] });
});

test('the export downloads, and deleting asks first and leaves nothing on the device', async ({
  page,
  rider,
  openApp,
}) => {
  const { id } = await rider.addSession(ride().bytes);
  await openApp();
  await expect(page.getByText('Latest session')).toBeVisible();
  await button(page, 'Profile').click();
  await field(page, 'Your feedback').fill('Never sent');

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export everything').click()]);
  const exported = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(exported).toMatchObject({ user: { id: rider.user.id }, sessions: [{ id }] });
  expect(exported.sessions[0].recording.accel[0].samples[0]).toHaveLength(3);

  await button(page, 'Delete account').click();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await rider.call(getMe);

  const onDevice = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect(await onDevice()).toContain('Never sent');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('status')).toHaveText('Your account has been deleted.');
  await expect(field(page, 'Sign-in link')).toBeVisible();
  await expect(rider.call(getMe)).rejects.toMatchObject({ status: 401 });
  await expect.poll(onDevice).not.toMatch(new RegExp(`${rider.user.id}|${id}|Never sent`));
});

test("the privacy page opens before sign-in, and names the server's map provider", async ({ page }) => {
  await page.route('**/config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...config, mapStyleUrl: 'http://127.0.0.1:9/style', contactEmail: 'staff@example.org' },
    });
  });
  await page.goto('');
  await button(page, 'More on privacy').click();
  await expect(page.getByText('Maps are loaded from 127.0.0.1:9.')).toBeVisible();
  await expect(page.getByText('Write to staff@example.org.')).toBeVisible();
  await expectAccessible(page);
});

test('the bundled defaults hold while /config fails', async ({ page, openApp }) => {
  await page.route('**/config', (route) => route.fulfill({ status: 500 }));
  // The default map is the one thing that lies beyond loopback. No screen here shows a map, and none may load it.
  await page.route(
    ({ hostname }) => hostname !== '127.0.0.1',
    (route) => route.abort(),
  );
  await openApp();
  await expect(button(page, 'Community')).toBeVisible();
  await button(page, 'Profile').click();
  await field(page, 'Weight').fill('151');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('150');
  await button(page, 'Privacy').click();
  await expect(page.getByText('Maps are loaded from tiles.openfreemap.org.')).toBeVisible();
  await expectAccessible(page);
});
