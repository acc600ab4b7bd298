import { toRequest, type Route } from '@bellwether/contract/route';
import { inspect } from 'node:util';
import { describe, expect } from 'vitest';
import { features } from '../src/features';
import { eventCases, nameOf, routeCases } from './support/all-cases';
import { createClient } from './support/client';
import { test } from './support/fixtures';
import { findAdmitted } from './support/route-case';
import { spoilInput } from './support/spoil-input';

const INPUTS_EACH = 5000;

const schemasOf = ({ schema }: Route) =>
  [schema.params, schema.querystring, schema.body].filter((part) => part !== undefined);
const describeInput = (input: object) => inspect(input, { depth: 4, maxStringLength: 60 });

function isWellFormed(route: Route, input: object) {
  const { query, body } = toRequest(route, input);
  const { params, querystring, body: bodySchema } = route.schema;
  const asText = Object.fromEntries(Object.entries(input).map(([name, value]) => [name, String(value)]));
  return [params?.validate(asText), querystring?.validate(query), bodySchema?.validate(body)].every(
    (fits) => fits !== false,
  );
}

describe('a route refuses malformed input with a 4xx, and never fails on awkward input', () => {
  const routes = features.flatMap(({ endpoints }) => endpoints.map(({ route }) => route));
  for (const route of routes.filter((each) => schemasOf(each).length > 0)) {
    test(nameOf(route), async ({ company }) => {
      const routeCase = routeCases.find((each) => each.route === route);
      const good = (await routeCase?.input(company)) ?? {};
      const token =
        routeCase && (await company[routeCase.by ?? (await findAdmitted(company, route))[0]].token());
      const client = createClient(company.server.url, token ? () => token : undefined);
      const mishandled = [];
      for (const input of spoilInput(schemasOf(route), good, INPUTS_EACH)) {
        const response = await client.request(route, input);
        await response.arrayBuffer();
        const isFine = response.ok ? isWellFormed(route, input) : Math.floor(response.status / 100) === 4;
        if (!isFine) mishandled.push(`${response.status} for ${describeInput(input)}`);
      }
      expect(mishandled).toEqual([]);
    });
  }
});

describe('so does a socket event', () => {
  for (const { event, payload: prepare } of eventCases) {
    test(event.name, async ({ company }) => {
      const socket = await company.desk.connect();
      for (const payload of spoilInput([event.payload], await prepare(company), INPUTS_EACH)) {
        const { error } = await socket.emitWithAck(event.name, payload);
        const classes = event.payload.validate(payload) ? [2, 4] : [4];
        expect(Math.floor((error?.status ?? 200) / 100), describeInput(payload)).toBeOneOf(classes);
      }
    });
  }
});
