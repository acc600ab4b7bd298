import type { Access } from '@bellwether/contract/permissions';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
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

function mountWithRawBody(http: FastifyInstance, options: RouteOptions): void {
  void http.register(async (own) => {
    own.removeContentTypeParser(['application/json', 'text/plain']);
    own.addContentTypeParser('*', (_request, _body, done) => done(null));
    own.route(options);
  });
}

export function mountEndpoints(http: FastifyInstance, runtime: Runtime): void {
  http.decorateRequest('scope');
  for (const { route, handle } of runtime.features.flatMap((feature) => feature.endpoints)) {
    const { access } = route.config;
    const options: RouteOptions = {
      method: route.method,
      url: route.url,
      schema: {
        ...route.schema,
        description: `Access: ${access}`,
        security: access === 'public' ? [] : [{ bearer: [] }],
      },
      // Sign-in is checked before the body is even read.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store').header('x-request-id', request.id);
        request.setDecorator('scope', await scopeFor(runtime, access, request));
      },
      handler: (request, reply) => handle(request.getDecorator<Scope>('scope'), request, reply),
    };
    if (route.config.takesRawBody) mountWithRawBody(http, options);
    else http.route(options);
  }
  http.get('/openapi.json', { schema: { hide: true } }, async () => http.swagger());
}
