import helmet from '@fastify/helmet';
import { okSchema } from '@termite/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountFor } from '../accounts/sessions';
import { LOGGER } from '../log';
import { Refusal } from '../refusal';
import { MINUTE } from '../time';
import { bearerToken } from './bearer';
import { answerError } from './errors';
import { describeRoutes } from './openApi';
import { authRoutes } from './routes/auth';
import { inspectionRoutes } from './routes/inspections';
import { pictureRoutes } from './routes/pictures';
import type { RouteOptions, Routes } from './types';
import { SECURITY_HEADERS, serveWebApp } from './webApp';

export function createApp(): FastifyInstance {
  const app = Fastify({
    logger: LOGGER,
    bodyLimit: 16 * 1024,
    requestTimeout: 5 * MINUTE,
    trustProxy: 'loopback',
    frameworkErrors: answerError,
    // Fastify's own 503 is not in our error shape, and the few calls that arrive while stopping can be served.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError).removeContentTypeParser('text/plain');
  return app;
}

const signedInRoutes: Routes = async (app, options) => {
  app.decorateRequest('account', '');
  // onRequest comes before the body is read, so a stranger cannot make the server hold a large one.
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    request.account = await accountFor(options.context, bearerToken(request));
  });
  await app.register(pictureRoutes, options).register(inspectionRoutes, options);
};

export async function registerRoutes(app: FastifyInstance, options: RouteOptions): Promise<void> {
  await app.register(helmet, SECURITY_HEADERS);
  app.addHook('onResponse', async () => {
    // Closing only ends connections that are idle at that moment, and would wait out the rest.
    if (options.context.stopping.aborted) app.server.closeIdleConnections();
  });
  app.setNotFoundHandler(() => {
    throw new Refusal(
      'not_found',
      "The server has no such call. Check the backend's address and the app's version.",
    );
  });

  await describeRoutes(app);
  const schema = { summary: 'Check that the backend is up', security: [], response: { 200: okSchema } };
  app.get('/health', { schema }, async () => ({ ok: true }));
  await app.register(authRoutes, options).register(signedInRoutes, options);
  if (options.webDir) await serveWebApp(app, options.webDir);
}
