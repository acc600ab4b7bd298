import { accessRequestsScreens } from '@/app/access-requests/screens';
import { agreementsScreens } from '@/app/agreements/screens';
import { auditScreens } from '@/app/audit/screens';
import { chatScreens } from '@/app/chat/screens';
import { dashboardScreens } from '@/app/dashboard/screens';
import { educationScreens } from '@/app/education/screens';
import { locationsScreens } from '@/app/locations/screens';
import { membersScreens } from '@/app/members/screens';
import { moreScreens } from '@/app/more/screens';
import { notificationsScreens } from '@/app/notifications/screens';
import { peopleScreens } from '@/app/people/screens';
import { profileScreens } from '@/app/profile/screens';
import { scheduleScreens } from '@/app/schedule/screens';
import { sourcesScreens } from '@/app/sources/screens';
import { suppliesScreens } from '@/app/supplies/screens';
import { systemScreens } from '@/app/system/screens';
import { tasksScreens } from '@/app/tasks/screens';
import { todayScreens } from '@/app/today/screens';
import type { NamedScreen } from '@/hooks/use-screens';
import type { ScreenName } from '@/src/navigation';

const features = [
  chatScreens,
  dashboardScreens,
  todayScreens,
  locationsScreens,
  membersScreens,
  accessRequestsScreens,
  agreementsScreens,
  auditScreens,
  profileScreens,
  peopleScreens,
  educationScreens,
  suppliesScreens,
  moreScreens,
  notificationsScreens,
  scheduleScreens,
  sourcesScreens,
  tasksScreens,
  systemScreens,
];

/** Every screen, with the tabs first and in their order. */
export const screens: NamedScreen[] = features
  .flatMap((feature) =>
    Object.entries(feature).map(([name, entry]) => ({ ...entry, name: name as ScreenName })),
  )
  .sort((first, second) => (first.tab?.order ?? 99) - (second.tab?.order ?? 99));

/** The tab that stays lit while this screen is open. */
export function tabOf(name: string): string {
  const parent = screens.find((screen) => screen.name === name)?.parent;
  return parent ? tabOf(parent) : name;
}
