import type { ScheduleSection } from '@/components/schedule/schedule-frame';
import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Schedule: { section?: ScheduleSection; day?: string } | undefined;
    Availability: undefined;
    ScheduleTeam: undefined;
  }
}

export const scheduleScreens: Screens = {
  Schedule: {
    path: 'schedule/:section?',
    title: 'schedule.title',
    load: () => import('./schedule-screen'),
    access: 'schedule.view',
    tab: { icon: 'calendar', order: 3 },
  },
  Availability: {
    path: 'schedule/availability',
    title: 'schedule.availability.title',
    load: () => import('./availability-screen'),
    access: 'schedule.request',
    spansLocations: true,
    parent: 'Schedule',
  },
  ScheduleTeam: {
    path: 'schedule/team',
    title: 'schedule.team.title',
    load: () => import('./team-screen'),
    access: 'schedule.edit',
    parent: 'Schedule',
  },
};
