import { connectApple } from './auth/apple.ts';
import { openDatabase } from './db/open-database.ts';
import { drain, listen } from './http/listen.ts';
import { startJobs } from './jobs/jobs.ts';
import { createLog } from './log.ts';
import { generateSecrets } from './secrets.ts';
import type { Services } from './services.ts';
import { analysisQueue, workOnAnalyses } from './sessions/analysis-job.ts';
import { reanalysisQueue, workOnReanalyses } from './sessions/reanalysis-job.ts';
import { startRecordingPool } from './sessions/recording-pool.ts';
import type { Settings } from './settings.ts';
import { publishAddress } from './staff/server-address.ts';

export interface RunningServer extends Services {
  /** Where it listens. A worker does not. */
  url: string | undefined;
  /** Finishes the requests and jobs in hand, then lets go of everything. */
  stop(): Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const log = createLog(settings.logLevel);
  const onError = (err: unknown) => log.error({ err }, 'background work failed');
  const closers: (() => unknown)[] = [];
  const stop = async () => {
    for (const close of closers.splice(0).reverse()) await close();
  };

  try {
    const apple = await connectApple(settings);
    const pool = startRecordingPool();
    closers.push(() => pool.close());

    // The routes load while the database starts: each takes about half a second.
    const [database, { createApp }] = await Promise.all([
      openDatabase({ dataDir: settings.dataDir, databaseUrl: settings.databaseUrl, onError }),
      import('./http/app.ts'),
    ]);
    closers.push(() => database.close());
    if (!settings.databaseUrl) generateSecrets(settings.dataDir);

    const jobs = await startJobs(database, [analysisQueue, reanalysisQueue], onError);
    closers.push(() => jobs.stop());

    const services: Services = { settings, log, db: database.db, listen: database.listen, jobs, pool };
    if (settings.role !== 'api') {
      await workOnAnalyses(services);
      await workOnReanalyses(services);
    }
    if (settings.role === 'worker') return { ...services, url: undefined, stop };

    const app = await createApp(services, apple);
    closers.push(() => drain(app));
    const url = await listen(app, settings);
    closers.push(publishAddress(settings.dataDir, url));
    return { ...services, url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
