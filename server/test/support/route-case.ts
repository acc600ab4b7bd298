import type { Input, Route } from '@bellwether/contract/route';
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
