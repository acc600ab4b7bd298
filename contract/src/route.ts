import type * as z from 'zod';
import type { Access } from './permissions';
import type { Topic } from './topics';

/** One declaration gives the server its validation and access check, and the app its typed call. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  config: {
    access: Access;
    /** What a GET reads. The app fetches it again when one of these changes. */
    topics?: Topic[];
    /** The body, whatever its type, is left for the handler to stream. */
    takesRawBody?: boolean;
  };
  schema: {
    summary: string;
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    /** Absent where the answer is a file. */
    response?: { 200: z.ZodType };
  };
}

type Part<R extends Route, Name extends string, Side extends 'input' | 'output'> =
  R['schema'] extends Record<Name, infer Schema extends z.ZodType> ? Schema['_zod'][Side] : unknown;

type Parts<R extends Route, Side extends 'input' | 'output'> = object &
  Part<R, 'params', Side> &
  Part<R, 'querystring', Side> &
  Part<R, 'body', Side>;

/** What a caller passes: path parameters, query and body as one flat object. */
export type Input<R extends Route> = Parts<R, 'input'>;

/** The same after validation, as a handler gets it. */
export type Parsed<R extends Route> = Parts<R, 'output'>;

export type Output<R extends Route> = R['schema'] extends {
  response: { 200: infer Schema extends z.ZodType };
}
  ? z.output<Schema>
  : unknown;

export interface RouteRequest {
  method: Route['method'];
  path: string;
  query?: Record<string, string>;
  body?: unknown;
}

/** Sorts a flat input into the path, query and body that its route expects. */
export function toRequest<R extends Route>(route: R, input: Input<R>): RouteRequest {
  const rest = new Map<string, unknown>(Object.entries(input).filter(([, value]) => value !== undefined));
  const path = route.url.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(rest.get(name));
    rest.delete(name);
    return encodeURIComponent(value);
  });
  if (route.schema.body) return { method: route.method, path, body: Object.fromEntries(rest) };
  const query = Object.fromEntries([...rest].map(([name, value]) => [name, String(value)]));
  return { method: route.method, path, query };
}
