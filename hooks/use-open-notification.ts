import { markSeen } from '@bellwether/contract/notifications/routes';
import type { PushPayload } from '@bellwether/contract/notifications/schemas';
import { useOpenPath } from './use-open-path';
import { useWrite } from './use-write';

/** Opens what a push or an entry of the inbox is about, and counts it as seen if the server can be told. */
export function useOpenNotification(): (payload: PushPayload) => void {
  const openPath = useOpenPath();
  const see = useWrite(markSeen);
  return ({ path, locationId }) => {
    openPath(path, locationId);
    void Promise.allSettled([see.send({ path, locationId })]);
  };
}
