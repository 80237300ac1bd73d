// Keeps a copy of the web app's files, so that it opens without a connection. The server's answers never pass through it.
import { clientsClaim, type RouteHandlerCallback } from 'workbox-core';
import { addRoute, matchPrecache, type PrecacheEntry, precache } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** From scripts/build-service-worker.ts. A file has a revision only if its address stays the same across releases. */
declare const BUILD_FILES: PrecacheEntry[];
declare const self: { skipWaiting(): Promise<void> };

/** On a signal that carries nothing, a request would hang for minutes. */
const network = new NetworkOnly({ networkTimeoutSeconds: 3 });

/** The server goes first, so that a new release shows at once. A proxy in front of a stopped one answers 5xx. */
const serverOrCopyOf =
  (file: string): RouteHandlerCallback =>
  async (options) => {
    const answer = await network.handle(options).catch(() => undefined);
    if (answer && answer.status < 500) return answer;
    return (await matchPrecache(file)) ?? answer ?? Response.error();
  };

precache(BUILD_FILES);
registerRoute(new NavigationRoute(serverOrCopyOf('index.html')));
for (const { url, revision } of BUILD_FILES) if (revision) registerRoute(url, serverOrCopyOf(url));
addRoute();

// Once its copy is whole, a new release takes over without waiting for every tab to close.
void self.skipWaiting();
clientsClaim();
