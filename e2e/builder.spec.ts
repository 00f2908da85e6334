import { decide, expect, publishTemplate, PURCHASE, submitForm, test } from './support';
import { addField, choose, openPart, publish, rows } from './support/building';
import { button, chip, input, landedRecordId, shown, startForm } from './support/filling';

const handles = (page) => page.getByTestId('drag-handle').filter({ visible: true });

async function middleOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** With a finger, as on a phone. It stays on the target until `whileHeld` is done. */
async function drag(page, from, target, whileHeld?) {
  const [{ x, y: top }, { y: bottom }] = await Promise.all([handles(page).nth(from), target].map(middleOf));
  const screen = await page.context().newCDPSession(page);
  const touch = (type, y?) => screen.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x, y }] : [] });
  await touch('touchStart', top);
  for (let step = 1; step <= 12; step++) await touch('touchMove', top + ((bottom - top) * step) / 12);
  await whileHeld?.();
  // A finger lifted in motion starts a fling, and Chromium spends the next tap on stopping it.
  await page.waitForTimeout(200);
  await touch('touchMove', bottom);
  await touch('touchEnd');
}

test('Acceptance check 8: Template edit does not touch old records', async ({ company, openApp }) => {
  const template = await publishTemplate(company.admin);
  const record = await submitForm(company.employee, template);

  const admin = await openApp(company.admin, { path: '/admin/templates' });
  await admin.getByRole('searchbox').fill(PURCHASE.name);
  await button(admin, /Team purchase.*Version 1/).tap();
  await addField(admin, 'Supplier');
  await publish(admin, 2);

  const employee = await openApp(company.employee, { path: `/records/${record.id}` });
  await expect(shown(employee, 'Standing desk').first()).toBeVisible();
  await expect(shown(employee, 'Supplier')).toHaveCount(0);
  const old = await company.employee.api.call('GET /records/:id', { params: { id: record.id } });
  expect(old.template).toMatchObject({ version: 1, fields: PURCHASE.fields });
  await employee.goto('/new');
  await startForm(employee, PURCHASE.name);
  await expect(input(employee, 'Supplier')).toBeVisible();
});

test('Acceptance check 9: Use permission limits the New tab', async ({ company, openApp }) => {
  const sales = await company.admin.api.call('POST /departments', { body: { name: 'Sales' } });
  const seller = await company.addPerson({ name: 'Sam Seller', departmentId: sales.id });
  const { id } = await publishTemplate(company.admin);

  const admin = await openApp(company.admin, { path: `/admin/templates/${id}` });
  await openPart(admin, 'Access');
  await button(admin, /^Except departments/)
    .first()
    .tap();
  await admin.getByRole('checkbox', { name: 'Sales' }).tap();
  await button(admin, 'Done').tap();
  await publish(admin, 2);

  for (const [person, count] of [
    [company.employee, 1],
    [seller, 0],
  ] as const) {
    const page = await openApp(person, { path: '/new' });
    await page.getByRole('searchbox', { name: 'Search forms' }).fill('purchase');
    await expect(shown(page, 'Purchase request')).toBeVisible();
    await expect(shown(page, PURCHASE.name)).toHaveCount(count);
  }
});

test('a template is built from nothing, dragged into order, filled in and approved', async ({ company, openApp }) => {
  const page = await openApp(company.admin, { path: '/admin/templates' });
  await button(page, 'Start blank').tap();
  await button(page, 'Publish').tap();
  await expect(shown(page, 'Enter a name.')).toBeVisible();
  await expect(shown(page, 'To publish, fix what is marked in Details, Fields, Route.')).toBeVisible();
  await input(page, 'Name').fill('Book order');
  await button(page, 'Change icon').tap();
  await page.getByRole('radio', { name: 'Book' }).tap();

  await openPart(page, 'Fields');
  await addField(page, 'Price', 'Money');
  await addField(page, 'Format', 'One choice');
  await expect(shown(page, 'Add at least one option.')).toBeVisible();
  await input(page, 'Options').fill('Paper\n E-book \n');
  await button(page, 'Done').tap();
  await addField(page, '書名');
  await expect(rows(page)).toHaveCount(3);
  await drag(page, 2, handles(page).first());
  await expect(rows(page)).toHaveText([/書名/, /Price/, /Format.*2 options/]);

  await openPart(page, 'Route');
  await button(page, 'Add step').tap();
  await button(page, 'Done').tap();
  await button(page, 'Add step').tap();
  await choose(page, 'Role', 'Finance');
  await page.getByRole('switch', { name: 'Ask only if…' }).tap();
  await choose(page, 'Field', 'Price');
  await input(page, 'Value').fill('1,000');
  await button(page, 'Done').tap();
  await expect(rows(page)).toHaveCount(2);
  await drag(page, 0, handles(page).last());
  await expect(rows(page)).toHaveText([/1\. Finance.*Only if “Price” is above 1,000/, /2\. Manager/]);

  await button(page, 'Preview').tap();
  await button(page, 'Check answers').tap();
  await expect(shown(page, 'This field is required.')).toHaveCount(3);
  await button(page, 'Back').tap();
  await publish(page, 1);

  const employee = await openApp(company.employee, { path: '/new' });
  await startForm(employee, 'Book order');
  await input(employee, '書名').fill('紅樓夢');
  await input(employee, 'Price').fill('1200');
  await chip(employee, 'Format', 'E-book').tap();
  await button(employee, 'Submit').tap();
  const record = { id: await landedRecordId(employee) };
  await decide(company.finance, record);
  expect(await decide(company.manager, record)).toMatchObject({
    status: 'approved',
    template: { icon: 'menu-book' },
    values: { field_kc8glp: '紅樓夢', price: '1200.00', format: 'E-book' },
  });
});

test('a long template is dragged through, an option is reworded, and the changes are taken back', async ({
  company,
  openApp,
}) => {
  const when = { field: 'way', op: 'eq', value: 'Airport bus' } as const;
  const notes = Array.from({ length: 14 }, (_, at) => ({
    key: `note${at}`,
    label: `Note ${at}`,
    type: 'text' as const,
  }));
  const { id } = await publishTemplate(company.admin, {
    fields: [{ key: 'way', label: 'Way', type: 'select', options: ['Air', 'Airport bus'] }, ...notes],
    route: [{ approverType: 'manager', rule: 'any', when }],
  });
  const workingCopy = () => company.admin.api.call('GET /templates/:id/working-copy', { params: { id } });
  const page = await openApp(company.admin, { path: `/admin/templates/${id}` });

  await button(page, /^Way/).tap();
  // On its way the line is the same as the other option, and then empty.
  for (const line of ['Airport', 'Air', '', 'Shuttle']) await input(page, 'Options').fill(`Air\n${line}`);
  await button(page, 'Done').tap();
  await drag(page, 0, button(page, 'Publish'), () => expect(rows(page).last()).toBeInViewport({ ratio: 0.9 }));
  await expect(rows(page).last()).toHaveText(/Way/);
  await button(page, 'Save').tap();
  await expect.poll(workingCopy).toMatchObject({ route: [{ when: { value: 'Shuttle' } }] });

  await button(page, 'More').tap();
  await button(page, 'Go back to version 1').tap();
  await button(page, 'Go back').tap();
  await expect(rows(page).first()).toHaveText(/Way/);
  expect(await workingCopy()).toMatchObject({ hasUnpublishedChanges: false, route: [{ when }] });
});

test('the second of two admins is told, and keeps their work', async ({ company, openApp }) => {
  const other = await company.addPerson({ name: 'Olga Office', roles: ['admin'] });
  const { id } = await publishTemplate(company.admin);
  const path = `/admin/templates/${id}`;
  const [first, second] = await Promise.all([company.admin, other].map((admin) => openApp(admin, { path })));
  const published = async () =>
    (await other.api.call('GET /templates/:id', { params: { id } })).fields.map(({ label }) => label);

  await addField(second, 'Second’s field');
  await addField(first, 'First’s field');
  await publish(first, 2);
  await button(second, 'Publish').tap();
  await expect(shown(second, 'Someone else changed this template')).toBeVisible();
  expect(await published()).toEqual(['Item', 'Amount', 'First’s field']);

  await second.reload();
  await expect(rows(second)).toHaveText([/Item/, /Amount/, /Second’s field/]);
  await button(second, 'Keep mine in place of theirs').tap();
  await publish(second, 3);
  expect(await published()).toEqual(['Item', 'Amount', 'Second’s field']);
});

test('a copy loses a column that a total needs, and is published, retired and brought back', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin, { path: '/admin/templates' });
  await button(page, 'From a copy').tap();
  await page.getByRole('searchbox', { name: 'Search options' }).fill('Expense claim');
  await page.getByRole('radio', { name: 'Expense claim' }).tap();
  await button(page, /^Expenses/).tap();
  await button(page, /^Amount/).tap();
  await button(page, 'Remove Amount').tap();
  await expect(shown(page, '“Total” will be typed in, not calculated.')).toBeVisible();
  await button(page, 'Remove').tap();
  await expect(rows(page)).toHaveText([/Date/, /Category/, /Description/, /Receipt/]);
  await button(page, 'Done').tap();
  await publish(page, 1);

  const usable = async () =>
    (await company.employee.api.call('GET /templates', { query: {} })).items
      .filter(({ name }) => name.startsWith('Expense claim'))
      .map(({ name }) => name)
      .sort();
  expect(await usable()).toEqual(['Expense claim', 'Expense claim (copy)']);
  await button(page, 'More').tap();
  await button(page, 'Retire').tap();
  await button(page.getByRole('dialog', { name: 'Retire this template?' }), 'Retire').tap();
  await expect.poll(usable).toEqual(['Expense claim']);
  await button(page, 'Publish').tap();
  await expect.poll(usable).toHaveLength(2);
});
