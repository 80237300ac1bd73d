import assert from 'node:assert/strict';
import { test } from 'node:test';
import { afterErasing, afterSignIn, riderAt } from './riders.ts';

const ownersAt = (riders, times) => times.map((time) => riderAt(riders, time));

test('the first rider gets everything that the watch recorded before them', () => {
  const riders = afterSignIn(afterSignIn([], 'first', 100), 'first', 200);
  assert.deepEqual(ownersAt(riders, [-5, 50, 300]), ['first', 'first', 'first']);
});

test('after a change of account, earlier recordings stay with the earlier rider', () => {
  const riders = afterSignIn(afterSignIn(afterSignIn([], 'first', 100), 'second', 200), 'first', 300);
  assert.deepEqual(ownersAt(riders, [199, 200, 299, 300]), ['first', 'second', 'second', 'first']);
});

test('a deleted account takes its recordings along, and none from after its deletion', () => {
  const riders = afterSignIn(afterErasing(afterSignIn([], 'first', 100), 'first', 200), 'second', 300);
  assert.deepEqual(ownersAt(riders, [199, 200, 400]), [null, 'second', 'second']);
  assert.doesNotMatch(JSON.stringify(riders), /first/);
});
