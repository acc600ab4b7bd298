import { refusedAs } from '@bellwether/contract/errors';
import * as z from 'zod';
import { createPersistedStore } from './create-persisted-store';

/** A host, or any link to the server, as its HTTPS origin. */
export const ServerAddress = z
  .string()
  .trim()
  .toLowerCase()
  .transform((typed) => /^(?:https:\/\/)?([a-z0-9.-]+(?::\d+)?)(?:\/.*)?$/.exec(typed)?.[1])
  .refine((host) => host !== undefined, refusedAs('address_invalid'))
  .transform((host) => `https://${host}`);

export const useServerAddressStore = createPersistedStore<{ address: string | null }>('server', {
  address: null,
});
