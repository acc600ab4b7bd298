import { inBothLanguages } from '../language';

export const accessRequestsWording = inBothLanguages(
  {
    errors: {
      access_already_requested: 'You already have a request waiting for that location.',
      access_already_held: 'You already have access to that location.',
      access_already_decided: 'That request has already been decided.',
    },
    audit: {
      access_request: {
        created: 'asked for access',
        approved: 'approved a request for access',
        denied: 'denied a request for access',
        cancelled: 'withdrew a request for access',
      },
    },
    notifications: {
      access_requested: { title: 'Access request', body: 'Someone asked to join {{location}}.' },
      access_approved: { title: "You're in", body: 'Your request to join {{location}} was approved.' },
      access_denied: {
        title: 'Access request denied',
        body: 'Your request to join {{location}} was denied.',
      },
    },
  },
  {
    errors: {
      access_already_requested: 'Ya tienes una solicitud pendiente para ese centro.',
      access_already_held: 'Ya tienes acceso a ese centro.',
      access_already_decided: 'Esa solicitud ya se resolvió.',
    },
    audit: {
      access_request: {
        created: 'solicitó acceso',
        approved: 'aprobó una solicitud de acceso',
        denied: 'rechazó una solicitud de acceso',
        cancelled: 'retiró una solicitud de acceso',
      },
    },
    notifications: {
      access_requested: { title: 'Solicitud de acceso', body: 'Alguien pidió unirse a {{location}}.' },
      access_approved: {
        title: 'Ya tienes acceso',
        body: 'Se aprobó tu solicitud para unirte a {{location}}.',
      },
      access_denied: {
        title: 'Solicitud de acceso rechazada',
        body: 'Se rechazó tu solicitud para unirte a {{location}}.',
      },
    },
  },
);
