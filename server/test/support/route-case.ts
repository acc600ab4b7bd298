import { can } from '@bellwether/contract/permissions';
import type { Input, Route } from '@bellwether/contract/route';
import type { ClientEvent } from '@bellwether/contract/socket-events';
import type * as z from 'zod';
import { loadRights } from '../../src/core/access/rights';
import type { Company } from './company';

export interface RouteCase<R extends Route = Route> {
  route: R;
  /** Makes what the request needs at Harbor, and returns an input that succeeds. */
  input: (company: Company) => Promise<Input<R>> | Input<R>;
  /** Who sends it. By default the lowest role that the route's access lets in. */
  by?: 'admin' | 'manager' | 'desk' | 'colleague' | 'newcomer';
  /** The request names nothing of Harbor's, so each caller just gets their own answer. */
  isCallersOwn?: boolean;
  /** Why this write leaves no audit entry. */
  unaudited?: string;
}

export function routeCase<R extends Route>(
  route: R,
  input: RouteCase<R>['input'],
  options?: Omit<RouteCase, 'route' | 'input'>,
): RouteCase {
  return { route, input, ...options };
}

export const ONE_OF_EACH = ['desk', 'manager', 'admin', 'newcomer'] as const;

/** Those whom the route's access lets in, the lowest role first. */
export async function findAdmitted(company: Company, route: Route) {
  const admitted: (typeof ONE_OF_EACH)[number][] = [];
  for (const name of ONE_OF_EACH)
    if (can(await loadRights(company.server.db, company[name].id), route.config.access)) admitted.push(name);
  return admitted;
}

/** The same for a socket event, which the front desk sends. */
export interface EventCase<Event extends ClientEvent = ClientEvent> extends Pick<RouteCase, 'unaudited'> {
  event: Event;
  payload: (company: Company) => Promise<z.input<Event['payload']>>;
}

export function eventCase<Event extends ClientEvent>(
  event: Event,
  payload: EventCase<Event>['payload'],
  options?: Pick<RouteCase, 'unaudited'>,
): EventCase {
  return { event, payload, ...options };
}
