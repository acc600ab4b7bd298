import { languageFor } from '@bellwether/contract/language';
import { DONE } from '@bellwether/contract/primitives';
import type { Acknowledgement } from '@bellwether/contract/socket-events';
import type { Server, Socket } from 'socket.io';
import { authenticate } from '../access/authenticate';
import { findSessionHolder } from '../access/rights';
import { MINUTE_MS } from '../calendar';
import { explainFailure } from '../explain-failure';
import { notFound, signedOut, tooOften } from '../refusal';
import type { Actor, Runtime } from '../runtime';
import { admit, openScope } from '../scope';
import { seat } from './rooms';

const EVENTS_PER_WINDOW = 500;
const WINDOW_MS = 10_000;

/** Closes the socket when its token expires, having asked for a new one a minute before. */
function watchExpiry(socket: Socket, remainingMs: number): () => void {
  const warning = setTimeout(() => socket.emit('auth:expiring', null), Math.max(remainingMs - MINUTE_MS, 0));
  const closing = setTimeout(() => socket.disconnect(true), remainingMs);
  return () => [warning, closing].forEach(clearTimeout);
}

function attend(socket: Socket, runtime: Runtime, { sessionId }: Actor, firstExpiry: Date): void {
  const endpoints = runtime.features.flatMap((feature) => feature.socketEndpoints ?? []);
  const language = languageFor(socket.handshake.headers['accept-language']);
  let expiresAt = firstExpiry;
  const watch = (): (() => void) =>
    watchExpiry(socket, expiresAt.getTime() - runtime.ports.clock.now().getTime());
  let stopWatching = watch();
  let window = { endsAt: 0, events: 0 };

  async function handle(name: unknown, payload: unknown): Promise<unknown> {
    if (performance.now() > window.endsAt) window = { endsAt: performance.now() + WINDOW_MS, events: 0 };
    if (++window.events > EVENTS_PER_WINDOW) throw tooOften();
    const scope = openScope(runtime);

    if (name === 'auth:renew') {
      const renewed = await authenticate(scope, (payload as { token?: unknown } | null)?.token);
      if (renewed.actor.sessionId !== sessionId) throw signedOut();
      expiresAt = renewed.expiresAt;
      stopWatching();
      if (socket.connected) stopWatching = watch();
      return DONE;
    }

    const endpoint = endpoints.find(({ event }) => event.name === name);
    if (!endpoint) throw notFound();
    if (scope.now >= expiresAt) throw signedOut();
    const actor = await findSessionHolder(scope.db, sessionId);
    if (!actor) throw signedOut();
    return endpoint.handle(admit(scope, actor, endpoint.event.access), payload, socket);
  }

  socket.on('disconnect', () => stopWatching());
  socket.onAny(async (name: unknown, ...rest: unknown[]) => {
    const acknowledge = rest.at(-1);
    const answer: Acknowledgement = await handle(name, rest[0]).then(
      (data) => ({ data }),
      (error: unknown) => ({ error: explainFailure(error, runtime.log).toBody(language) }),
    );
    if (typeof acknowledge === 'function') acknowledge(answer);
  });
}

export function acceptSockets(io: Server, runtime: Runtime): void {
  io.use((socket, next) => {
    authenticate(openScope(runtime), socket.handshake.auth.token, runtime.live.findHolder).then(
      (handshake) => {
        socket.data = { sessionId: handshake.actor.sessionId, handshake };
        next();
      },
      (error: unknown) => next(new Error(explainFailure(error, runtime.log).problem.code)),
    );
  });
  io.on('connection', (socket) => {
    const { actor, expiresAt }: { actor: Actor; expiresAt: Date } = socket.data.handshake;
    void seat(socket, actor);
    attend(socket, runtime, actor, expiresAt);
  });
}
