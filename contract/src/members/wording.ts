import { inBothLanguages } from '../language';

export const membersWording = inBothLanguages(
  {
    audit: {
      member: { updated: 'changed a member' },
      plan: { updated: "set a plan's billing period" },
      contact_log: { created: 'logged a contact', voided: 'voided a contact log' },
    },
  },
  {
    audit: {
      member: { updated: 'cambió un socio' },
      plan: { updated: 'fijó el periodo de cobro de un plan' },
      contact_log: { created: 'registró un contacto', voided: 'anuló un contacto' },
    },
  },
);
