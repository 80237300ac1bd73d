import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReachability } from './reachability.ts';

test('out of reach, it probes by itself until the server answers', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const answers = [false, false, true];
  const reachability = createReachability(async () => answers.shift());
  const heard = [];
  reachability.subscribe(() => heard.push(reachability.isOnline()));
  await reachability.check();
  for (let round = 0; round < 3; round++) {
    t.mock.timers.runAll();
    await new Promise(setImmediate);
  }
  assert.deepEqual(heard, [false, true]);
});

test('a slow failure from before does not overrule a later answer', async () => {
  const slow = Promise.withResolvers();
  const probes = [slow.promise, true];
  const reachability = createReachability(async () => probes.shift());
  const earlier = reachability.check();
  await reachability.check();
  slow.resolve(false);
  await earlier;
  assert.equal(reachability.isOnline(), true);
});
