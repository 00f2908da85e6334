import * as f from '../builders';

const budgetRequest: f.Form = {
  name: 'Department budget',
  description: 'Propose a department’s spending for the coming period.',
  icon: 'pie-chart',
  owner: 'finance',
  fields: [
    f.text('department', 'Department'),
    f.dateRange('period', 'Budget period'),
    f.table('lines', 'Budget lines', [
      f.text('account', 'Account'),
      f.money('previous', 'Spent last period'),
      f.money('amount', 'Proposed'),
      f.text('why', 'Reason for the change', { optional: true }),
    ]),
    f.total('total', 'Total proposed', 'lines', 'amount'),
    f.total('previousTotal', 'Total last period', 'lines', 'previous'),
    f.number('headcount', 'Planned headcount'),
    f.paragraph('assumptions', 'Goals and assumptions'),
    f.documents('Workings'),
  ],
  route: [f.manager(), f.role('finance', 'Budget review'), f.executive()],
};

const budgetChange: f.Form = {
  name: 'Budget transfer or increase',
  description: 'Move money between budget lines, or ask for more.',
  icon: 'move-up',
  owner: 'finance',
  fields: [
    f.select('kind', 'Request', ['Transfer', 'Increase']),
    f.money('amount', 'Amount', { min: 1 }),
    f.text('from', 'From cost center and account', { showIf: f.is('kind', 'Transfer') }),
    f.text('to', 'To cost center and account'),
    f.money('remaining', 'Left on that line today'),
    f.date('effectiveOn', 'Takes effect on'),
    f.paragraph('reason', 'Why it was not foreseen'),
  ],
  route: [f.manager(), f.role('finance', 'Budget review'), f.executive(f.is('kind', 'Increase'))],
};

const capitalExpenditure: f.Form = {
  name: 'Capital expenditure',
  description: 'Invest in machinery, buildings, vehicles or systems.',
  keywords: ['capex', 'investment'],
  icon: 'domain-add',
  owner: 'finance',
  fields: [
    f.text('investment', 'Investment'),
    f.select('driver', 'Main reason', [
      'Replacement',
      'More capacity',
      'Lower cost',
      'Safety or regulation',
      'New product',
    ]),
    f.pricedItems('Costs, with freight and installation', 'Total investment'),
    f.date('inServiceOn', 'In service by'),
    f.section('Return', [
      f.count('life', 'Useful life in years', { max: 50 }),
      f.money('yearlyBenefit', 'Yearly saving or added profit'),
      f.paragraph('alternatives', 'Alternatives considered', { help: 'Include leasing, repairing and doing nothing.' }),
      f.files('quotes', 'Quotes'),
    ]),
  ],
  route: [f.manager(), f.role('procurement', 'Quote review'), f.role('finance', 'Investment appraisal'), f.executive()],
};

const assetDisposal: f.Form = {
  name: 'Asset disposal',
  description: 'Sell, donate or scrap a fixed asset and take it off the books.',
  icon: 'recycling',
  owner: 'finance',
  fields: [
    f.text('asset', 'Asset'),
    f.text('tag', 'Asset number'),
    f.money('bookValue', 'Book value'),
    f.select('method', 'Disposal', ['Sell', 'Trade in', 'Donate', 'Scrap', 'Lost or stolen']),
    f.money('proceeds', 'Price offered', { showIf: f.is('method', 'Sell', 'Trade in') }),
    f.text('recipient', 'Goes to', { showIf: f.is('method', 'Sell', 'Trade in', 'Donate') }),
    f.paragraph('reason', 'Condition and reason'),
    f.checkbox('holdsData', 'It stores data'),
    f.documents('Photos or police report'),
  ],
  route: [
    f.manager(),
    f.role('it', 'Data erasure', f.ticked('holdsData')),
    f.role('finance', 'Asset register'),
    f.executive(f.above('bookValue', 5000)),
  ],
};

export const budgetsAndAssets: f.Form[] = [budgetRequest, budgetChange, capitalExpenditure, assetDisposal];
