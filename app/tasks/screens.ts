import { DueTasksBadge } from '@/components/tasks/due-tasks-badge';
import type { TasksSection } from '@/components/tasks/tasks-frame';
import type { ScreenEntry, Screens } from '@/src/navigation';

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

const loadTasks: ScreenEntry['load'] = async () => (await import('./code')).tasks;

export const tasksScreens: Screens = {
  Tasks: {
    path: 'tasks/:section?',
    title: 'tasks.title',
    load: loadTasks,
    access: ['tasks.work', 'studio_requests.submit', 'studio_requests.review'],
    spansLocations: true,
    parent: 'More',
    menu: { icon: 'checkmark-done', detail: 'tasks.menu_detail', order: 100, Badge: DueTasksBadge },
  },
  Task: {
    path: 'task/:id',
    title: 'tasks.one',
    load: loadTasks,
    access: 'tasks.work',
    spansLocations: true,
    parent: 'Tasks',
  },
  Board: {
    path: 'boards/:boardId',
    title: 'tasks.boards.one',
    load: async () => (await import('./code')).board,
    access: 'tasks.work',
    spansLocations: true,
    parent: 'Tasks',
  },
  Routine: {
    path: 'routines/:id',
    title: 'tasks.routines.one',
    load: loadTasks,
    access: 'boards.manage',
    spansLocations: true,
    parent: 'Tasks',
  },
  StudioRequest: {
    path: 'studio-requests/:id',
    title: 'studio_requests.one',
    load: loadTasks,
    access: ['studio_requests.submit', 'studio_requests.review'],
    spansLocations: true,
    parent: 'Tasks',
  },
};
