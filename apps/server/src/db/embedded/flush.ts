import fs from 'node:fs';
import { dirname, join } from 'node:path';

/** Forces a file, or a folder's list of names, onto the disk. */
export function flushPath(path: string): void {
  const descriptor = fs.openSync(path, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Puts a finished file or folder in place. After a power cut, `to` is either absent or whole. */
export function publish(from: string, to: string): void {
  if (fs.statSync(from).isDirectory()) {
    for (const name of fs.readdirSync(from, { recursive: true, encoding: 'utf8' })) flushPath(join(from, name));
  }
  flushPath(from);
  fs.renameSync(from, to);
  flushPath(dirname(to));
}
