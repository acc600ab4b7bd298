import { DueTasksBadge } from '@/components/tasks/due-tasks-badge';
import type { TasksSection } from '@/components/tasks/tasks-frame';
import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Tasks: { section?: TasksSection; id?: string } | undefined;
    Task: { id: string };
    /** `id` is the card that is open beside it. */
    Board: { boardId: string; id?: string };
    Routine: { id: string };
    StudioRequest: { id: string };
  }
}

export const tasksScreens: Screens = {
  Tasks: {
    path: 'tasks/:section?',
    title: 'tasks.title',
    load: () => import('./tasks-screen'),
    access: ['tasks.work', 'studio_requests.submit', 'studio_requests.review'],
    spansLocations: true,
    parent: 'More',
    menu: { icon: 'checkmark-done', detail: 'tasks.menu_detail', order: 100, Badge: DueTasksBadge },
  },
  Task: {
    path: 'task/:id',
    title: 'tasks.one',
    load: () => import('./tasks-screen'),
    access: 'tasks.work',
    spansLocations: true,
    parent: 'Tasks',
  },
  Board: {
    path: 'boards/:boardId',
    title: 'tasks.boards.one',
    load: () => import('./board-screen'),
    access: 'tasks.work',
    spansLocations: true,
    parent: 'Tasks',
  },
  Routine: {
    path: 'routines/:id',
    title: 'tasks.routines.one',
    load: () => import('./tasks-screen'),
    access: 'boards.manage',
    spansLocations: true,
    parent: 'Tasks',
  },
  StudioRequest: {
    path: 'studio-requests/:id',
    title: 'studio_requests.one',
    load: () => import('./tasks-screen'),
    access: ['studio_requests.submit', 'studio_requests.review'],
    spansLocations: true,
    parent: 'Tasks',
  },
};
