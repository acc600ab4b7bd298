import { inBothLanguages } from '../language';

export const agreementsWording = inBothLanguages(
  {
    errors: {
      agreement_needs_file: 'An agreement needs its file. Replace the file, or delete the agreement.',
    },
    audit: {
      agreement: {
        created: 'added an agreement',
        updated: 'changed an agreement',
        deleted: 'deleted an agreement',
      },
    },
  },
  {
    errors: { agreement_needs_file: 'Un contrato necesita su archivo. Sustitúyelo o elimina el contrato.' },
    audit: {
      agreement: {
        created: 'añadió un contrato',
        updated: 'cambió un contrato',
        deleted: 'eliminó un contrato',
      },
    },
  },
);
