const RECHECK_MS = 3000;

/**
 * Whether our server answers. The device's own idea of being online is no guide: a server on this machine or on the
 * local network needs no internet, and a hotspot may lead nowhere.
 */
export function createReachability(probe: () => Promise<boolean>) {
  const listeners = new Set<() => void>();
  let online = true;
  let latestCheck = 0;
  let recheck: ReturnType<typeof setTimeout> | undefined;

  async function check(): Promise<void> {
    clearTimeout(recheck);
    const thisCheck = ++latestCheck;
    const answered = await probe();
    // A slow failure from before the network changed must not overrule a later answer.
    if (!answered && thisCheck !== latestCheck) return;
    if (!answered && listeners.size > 0) recheck = setTimeout(check, RECHECK_MS);
    if (answered === online) return;
    online = answered;
    for (const listener of listeners) listener();
  }

  return {
    isOnline: () => online,
    /** Probes now, and while anyone listens keeps probing until the server answers. */
    check,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(recheck);
      };
    },
  };
}
