import * as f from '../builders';

const itEquipment: f.Form = {
  name: 'IT equipment',
  description: 'A computer, a phone or an accessory, to keep or to borrow.',
  keywords: ['laptop', 'computer', 'monitor', 'phone'],
  icon: 'laptop',
  owner: 'it',
  fields: [
    f.select('device', 'Equipment', ['Laptop', 'Desktop', 'Monitor', 'Phone', 'Tablet', 'Headset or other accessory']),
    f.select('request', 'Request', ['First issue', 'Replacement', 'Loan']),
    f.text('oldTag', 'Asset number of the old one', { showIf: f.is('request', 'Replacement') }),
    f.date('neededBy', 'Needed by'),
    f.date('returnOn', 'Return on', { showIf: f.is('request', 'Loan') }),
    f.paragraph('use', 'What it is for'),
    f.checkbox('nonStandard', 'The standard model will not do'),
    f.paragraph('specification', 'Model and price', { showIf: f.ticked('nonStandard') }),
    f.costCenter(),
  ],
  route: [f.manager(), f.role('it', 'IT review'), f.role('procurement', 'Purchase', f.ticked('nonStandard'))],
};

const software: f.Form = {
  name: 'Software or subscription',
  description: 'A license or an online service, checked for cost and data safety.',
  icon: 'apps',
  owner: 'it',
  fields: [
    f.text('product', 'Product and vendor'),
    f.select('hosting', 'Kind', ['Installed software', 'Online service']),
    f.count('seats', 'Users'),
    f.money('price', 'Yearly price per user', { help: 'Enter 0 if it is free.' }),
    f.product('total', 'Yearly cost', 'seats', 'price'),
    f.paragraph('need', 'Why our current tools will not do'),
    f.checkbox('personalData', 'It will hold data about customers or staff'),
    f.date('neededBy', 'Needed by'),
    f.documents('Quote or terms'),
  ],
  route: [
    f.manager(),
    f.role('it', 'Security review'),
    f.role('legal', 'Privacy review', f.ticked('personalData')),
    f.role('finance', 'Budget check', f.above('total', 1000)),
  ],
};

const itSupport: f.Form = {
  name: 'IT support',
  description: 'Get help with something that does not work.',
  keywords: ['help desk', 'password', 'printer', 'broken'],
  icon: 'support',
  owner: 'it',
  fields: [
    f.text('summary', 'Problem in a few words'),
    f.select('area', 'Area', [
      'Computer',
      'Phone',
      'Printer',
      'Network or Wi-Fi',
      'E-mail',
      'Business system',
      'Sign-in',
    ]),
    f.date('since', 'Since'),
    f.select('impact', 'Effect', ['Several people cannot work', 'I cannot work', 'I can work around it']),
    f.paragraph('details', 'What you did and what you saw', { help: 'Never write a password here.' }),
    f.text('tag', 'Asset number', { optional: true }),
    f.documents('Screenshots'),
  ],
  route: [f.role('it', 'Help desk')],
};

const cloudResources: f.Form = {
  name: 'Server or cloud resources',
  description: 'Servers, databases or storage, with an owner and a monthly cost.',
  icon: 'dns',
  owner: 'it',
  fields: [
    f.text('service', 'Application or project'),
    f.select('environment', 'Environment', ['Development', 'Test', 'Production']),
    f.pricedItems('Resources, priced by the month', 'Monthly cost', 'Resource and size'),
    f.person('owner', 'Technical owner'),
    f.select('backup', 'Backups', ['None', 'Daily', 'Hourly']),
    f.checkbox('public', 'It is reachable from the internet'),
    f.date('reviewOn', 'Review or shut down on'),
    f.costCenter(),
  ],
  route: [f.manager(), f.role('it', 'Architecture review'), f.role('finance', 'Budget check', f.above('total', 500))],
};

export const equipment: f.Form[] = [itEquipment, software, itSupport, cloudResources];
