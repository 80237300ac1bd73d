import type { Logger } from 'pino';
import type { Database, Db } from './db/database.ts';
import type { Jobs } from './jobs/jobs.ts';
import type { RecordingPool } from './sessions/recording-pool.ts';
import type { Settings } from './settings.ts';

interface AllServices {
  settings: Settings;
  log: Logger;
  db: Db;
  listen: Database['listen'];
  jobs: Jobs;
  pool: RecordingPool;
}

/** The parts of a running server that a function needs, by name: `Services<'db' | 'jobs'>`. */
export type Services<Name extends keyof AllServices = keyof AllServices> = Pick<AllServices, Name>;
