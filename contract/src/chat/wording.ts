import { inBothLanguages } from '../language';

export const chatWording = inBothLanguages(
  {
    errors: {
      dm_needs_one_person: 'Choose one other person.',
      dm_partner_gone: "This person can't receive messages any more.",
      group_full: 'A group can have at most {{limit, number}} people.',
      thread_not_editable: 'Only a group that someone started can be renamed, added to or left.',
    },
    audit: {
      thread: {
        created: 'started a chat',
        renamed: 'renamed a group',
        extended: 'added people to a group',
        left: 'left a group',
        muted: 'muted a chat',
        unmuted: 'unmuted a chat',
      },
      message: {
        created: 'sent a message',
        updated: 'edited a message',
        deleted: 'deleted a message',
        marked: 'marked a message as must-read',
        unmarked: 'took the must-read mark off a message',
        confirmed: 'confirmed a must-read message',
      },
    },
    notifications: {
      direct_message: { title: '{{sender}}', body: '{{text}}', body_deleted: 'Message deleted' },
      group_message: { title: '{{thread}}', body: '{{sender}}: {{text}}', body_deleted: 'Message deleted' },
      must_read: {
        title: 'Must-read in {{thread}}',
        body: '{{sender}} asks you to read and confirm a message.',
      },
    },
  },
  {
    errors: {
      dm_needs_one_person: 'Elige a otra persona, solo una.',
      dm_partner_gone: 'Esta persona ya no puede recibir mensajes.',
      group_full: 'Un grupo puede tener como máximo {{limit, number}} personas.',
      thread_not_editable: 'Solo se puede renombrar, ampliar o dejar un grupo que alguien haya creado.',
    },
    audit: {
      thread: {
        created: 'inició un chat',
        renamed: 'renombró un grupo',
        extended: 'añadió personas a un grupo',
        left: 'salió de un grupo',
        muted: 'silenció un chat',
        unmuted: 'dejó de silenciar un chat',
      },
      message: {
        created: 'envió un mensaje',
        updated: 'editó un mensaje',
        deleted: 'eliminó un mensaje',
        marked: 'marcó un mensaje como lectura obligatoria',
        unmarked: 'quitó la marca de lectura obligatoria',
        confirmed: 'confirmó una lectura obligatoria',
      },
    },
    notifications: {
      direct_message: { title: '{{sender}}', body: '{{text}}', body_deleted: 'Mensaje eliminado' },
      group_message: { title: '{{thread}}', body: '{{sender}}: {{text}}', body_deleted: 'Mensaje eliminado' },
      must_read: {
        title: 'Lectura obligatoria en {{thread}}',
        body: '{{sender}} te pide que leas y confirmes un mensaje.',
      },
    },
  },
);
