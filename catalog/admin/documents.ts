import * as f from '../builders';

const companySeal: f.Form = {
  name: 'Company seal or signature',
  description: 'Have a document stamped or signed for the company.',
  keywords: ['stamp', 'chop'],
  icon: 'approval',
  owner: 'office',
  fields: [
    f.text('document', 'Document'),
    f.text('recipient', 'Goes to'),
    f.date('neededBy', 'Needed by'),
    f.multiselect('seals', 'What it needs', ['Company seal', 'Contract seal', 'Finance seal', 'Director’s signature']),
    f.count('copies', 'Copies', { max: 100 }),
    f.files('file', 'Final document'),
    f.checkbox('binding', 'It commits the company to pay or to do something'),
    f.checkbox('offSite', 'The seal must leave the office'),
    f.date('backOn', 'Seal due back on', { showIf: f.ticked('offSite') }),
  ],
  route: [
    f.manager(),
    f.role('legal', 'Legal review', f.ticked('binding')),
    f.executive(f.ticked('offSite')),
    f.role('office', 'Seal keeper'),
  ],
};

const courier: f.Form = {
  name: 'Courier shipment',
  description: 'Send documents or a parcel on the company’s account.',
  keywords: ['parcel', 'post', 'package'],
  icon: 'local-post-office',
  owner: 'office',
  fields: [
    f.text('recipient', 'Recipient'),
    f.paragraph('address', 'Address and phone'),
    f.date('collectOn', 'Collect on'),
    f.text('contents', 'Contents'),
    f.number('weight', 'Weight in kg', { min: 0.01, max: 1000 }),
    f.select('service', 'Service', ['Standard', 'Next day', 'Same day', 'International']),
    f.money('customsValue', 'Value for customs', { showIf: f.is('service', 'International') }),
    f.checkbox('dangerous', 'It holds batteries, liquids or chemicals'),
    f.costCenter(),
  ],
  route: [f.manager('Manager approval', f.is('service', 'Same day', 'International')), f.role('office', 'Mail room')],
};

const announcement: f.Form = {
  name: 'Internal announcement',
  description: 'Clear a notice before it goes out to staff.',
  icon: 'campaign',
  owner: 'office',
  fields: [
    f.text('headline', 'Headline'),
    f.paragraph('body', 'Text'),
    f.dateRange('period', 'Shown during'),
    f.select('audience', 'Audience', ['My department', 'One site', 'Managers', 'The whole company']),
    f.multiselect('channels', 'Channels', ['E-mail', 'Intranet', 'Chat', 'Notice boards']),
    f.checkbox('changesTerms', 'It affects pay, hours or working conditions'),
    f.documents('Attachments'),
  ],
  route: [
    f.manager(),
    f.role('hr', 'HR review', f.ticked('changesTerms')),
    f.executive(f.is('audience', 'The whole company')),
    f.role('office', 'Publication'),
  ],
};

const recordsDisposal: f.Form = {
  name: 'Records destruction',
  description: 'Destroy files whose retention period has ended.',
  icon: 'delete-sweep',
  owner: 'office',
  fields: [
    f.text('archive', 'Where they are kept'),
    f.table('series', 'Records', [
      f.text('title', 'Kind of record'),
      f.dateRange('covers', 'Period covered'),
      f.date('keepUntil', 'Retention ended on'),
      f.count('boxes', 'Boxes or drives'),
    ]),
    f.select('method', 'Method', ['Shredded on site', 'Certified contractor', 'Secure erasure']),
    f.date('destroyOn', 'Planned date'),
    f.checkbox('financial', 'They include accounting or tax records'),
    f.person('witness', 'Witness'),
    f.declaration('noHold', 'No dispute, audit or investigation that I know of needs them'),
  ],
  route: [
    f.manager(),
    f.role('finance', 'Finance review', f.ticked('financial')),
    f.role('legal', 'Retention check'),
    f.role('office', 'Destruction'),
  ],
};

const generalApproval: f.Form = {
  name: 'General approval',
  description: 'Ask for a decision that no other form covers.',
  icon: 'fact-check',
  owner: 'executive',
  fields: [
    f.text('subject', 'Subject'),
    f.paragraph('background', 'Background'),
    f.paragraph('proposal', 'What you ask to have approved'),
    f.date('decideBy', 'Decision needed by'),
    f.checkbox('hasCost', 'It costs money'),
    f.money('cost', 'Cost', { showIf: f.ticked('hasCost') }),
    f.checkbox('companyWide', 'It affects other departments'),
    f.documents(),
  ],
  route: [f.manager(), f.role('finance', 'Finance review', f.ticked('hasCost')), f.executive(f.ticked('companyWide'))],
};

const whistleblowing: f.Form = {
  name: 'Whistleblowing report',
  description: 'Report suspected wrongdoing to Legal, in confidence.',
  keywords: ['fraud', 'bribery', 'misconduct'],
  icon: 'privacy-tip',
  owner: 'confidential',
  fields: [
    f.select(
      'concern',
      'Concern',
      [
        'Fraud or theft',
        'Bribery',
        'False records',
        'Danger to people',
        'Harm to the environment',
        'Misuse of data',
        'Other',
      ],
      {
        help: 'Only you and those who handle it can open this report: Legal, or HR if Legal cannot. They see your name.',
      },
    ),
    f.paragraph('account', 'What happened', { help: 'Say what you saw yourself, and what you heard from others.' }),
    f.text('when', 'When and where'),
    f.peopleConcerned(),
    f.paragraph('involved', 'Witnesses and others involved', { optional: true }),
    f.checkbox('ongoing', 'It is still going on'),
    f.documents('Evidence'),
    f.text('contact', 'A safe way to reach you', { optional: true }),
    f.declaration('goodFaith', 'I believe this to be true'),
  ],
  route: [f.confidentialReview('legal', 'hr')],
};

export const documents: f.Form[] = [
  companySeal,
  courier,
  announcement,
  recordsDisposal,
  generalApproval,
  whistleblowing,
];
