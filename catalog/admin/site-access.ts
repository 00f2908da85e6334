import * as f from '../builders';

const visitorPass: f.Form = {
  name: 'Visitor pass',
  description: 'Tell reception who is coming, and where they may go.',
  keywords: ['guest', 'badge'],
  icon: 'badge',
  owner: 'office',
  fields: [
    f.text('organization', 'Visiting from'),
    f.date('date', 'Date'),
    f.time('arrival', 'Arrival time'),
    f.table('visitors', 'Visitors', [
      f.text('name', 'Full name'),
      f.text('phone', 'Phone', { optional: true }),
      f.text('plate', 'License plate', { optional: true }),
    ]),
    f.select('purpose', 'Purpose', ['Meeting', 'Interview', 'Delivery or service', 'Audit', 'Tour']),
    f.checkbox('restricted', 'They will enter production or another restricted area'),
    f.person('escort', 'Escort', { showIf: f.ticked('restricted') }),
    f.checkbox('wifi', 'They need guest Wi-Fi'),
  ],
  route: [f.manager('Restricted area approval', f.ticked('restricted')), f.role('office', 'Reception')],
};

const accessCard: f.Form = {
  name: 'Access card or key',
  description: 'A new or replacement card or key, or entry to more doors.',
  keywords: ['lost badge', 'fob'],
  icon: 'key',
  owner: 'office',
  fields: [
    f.select('request', 'Request', [
      'New card',
      'Replace a lost card',
      'Replace a damaged card',
      'More doors',
      'Physical key',
    ]),
    f.date('lostOn', 'Lost on', {
      showIf: f.is('request', 'Replace a lost card'),
      help: 'Tell the office at once, so that the old card is blocked.',
    }),
    f.text('areas', 'Doors or areas'),
    f.select('hours', 'Hours', ['Working hours', 'Working days, any hour', 'At all times']),
    f.date('until', 'Needed until', { optional: true }),
    f.paragraph('reason', 'Reason'),
    f.declaration('willNotLend', 'I will not lend or copy it, and will return it when I leave'),
  ],
  route: [f.manager(), f.role('office', 'Card issue')],
};

const parkingPermit: f.Form = {
  name: 'Parking permit',
  description: 'A place for your car or motorcycle at work.',
  icon: 'local-parking',
  owner: 'office',
  fields: [
    f.text('plate', 'License plate'),
    f.select('vehicle', 'Vehicle', ['Car', 'Electric car', 'Motorcycle', 'Van']),
    f.text('model', 'Make, model and color'),
    f.dateRange('period', 'Period'),
    f.text('site', 'Site'),
    f.multiselect('needs', 'Special needs', ['Accessible space', 'Charging point', 'Overnight parking'], {
      optional: true,
    }),
    f.files('registration', 'Vehicle registration'),
  ],
  route: [f.role('office', 'Space allocation')],
};

const gatePass: f.Form = {
  name: 'Property gate pass',
  description: 'Permission to take company property off the premises.',
  icon: 'output',
  owner: 'office',
  fields: [
    f.text('destination', 'Taken to'),
    f.date('date', 'Leaves on'),
    f.select('purpose', 'Purpose', [
      'Repair',
      'Customer visit or exhibition',
      'Working from home',
      'Move to another site',
      'Return to supplier',
    ]),
    f.table('items', 'Property', [
      f.text('item', 'Item'),
      f.text('tag', 'Asset or serial number', { optional: true }),
      f.count('quantity', 'Quantity'),
    ]),
    f.checkbox('returnable', 'It will come back'),
    f.date('backOn', 'Due back on', { showIf: f.ticked('returnable') }),
    f.text('carrier', 'Carrier and license plate', { optional: true }),
    f.signature('signature', 'Bearer’s signature'),
  ],
  route: [f.manager(), f.role('office', 'Gate release')],
};

const companyCar: f.Form = {
  name: 'Company vehicle',
  description: 'Borrow a pool car or van for a work journey.',
  keywords: ['pool car', 'van'],
  icon: 'directions-car',
  owner: 'office',
  fields: [
    f.text('destination', 'Destination'),
    f.dateRange('dates', 'Dates'),
    f.time('pickUp', 'Pick-up time'),
    f.select('vehicle', 'Vehicle', ['Car', 'Minibus', 'Van', 'Truck']),
    f.count('passengers', 'People traveling', { max: 20 }),
    f.paragraph('purpose', 'Purpose'),
    f.select('driver', 'Driver', ['I will drive', 'I need a driver']),
    f.declaration('licensed', 'I hold a valid license for this kind of vehicle', {
      showIf: f.is('driver', 'I will drive'),
    }),
  ],
  route: [f.manager(), f.role('office', 'Vehicle dispatch')],
};

const vehicleAccident: f.Form = {
  name: 'Vehicle accident report',
  description: 'What the insurer needs after damage to a company vehicle.',
  icon: 'car-crash',
  owner: 'office',
  fields: [
    f.text('plate', 'Our vehicle’s license plate'),
    f.date('date', 'Date'),
    f.time('time', 'Time'),
    f.text('place', 'Road or address'),
    f.location('position', 'Position', { optional: true, help: 'If you are still at the scene.' }),
    f.paragraph('account', 'What happened, and the damage'),
    f.checkbox('injuries', 'Someone was hurt'),
    f.paragraph('otherParty', 'Other driver, vehicle and insurer', { optional: true }),
    f.text('policeReport', 'Police report number', { optional: true }),
    f.files('photos', 'Photos'),
    f.signature('signature', 'Driver’s signature'),
  ],
  route: [
    f.manager('Manager review'),
    f.role('office', 'Insurance claim'),
    f.role('legal', 'Legal review', f.ticked('injuries')),
  ],
};

export const siteAccess: f.Form[] = [visitorPass, accessCard, parkingPermit, gatePass, companyCar, vehicleAccident];
