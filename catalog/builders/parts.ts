import type { Field } from '@form-approval/core';
import {
  count,
  date,
  files,
  money,
  paragraph,
  person,
  product,
  section,
  select,
  signature,
  table,
  text,
  total,
  type Extras,
} from './fields';

export const SHIFTS = ['Morning', 'Day', 'Evening', 'Night'];
const PAYMENT_TERMS = ['In advance', 'On delivery', '14 days', '30 days', '60 days', '90 days'];
export const RATINGS = ['Above expectations', 'Meets expectations', 'Below expectations'];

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

export function time(key: string, label: string, extras?: Extras): Field {
  return text(key, label, { help: 'For example 14:30.', ...extras });
}

export function customer(): Field {
  return text('customer', 'Customer');
}

export function paymentTerms(label = 'Payment terms'): Field {
  return select('terms', label, PAYMENT_TERMS);
}

export function part(): Field {
  return text('part', 'Part number and name');
}

export function followUps(extras?: Extras): Field {
  return table('actions', 'Actions', [text('action', 'Action'), person('owner', 'Owner'), date('due', 'Due')], extras);
}

export function customerSignOff(): Field[] {
  return section('Customer’s sign-off', [
    text('signedBy', 'Name and position'),
    signature('signature', 'Customer’s signature', { help: 'Hand them your phone.' }),
  ]);
}

/** A confidential form never reaches anyone who is chosen here. */
export function peopleConcerned(): Field {
  return table(
    'about',
    'Colleagues it is about',
    [person('person', 'Colleague'), text('part', 'Their part in it', { optional: true })],
    {
      optional: true,
      help: 'It never reaches anyone you choose here, your manager or your department head.',
    },
  );
}
