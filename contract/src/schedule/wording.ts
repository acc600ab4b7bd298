import { inBothLanguages } from '../language';

export const scheduleWording = inBothLanguages(
  {
    errors: {
      shift_overlaps: 'That person already has a shift at that time, here or at another location.',
      shift_assignee_on_leave: 'That person has approved time off then.',
      shift_assignee_not_staff: "That person doesn't work at this location.",
      shift_taker_not_staff: 'You no longer work at this location.',
      shift_taker_busy: 'Another shift is planned for you at that time.',
      shift_taker_on_leave: 'You have approved time off then.',
      shift_taker_other_job: "This job isn't one of yours. A manager can add it.",
      shift_taken: 'Someone else has already taken this shift.',
      shift_ended: 'This shift has already ended.',
      shift_is_draft: "This shift hasn't been published yet.",
      shift_in_skipped_hour: 'The clocks skip that hour on this day. Choose another time.',
      coverage_exists: 'Coverage has already been requested for this shift.',
      coverage_closed: 'This request has already been settled.',
      coverage_claimed: 'Someone has already offered to cover this shift.',
      coverage_unclaimed: 'Nobody is offering to cover this shift right now.',
      coverage_own: 'Nobody can cover their own shift.',
      time_off_in_past: "Time off can't start in the past.",
      time_off_too_long: 'Ask for a year at most.',
      time_off_exists: 'You have already asked for these days.',
      time_off_own: 'Another manager or an admin decides on your own time off.',
      time_off_settled: 'This request has already been settled.',
      time_off_begun: "Time off that has begun can't be withdrawn.",
    },
    audit: {
      shift: {
        created: 'added a shift',
        updated: 'changed a shift',
        deleted: 'removed a shift',
        published: 'published a shift',
        opened: 'took a shift off its person',
        picked_up: 'picked up a shift',
        covered: 'gave a shift to its cover',
      },
      schedule_template: {
        created: 'added a schedule template',
        updated: 'changed a schedule template',
        deleted: 'removed a schedule template',
      },
      coverage_request: {
        created: 'asked for coverage',
        claimed: 'offered to cover a shift',
        withdrawn: 'withdrew an offer to cover',
        approved: 'approved coverage',
        denied: 'denied an offer to cover',
        reopened: 'reopened a coverage request',
        cancelled: 'cancelled a coverage request',
        ended: 'ended a coverage request',
        escalated: 'alerted managers to an uncovered shift',
      },
      time_off_request: {
        created: 'asked for time off',
        approved: 'approved time off',
        denied: 'denied time off',
        cancelled: 'withdrew time off',
      },
      schedule_settings: {
        overtime_set: 'changed the overtime limit',
        jobs_set: 'changed the jobs that someone can work',
      },
      availability: { updated: 'changed their availability' },
      calendar_feed: { created: 'made a calendar link', revoked: 'revoked their calendar link' },
    },
    exports: {
      hours: {
        name: 'Name',
        email: 'Email',
        shifts: 'Shifts',
        here: 'Hours',
        elsewhere: 'Hours at other locations',
        total: 'Total hours',
      },
      jobs: { front_desk: 'Front desk', instructor: 'Instructor', manager: 'Manager' },
      calendar: { name: 'Bellwether shifts' },
    },
    notifications: {
      shift_assigned: {
        title: 'New shift at {{location}}',
        body: '{{day, day}}, {{start, time}} – {{end, time}}',
      },
      shift_changed: {
        title: 'Your shift at {{location}} changed',
        body: 'It is now {{day, day}}, {{start, time}} – {{end, time}}.',
      },
      shift_removed: {
        title: 'A shift at {{location}} is no longer yours',
        body: '{{day, day}}, {{start, time}} – {{end, time}}',
      },
      shift_open: {
        title: 'Open shift at {{location}}',
        body: '{{day, day}}, {{start, time}} – {{end, time}}. The first to pick it up gets it.',
      },
      shifts_open: {
        title: '{{open}} open shifts at {{location}}',
        body: 'The first is {{day, day}}, {{start, time}} – {{end, time}}.',
      },
      shifts_published: {
        title: 'Your schedule at {{location}} is ready',
        body: 'You have {{own}} new shifts. The first is {{day, day}}, {{start, time}} – {{end, time}}.',
      },
      shifts_published_and_open: {
        title: 'Your schedule at {{location}} is ready',
        body: 'New shifts for you: {{own}}. Open shifts to pick up: {{open}}.',
      },
      shift_picked_up: {
        title: '{{name}} picked up a shift',
        body: '{{day, day}}, {{start, time}} – {{end, time}} at {{location}}',
      },
      coverage_requested: {
        title: '{{requester}} needs cover',
        body: '{{day, day}}, {{start, time}} – {{end, time}} at {{location}}',
      },
      coverage_claimed: {
        title: '{{cover}} offered to cover',
        body: "{{day, day}}, {{start, time}} – {{end, time}} at {{location}}. It needs a manager's approval.",
      },
      coverage_approved: {
        title: '{{cover}} is covering your shift',
        body: '{{day, day}}, {{start, time}} – {{end, time}} at {{location}}',
      },
      coverage_yours: {
        title: "You're covering for {{requester}}",
        body: '{{day, day}}, {{start, time}} – {{end, time}} at {{location}}',
      },
      coverage_claim_dropped: {
        title: "You aren't covering for {{requester}}",
        body: 'Your offer no longer stands: {{day, day}}, {{start, time}} – {{end, time}} at {{location}}.',
      },
      coverage_reopened: {
        title: 'A shift needs cover again',
        body: '{{requester}} still has {{day, day}}, {{start, time}} – {{end, time}} at {{location}}.',
      },
      coverage_ended: {
        title: '{{requester}} no longer needs cover',
        body: '{{day, day}}, {{start, time}} – {{end, time}} at {{location}}',
      },
      sick_call: {
        title: "{{requester}} can't make it. Can you?",
        body: '{{day, day}}, {{start, time}} – {{end, time}} at {{location}}',
      },
      sick_call_unclaimed: {
        title: 'Nobody is covering for {{requester}} yet',
        body: '{{day, day}}, {{start, time}} – {{end, time}} at {{location}}. Free, fewest hours first: {{names}}.',
      },
      sick_call_nobody_free: {
        title: 'Nobody is free to cover for {{requester}}',
        body: '{{day, day}}, {{start, time}} – {{end, time}} at {{location}}',
      },
      time_off_pending: {
        title: '{{name}} asked for time off',
        body: '{{from, day}} – {{to, day}} at {{location}}',
        body_day: '{{from, day}} at {{location}}',
      },
      time_off_approved: {
        title: 'Your time off is approved',
        body: '{{from, day}} – {{to, day}} at {{location}}',
        body_day: '{{from, day}} at {{location}}',
      },
      time_off_denied: {
        title: 'Your time off was denied',
        body: '{{from, day}} – {{to, day}} at {{location}}',
        body_day: '{{from, day}} at {{location}}',
      },
      time_off_cancelled: {
        title: '{{name}} withdrew their time off',
        body: '{{from, day}} – {{to, day}} at {{location}}',
        body_day: '{{from, day}} at {{location}}',
      },
    },
  },
  {
    errors: {
      shift_overlaps: 'Esa persona ya tiene un turno a esa hora, aquí o en otro centro.',
      shift_assignee_on_leave: 'Esa persona tiene días libres aprobados en esas fechas.',
      shift_assignee_not_staff: 'Esa persona no trabaja en este centro.',
      shift_taker_not_staff: 'Ya no trabajas en este centro.',
      shift_taker_busy: 'Tienes otro turno previsto a esa hora.',
      shift_taker_on_leave: 'Tienes días libres aprobados en esas fechas.',
      shift_taker_other_job: 'Este puesto no es uno de los tuyos. Un gerente puede añadirlo.',
      shift_taken: 'Otra persona ya ha tomado este turno.',
      shift_ended: 'Este turno ya ha terminado.',
      shift_is_draft: 'Este turno aún no se ha publicado.',
      shift_in_skipped_hour: 'Ese día el cambio de hora se salta esa hora. Elige otra.',
      coverage_exists: 'Ya se ha pedido cobertura para este turno.',
      coverage_closed: 'Esta solicitud ya está resuelta.',
      coverage_claimed: 'Alguien ya se ha ofrecido a cubrir este turno.',
      coverage_unclaimed: 'Ahora mismo nadie se ofrece a cubrir este turno.',
      coverage_own: 'Nadie puede cubrir su propio turno.',
      time_off_in_past: 'Los días libres no pueden empezar en el pasado.',
      time_off_too_long: 'Pide un año como máximo.',
      time_off_exists: 'Ya has pedido estos días.',
      time_off_own: 'Tus días libres los decide otro gerente o un administrador.',
      time_off_settled: 'Esta solicitud ya está resuelta.',
      time_off_begun: 'Los días libres que ya han empezado no se pueden retirar.',
    },
    audit: {
      shift: {
        created: 'añadió un turno',
        updated: 'cambió un turno',
        deleted: 'eliminó un turno',
        published: 'publicó un turno',
        opened: 'dejó un turno sin asignar',
        picked_up: 'tomó un turno',
        covered: 'pasó un turno a quien lo cubre',
      },
      schedule_template: {
        created: 'añadió una plantilla de turnos',
        updated: 'cambió una plantilla de turnos',
        deleted: 'eliminó una plantilla de turnos',
      },
      coverage_request: {
        created: 'pidió cobertura',
        claimed: 'se ofreció a cubrir un turno',
        withdrawn: 'retiró su oferta de cubrir un turno',
        approved: 'aprobó una cobertura',
        denied: 'denegó una oferta de cubrir un turno',
        reopened: 'reabrió una solicitud de cobertura',
        cancelled: 'canceló una solicitud de cobertura',
        ended: 'cerró una solicitud de cobertura',
        escalated: 'avisó a los gerentes de un turno sin cubrir',
      },
      time_off_request: {
        created: 'pidió días libres',
        approved: 'aprobó días libres',
        denied: 'denegó días libres',
        cancelled: 'retiró una solicitud de días libres',
      },
      schedule_settings: {
        overtime_set: 'cambió el límite de horas extra',
        jobs_set: 'cambió los puestos de una persona',
      },
      availability: { updated: 'cambió su disponibilidad' },
      calendar_feed: { created: 'creó un enlace de calendario', revoked: 'revocó su enlace de calendario' },
    },
    exports: {
      hours: {
        name: 'Nombre',
        email: 'Correo',
        shifts: 'Turnos',
        here: 'Horas',
        elsewhere: 'Horas en otros centros',
        total: 'Horas totales',
      },
      jobs: { front_desk: 'Recepción', instructor: 'Instructor', manager: 'Gerente' },
      calendar: { name: 'Turnos de Bellwether' },
    },
    notifications: {
      shift_assigned: {
        title: 'Nuevo turno en {{location}}',
        body: '{{day, day}}, {{start, time}} – {{end, time}}',
      },
      shift_changed: {
        title: 'Tu turno en {{location}} ha cambiado',
        body: 'Ahora es: {{day, day}}, {{start, time}} – {{end, time}}.',
      },
      shift_removed: {
        title: 'Un turno en {{location}} ya no es tuyo',
        body: '{{day, day}}, {{start, time}} – {{end, time}}',
      },
      shift_open: {
        title: 'Turno libre en {{location}}',
        body: '{{day, day}}, {{start, time}} – {{end, time}}. Es para quien lo tome primero.',
      },
      shifts_open: {
        title: '{{open}} turnos libres en {{location}}',
        body: 'El primero: {{day, day}}, {{start, time}} – {{end, time}}.',
      },
      shifts_published: {
        title: 'Tu horario en {{location}} está listo',
        body: 'Tienes {{own}} turnos nuevos. El primero: {{day, day}}, {{start, time}} – {{end, time}}.',
      },
      shifts_published_and_open: {
        title: 'Tu horario en {{location}} está listo',
        body: 'Turnos nuevos para ti: {{own}}. Turnos libres que puedes tomar: {{open}}.',
      },
      shift_picked_up: {
        title: '{{name}} tomó un turno',
        body: '{{day, day}}, {{start, time}} – {{end, time}} en {{location}}',
      },
      coverage_requested: {
        title: '{{requester}} necesita cobertura',
        body: '{{day, day}}, {{start, time}} – {{end, time}} en {{location}}',
      },
      coverage_claimed: {
        title: '{{cover}} se ofrece a cubrir',
        body: '{{day, day}}, {{start, time}} – {{end, time}} en {{location}}. Falta que lo apruebe un gerente.',
      },
      coverage_approved: {
        title: '{{cover}} cubre tu turno',
        body: '{{day, day}}, {{start, time}} – {{end, time}} en {{location}}',
      },
      coverage_yours: {
        title: 'Cubres a {{requester}}',
        body: '{{day, day}}, {{start, time}} – {{end, time}} en {{location}}',
      },
      coverage_claim_dropped: {
        title: 'No cubres a {{requester}}',
        body: 'Tu oferta ya no sigue en pie: {{day, day}}, {{start, time}} – {{end, time}} en {{location}}.',
      },
      coverage_reopened: {
        title: 'Un turno vuelve a necesitar cobertura',
        body: 'Sigue siendo de {{requester}}: {{day, day}}, {{start, time}} – {{end, time}} en {{location}}.',
      },
      coverage_ended: {
        title: '{{requester}} ya no necesita cobertura',
        body: '{{day, day}}, {{start, time}} – {{end, time}} en {{location}}',
      },
      sick_call: {
        title: '{{requester}} no puede ir. ¿Puedes tú?',
        body: '{{day, day}}, {{start, time}} – {{end, time}} en {{location}}',
      },
      sick_call_unclaimed: {
        title: 'Nadie cubre aún a {{requester}}',
        body: '{{day, day}}, {{start, time}} – {{end, time}} en {{location}}. Libres, de menos a más horas: {{names}}.',
      },
      sick_call_nobody_free: {
        title: 'Nadie está libre para cubrir a {{requester}}',
        body: '{{day, day}}, {{start, time}} – {{end, time}} en {{location}}',
      },
      time_off_pending: {
        title: '{{name}} pidió días libres',
        body: '{{from, day}} – {{to, day}} en {{location}}',
        body_day: '{{from, day}} en {{location}}',
      },
      time_off_approved: {
        title: 'Tus días libres están aprobados',
        body: '{{from, day}} – {{to, day}} en {{location}}',
        body_day: '{{from, day}} en {{location}}',
      },
      time_off_denied: {
        title: 'Tus días libres se han denegado',
        body: '{{from, day}} – {{to, day}} en {{location}}',
        body_day: '{{from, day}} en {{location}}',
      },
      time_off_cancelled: {
        title: '{{name}} retiró sus días libres',
        body: '{{from, day}} – {{to, day}} en {{location}}',
        body_day: '{{from, day}} en {{location}}',
      },
    },
  },
);
