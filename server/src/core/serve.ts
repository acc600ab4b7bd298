import { languageFor, type Language } from '@bellwether/contract/language';
import type { Output, Parsed, Route } from '@bellwether/contract/route';
import type { ClientEvent } from '@bellwether/contract/socket-events';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Socket } from 'socket.io';
import type * as z from 'zod';
import { parseOrRefuse } from './refusal';
import type { Endpoint, Reading, Scope, SocketEndpoint, Work } from './runtime';
import { transact } from './transact';

/** For the few handlers that need more than their input: uploads, downloads, sign-in. */
export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
  language: Language;
}

type ScopeFor<R extends Route> = R['config']['access'] extends 'public' ? Scope : Reading;
type Handler<R extends Route, Given> = (
  given: Given,
  input: Parsed<R>,
  exchange: Exchange,
) => Promise<Output<R>>;

/** Serves a route with no transaction: a read, or a write that calls `transact` once its slow part is done. */
export function serve<R extends Route>(route: R, handler: Handler<R, ScopeFor<R>>): Endpoint {
  return {
    route,
    handle(scope: Scope & Partial<Reading>, request, reply) {
      const input: { locationId?: unknown } = Object.assign(
        {},
        route.schema.querystring && request.query,
        route.schema.body && request.body,
        request.params,
      );
      // A location that the caller names is checked here, so that no handler can forget to.
      if (typeof input.locationId === 'string') scope.authorize?.(input.locationId);
      const language = languageFor(request.headers['accept-language']);
      return handler(scope as ScopeFor<R>, input as Parsed<R>, { request, reply, language });
    },
  };
}

/** Serves a signed-in caller's write inside one transaction. */
export function serveWrite<R extends Route>(route: R, handler: Handler<R, Work>): Endpoint {
  return serve(route, (scope, input, exchange) =>
    transact(scope as Reading, (work) => handler(work, input, exchange)),
  );
}

/** Serves a socket event. What the handler returns or throws becomes the acknowledgement. */
export function serveEvent<Event extends ClientEvent>(
  event: Event,
  handler: (
    reading: Reading,
    payload: z.output<Event['payload']>,
    socket: Socket,
  ) => Promise<z.output<Event['result']>>,
): SocketEndpoint {
  return {
    event,
    handle: async (reading, payload, socket) =>
      event.result.parse(
        await handler(reading, parseOrRefuse<Event['payload']>(event.payload, payload), socket),
      ),
  };
}
