import type { Company } from './company';

export function membershipOf({ server }: Company, person: { id: string }) {
  return server.db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', person.id)
    .executeTakeFirstOrThrow();
}

export const codeIn = (text: string) => /code=(\w+)/.exec(text)![1];

/** The code in the latest mail, once the queue has sent it. */
export async function mailedCode({ server }: Company) {
  await server.jobs.drain();
  return codeIn(server.mailbox.at(-1)!.text);
}
