import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { generateDrizzleJson } from 'drizzle-kit/api';
import config from '../../drizzle.config.ts';
import { MIGRATIONS_DIR } from '../locations.ts';

const schemaOf = ({ tables, enums, sequences, views }) =>
  JSON.parse(JSON.stringify({ tables, enums, sequences, views }));

test('the migrations lead to the declared tables; if not, run `npm run db:generate -w apps/server`', async () => {
  const files = globSync(join(import.meta.dirname, '../..', config.schema));
  const modules = await Promise.all(files.map((file) => import(pathToFileURL(file).href)));
  const declared = generateDrizzleJson(Object.assign({}, ...modules), undefined, undefined, config.casing);

  const latestSnapshot = globSync(join(MIGRATIONS_DIR, 'meta/*_snapshot.json')).sort().at(-1);
  assert.deepEqual(schemaOf(declared), schemaOf(JSON.parse(readFileSync(latestSnapshot, 'utf8'))));
});
