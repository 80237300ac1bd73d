import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountDataRoutes } from '../account/data-routes.ts';
import { accountRoutes } from '../account/routes.ts';
import type { Apple } from '../auth/apple.ts';
import { createGuards } from '../auth/guards.ts';
import { authRoutes } from '../auth/routes.ts';
import { createTokens } from '../auth/tokens.ts';
import { chatRoutes } from '../chat/routes.ts';
import { asksForSocket, serveChatSockets } from '../chat/sockets.ts';
import { configRoutes } from '../config/routes.ts';
import { feedbackRoutes } from '../feedback/routes.ts';
import { foilRoutes } from '../foils/routes.ts';
import { moderationRoutes } from '../moderation/routes.ts';
import { progressRoutes } from '../progress/routes.ts';
import { recordRoutes } from '../records/routes.ts';
import { readSecret } from '../secrets.ts';
import type { Services } from '../services.ts';
import { sessionRoutes } from '../sessions/routes.ts';
import { sharingRoutes } from '../sharing/routes.ts';
import { spotRoutes } from '../spots/routes.ts';
import { serveWebApp } from '../web/web-app.ts';
import { notFound, sendError } from './errors.ts';
import { serveOpenApi } from './openapi.ts';
import { createRoute } from './route.ts';
import { addSecurityHeaders } from './security-headers.ts';

/** A connection that stays silent this long is dropped. A slow upload that still moves is not. */
const STALLED_MS = 120_000;

export async function createApp(services: Services, apple: Apple | undefined): Promise<FastifyInstance> {
  const { settings, db } = services;
  const log: FastifyBaseLogger = services.log;
  const tokens = createTokens(db, readSecret(settings, 'tokenSecret'));
  const guards = createGuards(tokens, readSecret(settings, 'staffSecret'));

  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    connectionTimeout: STALLED_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
    http: { shouldUpgradeCallback: asksForSocket },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  acceptEmptyJson(app);
  logRequests(app);
  await addSecurityHeaders(app, settings);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(multipart);
  await serveOpenApi(app);
  await serveChatSockets(app, services, tokens);
  await serveWebApp(app, settings.webDir);

  const route = createRoute(app, guards, settings);
  configRoutes(route, services);
  authRoutes(route, services, tokens, apple);
  accountRoutes(route, services);
  accountDataRoutes(route, services, apple);
  feedbackRoutes(route, services);
  sessionRoutes(route, services);
  foilRoutes(route, services);
  recordRoutes(route, services);
  progressRoutes(route, services);
  spotRoutes(route, services);
  sharingRoutes(route, services);
  moderationRoutes(route, services);
  chatRoutes(route, services);
  return app;
}

/** Many clients declare JSON on every request, also on those without a body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}

/** The route's pattern rather than the URL, whose query may hold a position. */
function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.debug({ method, route: routeOptions.url, statusCode, elapsedMs: Math.round(elapsedTime) }, 'request');
  });
}
