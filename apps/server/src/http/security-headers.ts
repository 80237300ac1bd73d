import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { mapStyles } from '../config/map-styles.ts';
import type { Settings } from '../settings.ts';

export async function addSecurityHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  const styleOrigins = Object.values(mapStyles(settings)).flatMap((url) => (url ? [new URL(url).origin] : []));
  const mapOrigins = [...new Set([...styleOrigins, ...settings.mapOrigins])];
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The chart's renderer is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...mapOrigins],
        connectSrc: ["'self'", 'data:', 'blob:', ...mapOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: settings.publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
}
