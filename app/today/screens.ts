import type { CallList } from '@/hooks/use-day';
import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Today: { list?: CallList; id?: string } | undefined;
    Call: { list: CallList; id: string };
  }
}

const today = {
  title: 'today.title',
  load: () => import('./today-screen'),
  access: 'dashboard.view',
} as const;

export const todayScreens: Screens = {
  Today: { ...today, path: 'today', parent: 'Dashboard' },
  Call: { ...today, path: 'today/calls/:id', parent: 'Today' },
};
