import * as z from 'zod';
import { ById, Flag, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import { Location, LocationChanges, NewLocation } from './schemas';

export const listLocations = {
  method: 'GET',
  url: '/locations',
  config: { access: 'signed-in', topics: ['location', 'figures'] },
  schema: {
    summary: "The caller's locations, by name",
    querystring: PageQuery.extend({ search: Search, archived: Flag.default(false) }),
    response: { 200: pageOf(Location) },
  },
} satisfies Route;

export const getLocation = {
  method: 'GET',
  url: '/locations/:id',
  config: { access: 'staff', topics: ['location', 'figures'] },
  schema: { summary: 'One location', params: ById, response: { 200: Location } },
} satisfies Route;

export const getLocationOptions = {
  method: 'GET',
  url: '/location-options',
  config: { access: 'admin', topics: [] },
  schema: {
    summary: 'The time zones and currencies that a location can have',
    response: {
      200: z.object({
        timezones: z.array(z.string()),
        currencies: z.array(z.object({ code: z.string(), name: z.string() })),
      }),
    },
  },
} satisfies Route;

export const createLocation = {
  method: 'POST',
  url: '/locations',
  config: { access: 'admin' },
  schema: { summary: 'Add a location', body: NewLocation, response: { 200: Location } },
} satisfies Route;

export const updateLocation = {
  method: 'PATCH',
  url: '/locations/:id',
  config: { access: 'admin' },
  schema: {
    summary: 'Change, archive or restore a location',
    params: ById,
    body: LocationChanges,
    response: { 200: Location },
  },
} satisfies Route;
