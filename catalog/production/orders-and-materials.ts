import * as f from '../builders';

const workOrder: f.Form = {
  name: 'Production order',
  description: 'Release a batch for production, for an order or for stock.',
  icon: 'precision-manufacturing',
  owner: 'production',
  fields: [
    f.part(),
    f.count('quantity', 'Quantity'),
    f.dateRange('dates', 'Start and finish'),
    f.text('line', 'Line or work center'),
    f.select('demand', 'Made for', ['Customer order', 'Stock', 'Trial run']),
    f.text('orderNo', 'Sales order number', { showIf: f.is('demand', 'Customer order') }),
    f.text('revision', 'Drawing or recipe revision'),
    f.checkbox('shortage', 'Some materials are not in stock'),
    f.notes('Special instructions'),
  ],
  route: [
    f.role('procurement', 'Material availability', f.ticked('shortage')),
    f.role('quality', 'Trial plan', f.is('demand', 'Trial run')),
    f.role('production', 'Scheduling'),
  ],
};

const materialIssue: f.Form = {
  name: 'Material issue or return',
  description: 'Draw materials from the store, or take back what is left.',
  icon: 'inventory-2',
  owner: 'production',
  fields: [
    f.select('movement', 'Movement', ['Planned issue', 'Extra issue', 'Return to store']),
    f.date('date', 'Date'),
    f.text('orderNo', 'Production order number'),
    f.text('line', 'Line or work center'),
    f.table('materials', 'Materials', [
      f.part(),
      f.count('quantity', 'Quantity', { min: 0.001 }),
      f.select('unit', 'Unit', ['Pieces', 'kg', 'Liters', 'Meters', 'Rolls', 'Sheets']),
      f.text('lot', 'Lot', { optional: true }),
    ]),
    f.paragraph('overuse', 'Why more is needed than planned', { showIf: f.is('movement', 'Extra issue') }),
  ],
  route: [f.manager('Supervisor approval', f.is('movement', 'Extra issue')), f.role('production', 'Storekeeper')],
};

const stockAdjustment: f.Form = {
  name: 'Stock count adjustment',
  description: 'Correct the books after a count finds a difference.',
  icon: 'warehouse',
  owner: 'production',
  fields: [
    f.text('store', 'Warehouse or area'),
    f.date('countedOn', 'Counted on'),
    f.table('lines', 'Differences', [
      f.part(),
      f.number('book', 'In the books'),
      f.number('counted', 'Counted'),
      f.money('value', 'Value of the difference', { help: 'Whether gain or loss.' }),
    ]),
    f.total('total', 'Total difference', 'lines', 'value'),
    f.person('recountedBy', 'Recounted by'),
    f.paragraph('cause', 'Cause'),
    f.documents('Count sheets'),
  ],
  route: [f.manager('Supervisor approval'), f.role('finance', 'Stock ledger'), f.executive(f.above('total', 5000))],
};

const scrap: f.Form = {
  name: 'Scrap request',
  description: 'Write off materials or products that cannot be used.',
  icon: 'delete-forever',
  owner: 'production',
  fields: [
    f.select('cause', 'Cause', ['Process defect', 'Set-up loss', 'Handling damage', 'Expired', 'Obsolete']),
    f.text('source', 'Production order or storage place'),
    f.pricedItems('Scrapped at cost', 'Total cost', 'Part and lot'),
    f.paragraph('whyNot', 'Why it cannot be reworked or returned'),
    f.select('disposal', 'Disposal', [
      'Recycle or sell',
      'General waste',
      'Hazardous waste',
      'Destroy before a witness',
    ]),
    f.files('photos', 'Photos'),
  ],
  route: [
    f.manager('Supervisor approval'),
    f.role('quality', 'Quality confirmation'),
    f.role('finance', 'Write-off', f.above('total', 500)),
    f.executive(f.above('total', 10_000)),
  ],
};

const shiftReport: f.Form = {
  name: 'Shift report',
  description: 'Output, stoppages and what the next shift must know.',
  icon: 'summarize',
  owner: 'production',
  fields: [
    f.text('line', 'Line'),
    f.date('date', 'Date'),
    f.select('shift', 'Shift', f.SHIFTS),
    f.count('crew', 'People on the shift', { max: 500 }),
    f.table('output', 'Output', [
      f.part(),
      f.number('planned', 'Planned'),
      f.number('good', 'Good'),
      f.number('rejected', 'Rejected'),
    ]),
    f.tally('good', 'Total good', 'output', 'good'),
    f.tally('rejected', 'Total rejected', 'output', 'rejected'),
    f.number('downtime', 'Downtime in minutes', { max: 720 }),
    f.paragraph('stoppages', 'Causes of the downtime', { showIf: f.above('downtime', 0) }),
    f.notes('For the next shift'),
  ],
  route: [f.manager('Supervisor review'), f.role('production', 'Downtime review', f.above('downtime', 60))],
};

export const ordersAndMaterials: f.Form[] = [workOrder, materialIssue, stockAdjustment, scrap, shiftReport];
