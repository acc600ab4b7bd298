import { expect, test } from 'vitest';
import { readConfig } from './config';

const settings = {
  DATABASE_URL: 'postgres:///bellwether?host=/var/run/postgresql',
  PUBLIC_URL: 'https://ops.example.com/',
  APP_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Bellwether <ops@example.com>',
  FILES_DIR: 'files',
};

test('six settings are enough', () => {
  expect(readConfig(settings)).toMatchObject({
    publicUrl: 'https://ops.example.com',
    host: '127.0.0.1',
    port: 3000,
    trustProxy: 'loopback',
  });
});

test('every missing setting is named', () => {
  expect(() => readConfig({})).toThrow(new RegExp(Object.keys(settings).join(' must .*\n')));
});

test.each([
  [{ PUBLIC_URL: 'http://ops.example.com' }, 'PUBLIC_URL must use HTTPS, except on loopback.'],
  [{ PUBLIC_URL: 'http://localhost.example.com' }, 'PUBLIC_URL must use HTTPS, except on loopback.'],
  [{ PUBLIC_URL: 'http://localhost:3000', HOST: '0.0.0.0' }, 'PUBLIC_URL must use HTTPS when HOST opens'],
  [{ APP_SECRET: 'short' }, 'APP_SECRET must be 32 or more'],
  [{ PORT: 'http' }, 'PORT must be a port number'],
])('%o is refused', (wrong, message) => {
  expect(() => readConfig({ ...settings, ...wrong })).toThrow(message);
});
