import { useEffect, useEffectEvent } from 'react';
import { useOpenNotification } from '@/hooks/use-open-notification';
import { useServices } from '@/hooks/use-services';

/** Leads a tapped notification to its screen. Mount it once the navigator is ready. */
export function PushOpener(): null {
  const { push } = useServices();
  const handleOpen = useEffectEvent(useOpenNotification());
  useEffect(() => push.onOpen((payload) => handleOpen(payload)), [push]);
  return null;
}
