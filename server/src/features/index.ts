import type { Feature } from '../core/runtime';
import { accessRequests } from './access-requests';
import { agreements } from './agreements';
import { attention } from './attention';
import { audit } from './audit';
import { auth } from './auth';
import { chat } from './chat';
import { dashboard } from './dashboard';
import { education } from './education';
import { files } from './files';
import { goals } from './goals';
import { locations } from './locations';
import { members } from './members';
import { notifications } from './notifications';
import { people } from './people';
import { profile } from './profile';
import { recoveries } from './recoveries';
import { schedule } from './schedule';
import { sources } from './sources';
import { studioRequests } from './studio-requests';
import { supplies } from './supplies';
import { system } from './system';
import { tasks } from './tasks';
import { today } from './today';

export const features: Feature[] = [
  accessRequests,
  agreements,
  attention,
  audit,
  profile,
  auth,
  chat,
  dashboard,
  education,
  files,
  goals,
  locations,
  members,
  notifications,
  people,
  recoveries,
  sources,
  schedule,
  supplies,
  studioRequests,
  system,
  tasks,
  today,
];
