import type { ScheduleSection } from '@/components/schedule/schedule-frame';
import type { Screens } from '@/src/navigation';
import AvailabilityScreen from './availability-screen';
import ScheduleScreen from './schedule-screen';
import TeamScreen from './team-screen';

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
    component: ScheduleScreen,
    access: 'schedule.view',
    tab: { icon: 'calendar', order: 3 },
  },
  Availability: {
    path: 'schedule/availability',
    title: 'schedule.availability.title',
    component: AvailabilityScreen,
    access: 'schedule.request',
    spansLocations: true,
    parent: 'Schedule',
  },
  ScheduleTeam: {
    path: 'schedule/team',
    title: 'schedule.team.title',
    component: TeamScreen,
    access: 'schedule.edit',
    parent: 'Schedule',
  },
};
