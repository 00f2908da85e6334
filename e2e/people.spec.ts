import { readFile } from 'node:fs/promises';
import jsQR from 'jsqr';
import { expect, PASSWORD, test, type Locator } from './support';
import { button, input, landedRecordId, shown, startForm } from './support/filling';
import { checkCompany } from './support/signing-in';
import { chooseStaffList } from './support/staff-list';

const STAFF = `Staff list, January
E-mail;Name;Department;Manager;Roles;Badge
wei+plant@example.com;张伟 <b>;Assembly;Berg, Lena;
lena@example.com;Lena Berg;Assembly;;production
`;

/** Reads a printed QR code as a camera would. */
async function scan(code: Locator) {
  const side = 300;
  const pixels = await code.evaluate(async (image: HTMLImageElement, side) => {
    await image.decode();
    const pen = new OffscreenCanvas(side, side).getContext('2d')!;
    pen.drawImage(image, 0, 0, side, side);
    return [...pen.getImageData(0, 0, side, side).data].join();
  }, side);
  return jsQR(Uint8ClampedArray.from(pixels.split(','), Number), side, side)!.data;
}

test('one command, one staff list and one printed code take a worker to a filed form', async ({ server, openApp }) => {
  const printed = await server.cli(
    'company',
    'create',
    '--name',
    'Berg Tools',
    '--admin-email',
    'it@example.com',
    '--json',
  );
  const { code, invitationCode } = JSON.parse(printed);

  const admin = await openApp(null);
  await checkCompany(admin, code);
  await button(admin, 'Register with an invitation').tap();
  await input(admin, 'Invitation code').fill(invitationCode.toLowerCase());
  await input(admin, 'Work e-mail').fill('IT@example.com');
  await input(admin, 'Your name').fill('Ines Torres');
  await input(admin, 'Password').fill(PASSWORD);
  await button(admin, 'Register').tap();
  await button(admin, 'Choose a staff list').tap();

  await chooseStaffList(admin, `${STAFF}no address;Sam;;;\n`);
  await expect(shown(admin, 'Row 5')).toBeVisible();
  await chooseStaffList(admin, STAFF);
  await expect(shown(admin, 'Lena Berg')).toBeVisible();
  await expect(shown(admin, 'Badge')).toBeVisible();
  await button(admin, 'Import').tap();
  // A headless browser ends its print job at once, which would take the sheet away.
  await admin.context().addInitScript(() => (window.print = () => undefined));
  await button(admin, 'Print 2 invitations').tap();
  const slip = admin.frameLocator('iframe').locator('section', { hasText: '张伟 <b>' });
  const link = await scan(slip.getByAltText('QR code'));
  const [saved] = await Promise.all([admin.waitForEvent('download'), button(admin, 'Save as CSV').tap()]);
  expect(await readFile(await saved.path(), 'utf8')).toContain(`"张伟 <b>","wei+plant@example.com","${link}"`);

  const asked: string[] = [];
  const worker = await openApp(null, {
    path: link,
    prepare: (page) => page.on('request', (request) => asked.push(request.url())),
  });
  await expect(input(worker, 'Work e-mail')).toHaveValue('wei+plant@example.com');
  await input(worker, 'Password').fill(PASSWORD);
  await button(worker, 'Join').tap();
  await startForm(worker, 'Leave request');
  await worker.getByRole('radio', { name: 'Annual leave' }).tap();
  await input(worker, 'Dates, from').fill('2030-03-04');
  await input(worker, 'Dates, to').fill('2030-03-05');
  await button(worker, 'Submit').tap();
  await landedRecordId(worker);
  await expect(shown(worker, /Lena Berg/).first()).toBeVisible();
  expect(asked.filter((url) => url.split('#')[0].includes('code='))).toEqual([]);
});

test('an admin adds a department and a person, is refused a loop, and revokes and deactivates', async ({
  openApp,
  company,
  server,
}) => {
  const page = await openApp(company.admin, { path: '/admin', permissions: ['clipboard-read', 'clipboard-write'] });
  const open = async (tile: RegExp) => {
    await page.goto('/admin');
    await button(page, tile).tap();
  };
  const pickPerson = async (field: string, name: string) => {
    await button(page, new RegExp(`^${field}:`)).tap();
    await page.getByRole('radio', { name }).tap();
  };
  await expect(button(page, /Set-up/)).toBeVisible();

  await open(/^Departments/);
  await button(page, 'Add department').tap();
  await input(page, 'Name').fill('Logistics');
  await pickPerson('Head', company.manager.name);
  await button(page, 'Save').tap();
  await expect(button(page, /Logistics.*Head: Marco Manager/)).toBeVisible();

  await open(/^People/);
  await button(page, /Marco Manager/).tap();
  await pickPerson('Manager', company.employee.name);
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('their own manager');
  await button(page, 'Back').tap();
  await button(page, 'Discard').tap();

  await button(page, 'Add person').tap();
  await input(page, 'Name').fill('Noor Haddad');
  await input(page, 'Work e-mail').fill('noor@example.com');
  await input(page, 'Department').selectOption('Logistics');
  await page.getByRole('checkbox', { name: 'Legal' }).tap();
  await button(page, 'Add and invite').tap();
  await button(page, 'Copy link').tap();
  await expect(button(page, 'Copied')).toBeVisible();
  const link = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  await button(page, 'Close').tap();
  await expect(button(page, /Noor Haddad.*Logistics.*Invited/)).toBeVisible();

  await button(page, /Fiona Finance/).tap();
  await button(page, 'Deactivate').tap();
  await button(page.getByRole('dialog'), 'Deactivate').tap();
  await expect(button(page, 'Reactivate')).toBeVisible();
  await open(/Set-up/);
  await expect(shown(page, 'Roles with no holder (1)')).toBeVisible();

  await button(page, 'See invitations').tap();
  await button(page, 'Revoke').tap();
  await button(page.getByRole('dialog'), 'Revoke').tap();
  await expect(shown(page, 'No invitation')).toBeVisible();
  const invitationCode = new URLSearchParams(link.hash.slice(1)).get('code');
  const body = { companyCode: company.code, email: 'noor@example.com', invitationCode, password: PASSWORD };
  expect(await server.api.refusal('POST /auth/register', { body })).toHaveProperty('fields.invitationCode');

  await open(/^Audit trail/);
  await expect(shown(page, /Revoked the invitation of Noor Haddad/)).toBeVisible();
});
