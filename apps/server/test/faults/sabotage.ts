import { mkdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCluster } from '../cluster.ts';
import { eventually } from '../eventually.ts';

/** A cluster in which the analysis of chosen sessions goes wrong. The server itself has no switch for that. */
export function createSabotagedCluster(t, database) {
  const ordersDir = join(database.dataDir, 'sabotage');
  mkdirSync(ordersDir);
  const env = { NODE_OPTIONS: `--import=${import.meta.resolve('./sabotage-preload.ts')}`, SABOTAGE_DIR: ordersDir };
  return {
    ...createCluster(t, database, env),
    /** `fault` names one in sabotage-preload.ts. It strikes every analysis of the session until it is mended. */
    sabotage(sessionId, fault) {
      const order = join(ordersDir, sessionId);
      writeFileSync(order, fault);
      return { struck: () => eventually(() => statSync(`${order}.struck`)), mend: () => rmSync(order) };
    },
  };
}
