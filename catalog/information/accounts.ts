import * as f from '../builders';

const systemAccess: f.Form = {
  name: 'System access',
  description: 'Get, change or remove an account on a company system.',
  keywords: ['login', 'account', 'permission'],
  icon: 'vpn-key',
  owner: 'it',
  fields: [
    f.text('system', 'System or shared folder'),
    f.select('request', 'Request', ['New account', 'Change rights', 'Remove access']),
    f.person('user', 'For', { optional: true, help: 'Leave empty if it is for you.' }),
    f.select('level', 'Rights', ['Read', 'Read and edit', 'Approve'], { showIf: f.isNot('request', 'Remove access') }),
    f.select('data', 'It holds', ['General business data', 'Financial data', 'Staff data']),
    f.date('from', 'From'),
    f.date('until', 'Until', { optional: true }),
    f.paragraph('reason', 'Reason'),
  ],
  route: [
    f.manager(),
    f.role('finance', 'Finance data owner', f.is('data', 'Financial data')),
    f.role('hr', 'Staff data owner', f.is('data', 'Staff data')),
    f.role('it', 'IT set-up'),
  ],
};

const privilegedAccess: f.Form = {
  name: 'Administrator rights',
  description: 'Elevated rights on a computer or a server, for a set time.',
  icon: 'admin-panel-settings',
  owner: 'it',
  fields: [
    f.text('target', 'Computer, server or database'),
    f.select('environment', 'Environment', ['My own computer', 'Test', 'Production']),
    f.dateRange('period', 'Period'),
    f.days('days', 'Days', 'period', { max: 90 }),
    f.paragraph('tasks', 'Tasks that ordinary rights do not allow'),
    f.text('ticket', 'Related change or ticket', { optional: true }),
    f.declaration('accepted', 'I will use the rights only for these tasks, and accept that their use is logged'),
  ],
  route: [f.manager(), f.role('it', 'Security review')],
};

const remoteAccess: f.Form = {
  name: 'VPN and remote access',
  description: 'Reach the company network from outside, for staff or a vendor.',
  icon: 'vpn-lock',
  owner: 'it',
  fields: [
    f.select('who', 'For', ['Me', 'A vendor or contractor']),
    f.text('vendor', 'Their name, company and e-mail', { showIf: f.is('who', 'A vendor or contractor') }),
    f.dateRange('period', 'Period'),
    f.select('device', 'Device', ['Company device', 'Personal or vendor device']),
    f.text('countries', 'Connecting from which countries'),
    f.paragraph('systems', 'Systems to reach, and why'),
    f.declaration('protected', 'The device is locked, encrypted and up to date'),
  ],
  route: [
    f.manager(),
    f.role('legal', 'Confidentiality check', f.is('who', 'A vendor or contractor')),
    f.role('it', 'IT set-up'),
  ],
};

const mailbox: f.Form = {
  name: 'Shared mailbox or group',
  description: 'A team mailbox, a mailing list or a shared calendar.',
  icon: 'alternate-email',
  owner: 'it',
  fields: [
    f.text('address', 'Name or address'),
    f.select('kind', 'Kind', ['Shared mailbox', 'Mailing list', 'Shared calendar']),
    f.person('owner', 'Owner'),
    f.table('members', 'Members', [f.person('member', 'Member'), f.checkbox('maySend', 'May send in its name')]),
    f.checkbox('external', 'People outside the company may write to it'),
    f.paragraph('purpose', 'Purpose'),
    f.date('until', 'Needed until', { optional: true }),
  ],
  route: [f.manager(), f.role('it', 'IT set-up')],
};

export const accounts: f.Form[] = [systemAccess, privilegedAccess, remoteAccess, mailbox];
