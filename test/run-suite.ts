import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '..');

/** Runs a command from the project's root, and throws if it fails. */
type Run = (command: string[], options?: { cwd?: string; env?: Record<string, string> }) => Promise<void>;

export interface Suite {
  name: string;
  /** What to install, if something that the suite needs is missing. */
  missing?: () => string | undefined;
  test(run: Run): Promise<void>;
}

export interface Outcome {
  name: string;
  state: 'passed' | 'failed' | 'not run';
  detail: string;
}

/** Runs a suite, and prints its output in one piece so that suites side by side do not interleave. */
export async function runSuite({ name, missing, test }: Suite): Promise<Outcome> {
  const needed = missing?.();
  if (needed) return { name, state: 'not run', detail: `needs ${needed}` };

  const output: Buffer[] = [];
  const run: Run = async ([program, ...args], { cwd = '.', env } = {}) => {
    const child = spawn(program, args, {
      cwd: resolve(ROOT, cwd),
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => output.push(chunk));
    const [code] = await once(child, 'close');
    if (code !== 0) throw new Error(`\`${[program, ...args].slice(0, 3).join(' ')}\` failed`);
  };

  console.log(`Running ${name}...`);
  const began = performance.now();
  try {
    await test(run);
    return { name, state: 'passed', detail: `${Math.round((performance.now() - began) / 1000)} s` };
  } catch (error) {
    return { name, state: 'failed', detail: String(error) };
  } finally {
    console.log(`\n== ${name} ==\n${Buffer.concat(output)}`);
  }
}
