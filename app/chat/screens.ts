import { UnreadBadge } from '@/components/chat/unread-badge';
import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Chat: { id?: string; seq?: string } | undefined;
    /** With `seq`, it opens at that message instead of the latest. */
    Thread: { id: string; seq?: string };
  }
}

const chat = {
  title: 'chat.title',
  load: () => import('./chat-screen'),
  access: 'chat.use',
  spansLocations: true,
} as const;

export const chatScreens: Screens = {
  Chat: { ...chat, path: 'chat', tab: { icon: 'chatbubbles', order: 4, Badge: UnreadBadge } },
  Thread: { ...chat, path: 'chat/:id', parent: 'Chat' },
};
