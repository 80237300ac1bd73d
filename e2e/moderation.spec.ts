import { listMessages } from '@pumpfoil/core/api/chat';
import { getConfig } from '@pumpfoil/core/api/config';
import { banRider, getRules, listReports } from '@pumpfoil/core/api/moderation';
import { getSession } from '@pumpfoil/core/api/sessions';
import { patchMe } from '@pumpfoil/core/api/user';
import { addSpot, postEverything } from '../apps/server/test/poster.ts';
import { expect, expectAccessible, ride, test } from './support/fixtures.ts';

const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });

test('the rules are asked for once, before the first share or post, and abuse is refused', async ({
  page,
  rider,
  openApp,
}) => {
  const spot = await addSpot(rider);
  const { id } = await rider.addSession(ride().bytes);
  const rules = page.getByRole('dialog', { name: 'Community rules' });
  const input = page.getByRole('textbox', { name: 'Message' });

  await openApp(`sessions/${id}`);
  await page.getByRole('switch', { name: 'Share with the community' }).click();
  await expect(rules).toContainText('are not tolerated');
  await expectAccessible(page);
  await button(rules, 'Cancel').click();
  await expect(rules).toBeHidden();

  await page.goto(`spots/${spot.id}/chat`);
  await input.fill('Anyone at Bitche today?');
  await button(page, 'Send').click();
  await expect(rules).toBeVisible();
  expect((await rider.call(getSession, { params: { id } })).shared).toBe(false);
  expect((await rider.call(listMessages, { params: { id: spot.id } })).items).toEqual([]);
  await button(rules, 'Accept the rules').click();
  await expect(button(page, /Anyone at Bitche today/)).toBeVisible();
  expect((await rider.call(getRules)).acceptedAt).not.toBeNull();

  await page.reload();
  await input.fill('Fuck you');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('a word that the community rules do not allow');
  await expect(input).toHaveValue('Fuck you');
});

test('a rider reports a message, a spot and a session, and blocks and unblocks their author', async ({
  page,
  server,
  openApp,
}) => {
  const author = await server.signIn();
  await author.call(patchMe, { body: { displayName: 'Rider B' } });
  const spot = await addSpot(author);
  const { word, session } = await postEverything(author, spot);
  const sheet = page.getByRole('dialog');
  const message = button(page, new RegExp(word));

  async function report(reason) {
    await expect(button(sheet, 'Send report')).toBeDisabled();
    await sheet.getByRole('radio', { name: reason }).click();
    await expectAccessible(page);
    await button(sheet, 'Send report').click();
    await expect(sheet).toBeHidden();
    await expect(page.getByText('Reported. Thank you.')).toBeVisible();
  }

  await openApp(`shared/${session.id}`);
  await button(page, 'Report or block').click();
  await button(sheet, 'Report this session').click();
  await report('False or dangerous');
  await page.goto(`spots/${spot.id}`);
  await button(page, 'Report this spot').click();
  await report('Gives away something private');
  await button(page, 'Open chat').click();
  await message.click();
  await button(sheet, 'Report this message').click();
  await report('Spam or advertising');
  const { items } = await server.staff.call(listReports);
  expect(
    items.filter(({ authorId }) => authorId === author.user.id).map(({ content, reason }) => [content.kind, reason]),
  ).toEqual([
    ['message', 'spam'],
    ['spot', 'privacy'],
    ['session', 'false'],
  ]);

  await message.click();
  await button(sheet, 'Block Rider B').click();
  await button(sheet, 'Block').click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing shared here yet')).toBeVisible();

  await page.goto('profile');
  await button(page, 'Blocked riders').click();
  await expect(page.getByText('Rider B')).toBeVisible();
  await expectAccessible(page);
  await page.goto('community');
  await button(page, 'Rules and blocked riders').click();
  await button(sheet, 'Blocked riders').click();
  await button(page, 'Unblock').click();
  await expect(page.getByText('You have blocked nobody')).toBeVisible();
  await page.goto(`spots/${spot.id}/chat`);
  await expect(message).toBeVisible();
});

test('the rules name whom to write to, and so does a ban, which leaves the sessions', async ({
  page,
  server,
  rider,
  openApp,
}) => {
  const config = { ...(await rider.call(getConfig)), contactEmail: 'staff@example.org' };
  await page.route('**/config', (route) => route.fulfill({ json: config }));
  const contact = button(page, /staff@example\.org/);
  const { id } = await rider.addSession(ride().bytes);
  await openApp('profile');
  await button(page, 'Community rules').click();
  await expect(contact).toBeVisible();
  await expectAccessible(page);

  await server.staff.call(banRider, { params: { id: rider.user.id } });
  await page.goto('community');
  await expect(page.getByText('The community is closed to you')).toBeVisible();
  await expect(contact).toBeVisible();
  await expectAccessible(page);
  await page.goto(`sessions/${id}`);
  await expect(page.getByRole('group', { name: 'Longest run' }).first()).toBeVisible();
});
