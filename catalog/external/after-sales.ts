import * as f from '../builders';

const complaint: f.Form = {
  name: 'Customer complaint',
  description: 'Log a complaint, so that it is looked into and answered.',
  icon: 'sentiment-dissatisfied',
  owner: 'quality',
  fields: [
    f.customer(),
    f.text('contact', 'Contact and phone'),
    f.date('receivedOn', 'Received on'),
    f.select('subject', 'It is about', ['Product quality', 'Late or wrong delivery', 'Billing', 'Service or conduct']),
    f.text('reference', 'Order, product or lot', { optional: true }),
    f.paragraph('complaint', 'What they say, and what they want'),
    f.checkbox('harm', 'They report injury or damage, or threaten legal action'),
    f.date('replyBy', 'Reply promised by'),
    f.documents('Photos and messages'),
  ],
  route: [
    f.role('quality', 'Investigation'),
    f.role('legal', 'Legal review', f.ticked('harm')),
    f.role('sales', 'Reply to the customer'),
  ],
};

const productReturn: f.Form = {
  name: 'Return authorization',
  description: 'Agree to take goods back for exchange or credit.',
  keywords: ['RMA', 'send back'],
  icon: 'assignment-return',
  owner: 'sales',
  fields: [
    f.customer(),
    f.text('invoiceNo', 'Invoice number'),
    f.pricedItems('Goods coming back', 'Value', 'Product and lot'),
    f.select('cause', 'Cause', [
      'Faulty',
      'Damaged in transit',
      'Wrong item sent',
      'Ordered in error',
      'No longer wanted',
    ]),
    f.select('condition', 'Condition', ['Unopened', 'Opened', 'Used']),
    f.select('remedy', 'Remedy', ['Exchange', 'Credit']),
    f.select('freight', 'Freight paid by', ['Us', 'The customer']),
    f.documents('Photos'),
  ],
  route: [
    f.manager('Sales manager approval'),
    f.role('quality', 'Fault check', f.is('cause', 'Faulty', 'Damaged in transit')),
    f.role('finance', 'Credit approval', f.is('remedy', 'Credit')),
  ],
};

const refund: f.Form = {
  name: 'Refund or credit note',
  description: 'Pay a customer back, or reduce what they owe.',
  icon: 'currency-exchange',
  owner: 'finance',
  fields: [
    f.customer(),
    f.text('invoiceNo', 'Invoice number'),
    f.money('amount', 'Amount', { min: 0.01, help: 'Tax included.' }),
    f.select('cause', 'Cause', [
      'Goods returned',
      'Order canceled',
      'Billing error',
      'Paid twice',
      'Rebate',
      'Goodwill',
    ]),
    f.paragraph('explanation', 'Explanation'),
    f.select('method', 'Settled by', ['Credit note', 'Refund to the account or card that paid']),
    f.files('evidence', 'Invoice and proof'),
  ],
  route: [f.manager(), f.role('finance', 'Finance review'), f.executive(f.above('amount', 5000))],
};

const warrantyClaim: f.Form = {
  name: 'Warranty claim',
  description: 'Decide whether a failed product is repaired at our cost.',
  icon: 'verified-user',
  owner: 'quality',
  fields: [
    f.customer(),
    f.text('product', 'Product and serial number'),
    f.date('failedOn', 'Failed on'),
    f.date('boughtOn', 'Bought on'),
    f.paragraph('fault', 'The fault, and how the product was used'),
    f.select('cover', 'Cover', ['Within warranty', 'Expired, as goodwill']),
    f.select('remedy', 'Remedy', ['Repair', 'Send parts', 'Replace']),
    f.money('cost', 'Estimated cost to us'),
    f.files('proof', 'Proof of purchase and photos'),
  ],
  route: [
    f.role('quality', 'Technical assessment'),
    f.manager('Goodwill approval', f.is('cover', 'Expired, as goodwill')),
    f.role('finance', 'Warranty reserve', f.above('cost', 1000)),
  ],
};

const serviceReport: f.Form = {
  name: 'Field service report',
  description: 'Work done at a customer’s site, signed by the customer.',
  icon: 'home-repair-service',
  owner: 'sales',
  fields: [
    f.customer(),
    f.date('date', 'Date'),
    f.location('position', 'Site', { optional: true }),
    f.text('equipment', 'Equipment and serial number'),
    f.paragraph('work', 'Fault found and work done'),
    f.number('hours', 'Hours on site', { min: 0.25, max: 24 }),
    f.table('parts', 'Parts used', [f.part(), f.count('quantity', 'Quantity')], { optional: true }),
    f.select('result', 'Result', ['Solved', 'Another visit is needed']),
    f.select('billing', 'Billing', ['Chargeable', 'Service contract', 'Warranty']),
    f.customerSignOff(),
  ],
  route: [f.manager('Service manager review'), f.role('finance', 'Billing', f.is('billing', 'Chargeable'))],
};

const acceptance: f.Form = {
  name: 'Customer acceptance',
  description: 'The customer’s sign-off on a delivery, an installation or a milestone.',
  icon: 'task-alt',
  owner: 'sales',
  fields: [
    f.customer(),
    f.text('orderNo', 'Order or contract number'),
    f.date('date', 'Date'),
    f.table('deliverables', 'Deliverables', [
      f.text('deliverable', 'Deliverable'),
      f.select('result', 'Result', ['Accepted', 'Open']),
    ]),
    f.select('verdict', 'Overall', ['Accepted', 'Accepted with open points', 'Not accepted']),
    f.paragraph('openPoints', 'Open points and their due dates', { showIf: f.isNot('verdict', 'Accepted') }),
    f.documents('Test records and photos'),
    f.customerSignOff(),
  ],
  route: [
    f.manager('Manager review'),
    f.role('quality', 'Open points', f.isNot('verdict', 'Accepted')),
    f.role('finance', 'Release for billing', f.isNot('verdict', 'Not accepted')),
  ],
};

export const afterSales: f.Form[] = [complaint, productReturn, refund, warrantyClaim, serviceReport, acceptance];
