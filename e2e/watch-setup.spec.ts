import { getMe } from '@pumpfoil/core/api/user';
import { expect, expectAccessible, test } from './support/fixtures.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const preview = (page) => page.getByRole('region', { name: /^Preview/ });
const previewPage = (page, number) => preview(page).getByRole('group', { name: `Page ${number}` });

test('acceptance 5: a low limit above the high one shows an error and sends nothing', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText(/pair an Apple Watch/)).toBeVisible();
  await button(page, 'Watch Setup').click();
  await page.getByLabel('Low limit').fill('20');
  await page.getByLabel('High limit').fill('15');
  await button(page, 'Send to watch').click();
  await expect(page.getByRole('alert')).toHaveText('The low limit must be less than the high limit.');
  await expect(page.getByText(/^Nothing was sent. The low limit/)).toBeInViewport();
  await expectAccessible(page);

  await page.getByLabel('Low limit').fill(' 9,5');
  await button(page, 'Send to watch').click();
  await expect(page.getByText(/^Version 1 /)).toBeVisible();
  await expect(page.getByLabel('Low limit')).toHaveValue('9.5');
});

test('acceptance 6: three pages are set, swiped and sent under a new version', async ({ page, openApp }) => {
  await openApp('watch');
  await button(page, 'Remove page 1').click();
  await button(page, 'Send to watch').click();
  await expect(page.getByText(/^Version 1 /)).toBeVisible();
  await expect(preview(page).getByRole('group')).toHaveCount(2);

  await button(page, 'Add page').click();
  await expect(previewPage(page, 3)).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Add field').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Heart rate' }).click();
  await expect(previewPage(page, 3)).toHaveText(/SPEED.*HEART RATE/);
  await button(page, 'Speed').click();
  await page.getByRole('radio', { name: 'Heart rate' }).click();
  await expect(previewPage(page, 3)).toHaveText(/HEART RATE.*SPEED/);
  await button(page, 'Speed').click();
  await button(page, 'Remove field').click();
  await button(page, 'Send to watch').click();
  await expect(page.getByText(/^Version 2 /)).toBeVisible();

  await page.reload();
  await expect(page.getByText(/^Version 2 /)).toBeVisible();
  await expect(preview(page).getByRole('group')).toHaveCount(3);
  await preview(page).hover();
  await page.mouse.wheel(400, 0);
  await expect(page.getByRole('radio', { name: 'Page 3' })).toBeChecked();
  await expect(previewPage(page, 3)).toHaveText('HEART RATE bpm152');
});

test('colours and units show in the preview at once, and the units reach the account', async ({
  page,
  openApp,
  rider,
}) => {
  await openApp('watch');
  await expect(preview(page).getByText('14.6')).toHaveCSS('color', 'rgb(255, 225, 77)');
  await page.getByLabel('Blue up to').fill('15');
  await expect(preview(page).getByText('14.6')).toHaveCSS('color', 'rgb(92, 200, 255)');
  await page.getByRole('radio', { name: 'Knots' }).click();
  await expect(previewPage(page, 1)).toContainText('SPEED kn7.9');
  await expect(page.getByLabel('Blue up to (kn)')).toHaveValue('8.1');

  await page.context().setOffline(true);
  await button(page, 'Send to watch').click();
  await expect(page.getByText(/^Version 1 /)).toBeVisible();
  await expect(page.getByText(/^The app keeps its old units/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(async () => {
    await button(page, 'Send to watch').click();
    expect((await rider.call(getMe)).units).toBe('kn');
  }).toPass();
  await expect(page.getByText(/^The app keeps its old units/)).toBeHidden();
});
