import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DrizzleQueryError } from 'drizzle-orm';
import { createLog } from './log.ts';

test('a failed query is logged with its cause, but without its parameters or row', (t) => {
  const write = t.mock.method(process.stderr, 'write', () => true);
  const refusal = Object.assign(new Error('disk full'), { detail: 'Failing row contains (47.1234)' });
  const err = new Error('upload failed', { cause: new DrizzleQueryError('insert into spots', [47.1234], refusal) });
  createLog('error').error({ err }, 'request failed');
  const [line] = write.mock.calls[0].arguments;
  assert.match(line, /upload failed.*disk full.*insert into spots/);
  assert.doesNotMatch(line, /47\.1234/);
});
