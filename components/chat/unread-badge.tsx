import { countUnread } from '@bellwether/contract/chat/routes';
import type { ReactElement } from 'react';
import { CountBadge } from '@/components/ui/count-badge';
import { useRead } from '@/hooks/use-read';

export function UnreadBadge(): ReactElement {
  return <CountBadge count={useRead(countUnread, {}).data?.count} />;
}
