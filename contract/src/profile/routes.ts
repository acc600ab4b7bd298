import { Session, User } from '../auth/schemas';
import { ById, Done, pageOf, PageQuery } from '../primitives';
import type { Route } from '../route';
import { DeletionRequest, Device, PasswordChange, ProfileChanges } from './schemas';

export const updateProfile = {
  method: 'PATCH',
  url: '/me',
  config: { access: 'signed-in' },
  schema: { summary: "Change one's name or language", body: ProfileChanges, response: { 200: User } },
} satisfies Route;

export const changePassword = {
  method: 'POST',
  url: '/me/password',
  config: { access: 'signed-in' },
  schema: {
    summary: "Change one's password, end every session and start a new one",
    body: PasswordChange,
    response: { 200: Session },
  },
} satisfies Route;

export const setPhoto = {
  method: 'POST',
  url: '/me/photo',
  config: { access: 'signed-in' },
  schema: { summary: "Set one's photo: multipart file", response: { 200: User } },
} satisfies Route;

export const removePhoto = {
  method: 'DELETE',
  url: '/me/photo',
  config: { access: 'signed-in' },
  schema: { summary: "Remove one's photo", response: { 200: User } },
} satisfies Route;

export const getPhoto = {
  method: 'GET',
  url: '/people/:id/photo',
  config: { access: 'signed-in' },
  schema: { summary: "A teammate's photo, or one's own", params: ById },
} satisfies Route;

export const listDevices = {
  method: 'GET',
  url: '/me/sessions',
  config: { access: 'signed-in', topics: ['session'] },
  schema: { summary: "One's signed-in devices", querystring: PageQuery, response: { 200: pageOf(Device) } },
} satisfies Route;

export const signOutDevice = {
  method: 'DELETE',
  url: '/me/sessions/:id',
  config: { access: 'signed-in' },
  schema: { summary: 'Sign a device out', params: ById, response: { 200: Done } },
} satisfies Route;

export const exportMyData = {
  method: 'GET',
  url: '/me/export',
  config: { access: 'signed-in' },
  schema: { summary: "One's own records, as a JSON file" },
} satisfies Route;

export const deleteAccount = {
  method: 'POST',
  url: '/me/deletion',
  config: { access: 'signed-in' },
  schema: { summary: "Delete one's account", body: DeletionRequest, response: { 200: User } },
} satisfies Route;
