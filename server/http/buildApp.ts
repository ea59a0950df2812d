import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';

import { MINUTE_MS } from '@/core/time/zones';
import { version } from '@/package.json';
import type { Context } from '@/server/context';
import type { Feature } from '@/server/feature';
import { answerError } from '@/server/http/errors';
import { checkShape, MAX_BODY_BYTES } from '@/server/http/inputLimits';
import { mountRoute } from '@/server/http/mountRoute';
import { limitRates } from '@/server/http/rateLimits';
import { addSecurityHeaders } from '@/server/http/securityHeaders';
import { serveWebClients } from '@/server/http/webClients';

const MAX_SOCKET_MESSAGE_BYTES = 1024;
// In effect the catalogue's pages: for smaller answers it costs more time than it saves.
const COMPRESS_FROM_BYTES = 256 * 1024;
// Long enough to upload a large road file.
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

export async function buildApp(ctx: Context, features: Feature[]): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log,
    // Addresses hold signatures and search words.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: ctx.settings.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: MAX_BODY_BYTES,
    routerOptions: { maxParamLength: 200 },
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // The provider's own serializer encodes, which skips zod's compiled path and takes twice as long.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(schema.parse(answer)),
  );
  app.setErrorHandler(answerError);
  app.decorateRequest('user', undefined);
  app.addHook('preValidation', async ({ params, query, body }) => {
    for (const part of [params, query, body]) checkShape(part);
  });
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info(
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
      'answered',
    );
  });

  addSecurityHeaders(app, ctx.settings.publicUrl);
  await limitRates(app, ctx);
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    customTypes: /^application\/json/,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Wine Tour Guide API', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  for (const feature of features) {
    for (const route of feature.routes) mountRoute(app, ctx, route);
    if (feature.plugin) await app.register(feature.plugin(ctx));
  }
  await serveWebClients(app);
  await app.ready();
  return app;
}
