import * as f from '../builders';

const overtime: f.Form = {
  name: 'Overtime',
  description: 'Extra hours, to be paid or taken as time off.',
  keywords: ['extra hours', 'weekend work'],
  icon: 'more-time',
  owner: 'hr',
  fields: [
    f.select('dayType', 'Kind of day', ['Working day', 'Rest day', 'Public holiday'], {
      help: 'This sets the rate. Use a separate form for each day.',
    }),
    f.date('date', 'Date'),
    f.time('startTime', 'Start time'),
    f.number('hours', 'Hours', { min: 0.5, max: 12, help: 'Without breaks. Half an hour is 0.5.' }),
    f.paragraph('work', 'Work to be done', { help: 'Say why it cannot wait for normal hours.' }),
    f.select('compensation', 'Compensation', ['Overtime pay', 'Time off in lieu']),
    f.checkbox('alreadyWorked', 'I have already worked these hours'),
    f.text('agreedBy', 'Who asked for or agreed to them', { showIf: f.ticked('alreadyWorked') }),
    f.costCenter(),
  ],
  route: [f.manager(), f.role('hr', 'HR hours check')],
};

const shiftChange: f.Form = {
  name: 'Shift change',
  description: 'Swap a shift with a colleague, or move to another one.',
  keywords: ['swap', 'rota', 'roster'],
  icon: 'swap-horiz',
  owner: 'hr',
  fields: [
    f.select('changeType', 'Kind of change', ['Swap with a colleague', 'Move one shift', 'Permanent change']),
    f.section('Shift you give up', [
      f.date('currentDate', 'Scheduled date'),
      f.select('currentShift', 'Scheduled shift', f.SHIFTS),
    ]),
    f.section('Shift you take', [
      f.date('newDate', 'New date', { help: 'For a permanent change, the first day.' }),
      f.select('newShift', 'New shift', f.SHIFTS),
    ]),
    f.section('Agreement', [
      f.paragraph('reason', 'Reason'),
      f.person('colleague', 'Swapping with', { showIf: f.is('changeType', 'Swap with a colleague') }),
      f.signature('colleagueSignature', 'Colleague’s signature', {
        showIf: f.is('changeType', 'Swap with a colleague'),
        help: 'Hand them your phone to show that they agree.',
      }),
      f.declaration('restKept', 'The change leaves the required rest between shifts'),
    ]),
  ],
  route: [f.manager('Supervisor approval'), f.role('hr', 'HR roster update', f.is('changeType', 'Permanent change'))],
};

const attendanceCorrection: f.Form = {
  name: 'Attendance correction',
  description: 'Fix a missed or wrong clock-in or clock-out.',
  keywords: ['forgot to clock in', 'missed punch'],
  icon: 'punch-clock',
  owner: 'hr',
  fields: [
    f.select('entry', 'Entry to correct', ['Clock-in', 'Clock-out', 'Both']),
    f.date('date', 'Date'),
    f.time('arrived', 'Actual start', { showIf: f.is('entry', 'Clock-in', 'Both') }),
    f.time('left', 'Actual finish', { showIf: f.is('entry', 'Clock-out', 'Both') }),
    f.select('cause', 'Cause', [
      'I forgot',
      'I had no card with me',
      'The clock was not working',
      'I was working off site',
    ]),
    f.person('witness', 'Colleague who can confirm', { optional: true }),
    f.notes(),
  ],
  route: [f.manager(), f.role('hr', 'Attendance update')],
};

const remoteWork: f.Form = {
  name: 'Remote work',
  description: 'Work from home or elsewhere, once or regularly.',
  keywords: ['work from home', 'WFH', 'home office'],
  icon: 'home-work',
  owner: 'hr',
  fields: [
    f.select('pattern', 'Pattern', ['Every day in the period', 'Set days each week']),
    f.dateRange('dates', 'Period'),
    f.multiselect('weekdays', 'Days', ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'], {
      showIf: f.is('pattern', 'Set days each week'),
    }),
    f.text('place', 'Where you will work'),
    f.checkbox('abroad', 'That is in another country'),
    f.text('phone', 'Phone during working hours'),
    f.paragraph('plan', 'Reason, and how your duties are covered'),
    f.declaration('suitable', 'I have a safe workplace where company data stays private'),
  ],
  route: [f.manager(), f.role('hr', 'Tax and permit check', f.ticked('abroad'))],
};

const timesheet: f.Form = {
  name: 'Timesheet',
  description: 'Your hours for the week, by day and project.',
  keywords: ['time card', 'hours worked'],
  icon: 'schedule',
  owner: 'hr',
  fields: [
    f.dateRange('week', 'Week'),
    f.select('basis', 'Employed as', ['Hourly', 'Salaried', 'Contractor']),
    f.table('entries', 'Hours worked', [
      f.date('date', 'Date'),
      f.text('project', 'Project or task'),
      f.number('hours', 'Hours', { min: 0.25, max: 24 }),
      f.checkbox('billable', 'Billable'),
    ]),
    f.tally('hours', 'Total hours', 'entries', 'hours'),
    f.notes(),
    f.declaration('accurate', 'These are the hours that I worked'),
  ],
  route: [f.manager(), f.role('hr', 'Long hours check', f.above('hours', 48))],
};

export const workingTime: f.Form[] = [overtime, shiftChange, attendanceCorrection, remoteWork, timesheet];
