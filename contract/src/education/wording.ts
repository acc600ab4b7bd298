import { inBothLanguages } from '../language';

export const educationWording = inBothLanguages(
  {
    errors: {
      link_invalid: 'Enter a web address that starts with https://.',
      training_own: 'Another manager or an admin has to do that for you.',
      training_in_future: "Choose a day that isn't in the future.",
      training_done: 'This module is already done.',
      training_renewal_early: 'This module is already done. It can be renewed from {{day, date}}.',
      credits_insufficient: "Spending can't take a balance below 0. The balance is {{balance, number}}.",
    },
    audit: {
      training_module: {
        created: 'added a training module',
        updated: 'changed a training module',
        deleted: 'deleted a training module',
      },
      training_completion: {
        created: 'marked training as done',
        confirmed: 'confirmed training',
        withdrawn: 'withdrew training marked as done',
        declined: 'declined training marked as done',
        undone: 'undid confirmed training',
      },
      credit_entry: {
        training: 'awarded credits for training',
        reversal: 'reversed credits for training',
        award: 'awarded credits',
        spend: 'spent credits',
      },
    },
    notifications: {
      training_waiting: { title: '{{name}} finished {{title}}', body: 'It waits for you to confirm it.' },
      training_confirmed: {
        title: 'Confirmed: {{title}}',
        body_zero: '{{name}} confirmed it.',
        body_one: '{{name}} confirmed it. You earned 1 credit.',
        body: '{{name}} confirmed it. You earned {{count, number}} credits.',
      },
      training_unconfirmed: {
        title: 'Not confirmed: {{title}}',
        body: 'Ask {{name}} what is still missing.',
      },
      training_expiring: {
        title: 'Time to renew {{title}}',
        body: 'Yours expires on {{day, date}}.',
        body_expired: 'Yours expired on {{day, date}}.',
      },
      team_training_expiring: {
        title: '{{name}} needs to renew {{title}}',
        body: 'It expires on {{day, date}}.',
        body_expired: 'It expired on {{day, date}}.',
      },
      credits_award: {
        title_one: 'You were awarded 1 credit',
        title: 'You were awarded {{count, number}} credits',
        body: '{{reason}}',
      },
      credits_spend: {
        title_one: 'You spent 1 credit',
        title: 'You spent {{count, number}} credits',
        body: '{{reason}}',
      },
    },
  },
  {
    errors: {
      link_invalid: 'Escribe una dirección web que empiece por https://.',
      training_own: 'Tiene que hacerlo por ti otro gerente o un administrador.',
      training_in_future: 'Elige un día que no sea futuro.',
      training_done: 'Este módulo ya está completado.',
      training_renewal_early: 'Este módulo ya está completado. Se puede renovar a partir del {{day, date}}.',
      credits_insufficient:
        'Un gasto no puede dejar el saldo por debajo de 0. El saldo es {{balance, number}}.',
    },
    audit: {
      training_module: {
        created: 'añadió un módulo de formación',
        updated: 'cambió un módulo de formación',
        deleted: 'eliminó un módulo de formación',
      },
      training_completion: {
        created: 'marcó una formación como completada',
        confirmed: 'confirmó una formación',
        withdrawn: 'retiró una formación marcada como completada',
        declined: 'rechazó una formación marcada como completada',
        undone: 'deshizo una formación confirmada',
      },
      credit_entry: {
        training: 'concedió créditos por una formación',
        reversal: 'anuló los créditos de una formación',
        award: 'concedió créditos',
        spend: 'gastó créditos',
      },
    },
    notifications: {
      training_waiting: { title: '{{name}} completó {{title}}', body: 'Falta que lo confirmes.' },
      training_confirmed: {
        title: 'Confirmado: {{title}}',
        body_zero: '{{name}} lo confirmó.',
        body_one: '{{name}} lo confirmó. Has ganado 1 crédito.',
        body: '{{name}} lo confirmó. Has ganado {{count, number}} créditos.',
      },
      training_unconfirmed: { title: 'Sin confirmar: {{title}}', body: 'Pregunta a {{name}} qué falta.' },
      training_expiring: {
        title: 'Toca renovar {{title}}',
        body: 'Te caduca el {{day, date}}.',
        body_expired: 'Te caducó el {{day, date}}.',
      },
      team_training_expiring: {
        title: '{{name}} tiene que renovar {{title}}',
        body: 'Caduca el {{day, date}}.',
        body_expired: 'Caducó el {{day, date}}.',
      },
      credits_award: {
        title_one: 'Has recibido 1 crédito',
        title: 'Has recibido {{count, number}} créditos',
        body: '{{reason}}',
      },
      credits_spend: {
        title_one: 'Has gastado 1 crédito',
        title: 'Has gastado {{count, number}} créditos',
        body: '{{reason}}',
      },
    },
  },
);
