import { inBothLanguages } from '../language';

export const filesWording = inBothLanguages(
  {
    errors: {
      file_too_large: 'A file can be at most {{megabytes}} MB.',
      file_missing: 'Choose a file to upload.',
      storage_full: 'Storage limit reached for this location.',
    },
    audit: {
      attachment: { created: 'uploaded a file', deleted: 'deleted a file', renamed: 'renamed a file' },
      location: { chat_files_cleared: 'cleared old chat files' },
    },
  },
  {
    errors: {
      file_too_large: 'Un archivo puede ocupar como máximo {{megabytes}} MB.',
      file_missing: 'Elige un archivo para subir.',
      storage_full: 'Se alcanzó el límite de almacenamiento de este centro.',
    },
    audit: {
      attachment: {
        created: 'subió un archivo',
        deleted: 'eliminó un archivo',
        renamed: 'renombró un archivo',
      },
      location: { chat_files_cleared: 'borró archivos antiguos del chat' },
    },
  },
);
