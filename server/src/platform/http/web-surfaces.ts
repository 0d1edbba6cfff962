import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';

const HASHED_FILE = /[\\/](?:assets|_expo)[\\/]/;

/** Serves a single-page app: an address that is not a file is one of its screens. */
export function serveWebSurface(app: FastifyInstance, prefix: string, folder: string): void {
  void app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root: folder,
        serve: false,
        preCompressed: true,
      });
      scope.setNotFoundHandler(() => {
        throw notFound();
      });
      scope.get('', { schema: { hide: true } }, (_request, reply) => reply.redirect(prefix));
      scope.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
        const path = `/${request.params['*']}`;
        if (path.includes('\0')) throw notFound();
        // Without it, a shared cache could hand Brotli to a client that cannot read it.
        void reply.header('vary', 'accept-encoding');
        if (HASHED_FILE.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
        return reply.sendFile(extname(path) ? path : 'index.html');
      });
    },
    { prefix: prefix.slice(0, -1) },
  );
}
