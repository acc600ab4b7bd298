import { inBothLanguages } from '../language';

export const dashboardWording = inBothLanguages(
  {
    exports: {
      portfolio: {
        name: 'Location',
        activeMembers: 'Active members',
        frozenMembers: 'Frozen members',
        lapsedMembers: 'Lost sheep',
        contacts: 'Contacts',
        currency: 'Currency',
        salesAmount: 'Sales',
        salesTarget: 'Sales target',
        total: 'Total',
      },
    },
  },
  {
    exports: {
      portfolio: {
        name: 'Centro',
        activeMembers: 'Socios activos',
        frozenMembers: 'Socios en pausa',
        lapsedMembers: 'Ausentes',
        contacts: 'Contactos',
        currency: 'Moneda',
        salesAmount: 'Ventas',
        salesTarget: 'Objetivo de ventas',
        total: 'Total',
      },
    },
  },
);
