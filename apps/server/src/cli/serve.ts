import { createLink } from '../auth/links.ts';
import { DEFAULT_DISPLAY_NAME } from '../auth/riders.ts';
import { startServer } from '../server.ts';
import { type Flags, readSettings } from '../settings.ts';

/** The rider of a server that someone runs for themselves. */
const LOCAL_HANDLE = 'local';

export async function serve(flags: Flags): Promise<void> {
  const settings = readSettings(flags);
  // The listeners stay: one Ctrl-C arrives from the terminal, npm and the launcher, and must not cut the drain short.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const { url, db, log, stop } = await startServer(settings);
  log.info({ role: settings.role, data: settings.databaseUrl ? 'PostgreSQL' : settings.dataDir }, 'ready');
  if (url && !settings.databaseUrl) {
    const link = await createLink(db, settings.publicUrl ?? url, LOCAL_HANDLE, DEFAULT_DISPLAY_NAME);
    console.log(link.url);
  }
  await stopSignal;
  await stop();
  log.info('stopped');
}
