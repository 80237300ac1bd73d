import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { runStep, SetupError } from './step.js';

const INSTALLERS = ['micromamba', 'mamba', 'conda'];

/** Node runs TypeScript source by itself from 22.18 and 23.6 on. */
export function isRecentNode() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  return major > 23 || (major === 23 && minor >= 6) || (major === 22 && minor >= 18);
}

/** The path of Node 24 in the user's cache, installed there from conda-forge on first use. */
export function cachedNode() {
  const cache = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'pumpfoil');
  const link = join(cache, 'node-24');
  const node = join(link, 'bin', 'node');
  if (existsSync(node)) return node;

  const installer = INSTALLERS.find((name) => spawnSync(name, ['--version']).status === 0);
  if (!installer) {
    throw new SetupError(`Node ${process.versions.node} is too old: install Node 24, or micromamba to have it set up.`);
  }
  // A conda environment cannot be moved, so a link marks it as whole: an interrupted install is never used.
  mkdirSync(cache, { recursive: true });
  const prefix = join(mkdtempSync(`${link}-`), 'env');
  const args = ['create', '--yes', '--quiet', '--prefix', prefix, '--override-channels', '-c', 'conda-forge'];
  runStep('Setting up Node 24', installer, [...args, 'nodejs=24']);
  if (!existsSync(node)) {
    rmSync(link, { force: true });
    symlinkSync(prefix, link);
  }
  return node;
}
