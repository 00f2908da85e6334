import * as f from '../builders';

const contractApproval: f.Form = {
  name: 'Contract approval',
  description: 'Legal and financial review of a contract before it is signed.',
  icon: 'gavel',
  owner: 'legal',
  fields: [
    f.text('counterparty', 'Other party', { help: 'Their full legal name.' }),
    f.select('contractType', 'Type of contract', [
      'Sales',
      'Purchase',
      'Services',
      'Lease',
      'License',
      'Distribution or agency',
      'Other',
    ]),
    f.paragraph('summary', 'What it covers'),
    f.section('Terms', [
      f.money('value', 'Contract value', { help: 'Over the whole term. Above 50,000, an executive also approves.' }),
      f.date('startDate', 'Starts on'),
      f.date('endDate', 'Ends on', { optional: true, help: 'Leave empty if it has no fixed end.' }),
      f.text('paymentTerms', 'Payment terms'),
      f.checkbox('autoRenews', 'It renews automatically'),
      f.count('noticeDays', 'Days of notice to stop the renewal', { max: 730, showIf: f.ticked('autoRenews') }),
    ]),
    f.section('Legal review', [
      f.select('paper', 'Wording', ['Our template, unchanged', 'Our template, with changes', 'Their template']),
      f.paragraph('departures', 'Terms that differ from ours', {
        showIf: f.isNot('paper', 'Our template, unchanged'),
        help: 'Point out liability, penalties, exclusivity and personal data.',
      }),
      f.files('draft', 'Final draft'),
    ]),
  ],
  route: [
    f.manager(),
    f.role('legal', 'Legal review'),
    f.role('finance', 'Finance review', f.above('value', 0)),
    f.executive(f.above('value', 50_000)),
  ],
};

const nda: f.Form = {
  name: 'Non-disclosure agreement',
  description: 'Have Legal prepare or check an NDA before you share anything.',
  keywords: ['NDA', 'confidentiality'],
  icon: 'lock',
  owner: 'legal',
  fields: [
    f.text('counterparty', 'Other party'),
    f.text('signatory', 'Their signatory and e-mail'),
    f.select('direction', 'Who discloses', ['Both sides', 'Only we do', 'Only they do']),
    f.paragraph('purpose', 'Purpose, and what will be shared'),
    f.count('years', 'Term in years', { max: 10 }),
    f.date('neededBy', 'Needed by'),
    f.checkbox('theirWording', 'They want to use their own wording'),
    f.files('draft', 'Their draft', { showIf: f.ticked('theirWording') }),
  ],
  route: [f.role('legal', 'Legal review')],
};

const contractEnding: f.Form = {
  name: 'Contract termination',
  description: 'End a contract early, or give notice that it will not renew.',
  icon: 'event-busy',
  owner: 'legal',
  fields: [
    f.text('counterparty', 'Other party'),
    f.files('contract', 'Signed contract'),
    f.select('ground', 'Ground', ['Not renewing', 'Their breach', 'Mutual agreement', 'No longer needed']),
    f.paragraph('reason', 'Background'),
    f.date('noticeBy', 'Last day to give notice'),
    f.date('endsOn', 'Ends on'),
    f.money('exitCost', 'Fees and penalties', { help: 'Enter 0 if there are none.' }),
    f.paragraph('transition', 'Data, property and work to hand back', { optional: true }),
  ],
  route: [
    f.manager(),
    f.role('legal', 'Legal review'),
    f.role('finance', 'Finance review', f.above('exitCost', 0)),
    f.executive(f.above('exitCost', 10_000)),
  ],
};

export const contracts: f.Form[] = [contractApproval, nda, contractEnding];
