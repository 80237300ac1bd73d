import { spawnSync } from 'node:child_process';

/** A set-up that cannot go on. Its message is all that the user needs. */
export class SetupError extends Error {}

/**
 * Runs one step of the set-up. All its output goes to stderr, since stdout belongs to the command that follows.
 * @param {string} title
 * @param {string} program
 * @param {string[]} args
 * @param {string} [cwd]
 */
export function runStep(title, program, args, cwd) {
  console.error(`pumpfoil: ${title}...`);
  const { status, error } = spawnSync(program, args, { cwd, stdio: ['ignore', 2, 2] });
  if (status !== 0) throw new SetupError(`${title} failed: ${error ? error.message : 'see the messages above'}.`);
}
