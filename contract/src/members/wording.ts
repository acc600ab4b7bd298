import { inBothLanguages } from '../language';

export const membersWording = inBothLanguages(
  {
    audit: {
      member: { updated: 'changed a member' },
      contact_log: { created: 'logged a contact', voided: 'voided a contact log' },
    },
  },
  {
    audit: {
      member: { updated: 'cambió un socio' },
      contact_log: { created: 'registró un contacto', voided: 'anuló un contacto' },
    },
  },
);
