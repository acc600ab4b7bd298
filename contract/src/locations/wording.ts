import { inBothLanguages } from '../language';

export const locationsWording = inBothLanguages(
  {
    errors: { timezone_unknown: 'Choose a time zone, such as America/New_York.' },
    audit: {
      location: {
        created: 'added a location',
        updated: 'changed a location',
        archived: 'archived a location',
        restored: 'restored a location',
      },
    },
  },
  {
    errors: { timezone_unknown: 'Elige una zona horaria, como Europe/Madrid.' },
    audit: {
      location: {
        created: 'añadió un centro',
        updated: 'cambió un centro',
        archived: 'archivó un centro',
        restored: 'restauró un centro',
      },
    },
  },
);
