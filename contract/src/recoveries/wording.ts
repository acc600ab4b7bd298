import { inBothLanguages } from '../language';

export const recoveriesWording = inBothLanguages(
  {
    exports: {
      recoveries: {
        group: 'By',
        name: 'Name',
        lapsed: 'Lapsed',
        contacted: 'Contacted',
        rebooked: 'Rebooked',
        cancelled: 'Cancelled',
        cameBack: 'Came back',
        cameBackWithoutContact: 'Came back with no contact',
        rate: 'Rate',
        rateAfterContact: 'Rate after contact',
        rateWithoutContact: 'Rate with no contact',
        daysToFirstContact: 'Days to first contact',
        currency: 'Currency',
        monthlyDues: 'Monthly dues',
        otherDues: 'Dues with no billing period',
        byLocation: 'Location',
        byStaff: 'Staff member',
        total: 'Total',
      },
    },
  },
  {
    exports: {
      recoveries: {
        group: 'Por',
        name: 'Nombre',
        lapsed: 'Ausentes',
        contacted: 'Contactados',
        rebooked: 'Reservaron',
        cancelled: 'Bajas',
        cameBack: 'Volvieron',
        cameBackWithoutContact: 'Volvieron sin contacto',
        rate: 'Tasa',
        rateAfterContact: 'Tasa tras contacto',
        rateWithoutContact: 'Tasa sin contacto',
        daysToFirstContact: 'Días hasta el primer contacto',
        currency: 'Moneda',
        monthlyDues: 'Cuotas mensuales',
        otherDues: 'Cuotas sin periodo de cobro',
        byLocation: 'Centro',
        byStaff: 'Persona',
        total: 'Total',
      },
    },
  },
);
