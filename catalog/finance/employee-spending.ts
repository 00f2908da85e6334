import * as f from '../builders';

const expenseClaim: f.Form = {
  name: 'Expense claim',
  description: 'Get back what you paid for work, with a receipt for each item.',
  icon: 'receipt-long',
  owner: 'finance',
  fields: [
    f.text('purpose', 'Purpose', { help: 'The trip, customer or event that these expenses were for.' }),
    f.table('items', 'Expenses', [
      f.date('date', 'Date'),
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
      f.select('payBy', 'Pay me by', ['Bank transfer', 'Next payroll', 'Petty cash']),
      f.costCenter(),
      f.notes(),
    ]),
  ],
  route: [f.manager(), f.role('finance', 'Finance review'), f.executive(f.above('total', 5000))],
};

const cashAdvance: f.Form = {
  name: 'Cash advance',
  description: 'Money up front for a trip or a purchase, settled later with receipts.',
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

export const employeeSpending: f.Form[] = [expenseClaim, cashAdvance];
