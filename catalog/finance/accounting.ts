import * as f from '../builders';

const invoiceRequest: f.Form = {
  name: 'Invoice request',
  description: 'Ask Finance to bill a customer.',
  icon: 'receipt',
  owner: 'finance',
  fields: [
    f.customer(),
    f.paragraph('billTo', 'Billing address and tax number'),
    f.text('orderNo', 'Their order or contract number'),
    f.pricedItems('Invoice lines', 'Total before tax', 'Description'),
    f.number('taxRate', 'Tax rate in percent', { max: 100 }),
    f.date('suppliedOn', 'Delivered on'),
    f.paymentTerms(),
    f.documents('Proof of delivery'),
  ],
  route: [f.manager(), f.role('finance', 'Billing')],
};

const badDebt: f.Form = {
  name: 'Bad debt write-off',
  description: 'Write off invoices that cannot be collected.',
  icon: 'money-off',
  owner: 'finance',
  fields: [
    f.customer(),
    f.table('invoices', 'Unpaid invoices', [
      f.text('invoiceNo', 'Invoice number'),
      f.date('dueOn', 'Was due on'),
      f.money('amount', 'Unpaid'),
    ]),
    f.total('total', 'Total to write off', 'invoices', 'amount'),
    f.select('cause', 'Cause', ['Insolvent', 'Cannot be traced', 'Dispute settled', 'Costs more to collect']),
    f.paragraph('efforts', 'What was done to collect'),
    f.checkbox('stopSupply', 'Stop selling to them on credit'),
    f.files('evidence', 'Reminders and notices'),
  ],
  route: [
    f.manager(),
    f.role('legal', 'Recovery opinion', f.above('total', 5000)),
    f.role('finance', 'Finance review'),
    f.executive(f.above('total', 1000)),
  ],
};

const journalEntry: f.Form = {
  name: 'Manual journal entry',
  description: 'A second pair of eyes on an accrual or a correction.',
  icon: 'menu-book',
  owner: 'finance',
  fields: [
    f.select('kind', 'Kind', ['Accrual', 'Prepayment', 'Reclassification', 'Correction', 'Provision']),
    f.date('postOn', 'Posting date'),
    f.paragraph('explanation', 'Explanation'),
    f.table(
      'lines',
      'Entries',
      [
        f.text('debit', 'Debit account'),
        f.text('credit', 'Credit account'),
        f.money('amount', 'Amount', { min: 0.01 }),
      ],
      { help: 'Each row debits and credits the same amount, so the journal balances.' },
    ),
    f.total('total', 'Total', 'lines', 'amount'),
    f.date('reverseOn', 'Reverses on', { optional: true }),
    f.files('workings', 'Workings'),
  ],
  route: [f.manager('Supervisor review'), f.role('finance', 'Posting'), f.executive(f.above('total', 100_000))],
};

export const accounting: f.Form[] = [invoiceRequest, badDebt, journalEntry];
