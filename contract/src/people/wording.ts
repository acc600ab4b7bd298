import { inBothLanguages } from '../language';

export const peopleWording = inBothLanguages(
  {
    errors: {
      invite_has_account: 'This address already has an account. Sign in, or reset your password.',
      invite_deactivated: 'That person was deactivated. An admin can reactivate them under People.',
    },
    audit: {
      user: { created: 'created their account' },
      invite: { created: 'sent an invite', accepted: 'accepted an invite' },
      membership: { created: 'gave someone access' },
    },
    mail: {
      invite: {
        subject: "You're invited to Bellwether",
        text: '{{sender}} invited you to join the team on Bellwether.\n\nOpen this link to set your password:\n\n{{link}}\n\nIt works once, for seven days.',
      },
    },
  },
  {
    errors: {
      invite_has_account: 'Este correo ya tiene cuenta. Inicia sesión o restablece tu contraseña.',
      invite_deactivated: 'Esa persona está desactivada. Un administrador puede reactivarla en Personas.',
    },
    audit: {
      user: { created: 'creó su cuenta' },
      invite: { created: 'envió una invitación', accepted: 'aceptó una invitación' },
      membership: { created: 'dio acceso a alguien' },
    },
    mail: {
      invite: {
        subject: 'Te han invitado a Bellwether',
        text: '{{sender}} te invitó a unirte al equipo en Bellwether.\n\nAbre este enlace para elegir tu contraseña:\n\n{{link}}\n\nSirve una sola vez, durante siete días.',
      },
    },
  },
);
