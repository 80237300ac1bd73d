// `npm test [-- [--all] [SUITE...]]`: runs every suite whose tool is present, and names those that it could not run.
// With --all, a missing tool is a failure.
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { type Outcome, runSuite } from './run-suite.ts';
import { SUITES } from './suites.ts';

/** Suites wait for servers and browsers much of the time, so two at once finish sooner even on two cores. */
const SUITES_AT_ONCE = Math.min(2, availableParallelism());

const { values, positionals } = parseArgs({ options: { all: { type: 'boolean' } }, allowPositionals: true });
const names = SUITES.map((suite) => suite.name);
const unknown = positionals.find((name) => !names.includes(name));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${names.join(', ')}.`);
  process.exit(2);
}

const chosen = SUITES.filter((suite) => positionals.length === 0 || positionals.includes(suite.name));
const outcomes = await pLimit(SUITES_AT_ONCE).map(chosen, runSuite);

console.log();
for (const { name, state, detail } of outcomes) console.log(`${name.padEnd(12)} ${state.padEnd(8)} ${detail}`);
const count = (state: Outcome['state']) => outcomes.filter((outcome) => outcome.state === state).length;
console.log(`suites: ${count('passed')} passed, ${count('failed')} failed, ${count('not run')} skipped`);
if (count('failed') > 0 || (values.all && count('not run') > 0)) process.exitCode = 1;
