import type { Field } from '@form-approval/core';
import { count, files, money, paragraph, product, table, text, total } from './fields';

export const SHIFTS = ['Morning', 'Day', 'Evening', 'Night'];

export function costCenter(): Field {
  return text('costCenter', 'Cost center or project', {
    optional: true,
    help: 'Leave empty to charge your own department.',
  });
}

export function notes(label = 'Notes'): Field {
  return paragraph('notes', label, { optional: true });
}

export function documents(label = 'Supporting documents'): Field {
  return files('documents', label, { optional: true });
}

/** A table of things with a quantity and a price, and its `total`. */
export function pricedItems(label: string, totalLabel = 'Total', itemLabel = 'Item'): Field[] {
  return [
    table('items', label, [
      text('item', itemLabel),
      count('quantity', 'Quantity', { min: 0.01 }),
      money('unitPrice', 'Unit price'),
      product('amount', 'Amount', 'quantity', 'unitPrice'),
    ]),
    total('total', totalLabel, 'items', 'amount'),
  ];
}
