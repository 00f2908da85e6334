import * as f from '../builders';

const training: f.Form = {
  name: 'Training request',
  description: 'Attend a course, a conference or an exam at the company’s cost.',
  keywords: ['course', 'seminar', 'certification'],
  icon: 'school',
  owner: 'hr',
  fields: [
    f.text('course', 'Course'),
    f.text('provider', 'Provider'),
    f.dateRange('dates', 'Dates'),
    f.select('format', 'Format', ['Classroom', 'Online', 'Conference', 'Exam only']),
    f.number('hours', 'Working hours it takes', { max: 2000 }),
    f.money('fee', 'Fees and materials'),
    f.paragraph('benefit', 'How you will use it'),
    f.checkbox('mandatory', 'The law or a customer requires it'),
    f.documents('Course outline'),
  ],
  route: [f.manager(), f.role('hr', 'Training plan check'), f.executive(f.above('fee', 5000))],
};

const performanceReview: f.Form = {
  name: 'Performance self-review',
  description: 'Your results and next goals, for your manager to sign off.',
  icon: 'insights',
  owner: 'hr',
  fields: [
    f.dateRange('period', 'Review period'),
    f.table('goals', 'Goals', [
      f.text('goal', 'Goal'),
      f.paragraph('result', 'Result'),
      f.select('rating', 'Rating', f.RATINGS),
    ]),
    f.select('overall', 'Overall', f.RATINGS),
    f.paragraph('strengths', 'What went well'),
    f.paragraph('development', 'What to improve, and the support you need'),
    f.paragraph('nextGoals', 'Goals for the next period'),
  ],
  route: [f.manager('Manager review'), f.role('hr', 'HR record')],
};

const payChange: f.Form = {
  name: 'Promotion or pay change',
  description: 'Propose a new title, salary or bonus for someone in your team.',
  keywords: ['raise', 'salary'],
  icon: 'workspace-premium',
  owner: 'hr',
  fields: [
    f.person('employee', 'Employee'),
    f.select('change', 'Change', ['Promotion', 'Merit raise', 'Market adjustment', 'One-time bonus']),
    f.date('effectiveOn', 'Takes effect on'),
    f.text('newTitle', 'New title', { showIf: f.is('change', 'Promotion') }),
    f.money('current', 'Current yearly salary', { showIf: f.isNot('change', 'One-time bonus') }),
    f.money('proposed', 'Proposed yearly salary', { showIf: f.isNot('change', 'One-time bonus') }),
    f.money('bonus', 'Bonus', { showIf: f.is('change', 'One-time bonus') }),
    f.paragraph('reason', 'Results that justify it'),
  ],
  route: [f.manager('Next-level manager'), f.role('hr', 'Pay range check'), f.executive()],
};

const transfer: f.Form = {
  name: 'Internal transfer',
  description: 'Move to another department or site, for good or for a while.',
  icon: 'transfer-within-a-station',
  owner: 'hr',
  fields: [
    f.text('destination', 'New department and position'),
    f.date('startOn', 'Start date'),
    f.select('kind', 'Kind', ['Permanent', 'Temporary']),
    f.date('endOn', 'Back on', { showIf: f.is('kind', 'Temporary') }),
    f.person('newManager', 'New manager'),
    f.declaration('agreed', 'The new manager has agreed'),
    f.paragraph('reason', 'Reason and handover plan'),
    f.checkbox('relocation', 'I need help with moving house'),
  ],
  route: [f.manager('Current manager'), f.role('hr', 'HR review'), f.executive(f.ticked('relocation'))],
};

export const career: f.Form[] = [training, performanceReview, payChange, transfer];
