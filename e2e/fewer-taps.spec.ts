import { expect, expectAccessible, publishTemplate, test } from './support';
import { choose, openMoreSettings, openPart, publish, rows } from './support/building';
import { attachFiles, button, chip, input, landedRecordId, pressShutter, shown, startForm } from './support/filling';
import { INSPECTION_CHECKLIST, INSPECTION_LINES, LONG_FORM } from './support/quick-forms';

/** Counts every touch from the one on the New tab until the form is in. Text goes only to the input that has the focus. */
async function submitCountingTaps(page, applicant, name, fillIn) {
  await page.getByRole('tab', { name: 'New' }).waitFor();
  const counter = await page.evaluateHandle(() => {
    const touches = { count: 0 };
    addEventListener('touchstart', () => touches.count++, true);
    return touches;
  });
  await page.getByRole('tab', { name: 'New' }).tap();
  await page.getByRole('searchbox', { name: 'Search forms' }).tap();
  await page.keyboard.insertText(name.search);
  await page
    .getByRole('region', { name: `Forms matching ${name.search}` })
    .getByText(name.shown, { exact: true })
    .filter({ visible: true })
    .tap();
  await fillIn();
  await button(page, 'Submit').tap();
  const record = await applicant.api.call('GET /records/:id', { params: { id: await landedRecordId(page) } });
  return { ...record, taps: await counter.evaluate(({ count }) => count) };
}

test('a leave request takes 7 taps, and a second for the same days gets a warning', async ({ company, openApp }) => {
  const page = await openApp(company.employee);
  const mondays = page.getByRole('checkbox', { name: /^Monday/ });
  const leave = await submitCountingTaps(
    page,
    company.employee,
    { search: 'vacation', shown: 'Leave request' },
    async () => {
      await chip(page, 'Type of leave', 'Annual leave').tap();
      await mondays.nth(0).tap();
      await mondays.nth(1).tap();
    },
  );
  expect(leave).toMatchObject({ taps: 7, values: { leaveType: 'Annual leave', days: 8, workingDays: 6 } });

  await button(page, 'Back').tap();
  await startForm(page, 'Leave request');
  await chip(page, 'Type of leave', 'Sick leave').tap();
  await mondays.nth(1).tap();
  await chip(page, 'Only half of the day', 'Morning').tap();
  await expect(input(page, 'Working days: 0.5')).toBeVisible();
  const warning = shown(page, `These dates overlap ${leave.serialNo} (in review).`);
  await expect(warning).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Submit').tap();
  await landedRecordId(page);
  await expect(warning).toBeVisible();
});

test('a claim with two receipts takes 14 taps, and the next one remembers how to pay', async ({ company, openApp }) => {
  const page = await openApp(company.employee, { permissions: ['camera'] });
  async function addReceipt(row, category, description, amount) {
    await button(page, 'Add by photo to Expenses').tap();
    await pressShutter(page);
    await chip(page.getByRole('group', { name: `Row ${row}` }), 'Category', category).tap();
    await input(page, 'Description').tap();
    await page.keyboard.type(`${description}\n${amount}`);
  }
  const claim = await submitCountingTaps(
    page,
    company.employee,
    { search: 'expense', shown: 'Expense claim' },
    async () => {
      await input(page, 'Purpose').tap();
      await page.keyboard.type('Fair');
      await addReceipt(1, 'Transport', 'Taxi', '18');
      await addReceipt(2, 'Meals', 'Lunch', '24.5');
      await chip(page, 'Pay me by', 'Next payroll').tap();
    },
  );
  const receipt = [expect.any(String)];
  expect(claim).toMatchObject({
    taps: 14,
    values: {
      total: '42.50',
      items: [
        { description: 'Taxi', receipt },
        { description: 'Lunch', receipt },
      ],
    },
  });

  await button(page, 'Back').tap();
  await startForm(page, 'Expense claim');
  await expect(chip(page, 'Pay me by', 'Next payroll')).toBeChecked();
  await input(page, 'Date').fill(claim.values.items[0].date);
  await input(page, 'Amount').fill('18');
  await expect(shown(page, `Row 1: The same day and amount are in ${claim.serialNo}`)).toBeVisible();
  const photo = await page.evaluate(
    async ([url, token]) => [...(await (await fetch(url, { headers: { authorization: `Bearer ${token}` } })).bytes())],
    [claim.attachments[0].url, company.employee.session.token],
  );
  await attachFiles(page, 'Receipt', { name: 'again.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(photo) });
  await expect(shown(page, `Row 1: The same file was sent with ${claim.serialNo}`)).toBeVisible();
  await input(page, 'Date').fill('2026-12-24');
  await button(page, 'Add row to Expenses').tap();
  await expect(input(page.getByRole('group', { name: 'Row 2' }), 'Date')).toHaveValue('2026-12-24');
});

test('a checklist that is found by a search word takes 16 taps', async ({ company, openApp }) => {
  const { id } = await publishTemplate(company.admin, {
    name: 'Forklift check',
    fields: [
      { key: 'truck', label: 'Truck', type: 'select', required: true, options: ['Reach', 'Diesel'] },
      INSPECTION_CHECKLIST,
    ],
  });
  const admin = await openApp(company.admin, { path: `/admin/templates/${id}` });
  await openPart(admin, 'Details');
  await input(admin, 'Search words').fill('stacker, pre-use');
  await openPart(admin, 'Fields');
  await rows(admin).getByText('Truck').tap();
  await openMoreSettings(admin);
  await choose(admin, 'Starts with', 'A set answer');
  await chip(admin, 'Default answer', 'Diesel').tap();
  await admin.getByRole('switch', { name: 'Show in list rows' }).tap();
  await button(admin, 'Done').tap();
  await publish(admin, 2);

  const page = await openApp(company.employee);
  const answer = (line, result) => chip(page.getByRole('group', { name: line, exact: true }), 'Result', result).tap();
  const check = await submitCountingTaps(
    page,
    company.employee,
    { search: 'stacker', shown: 'Forklift check' },
    async () => {
      for (const line of INSPECTION_LINES) await answer(line, 'Pass');
    },
  );
  expect(check.taps).toBe(16);
  expect(check.values).toEqual({ truck: 'Diesel', checks: INSPECTION_LINES.map((item) => ({ item, result: 'Pass' })) });
  expect(check.template.fields[0].inSummary).toBe(true);
});

test('a long form goes by steps, and an error at Submit leads to its step', async ({ company, openApp }) => {
  await publishTemplate(company.admin, LONG_FORM);
  const page = await openApp(company.employee);
  await startForm(page, LONG_FORM.name);
  await expect(shown(page, 'Step 1 of 3 · 3 left to do')).toBeVisible();
  await input(page, 'Supplier contact').fill('Kim');
  await button(page, 'Next').tap();
  await button(page, 'Next').tap();
  await input(page, 'Delivery contact').fill('Lee');
  await button(page, 'Submit').tap();
  await expect(shown(page, 'Step 2 of 3 · 1 left to do')).toBeVisible();
  await expect(page.getByRole('alert')).toBeInViewport();

  await input(page, 'Quality contact').fill('Ode');
  await button(page, 'All steps').tap();
  await button(page, /^Delivery/).tap();
  await expect(input(page, 'Delivery contact')).toHaveValue('Lee');
  await button(page, 'Submit').tap();
  await landedRecordId(page);
});

test("defaults follow the company's clock, and are not filled in again on another day and device", async ({
  company,
  openApp,
}) => {
  const { admin, employee } = company;
  await admin.api.call('PATCH /company', { body: { timeZone: 'Asia/Taipei' } });
  await admin.api.call('PATCH /users/:id', { params: { id: employee.id }, body: { staffNo: 'E17' } });
  await publishTemplate(admin, {
    fields: [
      { key: 'day', label: 'Day', type: 'date', default: { from: 'today' } },
      { key: 'time', label: 'Time', type: 'time', default: { from: 'now' } },
      { key: 'number', label: 'Staff number', type: 'text', default: { from: 'staffNo' } },
      { key: 'boss', label: 'Told', type: 'user', default: { from: 'manager' } },
    ],
  });
  const abroadAt = (instant) => ({
    timezoneId: 'America/Los_Angeles',
    prepare: (blank) => blank.clock.setSystemTime(instant),
  });
  const page = await openApp(employee, { path: '/me', ...abroadAt('2026-03-01T23:30Z') });
  await expect(shown(page, 'E17')).toBeVisible();
  await startForm(page, 'Team purchase');
  await expect(input(page, 'Time')).toHaveValue(/^07:3/);
  await expect(input(page, 'Staff number')).toHaveValue('E17');
  await expect(button(page, 'Told: Marco Manager')).toBeVisible();
  await input(page, 'Staff number').fill('');
  await button(page, 'Save Draft').tap();
  await expect(shown(page, 'Draft saved')).toBeVisible();

  const later = await openApp(employee, { path: new URL(page.url()).pathname, ...abroadAt('2026-03-04T03:00Z') });
  await expect(input(later, 'Day')).toHaveValue('2026-03-02');
  await expect(input(later, 'Staff number')).toHaveValue('');
});
