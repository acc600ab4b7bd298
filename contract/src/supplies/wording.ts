import { inBothLanguages } from '../language';

export const suppliesWording = inBothLanguages(
  {
    errors: {
      quantity_too_fine: 'Use at most three decimals.',
      stock_insufficient: "Stock can't go below 0. In stock now: {{quantity, number}}.",
      stock_too_large: "Stock can't go above a billion.",
    },
    audit: {
      inventory_item: {
        created: 'added an inventory item',
        updated: 'changed an inventory item',
        deleted: 'deleted an inventory item',
        adjusted: 'adjusted stock',
        counted: 'counted stock',
      },
    },
    notifications: {
      stock_low: {
        title: 'Running low: {{name}}',
        body: '{{location}} is down to {{quantity, number}} ({{unit}}).',
      },
    },
    exports: {
      shopping_list: {
        location: 'Location',
        name: 'Item',
        quantity: 'In stock',
        lowStockAt: 'Low-stock level',
        unit: 'Unit',
      },
    },
  },
  {
    errors: {
      quantity_too_fine: 'Usa como máximo tres decimales.',
      stock_insufficient: 'Las existencias no pueden bajar de 0. Ahora hay {{quantity, number}}.',
      stock_too_large: 'Las existencias no pueden superar los mil millones.',
    },
    audit: {
      inventory_item: {
        created: 'añadió un artículo al inventario',
        updated: 'cambió un artículo del inventario',
        deleted: 'eliminó un artículo del inventario',
        adjusted: 'ajustó existencias',
        counted: 'hizo un recuento',
      },
    },
    notifications: {
      stock_low: {
        title: 'Queda poco: {{name}}',
        body: '{{location}} ha bajado a {{quantity, number}} ({{unit}}).',
      },
    },
    exports: {
      shopping_list: {
        location: 'Centro',
        name: 'Artículo',
        quantity: 'Existencias',
        lowStockAt: 'Nivel mínimo',
        unit: 'Unidad',
      },
    },
  },
);
