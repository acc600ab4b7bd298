import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const HASHED_NAME = /[.-][0-9a-f]{32}\.\w+$/;

/** Serves the web app under `/app`, if it was built. Every screen's address gets the same page. */
export async function serveWebApp(http: FastifyInstance, root: string): Promise<void> {
  if (!existsSync(join(root, 'index.html'))) return;
  await http.register(fastifyStatic, { root, serve: false, preCompressed: true, cacheControl: false });

  const options = { schema: { hide: true } };
  for (const path of ['/', '/app']) http.get(path, options, (_request, reply) => reply.redirect('/app/'));
  http.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
    const path = request.params['*'];
    if (HASHED_NAME.test(path))
      return reply.header('cache-control', 'public, max-age=31536000, immutable').sendFile(path);
    return reply.header('cache-control', 'no-cache').sendFile(path === 'favicon.ico' ? path : 'index.html');
  });
}
