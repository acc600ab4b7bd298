import { Done } from '../primitives';
import type { Route } from '../route';
import { Credentials, MeToday, PasswordReset, ResetRequest, Session, WithRefreshToken } from './schemas';

export const signIn = {
  method: 'POST',
  url: '/auth/login',
  config: { access: 'public' },
  schema: { summary: 'Sign in', body: Credentials, response: { 200: Session } },
} satisfies Route;

export const refreshSession = {
  method: 'POST',
  url: '/auth/refresh',
  config: { access: 'public' },
  schema: {
    summary: 'Trade a refresh token for new tokens',
    body: WithRefreshToken,
    response: { 200: Session },
  },
} satisfies Route;

export const signOut = {
  method: 'POST',
  url: '/auth/logout',
  config: { access: 'public' },
  schema: { summary: 'End a session', body: WithRefreshToken, response: { 200: Done } },
} satisfies Route;

export const requestReset = {
  method: 'POST',
  url: '/auth/reset',
  config: { access: 'public' },
  schema: { summary: 'Mail a password reset link', body: ResetRequest, response: { 200: Done } },
} satisfies Route;

export const confirmReset = {
  method: 'POST',
  url: '/auth/reset/confirm',
  config: { access: 'public' },
  schema: { summary: 'Set a new password and sign in', body: PasswordReset, response: { 200: Session } },
} satisfies Route;

export const getMe = {
  method: 'GET',
  url: '/me',
  config: { access: 'signed-in', topics: ['user', 'location'] },
  schema: { summary: 'The signed-in person, their rights and locations', response: { 200: MeToday } },
} satisfies Route;
