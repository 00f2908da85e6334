import * as f from '../builders';

const campaign: f.Form = {
  name: 'Marketing campaign',
  description: 'The goal, channels and budget of a campaign.',
  icon: 'ads-click',
  owner: 'sales',
  fields: [
    f.text('campaign', 'Campaign'),
    f.dateRange('dates', 'Dates'),
    f.text('audience', 'Audience'),
    f.paragraph('goal', 'Goal, and how it is measured'),
    f.table('channels', 'Spending', [
      f.select('channel', 'Channel', [
        'Search ads',
        'Social media',
        'E-mail',
        'Print',
        'Broadcast',
        'Outdoor',
        'Agency fees',
      ]),
      f.money('amount', 'Amount'),
    ]),
    f.total('total', 'Budget', 'channels', 'amount'),
    f.checkbox('legalPoints', 'It has a prize draw, names a competitor or uses personal data'),
    f.documents('Brief or artwork'),
  ],
  route: [
    f.manager(),
    f.role('legal', 'Legal review', f.ticked('legalPoints')),
    f.role('finance', 'Budget check'),
    f.executive(f.above('total', 20_000)),
  ],
};

const tradeShow: f.Form = {
  name: 'Trade show',
  description: 'Exhibit at or sponsor a fair or a conference.',
  icon: 'storefront',
  owner: 'sales',
  fields: [
    f.text('show', 'Show and city'),
    f.dateRange('dates', 'Dates'),
    f.select('part', 'Our part', ['Own stand', 'Shared stand', 'Sponsor', 'Speaker']),
    f.date('bookBy', 'Booking deadline'),
    f.count('staff', 'Staff attending', { max: 100 }),
    f.count('leads', 'Leads expected'),
    f.paragraph('exhibits', 'What we will show'),
    f.pricedItems('Costs', 'Budget'),
  ],
  route: [f.manager(), f.role('finance', 'Budget check'), f.executive(f.above('total', 15_000))],
};

const hospitality: f.Form = {
  name: 'Gifts and entertainment',
  description: 'Approval to give or accept a gift, a meal or an invitation.',
  icon: 'card-giftcard',
  owner: 'legal',
  fields: [
    f.text('organization', 'Their organization'),
    f.select('direction', 'We are', ['Giving', 'Receiving']),
    f.select('kind', 'Kind', ['Meal', 'Gift', 'Event tickets', 'Travel or lodging']),
    f.date('date', 'Date'),
    f.paragraph('people', 'Who takes part, on both sides'),
    f.money('value', 'Total value'),
    f.paragraph('occasion', 'Business reason'),
    f.select('sensitivity', 'Does any of these apply', [
      'None',
      'A public official takes part',
      'A tender or negotiation is under way',
    ]),
    f.declaration('noFavor', 'It is not cash, and nothing is expected in return'),
  ],
  route: [
    f.manager(),
    f.role('legal', 'Compliance review', f.isNot('sensitivity', 'None')),
    f.executive(f.above('value', 1000)),
  ],
};

const publicStatement: f.Form = {
  name: 'Press release or public talk',
  description: 'Clear what will be said in the company’s name.',
  icon: 'newspaper',
  owner: 'legal',
  fields: [
    f.text('title', 'Title'),
    f.select('kind', 'Kind', ['Press release', 'Interview', 'Talk', 'Article or paper', 'Customer story']),
    f.text('outlet', 'Outlet or event'),
    f.date('releaseOn', 'Release date'),
    f.person('speaker', 'Spokesperson'),
    f.files('draft', 'Draft'),
    f.checkbox('figures', 'It gives financial figures or forecasts'),
    f.checkbox('namesOthers', 'It names a customer or a partner'),
    f.files('consent', 'Their written consent', { showIf: f.ticked('namesOthers') }),
  ],
  route: [
    f.manager(),
    f.role('finance', 'Figures check', f.ticked('figures')),
    f.role('legal', 'Legal review'),
    f.executive(f.is('kind', 'Press release', 'Interview')),
  ],
};

export const marketing: f.Form[] = [campaign, tradeShow, hospitality, publicStatement];
