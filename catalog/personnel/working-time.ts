import * as f from '../builders';

const overtime: f.Form = {
  name: 'Overtime',
  description: 'Extra hours, to be paid or taken as time off.',
  icon: 'more-time',
  owner: 'hr',
  fields: [
    f.select('dayType', 'Kind of day', ['Working day', 'Rest day', 'Public holiday'], {
      help: 'This sets the rate. Use a separate form for each day.',
    }),
    f.date('date', 'Date'),
    f.text('startTime', 'Start time', { help: 'For example 18:00.' }),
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

export const workingTime: f.Form[] = [overtime, shiftChange];
