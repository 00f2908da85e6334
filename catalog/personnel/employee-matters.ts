import * as f from '../builders';

const personalDetails: f.Form = {
  name: 'Change of personal details',
  description: 'A new name, address, bank account or emergency contact.',
  keywords: ['moved house', 'new address', 'bank account'],
  icon: 'manage-accounts',
  owner: 'hr',
  fields: [
    f.multiselect('changes', 'What changes', [
      'Name',
      'Address or phone',
      'Emergency contact',
      'Bank account',
      'Dependents',
    ]),
    f.date('effectiveOn', 'From'),
    f.paragraph('newName', 'New legal name', { showIf: f.is('changes', 'Name') }),
    f.paragraph('address', 'New address and phone', { showIf: f.is('changes', 'Address or phone') }),
    f.paragraph('emergency', 'Contact’s name, relation and phone', { showIf: f.is('changes', 'Emergency contact') }),
    f.paragraph('dependents', 'Dependents to add or remove', { showIf: f.is('changes', 'Dependents') }),
    f.files('bankProof', 'Bank letter showing the new account', { showIf: f.is('changes', 'Bank account') }),
    f.files('certificate', 'Certificate', { showIf: f.is('changes', 'Name', 'Dependents') }),
    f.signature('signature', 'Signature'),
  ],
  route: [f.role('hr', 'HR record update')],
};

const employmentLetter: f.Form = {
  name: 'Employment letter',
  description: 'Proof of employment for a visa, a bank or a landlord.',
  keywords: ['visa', 'mortgage', 'proof of income'],
  icon: 'history-edu',
  owner: 'hr',
  fields: [
    f.select('purpose', 'Needed for', [
      'Visa',
      'Loan or mortgage',
      'Renting a home',
      'School',
      'Government office',
      'Other',
    ]),
    f.date('neededBy', 'Needed by'),
    f.text('addressee', 'Addressed to', { optional: true }),
    f.multiselect('contents', 'It should state', ['Position', 'Start date', 'Salary', 'Approved leave']),
    f.text('language', 'Language', { optional: true }),
    f.select('delivery', 'Delivery', ['PDF by e-mail', 'Signed paper copy']),
    f.count('copies', 'Copies', { max: 10, showIf: f.is('delivery', 'Signed paper copy') }),
  ],
  route: [f.role('hr', 'Letter issue')],
};

const conflictOfInterest: f.Form = {
  name: 'Conflict of interest',
  description: 'Declare outside work, an investment or a close relationship.',
  icon: 'compare-arrows',
  owner: 'legal',
  fields: [
    f.select('interest', 'Interest', [
      'Second job or own business',
      'Board seat',
      'Shares in a supplier, customer or competitor',
      'Relative at one of those',
      'Relative in my reporting line',
    ]),
    f.text('party', 'Organization or person'),
    f.date('since', 'Since'),
    f.number('hours', 'Hours a week', {
      max: 80,
      showIf: f.is('interest', 'Second job or own business', 'Board seat'),
    }),
    f.paragraph('overlap', 'How it touches your work here'),
    f.paragraph('safeguards', 'What you propose to do about it'),
    f.signature('signature', 'Signature'),
  ],
  route: [f.manager('Manager review'), f.role('legal', 'Compliance decision')],
};

const grievance: f.Form = {
  name: 'Grievance',
  description: 'Raise unfair treatment or harassment with HR, in confidence.',
  keywords: ['complaint', 'bullying', 'harassment'],
  icon: 'record-voice-over',
  owner: 'confidential',
  fields: [
    f.select(
      'subject',
      'It is about',
      [
        'Harassment or bullying',
        'Discrimination',
        'Pay or hours',
        'Working conditions',
        'A decision about me',
        'Other',
      ],
      { help: 'Only you and those who handle it can open this form: HR, or Legal if HR cannot. They see your name.' },
    ),
    f.date('date', 'When it happened or began'),
    f.paragraph('account', 'What happened'),
    f.peopleConcerned(),
    f.paragraph('involved', 'Witnesses and others involved', { optional: true }),
    f.paragraph('tried', 'What you have tried so far', { optional: true }),
    f.paragraph('outcome', 'What would put it right'),
    f.checkbox('companion', 'I want to bring someone to meetings'),
    f.documents('Evidence'),
  ],
  route: [f.confidentialReview('hr', 'legal')],
};

const injuryReport: f.Form = {
  name: 'Accident or near miss',
  description: 'Report an injury at work, or something that nearly caused one.',
  keywords: ['injury', 'hurt', 'first aid'],
  icon: 'personal-injury',
  owner: 'hr',
  fields: [
    f.select('severity', 'Outcome', ['Near miss', 'First aid only', 'Medical treatment', 'Time off work or worse'], {
      help: 'Get help first. Fill this in once everyone is safe.',
    }),
    f.date('date', 'Date'),
    f.time('time', 'Time'),
    f.text('place', 'Where'),
    f.paragraph('account', 'What happened'),
    f.paragraph('injury', 'Who was hurt, and how', { showIf: f.isNot('severity', 'Near miss') }),
    f.text('witnesses', 'Witnesses', { optional: true }),
    f.paragraph('action', 'What was done to make it safe'),
    f.documents('Photos'),
    f.location('position', 'Position', { optional: true }),
  ],
  route: [
    f.manager('Supervisor review'),
    f.role('hr', 'Safety record'),
    f.executive(f.is('severity', 'Time off work or worse')),
  ],
};

export const employeeMatters: f.Form[] = [
  personalDetails,
  employmentLetter,
  conflictOfInterest,
  grievance,
  injuryReport,
];
