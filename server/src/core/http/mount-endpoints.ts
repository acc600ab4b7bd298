import type { Access } from '@bellwether/contract/permissions';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate } from '../access/authenticate';
import type { Runtime, Scope } from '../runtime';
import { admit, openScope } from '../scope';

export function bearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
}

async function scopeFor(runtime: Runtime, access: Access, request: FastifyRequest): Promise<Scope> {
  const scope = openScope(runtime);
  if (access === 'public') return scope;
  const { actor } = await authenticate(scope, bearerToken(request));
  return admit(scope, actor, access);
}

export function mountEndpoints(http: FastifyInstance, runtime: Runtime): void {
  http.decorateRequest('scope');
  for (const { route, handle } of runtime.features.flatMap((feature) => feature.endpoints)) {
    const { access } = route.config;
    http.route({
      ...route,
      schema: {
        ...route.schema,
        description: `Access: ${access}`,
        security: access === 'public' ? [] : [{ bearer: [] }],
      },
      // Sign-in is checked before the body is even read.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        request.setDecorator('scope', await scopeFor(runtime, access, request));
      },
      handler: (request, reply) => handle(request.getDecorator<Scope>('scope'), request, reply),
    });
  }
  http.get('/openapi.json', { schema: { hide: true } }, async () => http.swagger());
}
