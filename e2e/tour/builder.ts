// Signing in, Me, administration, the Template Builder and Browse.
import type { Page } from '@playwright/test';
import { addField, choose } from '../support/building';
import { button, input, shown } from '../support/filling';
import { publishTemplate } from '../support/forms';
import { checkCompany, signInAs } from '../support/signing-in';
import { chooseStaffList } from '../support/staff-list';
import { firstAdminStops } from './first-admin';
import type { Stage, Stop } from './harness';

const STAFF = `Name,Email,Department,Manager,Role,Start date
欧阳晓明,xiaoming.ouyang@example.com,华东区销售与客户服务部,,Admin,2021-03-01
Maximiliane Wolfeschlegelsteinhausen,maximiliane.wolfeschlegelsteinhausen@example.com,Assembly,欧阳晓明,Welder,2024-01-02
`;

/** Taps each button in turn, and waits for the text. */
function taps(names: (string | RegExp)[], arrival: string | RegExp): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await button(page, name).last().tap();
    await shown(page, arrival).first().waitFor();
  };
}

function part(name: string, ...before: string[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const label of before) await button(page, label).tap();
    await page.getByRole('tab', { name, exact: true }).tap();
  };
}

function invitationPath({ long }: Stage): string {
  return `/join#${new URLSearchParams({ company: long.code, email: 'maria.fernandez-villaverde@example.com', code: 'BCDF' })}`;
}

const entry: Stop[] = [
  { name: 'Company check', who: 'nobody' },
  {
    name: 'Company not registered',
    async steps(page) {
      await checkCompany(page, 'NOSUCH');
      await shown(page, /not registered/).waitFor();
    },
  },
  {
    name: 'Sign in, refused',
    async steps(page, { long }) {
      await checkCompany(page, long.code);
      await signInAs(page, { email: 'nobody@example.com', password: 'not the password' });
      await shown(page, /is wrong/).waitFor();
    },
  },
  { name: 'Register, with errors', steps: taps(['Register with an invitation', 'Register'], /^Enter the code/) },
  { name: 'An invitation link', path: invitationPath, steps: taps([], 'Welcome') },
];

const people: Stop[] = [
  { name: 'Me', who: 'long admin', path: '/me' },
  { name: 'Change password', steps: taps(['Change password'], 'Current password') },
  { name: 'Administration', steps: taps(['Cancel', /^Administration/], 'Audit trail') },
  { name: 'Import staff', steps: taps([/^Import staff/], 'Get a sample file') },
  {
    name: 'An import with problems',
    async steps(page) {
      await chooseStaffList(page, `${STAFF}Sam,no address\n`);
      await shown(page, 'Row 4').waitFor();
    },
  },
  {
    name: 'An import preview',
    async steps(page) {
      await chooseStaffList(page, STAFF);
      await shown(page, 'Ignored columns').waitFor();
    },
  },
  { name: 'Staff imported', steps: taps(['Import'], 'Staff imported') },
  { name: 'Set-up', steps: taps(['Done', /Set-up/], 'See invitations') },
  { name: 'Invitations', steps: taps(['See invitations'], 'Reissue for everyone') },
  { name: 'An invitation', steps: taps(['Reissue', 'Issue'], 'Invitation code') },
  { name: 'People', steps: taps(['Close', 'Back', 'Back', /^People/], /Venkata/) },
  { name: 'A person', steps: taps([/María/], 'Reset password') },
  { name: 'Add person', steps: taps(['Back', 'Add person'], 'Add and invite') },
  { name: 'Departments', steps: taps(['Back', 'Back', /^Departments/], 'Assembly') },
  { name: 'A department', steps: taps([/Assembly/], 'Part of') },
  { name: 'Audit trail', steps: taps(['Close', 'Back', /^Audit trail/], /Imported a staff list/) },
];

async function retiredTemplatePath({ long: { admin } }: Stage): Promise<string> {
  const { id } = await publishTemplate(admin);
  await admin.api.call('POST /templates/:id/retire', { params: { id } });
  return `/admin/templates/${id}`;
}

const templates: Stop[] = [
  { name: 'Templates', steps: taps(['Back', /^Templates/], 'Version 1') },
  { name: 'A new template, refused', steps: taps(['Start blank', 'Publish'], 'Enter a name.') },
  { name: 'Template icons', steps: taps(['Change icon'], 'Use the category’s icon') },
  {
    name: 'Template fields',
    path: ({ long }) => `/admin/templates/${long.template.id}`,
    steps: taps([], /^Investition/),
  },
  { name: 'A field', steps: taps([/^Investition/], 'Options') },
  { name: 'Template route', steps: part('Route', 'Done') },
  {
    name: 'A step with a condition',
    async steps(page) {
      await button(page, /^2\. Group/).tap();
      await page.getByRole('switch', { name: 'Ask only if…' }).tap();
      await input(page, 'Comparison').scrollIntoViewIfNeeded();
    },
  },
  { name: 'Template access', steps: part('Access', 'Done') },
  { name: 'Template preview', steps: taps(['Preview'], 'Check answers') },
  {
    name: 'Publishing a retired template with changes',
    path: retiredTemplatePath,
    async steps(page) {
      await addField(page, 'Supplier');
      await taps(['Publish'], 'Publish which version?')(page);
    },
  },
  {
    name: 'A change of type that drops settings',
    async steps(page) {
      await taps(['Cancel', /^Amount/], 'Maximum')(page);
      await choose(page, 'Type', 'Text');
    },
  },
  {
    name: 'A limit that is no number',
    async steps(page) {
      await button(page, 'Cancel').tap();
      await input(page, 'Maximum').fill('10h');
      await taps(['Done'], 'The maximum cannot be read')(page);
    },
  },
];

const browse: Stop[] = [
  { name: 'Browse', who: 'finance', path: '/browse' },
  { name: 'Browse filters', steps: taps(['Filters'], 'Last month') },
  {
    name: 'Browse, with no match',
    async steps(page) {
      await page.getByRole('checkbox', { name: 'Last month' }).tap();
      await button(page, 'Show records').tap();
      await page.getByRole('searchbox').fill('nobody');
      await shown(page, 'No record matches.').waitFor();
    },
  },
  {
    name: 'Export, with no match',
    async steps(page) {
      await taps(['Export', /^Template:/], 'Template')(page);
      await page.getByRole('searchbox', { name: 'Search options' }).fill('Expense claim');
      await page.getByRole('radio', { name: /^Expense claim/ }).tap();
      await shown(page, 'Nothing to export').waitFor();
    },
  },
  {
    name: 'Export',
    async steps(page) {
      await page.getByRole('checkbox', { name: 'Last month' }).tap();
      await taps([/^Remove filter: Matching/], /^\d+ records$/)(page);
    },
  },
];

export const builderStops: Stop[] = [...entry, ...people, ...templates, ...browse, ...firstAdminStops];
