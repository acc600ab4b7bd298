import type { EventCase, RouteCase } from './route-case';

const allCases = Object.values(
  import.meta.glob<(RouteCase | EventCase)[]>('../route-cases/*.ts', { eager: true, import: 'default' }),
).flat();

export const routeCases = allCases.filter((each) => 'route' in each);
export const eventCases = allCases.filter((each) => 'event' in each);
export const nameOf = ({ method, url }: RouteCase['route']) => `${method} ${url}`;
