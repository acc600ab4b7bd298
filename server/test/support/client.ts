import { toRequest, type Input, type Output, type Route } from '@bellwether/contract/route';
import type { ClientEvent } from '@bellwether/contract/socket-events';
import { io } from 'socket.io-client';
import type * as z from 'zod';

/** Given as `form`, these fields are sent as multipart. */
type WithForm<R extends Route> = Input<R> & { form?: Record<string, string | File> };

function toFormData(fields: Record<string, string | File>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

export function createClient(url: string, token?: () => Promise<string> | string) {
  /** The raw response, for files and headers. */
  async function request<R extends Route>(route: R, { form, ...input } = {} as WithForm<R>) {
    const { method, path, query, body } = toRequest(route, input as Input<R>);
    return fetch(`${url}${path}?${new URLSearchParams(query)}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${await token()}` }),
        ...(body ? { 'content-type': 'application/json' } : {}),
      },
      body: form ? toFormData(form) : JSON.stringify(body),
    });
  }

  /** The answer. A refusal is thrown, as an error with its `status`, `code` and `fields`. */
  async function call<R extends Route>(route: R, input?: WithForm<R>) {
    const response = await request(route, input);
    const body = await response.json();
    if (!response.ok) throw Object.assign(new Error(), body, { status: response.status, route: route.url });
    return body as Output<R>;
  }

  /** An open socket. `heard(name)` lists what each such event has carried so far. */
  async function connect() {
    const socket = io(url, {
      auth: { token: await token?.() },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    const events: [string, unknown][] = [];
    socket.onAny((name, data) => events.push([name, data]));
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    return Object.assign(socket, {
      /** The acknowledgement's data. A refusal is thrown, as for a route. */
      async call<Event extends ClientEvent>(event: Event, payload: z.input<Event['payload']>) {
        const { data, error } = await socket.emitWithAck(event.name, payload);
        if (error) throw Object.assign(new Error(), error);
        return data as z.output<Event['result']>;
      },
      heard: (name: string) => events.filter(([heard]) => heard === name).map(([, data]) => data),
    });
  }

  return { request, call, connect };
}
