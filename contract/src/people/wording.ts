import { inBothLanguages } from '../language';

export const peopleWording = inBothLanguages(
  {
    errors: {
      invite_has_account: 'This address already has an account. Sign in, or reset your password.',
      email_mistyped: '{{email}} is not an email address.',
      membership_exists: 'That person already has access there.',
      grants_more_than_held: "You can't give access that you don't hold yourself.",
      goals_need_manager: 'Only managers and admins can edit goals.',
      last_admin:
        'This is the last admin. Make someone else an admin first; a pending invite does not count.',
      person_deactivated: 'That person was deactivated. An admin can reactivate them under People.',
    },
    audit: {
      user: {
        created: 'created their account',
        deactivated: 'deactivated someone',
        reactivated: 'reactivated someone',
      },
      invite: {
        created: 'sent an invite',
        accepted: 'accepted an invite',
        resent: 'resent an invite',
        revoked: 'revoked an invite',
      },
      membership: {
        created: 'gave someone access',
        updated: "changed someone's access",
        deleted: "removed someone's access",
      },
      role_default: {
        manager_updated: "changed managers' default permissions",
        front_desk_updated: "changed front desk's default permissions",
      },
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
      email_mistyped: '{{email}} no es una dirección de correo.',
      membership_exists: 'Esa persona ya tiene acceso allí.',
      grants_more_than_held: 'No puedes dar un acceso que tú no tienes.',
      goals_need_manager: 'Solo gerentes y administradores pueden editar objetivos.',
      last_admin: 'Es el último administrador. Nombra antes a otro; una invitación pendiente no cuenta.',
      person_deactivated: 'Esa persona está desactivada. Un administrador puede reactivarla en Personas.',
    },
    audit: {
      user: {
        created: 'creó su cuenta',
        deactivated: 'desactivó a alguien',
        reactivated: 'reactivó a alguien',
      },
      invite: {
        created: 'envió una invitación',
        accepted: 'aceptó una invitación',
        resent: 'reenvió una invitación',
        revoked: 'revocó una invitación',
      },
      membership: {
        created: 'dio acceso a alguien',
        updated: 'cambió el acceso de alguien',
        deleted: 'quitó el acceso a alguien',
      },
      role_default: {
        manager_updated: 'cambió los permisos predeterminados de gerentes',
        front_desk_updated: 'cambió los permisos predeterminados de recepción',
      },
    },
    mail: {
      invite: {
        subject: 'Te han invitado a Bellwether',
        text: '{{sender}} te invitó a unirte al equipo en Bellwether.\n\nAbre este enlace para elegir tu contraseña:\n\n{{link}}\n\nSirve una sola vez, durante siete días.',
      },
    },
  },
);
