import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  type LogLevel,
} from 'fastify';
import { randomUUID } from 'node:crypto';

class OneLinePerRequest extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    reply.log.info(
      {
        method: request.method,
        // The pattern, since a real address can hold a code or a search for someone's name.
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        err: err ?? undefined,
      },
      'request',
    );
  }
}

export function logOptions(
  level: LogLevel,
): Pick<FastifyServerOptions, 'logger' | 'logController' | 'genReqId'> {
  return {
    genReqId: () => randomUUID(),
    logController: new OneLinePerRequest(),
    logger: {
      level,
      serializers: {
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
        // A database error's other fields can quote the row that it refused.
        err: ({ name, message, stack = '', code }) => ({ type: name, message, stack, code }),
      },
    },
  };
}
