import type { RequestListener, Server } from 'node:http';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance, type FastifyReply } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { refuseUnreadable, replyToErrors } from './error-replies';
import { invalid } from '../errors';
import type { Settings } from '../config/settings';

export interface LogStream {
  write: (line: string) => void;
}

export async function createApp(
  settings: Settings,
  adopt: (listener: RequestListener) => Server,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const app = Fastify({
    serverFactory: adopt,
    logger: { level: settings.LOG_LEVEL, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    exposeHeadRoutes: false,
    routerOptions: { maxParamLength: 500 },
    clientErrorHandler: refuseUnreadable,
    frameworkErrors: (_error, _request, reply: FastifyReply) =>
      void reply.code(400).send(invalid({ url: 'This address is malformed or too long' }).body),
  });
  app.decorateRequest('actor');
  app.decorateRequest('answering');
  replyToErrors(app);

  // Clients send the JSON content type on calls that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  // The route's pattern, never its address, which can hold a code or a search.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'answered',
    );
    done();
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Job Scouting', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
