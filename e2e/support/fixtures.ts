import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { type Rider, type Server, serve } from './serve.ts';

export { ride } from '../../apps/server/test/rides.ts';
export { expect };

interface TestFixtures {
  /** A new rider, with a client for the API: `rider.addSession(ride().bytes)`. */
  rider: Rider;
  /** Signs in by link and waits for Home, then goes to `path` under /app/. By default as `rider`, in `page`. */
  openApp(path?: string, other?: { page?: Page; rider?: Rider }): Promise<void>;
  /** Uncaught errors of the test's pages. Any left at its end fail it. */
  pageErrors: Error[];
}

export const test = base.extend<TestFixtures, { server: Server }>({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await serve();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ server }, use) => use(`${server.url}/app/`),

  rider: async ({ server }, use) => use(await server.signIn()),

  openApp: ({ server, page: ownPage, rider: ownRider }, use) =>
    use(async (path, { page = ownPage, rider = ownRider } = {}) => {
      await page.goto((await server.link(rider.handle)).url);
      // The header, unlike Sign-in's heading of the same words, shows only once signed in.
      await expect(page.getByRole('banner').getByRole('heading', { name: 'Pumpfoil' })).toBeVisible();
      if (path) await page.goto(`${server.url}/app/${path}`);
    }),

  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (error) => errors.push(error.error()));
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1')
          errors.push(new Error(`Left loopback: ${hostname}`));
      });
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

/** Fails on what axe rates as serious or critical in the page as it is now. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => ({ id, at: nodes.map((node) => node.html) }))).toEqual([]);
}
