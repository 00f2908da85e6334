import * as f from '../builders';

const leaveRequest: f.Form = {
  name: 'Leave request',
  description: 'Annual, sick, parental or any other time off.',
  keywords: ['holiday', 'vacation', 'day off', 'PTO', 'absence', 'ill'],
  icon: 'beach-access',
  owner: 'hr',
  fields: [
    f.select('leaveType', 'Type of leave', [
      'Annual leave',
      'Sick leave',
      'Personal leave',
      'Time off in lieu',
      'Maternity leave',
      'Paternity leave',
      'Family care leave',
      'Marriage leave',
      'Bereavement leave',
      'Jury or public duty',
      'Unpaid leave',
    ]),
    f.dateRange('dates', 'Dates', { help: 'Your first and last day away.' }),
    f.days('days', 'Calendar days', 'dates'),
    f.select('halfDay', 'Only half of the day', ['Morning', 'Afternoon'], {
      optional: true,
      showIf: f.below('days', 2),
    }),
    f.formula(
      'workingDays',
      'Working days',
      'IF(ISBLANK({halfDay}), IF(ISBLANK({shiftDays}), WORKDAYS({dates.start}, {dates.end}), {shiftDays}), 0.5)',
      { min: 0.5, max: 260, help: 'By the company’s working week and holidays, or your own days below.' },
    ),
    f.number('shiftDays', 'Your own working days', {
      optional: true,
      min: 0.5,
      max: 260,
      help: 'Only if you work shifts or part time, so that the count above is wrong.',
    }),
    f.paragraph('reason', 'Reason', { optional: true, help: 'Medical details are not needed.' }),
    f.files('certificate', 'Certificate', {
      optional: true,
      showIf: f.is('leaveType', 'Sick leave', 'Maternity leave', 'Paternity leave', 'Jury or public duty'),
      help: 'A doctor’s note or official notice. You can also hand it to HR on your return.',
    }),
    f.section('While you are away', [
      f.person('cover', 'Covered by', { optional: true }),
      f.paragraph('handover', 'Handover notes', { optional: true }),
    ]),
  ],
  route: [f.manager(), f.role('hr', 'HR balance check'), f.executive(f.above('workingDays', 15))],
};

const leaveCancellation: f.Form = {
  name: 'Leave cancellation',
  description: 'Cancel or shorten approved leave, and get the days back.',
  icon: 'event-repeat',
  owner: 'hr',
  fields: [
    f.select('change', 'Change', ['Cancel all of it', 'Start later', 'Come back early']),
    f.text('leaveNo', 'Leave request serial number'),
    f.dateRange('dates', 'Days no longer taken'),
    f.number('workingDays', 'Working days to give back', { min: 0.5, max: 260 }),
    f.select('cause', 'Cause', ['My plans changed', 'I was asked to work', 'I fell ill']),
    f.notes(),
  ],
  route: [f.manager(), f.role('hr', 'HR balance update')],
};

const returnToWork: f.Form = {
  name: 'Return to work',
  description: 'Agree how you come back after a long absence.',
  icon: 'waving-hand',
  owner: 'hr',
  fields: [
    f.select('absence', 'Returning from', ['Sick leave', 'Work injury', 'Parental leave', 'Unpaid leave']),
    f.date('awaySince', 'Away since'),
    f.date('backOn', 'First day back'),
    f.select('pattern', 'Coming back to', [
      'My usual hours and duties',
      'Shorter hours at first',
      'Lighter duties at first',
    ]),
    f.paragraph('adjustments', 'Adjustments, and for how long', {
      showIf: f.isNot('pattern', 'My usual hours and duties'),
      help: 'Say what you can do. A diagnosis is not needed.',
    }),
    f.files('fitNote', 'Fitness for work note', {
      optional: true,
      showIf: f.is('absence', 'Sick leave', 'Work injury'),
    }),
  ],
  route: [f.manager(), f.role('hr', 'HR review')],
};

export const timeOff: f.Form[] = [leaveRequest, leaveCancellation, returnToWork];
