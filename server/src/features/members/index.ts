import type { Feature } from '../../core/runtime';
import { authorizeMemberFiles } from './access';
import { endpoints } from './routes';

export { monthlyDues, sumsOfDues } from './plans';
export { countByStatus, countNeverContacted, isDueOn, selectMembers } from './queries';
export { addMembers, FACT_COLUMNS, noteNewMembers, settleMembers } from './settle-members';

export const members: Feature = {
  endpoints,
  attachmentOwners: { member: { authorize: authorizeMemberFiles } },
  userColumns: { 'contact_logs.user_id': 'kept', 'members.last_contact_by': 'kept' },
};
