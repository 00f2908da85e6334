import { expect, publishTemplate, test } from './support';
import { addField, choose, openMoreSettings, openPart, publish, rows, turnOn } from './support/building';
import { button, chip, input, landedRecordId, shown, startForm } from './support/filling';
import { NIGHT_SHIFT } from './support/formula-forms';

test('formulas, a check and combined conditions are built by label, and followed as the form is filled in', async ({
  company,
  openApp,
}) => {
  const fields = NIGHT_SHIFT.fields.filter(({ key }) => ['from', 'to', 'rate'].includes(key));
  const { id, name } = await publishTemplate(company.admin, { fields });
  const page = await openApp(company.admin, { path: `/admin/templates/${id}` });

  await addField(page, 'Pay', 'Money');
  await button(page, /^Pay/).tap();
  await choose(page, 'Calculation', 'A formula…');
  for (const [what, option] of [
    ['function', /^HOURS/],
    ['field', /^Start/],
    ['field', /^Finish/],
  ]) {
    await button(page, `Insert a ${what}`).tap();
    await page.getByRole('radio', { name: option }).tap();
  }
  await expect(input(page, 'Formula')).toHaveValue('HOURS({Start}, {Finish})');
  await input(page, 'Formula').fill('HOURS({Start}{Finish})');
  await expect(page.getByTestId('formula-mistake')).toHaveText('{Finish}');
  await input(page, 'Formula').fill('hours({Start}, {finish}) * {Hourly rate}');
  await expect(shown(page, /^Sample result: .?85\.00/)).toBeVisible();
  await button(page, 'Done').tap();

  await button(page, /^Finish/).tap();
  await input(page, 'Label').fill('End');
  await openMoreSettings(page);
  await turnOn(page, 'Accept only if…');
  await input(page, 'Formula').fill('HOURS({Start}, {End}) <= 12');
  await button(page, 'Done').tap();
  await button(page, 'Publish').tap();
  await button(page, /^End.*Enter the message to show/).tap();
  await input(page, 'Message').fill('A shift has at most 12 hours.');
  await button(page, 'Remove End').tap();
  await expect(shown(page, '“Pay” has a formula that you will have to mend.')).toBeVisible();
  await button(page, 'Cancel').tap();
  await button(page, 'Done').tap();

  await addField(page, 'Reason');
  await button(page, /^Reason/).tap();
  await openMoreSettings(page);
  await turnOn(page, 'Require only if…');
  await choose(page, 'Field', 'Pay');
  await input(page, 'Value').fill('100');
  await button(page, 'Done').tap();

  await openPart(page, 'Route');
  await button(page, /^2\. Finance/).tap();
  await turnOn(page, 'Ask only if…');
  await choose(page, 'Field', 'A formula…');
  await input(page, 'Formula').fill('{Pay} > 100');
  await button(page, 'Add a condition').tap();
  await input(page, 'Field').last().selectOption({ label: 'Who is applying…' });
  await button(page, /^Roles/).tap();
  await page.getByRole('checkbox', { name: 'Everyone' }).tap();
  await button(page.getByRole('dialog'), 'Done').tap();
  await button(page, 'Done').tap();
  await expect(rows(page).last()).toContainText('Only if {Pay} > 100 and the applicant is among those chosen');
  await publish(page, 2);

  const employee = await openApp(company.employee, { path: '/new' });
  await startForm(employee, name);
  const asked = employee.getByRole('list', { name: 'Who will be asked' }).getByRole('listitem');
  await input(employee, 'Start').fill('05:10');
  await input(employee, 'End').fill('06:00');
  await input(employee, 'Hourly rate').fill('12.51');
  await expect(employee.getByRole('group', { name: /^Pay: .?10\.43/ })).toBeVisible();
  await expect(input(employee, 'Reason')).not.toHaveAttribute('aria-required', 'true');
  await expect(asked).toHaveCount(1);

  await input(employee, 'Start').fill('15:00');
  await expect(shown(employee, 'A shift has at most 12 hours.')).toBeVisible();
  await input(employee, 'Start').fill('22:00');
  await expect(shown(employee, 'A shift has at most 12 hours.')).toHaveCount(0);
  await expect(input(employee, 'Reason')).toHaveAttribute('aria-required', 'true');
  await expect(asked).toHaveCount(2);
  await input(employee, 'Reason').fill('Stocktaking');
  await button(employee, 'Submit').tap();
  await landedRecordId(employee);
  await expect(shown(employee, '100.08').first()).toBeVisible();
});

test('a form follows the company’s day and calendar, offline too, and keeps its values once submitted', async ({
  company,
  openApp,
}) => {
  const formula = (text) => ({ op: 'formula', formula: text });
  const { name } = await publishTemplate(company.admin, {
    fields: [
      { key: 'day', label: 'Last day', type: 'date' },
      { key: 'days', label: 'Working days', type: 'number', computed: formula('WORKDAYS("2026-02-23", {day})') },
      {
        key: 'currency',
        label: 'Currency',
        type: 'select',
        options: ['JPY', 'GBP', 'EUR', 'CHF', 'SEK', 'NOK', 'DKK', 'PLN'],
      },
      { key: 'cost', label: 'Cost', type: 'money', currencyField: 'currency' },
      { key: 'rate', label: 'Rate', type: 'number' },
      { key: 'due', label: 'Due', type: 'money', computed: formula('{cost} * {rate} + 10 * {days}') },
    ],
    checks: [{ formula: '{day} <= TODAY()', message: 'That day has not come yet.', field: 'day' }],
  });
  await company.admin.api.call('PATCH /company', { body: { timeZone: 'Asia/Taipei' } });

  const admin = await openApp(company.admin, { path: '/admin' });
  await button(admin, /^Working week/).tap();
  await admin.getByRole('checkbox', { name: 'Friday' }).tap();
  await input(admin, 'New holiday').fill('2026-02-24');
  await button(admin, 'Add holiday').tap();
  await input(admin, 'Work ends').fill('08:00');
  await button(admin, 'Save').tap();
  await expect(shown(admin, 'an end that is after it')).toBeVisible();
  await input(admin, 'Work ends').fill('00:00');
  await button(admin, 'Save').tap();
  await expect(shown(admin, 'Saved.')).toBeVisible();

  const page = await openApp(company.employee, { path: '/new' });
  await startForm(page, name);
  await page.context().setOffline(true);
  // It is 07:30 on 2 March in Taipei, and still 1 March on the phone.
  await page.clock.setSystemTime('2026-03-01T23:30:00Z');
  await input(page, 'Last day').fill('2026-03-03');
  await input(page, 'Cost').fill('900');
  await expect(shown(page, 'That day has not come yet.')).toBeVisible();
  await input(page, 'Last day').fill('2026-03-02');
  await expect(page.getByRole('group', { name: 'Working days: 4' })).toBeVisible();
  await expect(shown(page, 'That day has not come yet.')).toHaveCount(0);

  await chip(page, 'Currency', 'JPY').tap();
  await input(page, 'Rate').fill('0.0065');
  await expect(page.getByRole('group', { name: /^Due: .?45\.85/ })).toBeVisible();
  await chip(page, 'Currency', 'GBP').tap();
  await expect(input(page, 'Rate')).toHaveValue('');
  await expect(page.getByRole('group', { name: 'Due: not worked out yet' })).toBeVisible();
  await input(page, 'Rate').fill('1.25');

  await page.clock.setSystemTime(new Date());
  await page.context().setOffline(false);
  await button(page, 'Submit').tap();
  const id = await landedRecordId(page);
  await company.admin.api.call('PATCH /company', { body: { holidays: [] } });
  const manager = await openApp(company.manager, { path: `/records/${id}` });
  await expect(shown(manager, '1,165.00').last()).toBeVisible();
  await expect(shown(manager, '1,175.00')).toHaveCount(0);
});
