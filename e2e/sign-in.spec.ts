import { expect, expectAccessible, ride, test } from './support/fixtures.ts';

const HINT = 'Record your first session on the watch.';

test('acceptance 1: a first sign-in creates the account, and Home shows the hint', async ({ page, server }) => {
  await page.goto('');
  await expect(page.getByText('pumpfoil link NAME')).toBeVisible();
  await expectAccessible(page);

  const { url } = await server.link();
  await page.goto(url);
  await expect(page.getByText(HINT)).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/app/`);
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByText(HINT)).toBeVisible();

  await test.step('opening the used link again leaves the rider signed in', async () => {
    await page.goto(url);
    await expect(page.getByText('has been used or has expired')).toBeVisible();
    await expect(page.getByText(HINT)).toBeVisible();
    expect(page.url()).not.toContain('link=');
  });
});

test('a pasted link signs in and leads to the page that was asked for', async ({ page, server }) => {
  const field = page.getByRole('textbox', { name: 'Sign-in link' });
  await page.goto('history#link=wrong');
  await expect(page.getByRole('alert')).toContainText('has been used or has expired');

  await field.fill(`  ${(await server.link()).url} `);
  await page.context().setOffline(true);
  await field.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Sign-in unavailable, try again');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});

test("another rider's link changes the account, and nothing of the first shows", async ({
  page,
  server,
  rider,
  openApp,
}) => {
  await rider.addSession(ride().bytes);
  await openApp();
  await expect(page.getByText('Latest session')).toBeVisible();

  await page.goto((await server.link()).url);
  await expect(page.getByText('You are now signed in as')).toBeVisible();
  await expect(page.getByText(HINT)).toBeVisible();
});

test('a token that the server has ended leads to Sign-in, and the next sign-in to Home', async ({
  page,
  server,
  openApp,
}) => {
  const asked = page.waitForRequest('**/me');
  await openApp('history');
  const { authorization } = (await asked).headers();
  await expect(page.getByText(HINT).last()).toBeVisible();
  await fetch(`${server.url}/auth/sign-out`, { method: 'POST', headers: { authorization } });

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Sign-in link' })).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/app/`);
  await openApp();
});
