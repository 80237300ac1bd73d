import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { sendFeedback } from '@pumpfoil/core/api/feedback';
import { getMe, patchMe } from '@pumpfoil/core/api/user';
import { startTestServer } from '../../test/server.ts';
import { feedback } from './tables.ts';

const server = await startTestServer();
after(() => server.stop());

const MAIN = join(import.meta.dirname, '../cli/main.ts');
const staff = (...args) => promisify(execFile)(process.execPath, [MAIN, 'staff', ...args], { env: server.environment });

test('feedback has 10 to 2000 characters, and a flood of it is refused', async () => {
  const rider = await server.signIn();
  const send = (text) => rider.call(sendFeedback, { body: { text } });
  for (const text of ['short', 'x'.repeat(9), `short${' '.repeat(20)}`, 'x'.repeat(2001)]) {
    await assert.rejects(send(text), { status: 400, message: /^text: / });
  }
  assert.partialDeepStrictEqual(await send(' 0123456789\n'), { userId: rider.user.id, text: '0123456789' });
  for (let sent = 1; sent < 10; sent++) await send('x'.repeat(2000));
  await assert.rejects(send('One too many'), { status: 429, code: 'rate_limited' });
});

test("staff read all feedback, newest first, and riders' text cannot act on their terminal", async () => {
  const rider = await server.signIn();
  const older = { userId: rider.user.id, text: 'An older word', createdAt: new Date(0) };
  await server.db.insert(feedback).values(Array(40).fill(older));
  await rider.call(patchMe, { body: { displayName: 'Rider A' } });
  await rider.call(sendFeedback, { body: { text: 'Zürich 🌊\u001b[2J\u009b1m\r\u202eback\nSecond line' } });

  const { stdout } = await staff('feedback');
  const [head, ...lines] = stdout.split('\n');
  assert.match(head, new RegExp(`rider ${rider.user.id}  badge 0  Rider A$`));
  assert.deepEqual(lines.slice(0, 2), ['  | Zürich 🌊\\u001b[2J\\u009b1m\\u000d\\u202eback', '  | Second line']);
  assert.equal(lines.filter((line) => line.includes(older.text)).length, 40);
});

test('staff award a badge by handle or id, and riders cannot award themselves one', async () => {
  const rider = await server.signIn('first');
  const level = async () => (await rider.call(getMe)).badgeLevel;
  assert.equal((await staff('badge', 'First', '3')).stdout, 'first now has badge level 3.\n');
  await assert.rejects(staff('badge', 'first', '4'), { code: 1, stderr: /level: .*3/ });
  await assert.rejects(staff('badge', 'nobody', '1'), { code: 1, stderr: /no such rider/ });
  await assert.rejects(rider.call(patchMe, { body: { badgeLevel: 1 } }), { status: 400 });
  assert.equal(await level(), 3);
  await staff('badge', rider.user.id, '0');
  assert.equal(await level(), 0);
});
