import { inBothLanguages } from '../language';

export const auditWording = inBothLanguages(
  {
    exports: {
      audit: {
        at: 'Time (UTC)',
        user: 'Person',
        did: 'Did',
        subject: 'About',
        location: 'Location',
        changes: 'Changes',
        action: 'Action',
        entityId: 'Record ID',
      },
    },
  },
  {
    exports: {
      audit: {
        at: 'Hora (UTC)',
        user: 'Persona',
        did: 'Qué hizo',
        subject: 'Sobre',
        location: 'Centro',
        changes: 'Cambios',
        action: 'Acción',
        entityId: 'ID del registro',
      },
    },
  },
);
