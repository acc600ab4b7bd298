import { inBothLanguages } from '../language';

export const studioRequestsWording = inBothLanguages(
  {
    errors: { studio_request_decided: 'That request has already been decided.' },
    audit: {
      studio_request: {
        created: 'submitted a studio request',
        updated: 'corrected a studio request',
        cancelled: 'withdrew a studio request',
        approved: 'approved a studio request',
        rejected: 'rejected a studio request',
        converted: 'turned a studio request into a task',
      },
    },
    notifications: {
      studio_request_new: { title: 'Studio request from {{name}}', body: '{{title}}' },
      studio_request_approved: { title: 'Your request was approved', body: '{{title}}' },
      studio_request_rejected: { title: 'Your request was rejected', body: '{{title}}' },
      studio_request_converted: { title: 'Your request is now a task', body: '{{title}}' },
    },
  },
  {
    errors: { studio_request_decided: 'Esa solicitud ya se resolvió.' },
    audit: {
      studio_request: {
        created: 'envió una solicitud del centro',
        updated: 'corrigió una solicitud del centro',
        cancelled: 'retiró una solicitud del centro',
        approved: 'aprobó una solicitud del centro',
        rejected: 'rechazó una solicitud del centro',
        converted: 'convirtió una solicitud del centro en tarea',
      },
    },
    notifications: {
      studio_request_new: { title: 'Solicitud de {{name}}', body: '{{title}}' },
      studio_request_approved: { title: 'Se aprobó tu solicitud', body: '{{title}}' },
      studio_request_rejected: { title: 'Se rechazó tu solicitud', body: '{{title}}' },
      studio_request_converted: { title: 'Tu solicitud ya es una tarea', body: '{{title}}' },
    },
  },
);
