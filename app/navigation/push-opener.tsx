import type { PushPayload } from '@bellwether/contract/notifications/schemas';
import { useEffect, useEffectEvent } from 'react';
import { useOpenPath } from '@/hooks/use-open-path';
import { useServices } from '@/hooks/use-services';

/** Leads a tapped notification to its screen. Mount it once the navigator is ready. */
export function PushOpener(): null {
  const { push } = useServices();
  const openPath = useOpenPath();
  const handleOpen = useEffectEvent(({ path, locationId }: PushPayload) => openPath(path, locationId));
  useEffect(() => push.onOpen((payload) => handleOpen(payload)), [push]);
  return null;
}
