import { inBothLanguages } from '../language';

export const notificationsWording = inBothLanguages(
  {
    errors: { quiet_hours_empty: 'Choose an end that differs from the start.' },
    audit: { notification_settings: { updated: 'changed their notification settings' } },
    mail: {
      unseen: {
        subject_zero: '{{title}}',
        subject: '{{title}}, and {{count}} more',
        text: '{{entries}}\n\nYou get this mail when something is still unseen in Bellwether. To change that:\n{{link}}',
      },
    },
  },
  {
    errors: { quiet_hours_empty: 'Elige un final distinto del inicio.' },
    audit: { notification_settings: { updated: 'cambió sus ajustes de notificaciones' } },
    mail: {
      unseen: {
        subject_zero: '{{title}}',
        subject: '{{title}} y {{count}} más',
        text: '{{entries}}\n\nRecibes este correo cuando tienes algo sin ver en Bellwether. Para cambiarlo:\n{{link}}',
      },
    },
  },
);
