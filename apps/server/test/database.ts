import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { databaseDir } from '../src/db/embedded/data-folder.ts';
import { tryLock } from '../src/db/embedded/file-lock.ts';
import { openDatabase } from '../src/db/open-database.ts';
import { startJobs } from '../src/jobs/jobs.ts';
import { MIGRATIONS_DIR } from '../src/locations.ts';

const templatesDir = join(import.meta.dirname, '../.cache/database-templates');

export interface TestDatabase {
  dataDir: string;
  databaseUrl: string | undefined;
  remove(): Promise<void>;
}

export function rethrow(error: unknown) {
  throw error;
}

export const createTemporaryDir = () => mkdtemp(join(tmpdir(), 'pumpfoil-test-'));

/** An empty database for one test file: on the PostgreSQL at TEST_DATABASE_URL if that is set, or else embedded. */
export function createTestDatabase() {
  const clusterUrl = process.env.TEST_DATABASE_URL;
  return clusterUrl ? createPostgresDatabase(clusterUrl) : createEmbeddedDatabase();
}

export async function createEmbeddedDatabase() {
  const dataDir = await createTemporaryDir();
  await cp(await embeddedTemplate(), databaseDir(dataDir), { recursive: true });
  return { dataDir, databaseUrl: undefined, remove: () => rm(dataDir, { recursive: true, force: true }) };
}

export async function createPostgresDatabase(clusterUrl: string) {
  const dataDir = await createTemporaryDir();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnCluster(clusterUrl, `create database ${name}`);
  return {
    dataDir,
    databaseUrl: new URL(`/${name}`, clusterUrl).href,
    async remove() {
      await runOnCluster(clusterUrl, `drop database ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** Opens a database from one of the functions above, and closes and removes it when the test `t` ends. */
export async function openForTest(t: TestContext, created: TestDatabase, onError = rethrow) {
  const database = await openDatabase({ ...created, onError });
  t.after(() => database.close().finally(created.remove));
  return database;
}

/** Runs statements on a database from one of the functions above. An embedded one must not be open. */
export async function runSql(created: TestDatabase, statements: string) {
  const { jobConnection, close } = await openDatabase({ ...created, onError: rethrow });
  return (await jobConnection.executeSql(statements).finally(close)).rows;
}

async function runOnCluster(clusterUrl: string, statement: string) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new embedded database takes seconds, so one process makes it for each set of migrations and all copy it. */
async function embeddedTemplate() {
  const version = createHash('sha256')
    .update(JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR })))
    .update(readFileSync(join(import.meta.dirname, '../package.json')))
    .digest('hex');
  const template = join(templatesDir, version.slice(0, 16));
  await mkdir(templatesDir, { recursive: true });
  while (!existsSync(template)) {
    const lock = tryLock(`${template}.lock`);
    if (lock) await buildTemplate(template).finally(lock.release);
    else await setTimeout(100);
  }
  return template;
}

async function buildTemplate(template: string) {
  if (existsSync(template)) return;
  const dataDir = await mkdtemp(`${template}-`);
  const database = await openDatabase({ dataDir, databaseUrl: undefined, onError: rethrow });
  await (await startJobs(database, [], rethrow)).stop();
  await database.close();
  await rename(databaseDir(dataDir), template);
  await rm(dataDir, { recursive: true });
}
