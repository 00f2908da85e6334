import * as f from '../builders';

const CONTRACTS = ['Permanent, full time', 'Permanent, part time', 'Fixed term', 'Intern', 'Agency worker'];

const hiringRequest: f.Form = {
  name: 'Hiring request',
  description: 'Open a new position, or refill one.',
  keywords: ['recruit', 'vacancy', 'headcount'],
  icon: 'person-search',
  owner: 'hr',
  fields: [
    f.text('position', 'Position'),
    f.count('openings', 'Openings', { max: 200 }),
    f.select('contract', 'Contract', CONTRACTS),
    f.select('kind', 'This is', ['A replacement', 'A new, budgeted position', 'A new position outside the budget']),
    f.text('replaces', 'Replaces', { showIf: f.is('kind', 'A replacement') }),
    f.date('startBy', 'Start by'),
    f.money('salary', 'Highest yearly salary'),
    f.paragraph('duties', 'Duties, and why the position is needed'),
    f.paragraph('requirements', 'Skills and experience'),
  ],
  route: [
    f.manager(),
    f.role('hr', 'HR review'),
    f.role('finance', 'Budget check', f.is('kind', 'A new position outside the budget')),
    f.executive(f.isNot('kind', 'A replacement')),
  ],
};

const jobOffer: f.Form = {
  name: 'Job offer',
  description: 'Approve the terms before an offer is made to a candidate.',
  icon: 'how-to-reg',
  owner: 'hr',
  fields: [
    f.text('candidate', 'Candidate'),
    f.text('position', 'Position'),
    f.text('hiringNo', 'Hiring request serial number'),
    f.paragraph('assessment', 'Interview findings'),
    f.section('Terms', [
      f.select('contract', 'Contract', CONTRACTS),
      f.date('startOn', 'Start date'),
      f.money('salary', 'Yearly salary'),
      f.checkbox('aboveRange', 'That is above the approved range'),
      f.number('probation', 'Probation in months', { max: 12 }),
      f.files('resume', 'Résumé'),
    ]),
  ],
  route: [f.manager(), f.role('hr', 'Terms check'), f.executive(f.ticked('aboveRange'))],
};

const onboarding: f.Form = {
  name: 'New starter set-up',
  description: 'Have a desk, equipment and accounts ready on the first day.',
  icon: 'person-add',
  owner: 'hr',
  fields: [
    f.text('starter', 'Full name'),
    f.date('startOn', 'First day'),
    f.text('position', 'Position and department'),
    f.text('workplace', 'Site and desk'),
    f.person('buddy', 'Buddy for the first weeks', { optional: true }),
    f.multiselect('equipment', 'Equipment', [
      'Laptop',
      'Desktop',
      'Phone',
      'Access card',
      'Uniform',
      'Protective equipment',
      'Locker',
    ]),
    f.paragraph('systems', 'Systems and shared folders', { optional: true }),
  ],
  route: [f.role('hr', 'Employment papers'), f.role('it', 'Accounts and devices'), f.role('office', 'Desk and card')],
};

const probationReview: f.Form = {
  name: 'Probation review',
  description: 'A manager’s decision at the end of someone’s probation.',
  icon: 'rule',
  owner: 'hr',
  fields: [
    f.person('employee', 'Employee'),
    f.select('recommendation', 'Recommendation', ['Confirm', 'Extend probation', 'End employment']),
    f.date('endsOn', 'Probation ends on'),
    f.date('extendTo', 'Extend until', { showIf: f.is('recommendation', 'Extend probation') }),
    f.section('Assessment', [
      f.select('work', 'Quality of work', f.RATINGS),
      f.select('reliability', 'Reliability', f.RATINGS),
      f.select('teamwork', 'Working with others', f.RATINGS),
      f.paragraph('evidence', 'Examples, and support given'),
      f.date('discussedOn', 'Discussed with them on'),
    ]),
  ],
  route: [
    f.manager('Next-level manager'),
    f.role('hr', 'HR review'),
    f.role('legal', 'Legal review', f.is('recommendation', 'End employment')),
  ],
};

const resignation: f.Form = {
  name: 'Resignation',
  description: 'Give notice, and propose your last working day.',
  keywords: ['quit', 'notice', 'leaving'],
  icon: 'logout',
  owner: 'hr',
  fields: [
    f.date('lastDay', 'Last working day'),
    f.select(
      'reason',
      'Main reason',
      ['Another job', 'Study', 'Moving away', 'Family or health', 'Retirement', 'Other'],
      { optional: true },
    ),
    f.checkbox('shortNotice', 'I ask to leave before my notice period ends'),
    f.select('unusedLeave', 'Unused leave', ['Take it before I go', 'Have it paid', 'I have none']),
    f.text('contact', 'Private e-mail or phone', { help: 'For your final pay slip and reference.' }),
    f.notes('Anything that you would like to add'),
    f.signature('signature', 'Signature'),
  ],
  route: [f.manager('Manager acknowledgment'), f.role('hr', 'HR confirmation')],
};

const exitClearance: f.Form = {
  name: 'Exit clearance',
  description: 'Hand over work and property, and be signed off by each office.',
  icon: 'checklist',
  owner: 'hr',
  fields: [
    f.date('lastDay', 'Last working day'),
    f.table('handover', 'Work handed over', [
      f.text('duty', 'Duty or project'),
      f.person('successor', 'Handed to'),
      f.text('files', 'Where the files are', { optional: true }),
    ]),
    f.multiselect(
      'returned',
      'Property returned',
      ['Computer', 'Phone', 'Access card and keys', 'Company credit card', 'Uniform or tools', 'Vehicle'],
      { optional: true },
    ),
    f.paragraph('outstanding', 'Property, advances or claims still open', { optional: true }),
    f.declaration('noCopies', 'I have kept no copies of company information'),
    f.signature('signature', 'Signature'),
  ],
  route: [
    f.manager('Handover check'),
    f.role('it', 'Devices and accounts'),
    f.role('office', 'Card and keys'),
    f.role('finance', 'Advances and cards'),
    f.role('hr', 'Final pay'),
  ],
};

export const joiningAndLeaving: f.Form[] = [
  hiringRequest,
  jobOffer,
  onboarding,
  probationReview,
  resignation,
  exitClearance,
];
