import { expect, publishTemplate, PURCHASE, test, type Locator, type Page } from './support';
import { button, input, landedRecordId, shown } from './support/filling';

const MOST_STOPS = 40;
const DESK = { viewport: { width: 1280, height: 800 }, hasTouch: false };

/** Presses Tab until the control has the focus, which must show. */
async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stops = 0; stops < MOST_STOPS && !(await hasFocus()); stops++) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  // A text field's box shows the focus in its place.
  if (!(await control.evaluate((element) => element.matches('input, textarea')))) {
    await expect(control).toHaveCSS('outline-width', '2px');
  }
}

async function activate(page: Page, control: Locator) {
  await tabTo(page, control);
  await page.keyboard.press('Enter');
}

async function typeIn(page: Page, field: Locator, text: string) {
  await tabTo(page, field);
  await page.keyboard.type(text);
}

test('a form is filled in, submitted and approved by keyboard alone', async ({ openApp, company }) => {
  const { admin, employee, manager, code } = company;
  await publishTemplate(admin);

  const page = await openApp(null, DESK);
  await typeIn(page, input(page, 'Company code'), `${code}\n`);
  await typeIn(page, input(page, 'Work e-mail'), employee.email);
  await typeIn(page, input(page, 'Password'), `${employee.password}\n`);
  await activate(page, page.getByRole('tab', { name: 'New' }));
  await typeIn(page, page.getByRole('searchbox'), PURCHASE.name);
  await activate(page, button(page.getByRole('region', { name: `Forms matching ${PURCHASE.name}` }), /^Team purchase/));
  await typeIn(page, input(page, 'Item'), 'Standing desk');
  await typeIn(page, input(page, 'Amount'), '420');
  await activate(page, button(page, 'Submit'));
  const id = await landedRecordId(page);

  const desk = await openApp(manager, DESK);
  await activate(desk, button(desk, /^Team purchase/));
  await activate(desk, button(desk, 'Reject'));
  const dialog = desk.getByRole('dialog');
  await expect(input(dialog, 'Reason')).toBeFocused();
  for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab']) {
    await desk.keyboard.press(key);
    await expect(dialog.locator(':focus')).toHaveCount(1);
  }
  await desk.keyboard.press('Escape');
  await expect(dialog).toHaveCount(0);
  await expect(button(desk, 'Reject')).toBeFocused();

  await activate(desk, button(desk, 'Approve'));
  await expect(shown(page, /^Step 2 of 2/)).toBeVisible();
  expect((await employee.api.call('GET /records/:id', { params: { id } })).currentStep).toBe(2);
});

test('a sheet gives the focus back to its opener, and Enter confirms a dialog', async ({ openApp, company }) => {
  const { employee } = company;
  const page = await openApp(employee, { ...DESK, path: '/me' });
  await activate(page, button(page, 'Change password'));
  await typeIn(page, input(page, 'Current password'), employee.password);
  await typeIn(page, input(page, 'New password'), 'seven amber kites ashore\n');
  await expect(shown(page, 'Password changed.')).toBeVisible();
  await expect(button(page, 'Change password')).toBeFocused();

  await activate(page, page.getByRole('tab', { name: 'Browse' }));
  await activate(page, button(page, /^Filter/));
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(button(page, /^Filter/)).toBeFocused();
});
