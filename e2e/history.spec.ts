import { expect, expectAccessible, ride, test } from './support/fixtures.ts';

const rideOn = (day: number) =>
  ride({ seed: day, durationS: 60, startedAt: new Date(Date.UTC(2024, 4, day, 9)).toISOString() });

test('Home leads to the latest session, and Back works after a reload and a deep link', async ({
  page,
  server,
  rider,
  openApp,
}) => {
  const { id, stats } = await rider.addSession(ride().bytes);
  await openApp();
  await expect(page.getByRole('group', { name: 'Pumps' })).toContainText(String(stats?.pumpCount));
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Latest session' }).click();
  await expect(page).toHaveURL(`${server.url}/app/sessions/${id}`);
  await page.goBack();
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page).toHaveTitle('History · Pumpfoil');

  await page.reload();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(`${server.url}/app/`);

  await page.goto('no/such/page');
  await expect(page.getByText('Latest session')).toBeVisible();
});

test('History pages through the months, keeps its place, and refreshes', async ({ page, rider, openApp }) => {
  await Promise.all(Array.from({ length: 35 }, (_, index) => rider.addSession(rideOn(index + 1).bytes)));
  await openApp('history');
  await expect(page.getByRole('heading', { name: 'June 2024' })).toBeVisible();
  await expect(page.getByRole('button', { name: /\b4 Jun\b.*Analyzed/ })).toBeInViewport();
  await expectAccessible(page);

  const oldest = page.getByRole('button', { name: /\b1 May\b/ });
  const scrollTo = (row, deltaY: number) =>
    expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, deltaY);
      await expect(row).toBeInViewport({ timeout: 500 });
    }).toPass();
  await scrollTo(oldest, 2000);
  await oldest.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(oldest).toBeInViewport();

  await rider.addSession(rideOn(70).bytes);
  await page.getByRole('button', { name: 'Refresh' }).click();
  await scrollTo(page.getByRole('heading', { name: 'July 2024' }), -5000);
});

test.describe('on a small German phone in the dark', () => {
  test.use({ locale: 'de-DE', colorScheme: 'dark', viewport: { width: 320, height: 640 } });

  test('the app speaks German, and notices the server going and coming', async ({ page, server, rider, openApp }) => {
    await rider.addSession(rideOn(1).bytes);
    await openApp('history');
    await expect(page.getByRole('heading', { name: 'Mai 2024' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');

    const banner = page.getByRole('status').filter({ hasText: 'Du bist offline' });
    await server.restart(async () => {
      await page.getByRole('button', { name: 'Aktualisieren' }).click();
      await expect(banner).toBeVisible();
      await expect(page.getByRole('heading', { name: 'Mai 2024' })).toBeVisible();
      await expectAccessible(page);
    });
    await expect(banner).toBeHidden();
  });
});
