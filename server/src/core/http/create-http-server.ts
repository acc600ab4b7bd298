import { languageFor } from '@bellwether/contract/language';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import {
  fastify,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type LogLevel,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import * as z from 'zod';
import type { Config } from '../../config';
import { MINUTE_MS } from '../calendar';
import { explainFailure } from '../explain-failure';
import { notFound, parseOrRefuse } from '../refusal';
import { logOptions } from './request-log';

const SLOWEST_UPLOAD_MS = 30 * MINUTE_MS;

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
});

function sendFailure(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = explainFailure(error, request.log);
  void reply.status(refusal.status).send(refusal.toBody(languageFor(request.headers['accept-language'])));
}

export async function createHttpServer(config: Config, level: LogLevel): Promise<FastifyInstance> {
  const http = fastify({
    trustProxy: config.trustProxy,
    frameworkErrors: sendFailure,
    requestTimeout: SLOWEST_UPLOAD_MS,
    // A closing server still answers what reaches it, and then hangs up.
    return503OnClosing: false,
    ...logOptions(level),
  });

  http.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => ({
    value: parseOrRefuse(schema, data ?? {}),
  }));
  http.setSerializerCompiler<z.ZodType>(({ schema }) => {
    // Parsing drops every field that the contract doesn't name, so a row can't leak a column.
    let compiled: z.ZodType | undefined;
    return (data) => JSON.stringify((compiled ??= z.compile(schema)).parse(data));
  });
  http.setErrorHandler(sendFailure);
  http.setNotFoundHandler((request, reply) => sendFailure(notFound(), request, reply));

  // Set beneath Fastify, whose hooks see neither Socket.IO's answers nor those to an unreadable address.
  http.addHook('onReady', async () => {
    http.server.prependListener('request', (request, response) =>
      setSecurityHeaders(request, response, () => {}),
    );
  });
  await http.register(cors, {
    origin: config.publicUrl,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  await http.register(multipart);
  await http.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Bellwether', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  return http;
}
