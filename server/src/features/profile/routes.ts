import * as routes from '@bellwether/contract/profile/routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { changePassword } from './change-password';
import { deleteAccount } from './delete-account';
import { listDevices, signOutDevice } from './devices';
import { exportMyData } from './export-my-data';
import { removePhoto, sendPhoto, setPhoto } from './photos';
import { updateProfile } from './update-profile';

export const endpoints: Endpoint[] = [
  serveWrite(routes.updateProfile, updateProfile),
  serve(routes.changePassword, changePassword),
  serve(routes.setPhoto, (reading, _input, { request }) => setPhoto(reading, request)),
  serveWrite(routes.removePhoto, removePhoto),
  serve(routes.getPhoto, (reading, { id }, { reply }) => sendPhoto(reading, id, reply)),
  serve(routes.listDevices, listDevices),
  serveWrite(routes.signOutDevice, signOutDevice),
  serve(routes.exportMyData, (reading, _input, { reply }) => exportMyData(reading, reply)),
  serve(routes.deleteAccount, deleteAccount),
];
