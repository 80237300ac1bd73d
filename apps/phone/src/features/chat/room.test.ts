import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { ApiError } from '../../api/api-error.ts';
import { manualClock, settle } from '../sync/testing/manual-clock.ts';
import { toLines } from './lines.ts';
import { Room } from './room.ts';
import { createMemoryChat } from './testing/memory-chat.ts';

function openRoom(chat, parts = {}) {
  const clock = manualClock('2027-06-05T10:00:00Z');
  const room = new Room({
    transport: chat.transport,
    read: async (query) => chat.read(query),
    remove: assert.fail,
    newId: randomUUID,
    clock,
    ...parts,
  });
  room.open();
  return { room, clock };
}

const step = fc.record({
  kind: fc.constantFrom('post', 'post', 'delete', 'up', 'down', 'reopen', 'older', 'answer', 'answer', 'fail', 'wait'),
  pick: fc.nat(20),
});

test('whatever drops, fails or comes late, the room ends with every message once and in order', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(9), fc.array(step, { maxLength: 50, size: 'max' }), async (earlier, steps) => {
      const chat = createMemoryChat();
      for (let n = 0; n < earlier; n++) chat.post(`earlier ${n}`);
      const requests = [];
      const { room, clock } = openRoom(chat, {
        // Small pages, read at once and delivered at any later step.
        read(query) {
          const page = chat.read({ ...query, limit: 3 });
          return new Promise((resolve, reject) =>
            requests.push({ answer: () => resolve(page), fail: () => reject(new ApiError('timeout')) }),
          );
        },
      });
      let live = false;
      const setLive = (wanted) => {
        if (!(live && wanted)) chat.setStatus(wanted ? 'live' : 'reconnecting');
        live = wanted;
      };

      for (const [index, { kind, pick }] of steps.entries()) {
        const message = chat.shown()[pick % chat.shown().length];
        if (kind === 'post') chat.post(`${index}`);
        if (kind === 'delete' && message) chat.remove(message);
        if (kind === 'up' || kind === 'down') setLive(kind === 'up');
        if (kind === 'older') void room.loadOlder();
        if (kind === 'answer' || kind === 'fail') requests.splice(pick % requests.length, 1)[0]?.[kind]();
        if (kind === 'reopen') {
          room.open();
          live = false;
        }
        await clock.advance(kind === 'wait' ? 60_000 : 0);
      }

      setLive(true);
      await clock.advance(60_000);
      while (requests.length > 0 || room.getState().older !== 'none') {
        if (requests.length === 0) void room.loadOlder();
        requests.shift().answer();
        await settle();
      }
      assert.equal(room.getState().phase, 'live');
      assert.deepEqual(room.getState().messages, chat.shown());
    }),
    { seed: 6, numRuns: 500 },
  ));

test('a message whose answer was lost is not doubled by sending it again, but can be said twice', async () => {
  const chat = createMemoryChat();
  let lost = false;
  async function send(message) {
    const stored = await chat.transport.send(message);
    if (lost) return stored;
    lost = true;
    throw new ApiError('timeout');
  }
  const { room } = openRoom(chat, { transport: { ...chat.transport, send } });
  await assert.rejects(room.send('Hello'), { code: 'timeout' });
  await room.send('Hello');
  assert.equal(room.getState().messages.length, 1);
  await room.send('Hello');
  assert.equal(room.getState().messages.length, 2);
});

test('a refused line closes the room with the reason, unless only its token was old', async () => {
  const chat = createMemoryChat();
  let refusal: ApiError | undefined;
  const { room } = openRoom(chat, { read: async (query) => (refusal ? Promise.reject(refusal) : chat.read(query)) });
  chat.setStatus('refused');
  await settle();
  assert.deepEqual([room.getState().phase, chat.isConnected()], ['reconnecting', true]);

  refusal = new ApiError('banned', 403);
  chat.setStatus('refused');
  await settle();
  assert.deepEqual([room.getState().phase, room.getState().refusal, chat.isConnected()], ['closed', refusal, false]);
});

test('a name opens each turn, and a date each day', () => {
  const at = (time, userId) => ({ sentAt: new Date(`2027-06-${time}`).toISOString(), userId, author: userId });
  const lines = toLines([
    at('05T23:40', 'first'),
    at('05T23:41', 'first'),
    at('05T23:55', 'first'),
    at('05T23:56', null),
    at('05T23:57', null),
    at('05T23:59', 'second'),
    at('06T00:01', 'second'),
  ]);
  assert.deepEqual(
    lines.map(({ opensDay, opensTurn }) => (opensDay ? 'day' : opensTurn ? 'turn' : '')),
    ['day', '', 'turn', 'turn', 'turn', 'day'],
  );
});
