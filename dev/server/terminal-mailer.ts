import type { Mailer } from '@bellwether/server/ports/mailer';

export const terminalMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
};
