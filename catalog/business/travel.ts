import * as f from '../builders';

const businessTrip: f.Form = {
  name: 'Business trip',
  description: 'Approval to travel, with the dates and the expected cost.',
  keywords: ['travel', 'flight', 'hotel'],
  icon: 'flight-takeoff',
  owner: 'office',
  fields: [
    f.text('destination', 'Destination'),
    f.dateRange('dates', 'Dates'),
    f.days('days', 'Days away', 'dates'),
    f.paragraph('purpose', 'Purpose', { help: 'Whom you will meet, and what the trip should achieve.' }),
    f.checkbox('international', 'This trip is abroad'),
    f.select('visa', 'Visa', ['Not needed', 'Already held', 'I need help to apply'], {
      showIf: f.ticked('international'),
    }),
    f.section('Cost', [
      f.table('costs', 'Expected costs', [
        f.select('category', 'Category', [
          'Flights',
          'Rail or bus',
          'Car or taxi',
          'Lodging',
          'Meals or daily allowance',
          'Event fees',
          'Other',
        ]),
        f.money('amount', 'Amount'),
        f.text('details', 'Details', { optional: true }),
      ]),
      f.total('total', 'Estimated total', 'costs', 'amount'),
      f.costCenter(),
    ]),
    f.section('Arrangements', [
      f.checkbox('needsBooking', 'The office should book tickets and lodging'),
      f.paragraph('bookingWishes', 'Departure times and where to stay', { showIf: f.ticked('needsBooking') }),
      f.person('cover', 'Covered by', { optional: true }),
    ]),
  ],
  route: [
    f.manager(),
    f.role('finance', 'Budget check', f.above('total', 3000)),
    f.executive(f.ticked('international')),
    f.role('office', 'Travel booking', f.ticked('needsBooking')),
  ],
};

const tripReport: f.Form = {
  name: 'Trip report',
  description: 'What a business trip achieved, and what happens next.',
  icon: 'flight-land',
  owner: 'office',
  fields: [
    f.text('destination', 'Destination'),
    f.dateRange('dates', 'Actual dates'),
    f.text('tripNo', 'Business trip serial number'),
    f.paragraph('meetings', 'Whom you met'),
    f.paragraph('results', 'Results'),
    f.select('outcome', 'The trip’s goal was', ['Met', 'Partly met', 'Not met']),
    f.followUps({ optional: true }),
    f.documents(),
  ],
  route: [f.manager('Manager review')],
};

export const travel: f.Form[] = [businessTrip, tripReport];
