import type { Tabs } from './tabs.ts';

export function joinTabs(topic: string): Tabs {
  const channel = new BroadcastChannel(topic);
  return {
    // Plain HTTP has no locks. Two tabs may then send the same file, which the server counts once.
    exclusively: async (work) => (isSecureContext ? navigator.locks.request(topic, work) : work()),
    announceChange: () => channel.postMessage('changed'),
    onChange(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
