import * as f from '../builders';

const newCustomer: f.Form = {
  name: 'New customer account',
  description: 'Check a customer and set them up before the first sale.',
  icon: 'domain-verification',
  owner: 'sales',
  fields: [
    f.text('customer', 'Legal name'),
    f.text('taxId', 'Tax or registration number'),
    f.select('kind', 'Kind', ['End user', 'Reseller', 'Public body']),
    f.paragraph('address', 'Billing address'),
    f.text('contact', 'Contact, phone and e-mail'),
    f.checkbox('abroad', 'They are in another country'),
    f.money('yearlySales', 'Expected yearly sales'),
    f.paymentTerms(),
    f.documents('Registration certificate'),
  ],
  route: [
    f.manager('Sales manager approval'),
    f.role('legal', 'Export check', f.ticked('abroad')),
    f.role('finance', 'Account set-up'),
  ],
};

const creditLimit: f.Form = {
  name: 'Customer credit limit',
  description: 'Raise a customer’s limit, or give them longer to pay.',
  icon: 'credit-score',
  owner: 'finance',
  fields: [
    f.customer(),
    f.money('requested', 'Requested limit'),
    f.money('current', 'Current limit'),
    f.paymentTerms('Requested terms'),
    f.money('overdue', 'Overdue today'),
    f.select('security', 'Security', ['None', 'Deposit', 'Bank guarantee', 'Credit insurance']),
    f.paragraph('reason', 'Orders expected, and payment history'),
    f.date('reviewOn', 'Review on'),
    f.documents('Accounts or credit report'),
  ],
  route: [
    f.manager('Sales manager approval'),
    f.role('finance', 'Credit review'),
    f.executive(f.above('requested', 50_000)),
  ],
};

const customerVisit: f.Form = {
  name: 'Customer visit report',
  description: 'Who you met, what they need and what comes next.',
  icon: 'handshake',
  owner: 'sales',
  fields: [
    f.customer(),
    f.date('date', 'Date'),
    f.location('position', 'Check-in', { optional: true, help: 'Capture it while you are there.' }),
    f.text('met', 'People met'),
    f.select('purpose', 'Purpose', [
      'First contact',
      'Demonstration',
      'Negotiation',
      'Account review',
      'Problem solving',
    ]),
    f.paragraph('discussion', 'What was said'),
    f.money('opportunity', 'Possible order value', { optional: true }),
    f.followUps({ optional: true }),
  ],
  route: [f.manager('Sales manager review')],
};

const samples: f.Form = {
  name: 'Samples or demo loan',
  description: 'Send a customer free samples, or lend them a unit to try.',
  icon: 'redeem',
  owner: 'sales',
  fields: [
    f.customer(),
    f.select('basis', 'Basis', ['Free samples', 'Loan']),
    f.pricedItems('Products at cost', 'Total cost', 'Product'),
    f.paragraph('shipTo', 'Delivery address and contact'),
    f.date('neededBy', 'Needed by'),
    f.date('returnOn', 'Due back on', { showIf: f.is('basis', 'Loan') }),
    f.paragraph('opportunity', 'The business that it could win'),
  ],
  route: [
    f.manager('Sales manager approval'),
    f.role('finance', 'Cost check', f.above('total', 1000)),
    f.role('production', 'Dispatch'),
  ],
};

const privacyRequest: f.Form = {
  name: 'Customer privacy request',
  description: 'Log a person’s request to see, correct or erase their data.',
  icon: 'policy',
  owner: 'legal',
  fields: [
    f.select('request', 'They ask to', ['Get a copy', 'Correct it', 'Erase it', 'Stop marketing', 'Object to its use']),
    f.date('receivedOn', 'Received on', { help: 'The legal deadline runs from this day.' }),
    f.text('person', 'Their name'),
    f.text('contact', 'Reply address'),
    f.select('identity', 'Identity', ['Confirmed', 'Not yet confirmed']),
    f.paragraph('details', 'Their request, in their words'),
    f.documents('Their message'),
  ],
  route: [f.role('legal', 'Privacy review'), f.role('it', 'Action in our systems')],
};

export const customerAccounts: f.Form[] = [newCustomer, creditLimit, customerVisit, samples, privacyRequest];
