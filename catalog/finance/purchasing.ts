import * as f from '../builders';

const purchaseRequest: f.Form = {
  name: 'Purchase request',
  description: 'Ask procurement to buy goods or services.',
  keywords: ['buy', 'order', 'requisition', 'PO'],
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
  keywords: ['bill', 'invoice', 'vendor'],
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

const newSupplier: f.Form = {
  name: 'New supplier',
  description: 'Check a supplier and set them up before the first order.',
  keywords: ['vendor'],
  icon: 'add-business',
  owner: 'procurement',
  fields: [
    f.text('supplier', 'Legal name'),
    f.text('taxId', 'Tax or registration number'),
    f.paragraph('contact', 'Address and contact'),
    f.select('supplies', 'Supplies', ['Production materials', 'Equipment', 'Services', 'Software', 'Office goods']),
    f.money('yearlySpend', 'Expected yearly spend'),
    f.paragraph('reason', 'Why this supplier'),
    f.paymentTerms(),
    f.files('proof', 'Registration and bank letter'),
    f.checkbox('related', 'I or a relative have an interest in this supplier'),
  ],
  route: [
    f.role('procurement', 'Supplier check'),
    f.role('quality', 'Quality approval', f.is('supplies', 'Production materials')),
    f.role('legal', 'Conflict review', f.ticked('related')),
    f.role('finance', 'Bank details check'),
  ],
};

const goodsReceipt: f.Form = {
  name: 'Goods or service receipt',
  description: 'Confirm what arrived, so that the invoice can be paid.',
  icon: 'inventory',
  owner: 'procurement',
  fields: [
    f.text('supplier', 'Supplier'),
    f.text('orderNo', 'Order number'),
    f.date('receivedOn', 'Received on'),
    f.table('lines', 'Received', [
      f.text('item', 'Item or service'),
      f.number('ordered', 'Ordered'),
      f.number('received', 'Received'),
    ]),
    f.select('condition', 'Result', ['Complete and in order', 'Part delivery', 'Damaged or wrong']),
    f.paragraph('shortfall', 'What is missing or wrong', { showIf: f.isNot('condition', 'Complete and in order') }),
    f.files('deliveryNote', 'Delivery note or work report'),
  ],
  route: [f.role('procurement', 'Order match'), f.role('finance', 'Accounts payable')],
};

export const purchasing: f.Form[] = [purchaseRequest, paymentRequest, newSupplier, goodsReceipt];
