import * as f from '../builders';

const systemChange: f.Form = {
  name: 'IT change',
  description: 'Release or reconfigure a live system, with a way back.',
  icon: 'published-with-changes',
  owner: 'it',
  fields: [
    f.text('system', 'System'),
    f.paragraph('change', 'The change and its reason'),
    f.select('risk', 'Risk', ['Low', 'Medium', 'High']),
    f.section('Timing', [
      f.date('date', 'Date'),
      f.time('startTime', 'Start time'),
      f.number('downtime', 'Downtime in minutes', { max: 4320 }),
    ]),
    f.section('Safeguards', [
      f.paragraph('testing', 'How it was tested'),
      f.paragraph('rollback', 'How to undo it'),
      f.person('verifier', 'Checked afterwards by'),
      f.documents('Plan or test results'),
    ]),
  ],
  route: [f.manager('Peer or manager review'), f.role('it', 'Change approval'), f.executive(f.is('risk', 'High'))],
};

const firewallRule: f.Form = {
  name: 'Firewall rule',
  description: 'Open or close a network path between two systems.',
  icon: 'lan',
  owner: 'it',
  fields: [
    f.text('service', 'Service'),
    f.select('action', 'Action', ['Open', 'Close']),
    f.table('rules', 'Rules', [
      f.text('source', 'Source'),
      f.text('destination', 'Destination'),
      f.select('protocol', 'Protocol', ['TCP', 'UDP']),
      f.count('port', 'Port', { max: 65_535 }),
    ]),
    f.checkbox('inbound', 'It lets traffic in from the internet'),
    f.paragraph('protection', 'How the service is protected', { showIf: f.ticked('inbound') }),
    f.paragraph('reason', 'Reason'),
    f.date('reviewOn', 'Review on'),
  ],
  route: [f.manager(), f.role('it', 'Network security review')],
};

const dataExport: f.Form = {
  name: 'Data export',
  description: 'Take data out of a system, or send it outside the company.',
  icon: 'ios-share',
  owner: 'it',
  fields: [
    f.text('source', 'Source system'),
    f.paragraph('data', 'Fields and records needed'),
    f.select('sensitivity', 'Most sensitive content', ['Internal', 'Trade secrets', 'Personal data']),
    f.paragraph('purpose', 'Purpose'),
    f.checkbox('external', 'It leaves the company'),
    f.text('recipient', 'Recipient and country', { showIf: f.ticked('external') }),
    f.select('channel', 'Handed over by', ['Company file share', 'Encrypted transfer', 'Encrypted drive']),
    f.date('neededBy', 'Needed by'),
    f.date('deleteBy', 'To be deleted by'),
  ],
  route: [
    f.manager(),
    f.role('legal', 'Data protection review', f.isNot('sensitivity', 'Internal')),
    f.role('it', 'Export'),
  ],
};

const dataRestore: f.Form = {
  name: 'Restore from backup',
  description: 'Bring back deleted or damaged files, mail or records.',
  icon: 'settings-backup-restore',
  owner: 'it',
  fields: [
    f.select('kind', 'What was lost', ['Files', 'E-mail', 'Database records', 'A whole computer']),
    f.text('path', 'Folder, mailbox or system'),
    f.date('lastGood', 'Last day it was intact'),
    f.paragraph('cause', 'What happened'),
    f.select('target', 'Restore it', ['As a separate copy', 'Over the current data']),
    f.checkbox('shared', 'It belongs to someone else, or to a team'),
  ],
  route: [f.manager('Owner’s consent', f.ticked('shared')), f.role('it', 'Restore')],
};

const securityIncident: f.Form = {
  name: 'Security incident',
  description: 'Report phishing, a lost device or data sent to the wrong person.',
  icon: 'gpp-maybe',
  owner: 'it',
  fields: [
    f.select(
      'kind',
      'Incident',
      [
        'Phishing or scam',
        'Malware',
        'Lost or stolen device',
        'Account taken over',
        'Data sent to the wrong person',
        'Other',
      ],
      { help: 'If it is still going on, call IT first.' },
    ),
    f.date('date', 'Noticed on'),
    f.time('time', 'Noticed at'),
    f.paragraph('account', 'What happened'),
    f.text('affected', 'Devices, accounts or systems affected'),
    f.select('personalData', 'Personal data exposed', ['No', 'Yes', 'Not sure'], {
      help: 'The law may allow only a few days to report it.',
    }),
    f.paragraph('action', 'What you have done so far', { optional: true }),
    f.documents('Screenshots'),
  ],
  route: [f.role('it', 'Containment'), f.role('legal', 'Breach assessment', f.isNot('personalData', 'No'))],
};

export const systemsAndData: f.Form[] = [systemChange, firewallRule, dataExport, dataRestore, securityIncident];
