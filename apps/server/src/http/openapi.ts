import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../../package.json' with { type: 'json' };

/** Uploads are streamed rather than validated, so their body is described here. */
const UPLOAD = {
  consumes: ['multipart/form-data'],
  body: { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } },
};

/** Describes, at /openapi.json, every endpoint that is registered after this. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: manifest.name, description: manifest.description, version: manifest.version },
      components: {
        securitySchemes: {
          rider: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          staff: { type: 'http', scheme: 'bearer', description: 'The staff secret' },
        },
      },
    },
    transform: (document) => {
      const { schema, url } = jsonSchemaTransform(document);
      const endpoint = document.route.config?.endpoint;
      return { url, schema: { ...schema, ...(endpoint?.upload && UPLOAD), hide: !endpoint } };
    },
  });
  app.get('/openapi.json', async () => app.swagger());
}
