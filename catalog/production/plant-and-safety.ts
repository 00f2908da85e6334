import * as f from '../builders';

const CHECK_RESULTS = ['In order', 'Needs attention', 'Does not apply'];

const breakdown: f.Form = {
  name: 'Machine breakdown',
  description: 'Call maintenance to a machine that has stopped or runs badly.',
  keywords: ['fault', 'downtime', 'repair'],
  icon: 'build',
  owner: 'production',
  fields: [
    f.text('machine', 'Machine and number'),
    f.date('date', 'Date'),
    f.time('time', 'Time'),
    f.select('state', 'State', ['Stopped', 'Running slowly', 'Making defects', 'Unsafe']),
    f.declaration('lockedOut', 'It is switched off and tagged', { showIf: f.is('state', 'Unsafe') }),
    f.paragraph('symptoms', 'Symptoms and error codes'),
    f.text('orders', 'Orders held up', { optional: true }),
    f.documents('Photos'),
  ],
  route: [f.role('production', 'Maintenance'), f.role('quality', 'Product check', f.is('state', 'Making defects'))],
};

const plannedMaintenance: f.Form = {
  name: 'Planned maintenance',
  description: 'Record a scheduled service, and hand the machine back.',
  icon: 'engineering',
  owner: 'production',
  fields: [
    f.text('machine', 'Machine and number'),
    f.date('date', 'Serviced on'),
    f.select('interval', 'Service', ['Weekly', 'Monthly', 'Quarterly', 'Yearly']),
    f.number('runningHours', 'Hour meter', { optional: true }),
    f.table('tasks', 'Tasks', [
      f.text('task', 'Task'),
      f.select('result', 'Result', CHECK_RESULTS),
      f.text('parts', 'Parts used', { optional: true }),
    ]),
    f.date('nextDue', 'Next due'),
    f.declaration('guardsBack', 'Guards are back, and safety devices were tested'),
    f.signature('signature', 'Technician’s signature'),
  ],
  route: [f.role('production', 'Return to service')],
};

const workPermit: f.Form = {
  name: 'Permit to work',
  description: 'Clearance for hot work, heights, confined spaces or live power.',
  icon: 'local-fire-department',
  owner: 'production',
  fields: [
    f.text('place', 'Work area'),
    f.date('date', 'Date', { help: 'A permit lasts one shift. Do not start until it is approved.' }),
    f.select('shift', 'Shift', f.SHIFTS),
    f.paragraph('work', 'Work, and who does it'),
    f.multiselect('hazards', 'Hazards', [
      'Hot work',
      'Work at height',
      'Confined space',
      'Electrical',
      'Lifting',
      'Excavation',
    ]),
    f.section('Precautions', [
      f.multiselect('precautions', 'In place', [
        'Energy locked out',
        'Area closed off',
        'Combustibles removed',
        'Extinguisher at hand',
        'Fall protection',
        'Ventilation',
        'Rescue plan',
      ]),
      f.text('gasTest', 'Gas test readings and time', { showIf: f.is('hazards', 'Confined space') }),
      f.person('watch', 'Fire watch or attendant', { showIf: f.is('hazards', 'Hot work', 'Confined space') }),
      f.signature('signature', 'Work leader’s signature'),
    ]),
  ],
  route: [f.manager('Supervisor approval'), f.role('production', 'Permit issue')],
};

const safetyInspection: f.Form = {
  name: 'Safety inspection',
  description: 'A walk through an area, with actions for what is found.',
  keywords: ['checklist', 'walkround', 'audit'],
  icon: 'health-and-safety',
  owner: 'production',
  fields: [
    f.text('area', 'Area'),
    f.date('date', 'Date'),
    f.location('position', 'Position', { optional: true }),
    f.section('Checks', [
      f.select('exits', 'Exits and walkways', CHECK_RESULTS),
      f.select('fire', 'Fire and first aid equipment', CHECK_RESULTS),
      f.select('guards', 'Machine guards and stops', CHECK_RESULTS),
      f.select('chemicals', 'Chemical labels and storage', CHECK_RESULTS),
      f.select('protection', 'Protective equipment worn', CHECK_RESULTS),
    ]),
    f.section('Findings', [
      f.followUps({ optional: true }),
      f.checkbox('stopped', 'I stopped work because of a danger'),
      f.documents('Photos'),
    ]),
  ],
  route: [f.role('production', 'Area review'), f.executive(f.ticked('stopped'))],
};

export const plantAndSafety: f.Form[] = [breakdown, plannedMaintenance, workPermit, safetyInspection];
