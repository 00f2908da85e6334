import * as f from '../builders';

const officeSupplies: f.Form = {
  name: 'Office supplies',
  description: 'Stationery and everyday items from the office store.',
  keywords: ['stationery', 'pens', 'paper'],
  icon: 'edit-note',
  owner: 'office',
  fields: [
    f.text('deliverTo', 'Deliver to', { help: 'Your desk, room or floor.' }),
    f.table('items', 'Supplies', [
      f.text('item', 'Item'),
      f.count('quantity', 'Quantity', { max: 1000 }),
      f.select('unit', 'Unit', ['Piece', 'Pack', 'Box', 'Ream']),
    ]),
    f.date('neededBy', 'Needed by'),
    f.checkbox('specialOrder', 'Some of these are not kept in stock'),
    f.money('estimate', 'Estimated cost of those', { showIf: f.ticked('specialOrder') }),
    f.costCenter(),
  ],
  route: [f.manager('Manager approval', f.ticked('specialOrder')), f.role('office', 'Office issue')],
};

const roomBooking: f.Form = {
  name: 'Meeting room booking',
  description: 'Reserve a room, with its layout, equipment and refreshments.',
  icon: 'meeting-room',
  owner: 'office',
  fields: [
    f.text('meeting', 'Meeting'),
    f.date('date', 'Date'),
    f.time('startTime', 'Start time'),
    f.number('hours', 'Length in hours', { min: 0.5, max: 12 }),
    f.count('attendees', 'Number of people', { max: 500 }),
    f.select('layout', 'Layout', ['Boardroom', 'Classroom', 'Theater', 'U-shape']),
    f.multiselect('equipment', 'Equipment', ['Screen or projector', 'Video call', 'Microphones', 'Whiteboard'], {
      optional: true,
    }),
    f.checkbox('catering', 'We need food or drinks'),
    f.paragraph('menu', 'What to serve, and dietary needs', { showIf: f.ticked('catering') }),
  ],
  route: [f.manager('Catering approval', f.ticked('catering')), f.role('office', 'Room confirmation')],
};

const facilityRepair: f.Form = {
  name: 'Building repair',
  description: 'Report broken lighting, plumbing, air conditioning or furniture.',
  keywords: ['leak', 'broken', 'heating', 'light'],
  icon: 'handyman',
  owner: 'office',
  fields: [
    f.select('trade', 'What is broken', [
      'Lighting or power',
      'Plumbing',
      'Heating or cooling',
      'Door, lock or window',
      'Furniture',
      'Elevator',
      'Other',
    ]),
    f.text('place', 'Building, floor and room'),
    f.date('noticedOn', 'Noticed on'),
    f.paragraph('problem', 'What is wrong'),
    f.select('impact', 'Effect', ['Someone could be hurt', 'Work is stopped', 'A nuisance'], {
      help: 'If someone could be hurt, also call the office now.',
    }),
    f.documents('Photos'),
    f.location('position', 'Position', { optional: true, help: 'Useful outdoors or on a large site.' }),
  ],
  route: [f.role('office', 'Facilities review')],
};

const deskMove: f.Form = {
  name: 'Desk or office move',
  description: 'Move people, furniture and equipment to another place.',
  icon: 'chair',
  owner: 'office',
  fields: [
    f.text('team', 'Team or person moving'),
    f.date('moveOn', 'Moving day'),
    f.table('moves', 'Moves', [f.person('person', 'Person'), f.text('from', 'From'), f.text('to', 'To')]),
    f.paragraph('reason', 'Reason'),
    f.number('crates', 'Crates needed', { optional: true, max: 200 }),
    f.checkbox('needsIt', 'Computers, phones or network points must be moved'),
    f.documents('Floor plan'),
  ],
  route: [f.manager(), f.role('office', 'Space planning'), f.role('it', 'IT set-up', f.ticked('needsIt'))],
};

const businessCards: f.Form = {
  name: 'Business cards',
  description: 'Order cards with your name, title and contact details.',
  icon: 'contact-page',
  owner: 'office',
  fields: [
    f.text('printedName', 'Name as printed'),
    f.text('title', 'Job title'),
    f.text('phone', 'Phone'),
    f.text('email', 'E-mail'),
    f.select('quantity', 'Number of cards', ['100', '200', '500']),
    f.paragraph('reverse', 'Second language on the back', {
      optional: true,
      help: 'Write your name and title exactly as they should appear.',
    }),
    f.date('neededBy', 'Needed by'),
    f.checkbox('reprint', 'This is a reprint with no changes'),
  ],
  route: [f.manager('Title check'), f.role('office', 'Print order')],
};

const companyEvent: f.Form = {
  name: 'Team or company event',
  description: 'A plan and a budget for an outing, a celebration or a retreat.',
  icon: 'celebration',
  owner: 'office',
  fields: [
    f.text('event', 'Event'),
    f.dateRange('dates', 'Dates'),
    f.text('venue', 'Venue'),
    f.count('attendees', 'Number of people'),
    f.paragraph('program', 'Purpose and program'),
    f.pricedItems('Costs', 'Budget'),
    f.checkbox('risky', 'It includes sport, water or hired transport'),
    f.paragraph('safety', 'Insurance and safety arrangements', { showIf: f.ticked('risky') }),
  ],
  route: [
    f.manager(),
    f.role('office', 'Office review'),
    f.role('finance', 'Budget check', f.above('total', 2000)),
    f.executive(f.above('total', 10_000)),
  ],
};

export const workplace: f.Form[] = [officeSupplies, roomBooking, facilityRepair, deskMove, businessCards, companyEvent];
