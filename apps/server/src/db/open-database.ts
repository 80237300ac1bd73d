import type { Database, ReportError } from './database.ts';

interface DatabaseSettings {
  dataDir: string;
  databaseUrl: string | undefined;
  onError: ReportError;
}

/** Opens and migrates PostgreSQL at `databaseUrl`, or else the embedded database in `dataDir`. */
export async function openDatabase({ dataDir, databaseUrl, onError }: DatabaseSettings): Promise<Database> {
  // A process loads only the driver that it uses, which shortens its start.
  if (databaseUrl) return (await import('./postgres/open-postgres.ts')).openPostgres(databaseUrl, onError);
  return (await import('./embedded/open-embedded.ts')).openEmbedded(dataDir, onError);
}
