import { inBothLanguages } from '../language';

export const authWording = inBothLanguages(
  {
    errors: {
      credentials_wrong: "That email and password don't match.",
      password_common: 'That password is too common. Choose one that is harder to guess.',
      code_invalid: 'This link has expired or was already used. Ask for a new one.',
    },
    audit: {
      session: {
        started: 'signed in',
        ended: 'signed out',
        revoked: 'was signed out after a sign-in token was reused',
      },
      password: { reset: 'reset their password' },
    },
    mail: {
      reset: {
        subject: 'Reset your Bellwether password',
        text: "Open this link to choose a new password:\n\n{{link}}\n\nIt works once, for one hour. If you didn't ask for it, ignore this message and your password stays as it is.",
      },
    },
  },
  {
    errors: {
      credentials_wrong: 'El correo y la contraseña no coinciden.',
      password_common: 'Esa contraseña es muy común. Elige una más difícil de adivinar.',
      code_invalid: 'El enlace caducó o ya se usó. Pide uno nuevo.',
    },
    audit: {
      session: {
        started: 'inició sesión',
        ended: 'cerró sesión',
        revoked: 'perdió la sesión al reutilizarse un token',
      },
      password: { reset: 'restableció su contraseña' },
    },
    mail: {
      reset: {
        subject: 'Restablece tu contraseña de Bellwether',
        text: 'Abre este enlace para elegir una contraseña nueva:\n\n{{link}}\n\nSirve una sola vez, durante una hora. Si no lo pediste, ignora este mensaje y tu contraseña no cambiará.',
      },
    },
  },
);
