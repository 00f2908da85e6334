import { decide, expect, publishTemplate, PURCHASE_VALUES, submitForm, test } from './support';
import { openPart } from './support/building';
import { CONTRACT_REVIEW } from './support/contract-review';
import { button, input, shown } from './support/filling';
import { headline, stop } from './support/form-detail';

async function pick(page, field, name) {
  await button(page, field).tap();
  await page.getByRole('radio', { name }).tap();
}

test('a route is tried, an added approver is taken back, and a returned form is set aside', async ({
  company,
  openApp,
}) => {
  const { admin, employee, finance } = company;
  const template = await publishTemplate(admin, CONTRACT_REVIEW);
  const page = await openApp(admin, { path: `/admin/templates/${template.id}` });
  await openPart(page, 'Route');
  await button(page, 'Try the route').tap();
  await pick(page, /^Sent by/, 'Emma Employee');
  await pick(page, /^Budget owner/, 'Marco Manager');
  await input(page, 'Amount').fill('20');
  await expect(page.getByRole('list', { name: 'Who will be asked' }).getByRole('listitem')).toHaveText([
    /Marco Manager.*chosen in “Budget owner”/,
    /Fiona Finance.*alongside.*Holds Finance for the whole company/,
    /Not needed.*Signature/,
  ]);

  const record = await submitForm(employee, template, { ...PURCHASE_VALUES, owner: admin.id });
  const applicant = await openApp(employee, { path: `/records/${record.id}` });
  await expect(headline(applicant)).toContainText('Steps 1 and 2 of 2: with Ada Admin and Fiona Finance');
  await page.goto(`/records/${record.id}`);
  await button(page, 'More actions').tap();
  await button(page, 'Add an approver').tap();
  await pick(page, /^Colleague/, 'Marco Manager');
  await button(page, 'Add').tap();
  await expect(stop(applicant, 'Step 1, Budget: Pending')).toContainText(
    /Alongside Finance.*Asked after Marco Manager/,
  );
  await expect(shown(page, 'This form comes back to you once your colleague has approved.')).toBeVisible();
  await button(page, 'More actions').tap();
  await button(page, 'Take Marco Manager off this step').tap();
  await button(page, 'Take off').tap();
  await expect(button(page, 'Approve')).toBeVisible();

  await decide(finance, record, 'returned', 'Wrong supplier');
  await expect(stop(applicant, 'Step 1, Budget: Stopped')).toBeVisible();
  await expect(button(applicant, 'Set aside')).toBeVisible();
  await applicant.goto(`/fill/${record.id}`);
  await button(applicant, 'Set aside').tap();
  await expect(shown(applicant, /^Set aside\. It stays under Returned/)).toBeVisible();
});
