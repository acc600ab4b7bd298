import type { Feature } from '../core/runtime';
import { auth } from './auth';
import { chat } from './chat';
import { dashboard } from './dashboard';
import { files } from './files';
import { goals } from './goals';
import { locations } from './locations';
import { members } from './members';
import { notifications } from './notifications';
import { people } from './people';
import { sources } from './sources';
import { schedule } from './schedule';
import { system } from './system';

// prettier-ignore
export const features: Feature[] = [
  auth,
  chat,
  dashboard,
  files,
  goals,
  locations,
  members,
  notifications,
  people,
  sources,
  schedule,
  system,
];
