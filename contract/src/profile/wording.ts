import { inBothLanguages } from '../language';

export const profileWording = inBothLanguages(
  {
    errors: {
      password_wrong: "That isn't your password.",
      photo_unreadable: "That picture can't be read. Try a JPEG or PNG.",
    },
    audit: {
      user: {
        updated: 'changed their profile',
        deletion_requested: 'asked to delete their account',
        erased: 'erased a deleted account',
      },
      password: { changed: 'changed their password' },
    },
  },
  {
    errors: {
      password_wrong: 'Esa no es tu contraseña.',
      photo_unreadable: 'No se puede leer esa imagen. Prueba con un JPEG o PNG.',
    },
    audit: {
      user: {
        updated: 'cambió su perfil',
        deletion_requested: 'pidió eliminar su cuenta',
        erased: 'borró una cuenta eliminada',
      },
      password: { changed: 'cambió su contraseña' },
    },
  },
);
