import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/errors.ts';

export const WEB_APP_PATH = '/app/';
const INDEX = 'index.html';

/** In these folders a file's path holds its hash. */
const IMMUTABLE = /^(_expo|assets)\//;

export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true });

  for (const path of ['/', '/app']) app.get(path, async (_request, reply) => reply.redirect(WEB_APP_PATH));

  app.get<{ Params: { '*': string } }>(`${WEB_APP_PATH}*`, async ({ params: { '*': path } }, reply) => {
    if (IMMUTABLE.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (extname(path)) return reply.sendFile(path);
    // Any other path is a screen, which the app finds by itself.
    if (!existsSync(join(webDir, INDEX))) throw new HttpError(404, 'not_found', 'The web app has not been built.');
    return reply.sendFile(INDEX);
  });
}
