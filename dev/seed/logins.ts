import type { Role } from '@bellwether/contract/permissions';

// Sample data: none of these studios or people exist.

export const PASSWORD = 'flock-comes-home';

export const STUDIOS = {
  harbor: { name: 'Harbor Yoga', timezone: 'America/New_York', sourceStudioId: 'HY-01' },
  northside: { name: 'Northside Pilates', timezone: 'America/New_York', sourceStudioId: 'NP-02' },
  eastgate: { name: 'Eastgate Barre', timezone: 'America/Chicago', sourceStudioId: 'EB-03' },
  lakeview: { name: 'Lakeview Cycle', timezone: 'America/Los_Angeles', sourceStudioId: 'LC-04' },
};
export type StudioKey = keyof typeof STUDIOS;

interface Login {
  name: string;
  email: string;
  role: Role;
  studios: StudioKey[];
}

export const LOGINS = {
  admin: { name: 'Avery Stone', email: 'admin@example.com', role: 'admin', studios: [] },
  manager: {
    name: 'Dee Walsh',
    email: 'manager@example.com',
    role: 'manager',
    studios: ['harbor', 'northside'],
  },
  desk: {
    name: 'Sam Ortiz',
    email: 'desk@example.com',
    role: 'front_desk',
    studios: ['harbor', 'northside'],
  },
  colleague: { name: 'Jo Park', email: 'jo@example.com', role: 'front_desk', studios: ['harbor'] },
  newcomer: { name: 'Lee Marsh', email: 'new@example.com', role: 'front_desk', studios: [] },
} satisfies Record<string, Login>;

export const TEAM = {
  ...LOGINS,
  pat: { name: 'Pat Imani', email: 'pat@example.com', role: 'front_desk', studios: [] },
  ari: { name: 'Ari Cole', email: 'ari@example.com', role: 'front_desk', studios: ['harbor'] },
  noa: { name: 'Noa Benítez', email: 'noa@example.com', role: 'front_desk', studios: ['northside'] },
  remy: { name: 'Remy Adeyemi', email: 'remy@example.com', role: 'front_desk', studios: ['northside'] },
  kim: { name: 'Kim Varga', email: 'kim@example.com', role: 'manager', studios: ['eastgate', 'lakeview'] },
  tess: { name: 'Tess Lindqvist', email: 'tess@example.com', role: 'front_desk', studios: ['eastgate'] },
  omar: { name: 'Omar Farouk', email: 'omar@example.com', role: 'front_desk', studios: ['lakeview'] },
} satisfies Record<string, Login>;
export type PersonKey = keyof typeof TEAM;
