import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface BookingSystem {
  host: string;
  url: string;
  requests: IncomingMessage[];
  close: () => void;
}

/** A studio's booking system, on a free loopback port. */
export async function startBookingSystem(answer: RequestListener): Promise<BookingSystem> {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    answer(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { host, url: `http://${host}`, requests, close: () => server.close().closeAllConnections() };
}
