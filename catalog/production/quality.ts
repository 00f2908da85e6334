import * as f from '../builders';

const incomingInspection: f.Form = {
  name: 'Incoming inspection',
  description: 'Sample a supplier’s delivery, and accept or reject the lot.',
  icon: 'manage-search',
  owner: 'quality',
  fields: [
    f.part(),
    f.text('supplier', 'Supplier'),
    f.text('lot', 'Lot or delivery number'),
    f.date('date', 'Inspected on'),
    f.section('Sample', [
      f.count('lotSize', 'Lot size'),
      f.count('sampleSize', 'Pieces checked'),
      f.number('defects', 'Defective pieces'),
      f.paragraph('findings', 'Defects found', { showIf: f.above('defects', 0) }),
    ]),
    f.section('Verdict', [
      f.select('verdict', 'Verdict', ['Accept', 'Sort', 'Return to supplier']),
      f.documents('Certificates and photos'),
    ]),
  ],
  route: [f.role('quality', 'Lot decision'), f.role('procurement', 'Supplier claim', f.isNot('verdict', 'Accept'))],
};

const firstArticle: f.Form = {
  name: 'First article inspection',
  description: 'Measure the first piece before the batch is run.',
  icon: 'straighten',
  owner: 'quality',
  fields: [
    f.part(),
    f.date('date', 'Date'),
    f.text('machine', 'Machine and production order'),
    f.select('trigger', 'Occasion', [
      'New part',
      'New set-up',
      'New tool or material',
      'Design change',
      'After repair',
    ]),
    f.table('checks', 'Measurements', [
      f.text('feature', 'Feature and unit'),
      f.signedNumber('lower', 'Lower limit'),
      f.signedNumber('upper', 'Upper limit'),
      f.signedNumber('measured', 'Measured'),
      f.select('result', 'Result', ['Pass', 'Fail']),
    ]),
    f.select('verdict', 'Verdict', ['Run the batch', 'Adjust and measure again']),
    f.signature('signature', 'Inspector’s signature'),
  ],
  route: [f.role('quality', 'Release to run')],
};

const nonconformance: f.Form = {
  name: 'Nonconformance report',
  description: 'Hold product that is out of specification, and decide its fate.',
  keywords: ['NCR', 'defect'],
  icon: 'report-problem',
  owner: 'quality',
  fields: [
    f.part(),
    f.text('lot', 'Lot'),
    f.date('date', 'Found on'),
    f.count('quantity', 'Quantity affected'),
    f.select('stage', 'Found at', ['Goods in', 'In process', 'Final inspection', 'Warehouse']),
    f.paragraph('defect', 'What is required, and what was found'),
    f.declaration('held', 'It is labeled and set apart'),
    f.checkbox('shipped', 'Some may already have been shipped'),
    f.select('disposition', 'Proposal', ['Rework', 'Use as it is', 'Return to supplier', 'Scrap']),
    f.documents('Photos'),
  ],
  route: [
    f.role('quality', 'Disposition'),
    f.role('production', 'Rework plan', f.is('disposition', 'Rework')),
    f.role('sales', 'Customer notice', f.ticked('shipped')),
  ],
};

const correctiveAction: f.Form = {
  name: 'Corrective action',
  description: 'Find a problem’s root cause, and stop it from coming back.',
  keywords: ['CAPA', '8D'],
  icon: 'troubleshoot',
  owner: 'quality',
  fields: [
    f.text('problem', 'Problem'),
    f.select('source', 'Raised by', ['Nonconformance', 'Customer complaint', 'Audit', 'Accident', 'Trend']),
    f.text('reference', 'Its serial number', { optional: true }),
    f.paragraph('containment', 'Immediate containment'),
    f.paragraph('rootCause', 'Root cause', {
      help: 'Ask why until you reach something in the process. Also say why it was not caught.',
    }),
    f.followUps(),
    f.paragraph('proof', 'How we will know that it worked'),
    f.date('verifyOn', 'Check on'),
  ],
  route: [f.manager('Process owner'), f.role('quality', 'Plan approval')],
};

const engineeringChange: f.Form = {
  name: 'Engineering change',
  description: 'Change a drawing, a material or a process for good.',
  icon: 'architecture',
  owner: 'production',
  fields: [
    f.part(),
    f.text('revision', 'Current and new revision'),
    f.paragraph('change', 'The change and its reason'),
    f.date('effectiveOn', 'Takes effect on'),
    f.multiselect('affects', 'Affects', [
      'Drawing',
      'Bill of materials',
      'Tooling',
      'Work instructions',
      'Supplier',
      'Fit, form or function',
    ]),
    f.select('stock', 'Existing stock', ['Use it up', 'Rework it', 'Scrap it']),
    f.money('cost', 'One-time cost'),
    f.files('drawings', 'Marked-up drawings'),
  ],
  route: [
    f.role('production', 'Process review'),
    f.role('quality', 'Quality review'),
    f.role('procurement', 'Supply review', f.is('affects', 'Bill of materials', 'Supplier')),
    f.role('sales', 'Customer consent', f.is('affects', 'Fit, form or function')),
    f.executive(f.above('cost', 10_000)),
  ],
};

const calibration: f.Form = {
  name: 'Calibration record',
  description: 'Check a gauge against a standard, and set its next due date.',
  icon: 'speed',
  owner: 'quality',
  fields: [
    f.text('instrument', 'Instrument and number'),
    f.date('date', 'Calibrated on'),
    f.text('standard', 'Reference standard or laboratory'),
    f.text('tolerance', 'Allowed error'),
    f.table('readings', 'Readings', [
      f.signedNumber('nominal', 'Reference'),
      f.signedNumber('found', 'As found'),
      f.signedNumber('left', 'As left'),
    ]),
    f.select('result', 'Result', ['Within tolerance', 'Out of tolerance, adjusted', 'Taken out of use']),
    f.paragraph('impact', 'Product measured since the last good check', {
      showIf: f.isNot('result', 'Within tolerance'),
    }),
    f.date('nextDue', 'Next due', { showIf: f.isNot('result', 'Taken out of use') }),
    f.documents('Certificate'),
  ],
  route: [
    f.role('quality', 'Gauge control'),
    f.role('production', 'Product check', f.isNot('result', 'Within tolerance')),
  ],
};

export const quality: f.Form[] = [
  incomingInspection,
  firstArticle,
  nonconformance,
  correctiveAction,
  engineeringChange,
  calibration,
];
