import type { Feature } from '../../core/runtime';
import { eraseAccount } from './delete-account';
import { endpoints } from './routes';

export const profile: Feature = {
  endpoints,
  jobs: [eraseAccount],
  erase: ({ db }, userId) => db.deleteFrom('profilePhotos').where('userId', '=', userId).execute(),
  userColumns: { 'profile_photos.user_id': 'row deleted' },
};
