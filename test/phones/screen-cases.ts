import { listAgreements } from '@bellwether/contract/agreements/routes';
import { listThreads } from '@bellwether/contract/chat/routes';
import { getTrainingTable } from '@bellwether/contract/education/routes';
import { listLocations } from '@bellwether/contract/locations/routes';
import { listMembers } from '@bellwether/contract/members/routes';
import { listColleagues } from '@bellwether/contract/people/routes';
import type { Route } from '@bellwether/contract/route';
import { listSources } from '@bellwether/contract/sources/routes';
import { listStudioRequests } from '@bellwether/contract/studio-requests/routes';
import { listInventory } from '@bellwether/contract/supplies/routes';
import { listBoards } from '@bellwether/contract/tasks/board-routes';
import { listTasks } from '@bellwether/contract/tasks/routes';
import { listRoutines } from '@bellwether/contract/tasks/routine-routes';
import { getToday } from '@bellwether/contract/today/routes';
import type { LoginKey } from '@/dev/app/in-memory-server';
import type { ScreenName } from '@/src/navigation';

export interface ScreenCase {
  as: LoginKey;
  /** The record that it opens: the route that lists it, and its name. */
  of?: [Route, string];
  params?: Record<string, string>;
  shows: (string | RegExp)[];
}

/** What each screen shows of the sample data, at Harbor Yoga on Thursday 21 January 2027. */
export const SCREEN_CASES: Record<ScreenName, ScreenCase[]> = {
  Dashboard: [
    { as: 'manager', shows: [/^412/, /\$673 carried from December/] },
    { as: 'admin', params: { at: 'all' }, shows: ['Lakeview Cycle', '1,397'] },
  ],
  Today: [{ as: 'desk', shows: ['Print lobby posters', 'Yara Hwang', /side door stays locked/] }],
  Call: [{ as: 'desk', of: [getToday, 'Yara Hwang'], shows: ['(216) 555-0110', /waiting for her rota/] }],
  Sales: [
    { as: 'desk', shows: ['Priya Raman', 'Tom Okafor', 'Elena Marsh'] },
    { as: 'desk', params: { section: 'frozen' }, shows: ['Léa Noyer', '$763'] },
    { as: 'manager', params: { section: 'goals' }, shows: [/of \$10,673/] },
    { as: 'manager', params: { section: 'recoveries' }, shows: [/8 of 12 lost sheep/] },
  ],
  Member: [
    { as: 'desk', of: [listMembers, 'Priya Raman'], shows: ['(201) 555-0100', /new evening classes/] },
  ],
  Schedule: [
    { as: 'desk', shows: [/Jan 18.*24/, /Ari Cole/] },
    { as: 'manager', params: { section: 'templates' }, shows: ['Usual week', 'Instructor'] },
    {
      as: 'manager',
      params: { section: 'requests' },
      shows: [/Ari Cole offered to cover/, /Teacher training/],
    },
  ],
  Availability: [{ as: 'desk', shows: [/6.*9.PM/] }],
  ScheduleTeam: [{ as: 'manager', shows: ['Jo Park', /40 h a week/] }],
  Chat: [{ as: 'desk', shows: ['Spring challenge', /Not this week, sorry!/] }],
  Thread: [{ as: 'desk', of: [listThreads, 'Harbor Yoga'], shows: [/card reader froze twice/] }],
  More: [{ as: 'desk', shows: ['Supplies', '2 low'] }],
  Inbox: [{ as: 'desk', shows: ['Jo Park needs cover'] }],
  Tasks: [
    { as: 'manager', shows: ['Brief the instructors'] },
    { as: 'manager', params: { section: 'boards' }, shows: ['New member welcome'] },
    { as: 'manager', params: { section: 'routines' }, shows: ['Test the smoke alarms'] },
    { as: 'manager', params: { section: 'requests' }, shows: ['An espresso machine for the lobby'] },
  ],
  Task: [{ as: 'manager', of: [listTasks, 'Opening checklist'], shows: ['Count the till'] }],
  Board: [
    {
      as: 'manager',
      of: [listBoards, 'Repairs and upkeep'],
      shows: ['Waiting on a quote', 'Locker 14 sticks'],
    },
  ],
  Routine: [
    { as: 'manager', of: [listRoutines, 'Closing checklist'], shows: ['Whoever closes', 'Mon, Jan 18'] },
  ],
  StudioRequest: [
    {
      as: 'manager',
      of: [listStudioRequests, 'Ten more cork blocks'],
      shows: [/run out in the Saturday class/],
    },
  ],
  Education: [
    { as: 'desk', shows: ['Hot room safety'] },
    { as: 'manager', params: { section: 'progress' }, shows: ['Ari Cole', 'Expired'] },
    { as: 'manager', params: { section: 'credits' }, shows: ['11 credits'] },
  ],
  TrainingModule: [
    { as: 'manager', of: [getTrainingTable, 'CPR and AED'], shows: [/holds a current certificate/] },
  ],
  Credits: [{ as: 'manager', of: [listColleagues, 'Sam Ortiz'], shows: ['Breathwork weekend workshop'] }],
  Supplies: [
    { as: 'desk', shows: ['Grip socks'] },
    { as: 'desk', params: { section: 'documents' }, shows: [/Emergency procedures/, /of 2,048 MB/] },
  ],
  InventoryItem: [{ as: 'desk', of: [listInventory, 'Mat cleaner'], shows: ['5.5 in stock'] }],
  Sources: [{ as: 'manager', shows: ['Class check-ins'] }],
  Source: [{ as: 'admin', of: [listSources, 'Membership list'], shows: ['booking.example.com', '471 rows'] }],
  Team: [{ as: 'manager', shows: ['Noa Benítez'] }],
  Person: [{ as: 'admin', of: [listColleagues, 'Jo Park'], shows: ['jo@example.com'] }],
  Profile: [{ as: 'desk', shows: ['desk@example.com'] }],
  NotificationSettings: [{ as: 'desk', shows: ['Quiet hours', 'Direct messages'] }],
  Devices: [{ as: 'desk', shows: ['This device'] }],
  Privacy: [{ as: 'desk', shows: ['Where your data is'] }],
  RequestAccess: [{ as: 'newcomer', shows: ['Send request'] }],
  Admin: [{ as: 'admin', shows: ['Audit log', '1 waiting'] }],
  Locations: [{ as: 'admin', shows: ['Lakeview Cycle'] }],
  Location: [{ as: 'admin', of: [listLocations, 'Eastgate Barre'], shows: ['EB-03'] }],
  People: [{ as: 'admin', shows: ['Kim Varga'] }],
  RoleDefaults: [{ as: 'admin', shows: [/Log contacts/] }],
  AccessRequests: [{ as: 'admin', shows: ['Pat Imani'] }],
  Agreements: [{ as: 'admin', shows: ['Eastgate Barre lease'] }],
  Agreement: [{ as: 'admin', of: [listAgreements, 'Harbor Yoga lease'], shows: ['Feb 12, 2024'] }],
  Audit: [{ as: 'admin', shows: ['Lee Marsh signed in'] }],
  System: [{ as: 'admin', shows: ['No job is failing'] }],
};
