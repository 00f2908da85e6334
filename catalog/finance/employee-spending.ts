import * as f from '../builders';

const expenseClaim: f.Form = {
  name: 'Expense claim',
  description: 'Get back what you paid for work, with a receipt for each item.',
  keywords: ['expenses', 'reimbursement', 'receipts', 'taxi', 'hotel', 'money back'],
  icon: 'receipt-long',
  owner: 'finance',
  fields: [
    f.text('purpose', 'Purpose', { help: 'The trip, customer or event that these expenses were for.' }),
    f.table('items', 'Expenses', [
      f.date('date', 'Date', { default: { from: 'today' } }),
      f.select('category', 'Category', [
        'Transport',
        'Lodging',
        'Meals',
        'Customer entertainment',
        'Office supplies',
        'Phone and internet',
        'Training',
        'Other',
      ]),
      f.text('description', 'Description'),
      f.money('amount', 'Amount', { min: 0.01, max: 50_000, help: 'Tax included, in the company’s currency.' }),
      f.files('receipt', 'Receipt'),
    ]),
    f.total('total', 'Total', 'items', 'amount', { help: 'Above 5,000, an executive also approves.' }),
    f.section('Payment', [
      f.select('payBy', 'Pay me by', ['Bank transfer', 'Next payroll', 'Petty cash'], { default: { from: 'last' } }),
      f.costCenter(),
      f.notes(),
    ]),
  ],
  route: [f.manager(), f.role('finance', 'Finance review'), f.executive(f.above('total', 5000))],
};

const cashAdvance: f.Form = {
  name: 'Cash advance',
  description: 'Money up front for a trip or a purchase, settled later with receipts.',
  keywords: ['float', 'prepayment'],
  icon: 'payments',
  owner: 'finance',
  fields: [
    f.text('purpose', 'Purpose'),
    f.money('amount', 'Amount', {
      min: 1,
      max: 50_000,
      help: 'For more than 50,000, have the supplier paid with a payment request.',
    }),
    f.date('neededBy', 'Needed by'),
    f.date('settleBy', 'To be settled by', { help: 'When you will hand in the receipts and any money left.' }),
    f.select('payBy', 'Pay me by', ['Bank transfer', 'Cash']),
    f.paragraph('breakdown', 'Expected costs', { optional: true }),
    f.checkbox('hasOpenAdvance', 'I have an earlier advance that is not settled'),
    f.text('openAdvance', 'Its serial number', { showIf: f.ticked('hasOpenAdvance') }),
    f.declaration('willSettle', 'I will account for this advance and repay what I do not spend'),
  ],
  route: [f.manager(), f.role('finance', 'Finance release'), f.executive(f.above('amount', 10_000))],
};

const advanceSettlement: f.Form = {
  name: 'Advance settlement',
  description: 'Account for a cash advance, and settle the difference.',
  icon: 'balance',
  owner: 'finance',
  fields: [
    f.text('advanceNo', 'Cash advance serial number'),
    f.money('advanced', 'Amount advanced'),
    f.table('items', 'Spending', [
      f.date('date', 'Date'),
      f.text('description', 'Description'),
      f.money('amount', 'Amount'),
      f.files('receipt', 'Receipt'),
    ]),
    f.total('total', 'Total spent', 'items', 'amount'),
    f.select('balance', 'Balance', ['I spent exactly the advance', 'I return the rest', 'The company owes me']),
    f.money('difference', 'Difference', { showIf: f.isNot('balance', 'I spent exactly the advance') }),
    f.files('repayment', 'Proof of repayment', { optional: true, showIf: f.is('balance', 'I return the rest') }),
  ],
  route: [f.manager(), f.role('finance', 'Settlement')],
};

const mileage: f.Form = {
  name: 'Mileage claim',
  description: 'Work journeys in your own vehicle, at the company’s rate.',
  keywords: ['petrol', 'fuel', 'gas', 'kilometres', 'own car'],
  icon: 'route',
  owner: 'finance',
  fields: [
    f.dateRange('period', 'Period'),
    f.text('plate', 'License plate'),
    f.table('journeys', 'Journeys', [
      f.date('date', 'Date'),
      f.text('journey', 'From, to and why'),
      f.number('distance', 'Distance', { min: 0.1, max: 2000 }),
      f.number('rate', 'Rate per mile or km', { min: 0.01 }),
      f.product('amount', 'Amount', 'distance', 'rate'),
    ]),
    f.tally('distance', 'Total distance', 'journeys', 'distance'),
    f.total('total', 'Total', 'journeys', 'amount'),
    f.costCenter(),
    f.declaration('noCommute', 'My usual commute is not included'),
  ],
  route: [f.manager(), f.role('finance', 'Finance review')],
};

const pettyCash: f.Form = {
  name: 'Petty cash top-up',
  description: 'Count the cash box, and refill it for the vouchers paid.',
  icon: 'savings',
  owner: 'finance',
  fields: [
    f.text('box', 'Cash box or site'),
    f.date('countedOn', 'Counted on'),
    f.money('float', 'Approved float'),
    f.money('counted', 'Cash counted'),
    f.table('vouchers', 'Vouchers paid', [
      f.text('voucher', 'Voucher and purpose'),
      f.money('amount', 'Amount', { max: 500 }),
    ]),
    f.total('total', 'Top-up', 'vouchers', 'amount'),
    f.files('receipts', 'Receipts'),
    f.checkbox('mismatch', 'Cash and vouchers do not add up to the float'),
    f.paragraph('explanation', 'The difference and its cause', { showIf: f.ticked('mismatch') }),
    f.signature('signature', 'Custodian’s signature'),
  ],
  route: [f.manager(), f.role('finance', 'Cashier')],
};

const companyCard: f.Form = {
  name: 'Company credit card',
  description: 'A new card, or a higher limit on the one that you have.',
  icon: 'credit-card',
  owner: 'finance',
  fields: [
    f.select('request', 'Request', ['New card', 'Higher limit', 'Higher limit for a period']),
    f.text('holder', 'Name on the card', { help: 'Never write the card’s number here.' }),
    f.money('limit', 'Monthly limit', { min: 1 }),
    f.dateRange('period', 'Period', { showIf: f.is('request', 'Higher limit for a period') }),
    f.multiselect('uses', 'Used for', ['Travel', 'Entertainment', 'Subscriptions', 'Small purchases', 'Fuel']),
    f.paragraph('reason', 'Reason'),
    f.declaration('businessOnly', 'I will use it only for work, and hand in receipts each month'),
    f.signature('signature', 'Cardholder’s signature'),
  ],
  route: [f.manager(), f.role('finance', 'Card administration'), f.executive(f.above('limit', 10_000))],
};

export const employeeSpending: f.Form[] = [
  expenseClaim,
  cashAdvance,
  advanceSettlement,
  mileage,
  pettyCash,
  companyCard,
];
