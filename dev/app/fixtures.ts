import { getMe } from '@bellwether/contract/auth/routes';
import { getDashboard } from '@bellwether/contract/dashboard/routes';
import type { Dashboard } from '@bellwether/contract/dashboard/schemas';
import type { Location } from '@bellwether/contract/locations/schemas';
import { countMembers, getMember, listContactLogs, listMembers } from '@bellwether/contract/members/routes';
import type { Member } from '@bellwether/contract/members/schemas';
import type { Permission } from '@bellwether/contract/permissions';
import { LOGINS, STUDIOS, type StudioKey } from '../seed/logins';
import { serveChatFixtures } from './chat-fixtures';
import { sampleUser, type InMemoryServer } from './in-memory-server';

// Sample data for the in-memory server.

const SYNCED_AT = '2027-01-21T15:00:00.000Z';
const PERMISSIONS: Permission[] = [
  'dashboard.view',
  'members.view',
  'contacts.log',
  'schedule.view',
  'chat.use',
];
const LAPSED_NAMES = ['Priya Raman', 'Tom Okafor', 'Elena Marsh'];

function sampleLocation(id: StudioKey): Location {
  return {
    ...STUDIOS[id],
    id,
    currency: 'USD',
    firstWeekday: 1,
    storageLimitMb: 2048,
    lastSyncedAt: SYNCED_AT,
    syncStatus: 'ok',
    archivedAt: null,
    today: '2027-01-21',
  };
}

function lapsedMember(id: string): Member {
  const uncontacted = {
    lastOutcome: null,
    lastContactOn: null,
    lastContactBy: null,
    lastContactByName: null,
    doNotContact: false,
  };
  const membership = {
    plan: 'Unlimited',
    dues: 159,
    billingPeriod: null,
    joinedOn: '2025-03-04',
    frozenUntil: null,
  };
  return {
    ...uncontacted,
    ...membership,
    id,
    externalId: id,
    locationId: 'harbor',
    name: LAPSED_NAMES[Number(id)] ?? '',
    status: 'lapsed',
    lastVisit: '2026-12-18',
    slipping: null,
    dueOn: '2027-01-18',
    email: null,
    phone: '(202) 555-0101',
    updatedAt: SYNCED_AT,
  };
}

export function sampleDashboard(locationId: string): Dashboard {
  const figures = {
    activeMembers: locationId === 'harbor' ? 412 : 538,
    frozenMembers: 34,
    lapsedMembers: 3,
    contacts: 18,
    salesAmount: 8640,
    salesCount: 97,
  };
  return {
    ...sampleLocation(locationId as StudioKey),
    ...figures,
    locationId,
    lastMonth: figures,
    salesGoal: null,
    frozenTrend: [],
    lastSyncedOn: '2027-01-21',
    syncWay: 'pull',
    syncError: null,
    hasVisitData: true,
  };
}

export function serveFixtures({ answer }: InMemoryServer): void {
  serveChatFixtures({ answer });
  answer(getMe, (_input, caller) => {
    const { role, studios } = LOGINS[caller];
    return {
      ...sampleUser(caller),
      isAdmin: role === 'admin',
      grants: studios.map((locationId) => ({ locationId, role, permissions: PERMISSIONS })),
      locations: studios.map(sampleLocation),
      nextDayInMs: 50_400_000,
    };
  });
  answer(getDashboard, ({ locationId }) => sampleDashboard(locationId));
  answer(countMembers, () => ({
    lapsed: LAPSED_NAMES.length,
    frozen: 0,
    slipping: 0,
    due: LAPSED_NAMES.length,
    hasMembers: true,
    hasVisitHistory: true,
    hasVisitData: true,
  }));
  answer(listMembers, ({ status }) => ({
    items: status === 'lapsed' ? Object.keys(LAPSED_NAMES).map(lapsedMember) : [],
    nextCursor: null,
  }));
  answer(getMember, ({ id }) => lapsedMember(id));
  answer(listContactLogs, () => ({ items: [], nextCursor: null }));
}
