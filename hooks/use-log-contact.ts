import type { ContactDetails, Member } from '@bellwether/contract/members/schemas';
import { useOutbox } from './use-outbox';

/** Logs a contact with this member, and resolves once it is safe on the device. */
export function useLogContact({ id, name }: Member): (details: ContactDetails) => Promise<void> {
  const { queue } = useOutbox('contact_log');
  return (details) =>
    queue({ ...details, memberId: id, memberName: name, createdAt: new Date().toISOString() });
}
