import * as f from '../builders';

const quotation: f.Form = {
  name: 'Quotation',
  description: 'Clear prices and terms before a quote goes to a customer.',
  keywords: ['quote', 'price offer'],
  icon: 'price-check',
  owner: 'sales',
  fields: [
    f.customer(),
    f.pricedItems('Quoted items', 'Total before tax', 'Product or service'),
    f.signedNumber('margin', 'Gross margin in percent', {
      min: -100,
      max: 100,
      help: 'Below 20, Finance also approves.',
    }),
    f.paymentTerms(),
    f.text('delivery', 'Delivery time and terms'),
    f.date('validUntil', 'Valid until'),
    f.documents('Draft quote'),
  ],
  route: [
    f.manager('Sales manager approval'),
    f.role('finance', 'Margin check', f.below('margin', 20)),
    f.executive(f.above('total', 100_000)),
  ],
};

const discount: f.Form = {
  name: 'Special discount',
  description: 'Go below list price for one deal or for a period.',
  icon: 'percent',
  owner: 'sales',
  fields: [
    f.customer(),
    f.text('products', 'Products'),
    f.money('listValue', 'Value at list price'),
    f.number('discount', 'Discount in percent', {
      min: 0.1,
      max: 100,
      help: 'Above 10, Finance approves. Above 25, an executive does too.',
    }),
    f.select('ground', 'Ground', ['Volume', 'Competing offer', 'New customer', 'Old stock', 'Goodwill']),
    f.text('competitor', 'Competitor and their price', { showIf: f.is('ground', 'Competing offer') }),
    f.paragraph('inReturn', 'What we get in return'),
    f.date('validUntil', 'Valid until'),
  ],
  route: [
    f.manager('Sales manager approval'),
    f.role('finance', 'Margin check', f.above('discount', 10)),
    f.executive(f.above('discount', 25)),
  ],
};

const salesOrder: f.Form = {
  name: 'Sales order review',
  description: 'Confirm that we can make, deliver and get paid for an order.',
  icon: 'assignment-turned-in',
  owner: 'sales',
  fields: [
    f.customer(),
    f.text('orderNo', 'Customer’s order number'),
    f.pricedItems('Order lines', 'Order value', 'Product'),
    f.date('deliverBy', 'Requested delivery'),
    f.paragraph('shipTo', 'Delivery address'),
    f.paymentTerms(),
    f.checkbox('custom', 'It has special technical or packing requirements'),
    f.paragraph('requirements', 'Requirements', { showIf: f.ticked('custom') }),
    f.files('order', 'Customer’s order'),
  ],
  route: [
    f.manager('Sales manager approval'),
    f.role('finance', 'Credit check', f.isNot('terms', 'In advance')),
    f.role('quality', 'Requirements check', f.ticked('custom')),
    f.role('production', 'Delivery date confirmation'),
  ],
};

const tender: f.Form = {
  name: 'Bid decision',
  description: 'Decide whether to bid for a tender before the work starts.',
  icon: 'how-to-vote',
  owner: 'sales',
  fields: [
    f.text('tender', 'Tender and reference'),
    f.text('buyer', 'Buyer'),
    f.money('value', 'Expected value'),
    f.date('closesOn', 'Closing date'),
    f.number('chance', 'Chance of winning in percent', { max: 100 }),
    f.paragraph('position', 'Our strengths and the competitors'),
    f.paragraph('risks', 'Penalties and other risks'),
    f.checkbox('needsBond', 'A bid bond is required'),
    f.money('bond', 'Bond amount', { showIf: f.ticked('needsBond') }),
    f.files('invitation', 'Tender documents'),
  ],
  route: [
    f.manager('Sales manager approval'),
    f.role('legal', 'Terms review'),
    f.role('finance', 'Bond approval', f.ticked('needsBond')),
    f.executive(f.above('value', 100_000)),
  ],
};

const commission: f.Form = {
  name: 'Sales commission',
  description: 'Claim commission on invoices that customers have paid.',
  icon: 'trending-up',
  owner: 'finance',
  fields: [
    f.dateRange('period', 'Period'),
    f.text('plan', 'Commission plan'),
    f.table('deals', 'Paid invoices', [
      f.customer(),
      f.text('invoiceNo', 'Invoice number'),
      f.date('paidOn', 'Paid on'),
      f.money('net', 'Net amount'),
      f.number('rate', 'Rate', { max: 1, help: 'Write 5% as 0.05.' }),
      f.product('commission', 'Commission', 'net', 'rate'),
    ]),
    f.total('total', 'Total commission', 'deals', 'commission'),
    f.person('sharedWith', 'Shared with', { optional: true }),
    f.notes(),
  ],
  route: [f.manager('Sales manager approval'), f.role('finance', 'Receipts check'), f.role('hr', 'Payroll entry')],
};

export const sales: f.Form[] = [quotation, discount, salesOrder, tender, commission];
