import { accessRequestsWording } from './access-requests/wording';
import { agreementsWording } from './agreements/wording';
import { attentionWording } from './attention/wording';
import { auditWording } from './audit/wording';
import { authWording } from './auth/wording';
import { chatWording } from './chat/wording';
import { commonWording } from './common-wording';
import { dashboardWording } from './dashboard/wording';
import { educationWording } from './education/wording';
import { filesWording } from './files/wording';
import { goalsWording } from './goals/wording';
import { locationsWording } from './locations/wording';
import { membersWording } from './members/wording';
import { notificationsWording } from './notifications/wording';
import { peopleWording } from './people/wording';
import { profileWording } from './profile/wording';
import { recoveriesWording } from './recoveries/wording';
import { scheduleWording } from './schedule/wording';
import { sourcesWording } from './sources/wording';
import { studioRequestsWording } from './studio-requests/wording';
import { suppliesWording } from './supplies/wording';
import { systemWording } from './system/wording';
import { tasksWording } from './tasks/wording';
import { todayWording } from './today/wording';

export const wordings = [
  commonWording,
  authWording,
  chatWording,
  dashboardWording,
  educationWording,
  suppliesWording,
  filesWording,
  goalsWording,
  locationsWording,
  membersWording,
  notificationsWording,
  peopleWording,
  recoveriesWording,
  attentionWording,
  todayWording,
  sourcesWording,
  scheduleWording,
  studioRequestsWording,
  tasksWording,
  accessRequestsWording,
  agreementsWording,
  auditWording,
  profileWording,
  systemWording,
] as const;

type English = (typeof wordings)[number]['en'];
type Section<Name extends string> = Extract<English, Record<Name, unknown>>[Name];
type KeysOf<Each> = Each extends unknown ? keyof Each & string : never;
type PathsOf<Each> = Each extends unknown
  ? { [Key in keyof Each & string]: `${Key}.${KeysOf<Each[Key]>}` }[keyof Each & string]
  : never;

// Nothing can be refused, recorded, pushed or mailed until it has words in both languages.
export type ErrorCode = KeysOf<Section<'errors'>>;
export type EntityType = KeysOf<Section<'audit'>>;
export type AuditAction = PathsOf<Section<'audit'>>;
export type NotificationType = KeysOf<Section<'notifications'>>;
export type MailName = KeysOf<Section<'mail'>>;

export type WordingValues = Record<string, string | number>;
