import { setTimeout } from 'node:timers/promises';

/** A transaction that is quicker than this delays nobody noticeably. */
const LONG_TRANSACTION_MS = 10;
const PAUSE_SHARE = 1 / 2;
const MAX_PAUSE_MS = 25;

/**
 * Lets transactions queue for the only connection one by one, with a pause after a long one. In a burst of uploads a
 * request then waits for one transaction, and not for another before each of its statements.
 */
export function takeTurns() {
  let turn = Promise.resolve();
  return <Result>(transaction: () => Promise<Result>): Promise<Result> => {
    let startedMs = 0;
    const result = turn.then(() => {
      startedMs = performance.now();
      return transaction();
    });
    async function pause() {
      const tookMs = performance.now() - startedMs;
      if (tookMs > LONG_TRANSACTION_MS) await setTimeout(Math.min(tookMs * PAUSE_SHARE, MAX_PAUSE_MS));
    }
    turn = result.then(pause, pause);
    return result;
  };
}
