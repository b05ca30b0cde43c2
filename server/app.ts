import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { BODY_LIMIT_BYTES } from '../contract/api';
import { answerFailure, Refusal } from './errors';
import { routes, type Services } from './routes';

/** Past this, the caller gets 503, whatever the database is doing. */
const ANSWER_WITHIN_MS = 4000;

export async function createApp(services: Services): Promise<FastifyInstance> {
  const { config } = services;
  const app = Fastify({
    logger: true,
    // Fastify's own request lines hold the address and its query, where a careless client may put a token.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 15_000,
    handlerTimeout: ANSWER_WITHIN_MS,
    trustProxy: config.trustedProxies.length ? config.trustedProxies : false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerFailure);

  await app.register(cors, { origin: config.webOrigins, methods: ['GET', 'POST', 'DELETE'], maxAge: 7200 });
  await app.register(rateLimit, { max: config.requestsPerMinute, timeWindow: 60_000 });
  app.addHook('onRequest', (_request, reply, next) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    next();
  });
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new Refusal('not_found', 'There is no such route. See /docs.');
  });

  await app.register(swagger, {
    openapi: {
      info: {
        title: 'Video Captioning Studio API',
        description: 'Accounts, plans and usage counts.',
        version: '1',
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/docs', staticCSP: true });
  await app.register(routes, services);
  return app;
}
