import { DONE } from '@bellwether/contract/primitives';
import { getHealth } from '@bellwether/contract/system/routes';
import { sql } from 'kysely';
import type { Feature } from '../../core/runtime';
import { serve } from '../../core/serve';

export const system: Feature = {
  endpoints: [
    serve(getHealth, async ({ db }) => {
      await sql`select`.execute(db);
      return DONE;
    }),
  ],
};
