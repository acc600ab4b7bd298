import { Permission } from '@bellwether/contract/permissions';

const AREAS = ['sales', 'schedule', 'teamwork', 'education', 'supplies', 'people'] as const;

type Subject = Permission extends `${infer First}.${string}` ? First : never;

const AREA_OF: Record<Subject, (typeof AREAS)[number]> = {
  dashboard: 'sales',
  members: 'sales',
  contacts: 'sales',
  goals: 'sales',
  reports: 'sales',
  sources: 'sales',
  schedule: 'schedule',
  chat: 'teamwork',
  tasks: 'teamwork',
  boards: 'teamwork',
  studio_requests: 'teamwork',
  training: 'education',
  credits: 'education',
  inventory: 'supplies',
  documents: 'supplies',
  team: 'people',
  access_requests: 'people',
  audit: 'people',
};

interface Area {
  area: (typeof AREAS)[number];
  permissions: Permission[];
}

/** Permissions under the headings that people look for them by. */
export function byArea(permissions: Permission[] = Permission.options): Area[] {
  return AREAS.map((area) => ({
    area,
    permissions: permissions.filter((permission) => AREA_OF[permission.split('.')[0] as Subject] === area),
  })).filter((group) => group.permissions.length > 0);
}
