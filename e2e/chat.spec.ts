import { randomUUID } from 'node:crypto';
import { deleteMe } from '@pumpfoil/core/api/account';
import { deleteMessage, listMessages } from '@pumpfoil/core/api/chat';
import { acceptRules, banRider } from '@pumpfoil/core/api/moderation';
import { createSpot } from '@pumpfoil/core/api/spots';
import { patchMe } from '@pumpfoil/core/api/user';
import { say } from '../apps/server/test/chat.ts';
import { expect, expectAccessible, ride, test } from './support/fixtures.ts';
import { trackMap } from './support/session-detail.ts';

const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
const input = (page) => page.getByRole('textbox', { name: 'Message' });
const log = (page) => page.getByRole('log', { name: 'Messages' });
const message = (page, text) => log(page).getByText(text, { exact: true });
const addSpot = (rider, position = { lat: -60, lon: -120 }) =>
  rider.call(createSpot, { body: { name: `Dock ${randomUUID().replace(/\D/g, '').slice(0, 8)}`, ...position } });

async function send(page, text) {
  await input(page).fill(text);
  await button(page, 'Send').click();
}

/** The list recycles its rows, so the order on screen is not the document's. */
async function expectInOrder(page, texts) {
  const tops = [];
  for (const text of texts) {
    await expect(message(page, text)).toBeInViewport();
    tops.push((await message(page, text).boundingBox()).y);
  }
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
}

test('acceptance 10: offline, the input is disabled under a banner', async ({ page, context, rider, openApp }) => {
  const { id } = await addSpot(rider);
  await openApp(`spots/${id}`);
  await expect(button(page, 'Open chat')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Open chat').click();
  await expect(page.getByText('You are offline. You can chat again')).toBeVisible();
  await expect(input(page)).toBeDisabled();
  await expect(button(page, 'Send')).toBeDisabled();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await input(page).fill('Half a thought');
  await context.setOffline(true);
  await expect(input(page)).toBeDisabled();
  await say(rider, id, 'From another phone');
  await context.setOffline(false);
  await expect(message(page, 'From another phone')).toBeVisible();
  await expect(input(page)).toHaveValue('Half a thought');
});

test('two riders share, view and chat through a server restart', async ({ page, browser, rider, server, openApp }) => {
  const origin = { lat: 61.2, lon: 25.5 };
  const other = await server.signIn();
  await rider.call(patchMe, { body: { displayName: 'Rider A' } });
  await other.call(patchMe, { body: { displayName: 'Rider B' } });
  const spot = await addSpot(rider, origin);
  const session = await rider.addSession(ride({ origin }).bytes);

  await openApp(`sessions/${session.id}`);
  await page.getByRole('switch', { name: /^Share/ }).click();
  await button(page, 'Accept the rules').click();
  await expect(page.getByRole('switch', { name: /^Share/ })).toBeChecked();
  await page.goto(`spots/${spot.id}/chat`);
  await send(page, 'Glassy <b>today</b>');
  await expect(input(page)).toHaveValue('');

  const otherPage = await browser.newPage();
  await openApp(`spots/${spot.id}`, { page: otherPage, rider: other });
  await button(otherPage, /Rider A/)
    .last()
    .click();
  await expect(trackMap(otherPage)).toBeVisible();
  await otherPage.goBack();
  await button(otherPage, 'Open chat').click();
  await expect(button(log(otherPage), /^Rider A.*Glassy <b>today<\/b>$/)).toBeVisible();
  await send(otherPage, 'On my way');
  await button(otherPage, 'Accept the rules').click();
  await expect(message(page, 'On my way')).toBeVisible();
  const regretted = await say(rider, spot.id, 'Wrong dock');
  await expect(message(otherPage, 'Wrong dock')).toBeVisible();

  await server.restart(async () => {
    await expect(otherPage.getByText('Reconnecting…')).toBeVisible();
    await input(otherPage).fill('Typed meanwhile');
    await input(otherPage).press('Enter');
    await expect(button(otherPage, 'Send')).toBeDisabled();
  });
  await rider.call(deleteMessage, { params: { id: spot.id, messageId: regretted.id } });
  await say(rider, spot.id, 'Still there?');
  await expect(button(otherPage, 'Send')).toBeEnabled();
  await expect(input(otherPage)).toHaveValue('Typed meanwhile');
  await input(otherPage).press('Enter');

  for (const each of [page, otherPage]) {
    await expect(message(each, 'Typed meanwhile')).toBeVisible();
    await expect(each.getByText('Reconnecting…')).toBeHidden();
    await expect(button(log(each), /./)).toHaveCount(4);
    await expectInOrder(each, ['Glassy <b>today</b>', 'On my way', 'Still there?', 'Typed meanwhile']);
  }
  await expectAccessible(page);
  await otherPage.close();
});

test('a long chat opens at its end, pages back and keeps its place', async ({ page, rider, server, openApp }) => {
  const { id } = await addSpot(rider);
  const writers = [rider, await server.signIn(), await server.signIn()];
  for (let n = 1; n <= 75; n++) await say(writers[n % 3], id, `Wave ${n}`);
  await openApp(`spots/${id}/chat`);
  await expect(message(page, 'Wave 75')).toBeInViewport();
  await say(writers[1], id, 'Followed');
  await expect(message(page, 'Followed')).toBeInViewport();

  const scrollBackTo = (text) =>
    expect(async () => {
      await page.mouse.wheel(0, -1500);
      await expect(message(page, text)).toBeInViewport({ timeout: 300 });
    }).toPass();
  const olderPage = Promise.withResolvers();
  await page.route(/cursor=/, (route) => olderPage.promise.then(() => route.continue()));
  await log(page).hover();
  await scrollBackTo('Wave 26');
  olderPage.resolve();
  await expect(message(page, 'Wave 25')).toBeAttached();
  await expectInOrder(page, ['Wave 27', 'Wave 28']);
  await expect(message(page, 'Wave 22')).not.toBeInViewport();

  await scrollBackTo('Wave 1');
  await say(writers[1], id, 'Not followed');
  await expectInOrder(page, ['Wave 1', 'Wave 2', 'Wave 3']);
  await button(page, 'Newest messages').click();
  await expect(message(page, 'Not followed')).toBeInViewport();
});

test('a refused text stays; a message is deleted, a rider blocked, and a ban ends the chat', async ({
  page,
  rider,
  server,
  openApp,
}) => {
  const { id } = await addSpot(rider);
  const [rude, leaving] = [await server.signIn(), await server.signIn()];
  await rider.call(acceptRules);
  await say(leaving, id, 'Goodbye');
  await say(rude, id, 'Buy my boards');
  await openApp(`spots/${id}/chat`);

  await send(page, 'fuck this wind');
  await expect(page.getByRole('alert')).toContainText('community rules do not allow');
  await expect(input(page)).toHaveValue('fuck this wind');
  await input(page).fill('x'.repeat(1001));
  await expect(page.getByText(/^1,?001 of 1,?000 characters$/)).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await send(page, 'Oops');
  await message(page, 'Oops').click();
  await expectAccessible(page);
  await button(page, 'Delete for everyone').click();
  await expect(page.getByText('Oops')).toHaveCount(0);
  expect((await rude.call(listMessages, { params: { id } })).items).toHaveLength(2);

  await message(page, 'Buy my boards').click();
  await expect(button(page, /^Report/)).toBeVisible();
  await button(page, /^Block /).click();
  await button(page, 'Block').click();
  await expect(page.getByText('Buy my boards')).toHaveCount(0);
  await leaving.call(deleteMe);
  await expect(message(page, 'deleted user')).toBeVisible();
  await expect(page.getByText('Goodbye')).toHaveCount(0);

  await server.staff.call(banRider, { params: { id: rider.user.id } });
  await expect(page.getByText('Staff have closed the community')).toBeVisible();
});
