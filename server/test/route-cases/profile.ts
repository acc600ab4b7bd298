import * as routes from '@bellwether/contract/profile/routes';
import type { Company } from '../support/company';
import { aPhoto } from '../support/files';
import { routeCase } from '../support/route-case';

const own = { isCallersOwn: true };
const newPhoto = async () => ({ form: { file: await aPhoto() } });
const withPhoto = async ({ desk }: Company) => ({
  id: (await desk.call(routes.setPhoto, await newPhoto())).id,
});

export default [
  routeCase(routes.updateProfile, () => ({ name: 'Samuel Ortiz' }), own),
  routeCase(
    routes.changePassword,
    ({ desk }) => ({ currentPassword: desk.password, password: 'tidy-otter-lantern' }),
    own,
  ),
  routeCase(routes.setPhoto, newPhoto, own),
  routeCase(routes.removePhoto, withPhoto, own),
  routeCase(routes.getPhoto, withPhoto, own),
  routeCase(routes.listDevices, () => ({}), own),
  routeCase(routes.signOutDevice, ({ desk }) => ({ id: desk.sessionId })),
  routeCase(routes.exportMyData, () => ({}), own),
  routeCase(routes.deleteAccount, ({ desk }) => ({ password: desk.password }), own),
];
