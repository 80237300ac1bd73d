import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const addressFile = (dataDir: string) => join(dataDir, 'address');

/** Where the server of this data folder listens, if one has said so. */
export function readAddress(dataDir: string): string | undefined {
  return existsSync(addressFile(dataDir)) ? readFileSync(addressFile(dataDir), 'utf8') : undefined;
}

/** Tells staff commands where to call. Gives the function that takes it back. */
export function publishAddress(dataDir: string, url: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  writeFileSync(addressFile(dataDir), url);
  return () => {
    // With PostgreSQL, a later process may have put its own address there.
    if (readAddress(dataDir) === url) rmSync(addressFile(dataDir), { force: true });
  };
}
