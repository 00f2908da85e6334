import * as f from '../builders';

const purchaseRequest: f.Form = {
  name: 'Purchase request',
  description: 'Ask procurement to buy goods or services.',
  icon: 'shopping-cart',
  owner: 'procurement',
  fields: [
    f.text('subject', 'What is needed'),
    f.pricedItems('Items', 'Estimated total'),
    f.date('neededBy', 'Needed by'),
    f.paragraph('reason', 'Why it is needed'),
    f.select('budget', 'Budget', ['Within budget', 'Not budgeted']),
    f.costCenter(),
    f.section('Sourcing', [
      f.text('supplier', 'Suggested supplier', { optional: true }),
      f.text('deliverTo', 'Deliver to', { optional: true, help: 'Leave empty for your usual workplace.' }),
      f.files('quotes', 'Quotes', {
        showIf: f.above('total', 10_000),
        help: 'Above 10,000, attach competing quotes, or a note on why only one supplier will do.',
      }),
    ]),
  ],
  route: [
    f.manager(),
    f.role('procurement', 'Procurement review'),
    f.role('finance', 'Budget check', f.is('budget', 'Not budgeted')),
    f.executive(f.above('total', 10_000)),
  ],
};

const paymentRequest: f.Form = {
  name: 'Payment request',
  description: 'Have a supplier’s invoice or another bill paid.',
  icon: 'request-quote',
  owner: 'finance',
  fields: [
    f.text('payee', 'Payee', { help: 'The name on the invoice.' }),
    f.money('amount', 'Amount', { min: 0.01, help: 'Tax included. Above 20,000, an executive also approves.' }),
    f.date('dueDate', 'Due date'),
    f.paragraph('purpose', 'What the payment is for'),
    f.section('Invoice', [
      f.text('invoiceNo', 'Invoice number'),
      f.text('orderNo', 'Purchase request or contract number', { optional: true }),
      f.files('invoice', 'Copy of the invoice'),
      f.select('stage', 'Goods or services', ['Received in full', 'Partly received', 'Not yet received (prepayment)']),
    ]),
    f.section('Payment', [
      f.select('method', 'Payment method', [
        'Transfer to the account on file',
        'Transfer to a new account',
        'Check',
        'Company card',
      ]),
      f.paragraph('bankDetails', 'Bank, account name and number', {
        showIf: f.is('method', 'Transfer to a new account'),
      }),
      f.declaration('accountConfirmed', 'I confirmed this account by calling a number that we already had', {
        showIf: f.is('method', 'Transfer to a new account'),
      }),
      f.costCenter(),
    ]),
  ],
  route: [f.manager(), f.role('finance', 'Invoice check'), f.executive(f.above('amount', 20_000))],
};

export const purchasing: f.Form[] = [purchaseRequest, paymentRequest];
