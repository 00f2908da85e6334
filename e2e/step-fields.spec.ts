import { expect, publishTemplate, submitForm, test } from './support';
import { attachFiles, button, drawSignature, input, shown } from './support/filling';
import { untilLive } from './support/form-detail';
import { AUDITED_CLAIM, AUDITED_CLAIM_VALUES } from './support/office-forms';

const voucher = { name: 'voucher.txt', mimeType: 'text/plain', buffer: Buffer.from('A sample voucher.') };
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('an approver’s answers outlast a reload, a cut connection and an approval alongside, and then reach the applicant', async ({
  company,
  openApp,
}) => {
  const template = await publishTemplate(company.admin, AUDITED_CLAIM);
  const record = await submitForm(company.employee, template, AUDITED_CLAIM_VALUES);
  const path = `/records/${record.id}`;
  const [page, applicant] = await Promise.all([company.finance, company.employee].map((one) => openApp(one, { path })));
  const allowed = input(page, 'Allowed');

  await allowed.first().fill('950');
  await button(page, 'Pass for payment').tap();
  await expect(shown(page, 'Allow no more than was claimed.')).toBeInViewport();
  await allowed.first().fill('500');
  await attachFiles(page, 'Voucher', voucher);
  await expect.poll(() => stored(page)).toContain('voucher.txt');
  await page.reload();
  await expect(allowed.first()).toHaveValue('500.00');

  await page.context().setOffline(true);
  await button(page, 'Checked by: Tap to sign').tap();
  await drawSignature(page);
  await button(page, 'Done').tap();
  await page.context().setOffline(false);
  await untilLive(page);

  await allowed.last().pressSequentially('4');
  const approvalId = record.approvals.find(({ step }) => step === 2).id;
  const body = { approvalId, decision: 'approved', values: { project: 'Harbour wall' } };
  await company.manager.api.call('POST /records/:id/decision', { params: record, body });
  await expect(shown(page, 'Entered by Marco Manager (Manager)')).toBeVisible();
  await page.keyboard.type('0');
  await expect(page.getByRole('group', { name: /^Total allowed: .*540\.00/ })).toBeVisible();
  await expect(shown(applicant, 'Allowed')).toHaveCount(0);

  await button(page, 'Pass for payment').tap();
  await expect(shown(applicant, 'Allowed: entered by Fiona Finance (Finance)')).toBeVisible();
  await expect(shown(applicant, /^Entered by Fiona Finance/)).toHaveCount(2);
  await expect(shown(applicant, /540\.00/)).toBeVisible();
  const { attachments } = await company.employee.api.call('GET /records/:id', { params: record });
  expect(attachments).toMatchObject([{ fileName: 'voucher.txt' }]);

  await applicant.addInitScript(() => (window.print = () => undefined));
  await button(applicant, 'More actions').tap();
  await button(applicant, /Print/).tap();
  await expect(applicant.locator('iframe')).toHaveAttribute('srcdoc', /500\.00[^]*Allowed: entered by Fiona Finance/);

  await test.step('what is not sent is erased at sign-out', async () => {
    await page.goto(`/records/${(await submitForm(company.employee, template, AUDITED_CLAIM_VALUES)).id}`);
    await allowed.first().fill('777.77');
    await expect.poll(() => stored(page)).toContain('777.77');
    await page.goto('/me');
    await button(page, 'Sign out').tap();
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(await stored(page)).not.toContain('777.77');
  });
});
