import { LIMITS, heldRoles } from '@form-approval/core';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { onPostgres, PASSWORD, startServer, upload, type TestCompany } from '../../testing';

const server = await startServer();

const TABLE = [
  ['name', 'email', 'department', 'manager', 'roles', 'phone'],
  ['王小明', 'ming@example.com', '生产部', 'zoe@example.com', '', '0912 345'],
  ['Zoë Müller', 'zoe@example.com', 'Finance', '', 'finance', ''],
];
const csv = (rows: string[][], delimiter = ',', newline = '\n') => rows.map((row) => row.join(delimiter)).join(newline);
const xlsx = (...sheets: any[][][]) =>
  writeXlsxFile(sheets.map((data, index) => ({ data, sheet: `Sheet ${index}` }))).toBuffer();
const send = ({ admin }: TestCompany, content: string | Uint8Array, fileName = 'staff.csv', dryRun?: 'true') =>
  admin.attempt('POST /users/import', { query: { dryRun }, body: upload(fileName, content) });

async function staffOf({ admin }: TestCompany) {
  const { items } = await admin.call('GET /users', { query: { status: 'invited' } });
  return items.map((person) => [
    person.name,
    person.email,
    person.departmentName,
    person.managerName,
    person.roles.join(),
    person.phone,
  ]);
}

const IMPORTED = [
  ['Zoë Müller', 'zoe@example.com', 'Finance', undefined, 'employee,finance', undefined],
  ['王小明', 'ming@example.com', '生产部', 'Zoë Müller', 'employee', '0912 345'],
];

test('a preview changes nothing, the import invites the new people, and a second run changes only what differs', async () => {
  const company = await server.addCompany();
  const preview = await send(company, csv(TABLE), 'staff.csv', 'true');
  expect(preview.body).toMatchObject({
    created: 2,
    updated: 0,
    newDepartments: ['生产部', 'Finance'],
    invitations: [],
  });
  expect(await staffOf(company)).toEqual([]);

  const { invitations } = (await send(company, csv(TABLE))).body;
  expect(await staffOf(company)).toEqual(IMPORTED);
  expect((await send(company, csv(TABLE))).body).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 2,
    invitations: [],
  });

  const again = await send(
    company,
    'email,name,department,roles,Badge\nMING@example.com,王小明,finance,,7\nadmin@example.com,Admin,,hr,8',
  );
  expect(again.body).toMatchObject({ updated: 2, newDepartments: [], ignoredColumns: ['Badge'], invitations: [] });
  expect(again.body.changes.map((change: any) => change.changed)).toEqual([['department'], ['roles']]);
  expect(heldRoles((await company.admin.call('GET /me')).user)).toEqual(['employee', 'admin', 'hr']);

  const { email, invitationCode } = invitations[0];
  const joined = await server.stranger.call('POST /auth/register', {
    body: { companyCode: company.code, email, invitationCode, password: PASSWORD },
  });
  expect(joined).toMatchObject({ departmentName: 'Finance', managerName: 'Zoë Müller', user: { phone: '0912 345' } });
});

test('the same file sent to two servers at once adds its people once', async () => {
  const company = await server.addCompany();
  const admin = company.admin.on(await startServer({ sharing: server }));
  // In one process, two SQLite connections would block each other.
  const answers = await Promise.all(
    [company, onPostgres ? { ...company, admin } : company].map((it) => send(it, csv(TABLE))),
  );
  expect(answers.map(({ body }) => body.created).sort()).toEqual([0, 2]);
  expect(await staffOf(company)).toEqual(IMPORTED);
});

test('a preview names the roles that a file would add, and the people that it would make admins', async () => {
  const file =
    'name,email,role\nAna,ana@example.com,Admin\nBo,bo@example.com,Welder\nCy,cy@example.com,HR\nAdmin,admin@example.com,it';
  const { body } = await send(await server.addCompany(), file, 'staff.csv', 'true');
  expect(body).toMatchObject({ newRoles: ['welder'], newAdmins: ['Ana'] });
});

test('the sample file imports', async () => {
  const company = await server.addCompany();
  const sample = await company.admin.attempt('GET /users/import/sample');
  expect((await send(company, sample.body)).body).toMatchObject({ created: 3, ignoredColumns: [] });
});

describe('a file as people save it gives the same people', async () => {
  const titled = [['Staff list', ''], [''], ...TABLE];
  const restyled = [
    ['Phone', 'ROLES', 'Reports to', 'Dept.', 'E-Mail', ' Full Name '],
    ...TABLE.slice(1).map((row) => row.toReversed()),
  ];
  test.each([
    ['semicolons, a byte-order mark and CRLF', '\ufeff' + csv(TABLE, ';', '\r\n')],
    ['tabs in UTF-16', Buffer.from('\ufeff' + csv(TABLE, '\t', '\r\n'), 'utf16le')],
    ['a title above the header', csv(titled, ';')],
    ['other headings in another order', csv(restyled)],
    ['extra columns and empty rows', csv(TABLE.flatMap((row) => [['x', ...row], [''], ['', '', '']]))],
    [
      'quotes, padding and decomposed accents',
      csv(
        TABLE.map((row) => row.map((cell) => `" ${cell}\u00a0"`)),
        ', ',
      ).normalize('NFD'),
    ],
    [
      'first and last names apart, and a manager by name',
      csv(
        [
          ['Surname', 'First name', 'Work email', 'Department', 'Line manager', 'Roles', 'Phone'],
          ['王', '小明', 'ming@example.com', '生产部', 'MULLER, Zoe', 'N/A', '0912 345'],
          ['Müller', 'Zoë', 'zoe@example.com', 'Finance', 'Zoë Müller', 'finance', '-'],
        ],
        ';',
      ),
    ],
    [
      'a manager by both name and address',
      csv([[...TABLE[0], 'Manager email'], [...TABLE[1].with(3, 'Z. Müller'), 'zoe@example.com'], TABLE[2]]),
    ],
    ['a repeated header', csv([TABLE[0], TABLE[1], TABLE[0], TABLE[2]])],
    ['a workbook with a cover sheet', await xlsx([['Read me']], titled), 'Staff.XLSX'],
  ])('%s', async (_form, content, fileName = 'staff.csv') => {
    const company = await server.addCompany();
    expect((await send(company, content, fileName)).body).toMatchObject({ created: 2 });
    expect(await staffOf(company)).toEqual(IMPORTED);
  });
});

test('each faulty row is named with its cause, and nothing is imported', async () => {
  const company = await server.addCompany();
  const { status, body } = await send(
    company,
    [
      'name,email,manager,department',
      'Fine,fine@example.com,nameless@example.com,New',
      '',
      ',nameless@example.com',
      'Bad,not-an-address',
      'Twice,FINE@example.com',
      'Orphan,orphan@example.com,Some Name',
      'Hen,hen@example.com,egg@example.com',
      'Egg,egg@example.com,hen@example.com',
      'Li Wei,li1@example.com,Bad',
      'Wei Li,li2@example.com',
      'Unsure,unsure@example.com,Li Wei',
    ].join('\n'),
  );
  expect(status).toBe(422);
  expect(body.rows.map(({ row, message }: any) => `${row} ${message}`)).toEqual(
    [
      /^4 .*name/,
      /^5 .*not-an-address.*e-mail/,
      /^6 .*row 2/,
      /^7 .*Some Name/,
      /^8 .*own manager/,
      /^9 .*own manager/,
      /^12 Several people/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  expect(await staffOf(company)).toEqual([]);
  expect((await company.admin.call('GET /departments')).items).toHaveLength(1);
});

describe('an unreadable or oversized file is refused with the cause', async () => {
  const company = await server.addCompany();
  const strayCell = [...TABLE, ...Array.from({ length: 20_000 }, () => ['x']), [...Array(16_000).fill(null), 'x']];
  test.each([
    ['an empty file', 'a.csv', '', 422, /header row/],
    ['no address column', 'a.csv', 'name,phone\nAna,1', 422, /"email"/],
    ['only a header', 'a.csv', 'name,email\n', 422, /nobody/],
    ['two address columns', 'a.csv', 'name,email,work email\nAna,a@b.co,c@d.co', 422, /Two columns/],
    ['an old encoding', 'a.csv', Buffer.from('name,email\nZoë,zoe@example.com', 'latin1'), 422, /UTF-8/],
    ['an unclosed quote', 'a.csv', 'name,email\nAna,a@b.co\n"Bo,b@b.co\nCy,c@b.co', 422, /Row 3/],
    ['an old workbook format', 'a.xls', 'anything', 422, /Save it as .xlsx/],
    ['text named as a workbook', 'a.xlsx', csv(TABLE), 422, /damaged/],
    ['a workbook with a far-off cell', 'a.xlsx', await xlsx(strayCell), 422, /too large to read/],
    [
      'a workbook that unpacks to 70 MB',
      'a.xlsx',
      zipSync({ 'a.xml': new Uint8Array(70 * 1024 ** 2) }, { level: 1 }),
      413,
      /64 MB/,
    ],
    ['too many rows', 'a.csv', 'name,email\n' + 'A,a@b.co\n'.repeat(LIMITS.importRows + 1), 422, /50,000 rows/],
    ['too many bytes', 'a.csv', Buffer.alloc(LIMITS.importBytes + 1), 413, /10 MB/],
  ])('%s', async (_form, fileName, content, status, cause) => {
    const answer = await send(company, content, fileName);
    expect([answer.status, JSON.stringify(answer.body).replaceAll('\\', '')]).toEqual([
      status,
      expect.stringMatching(cause),
    ]);
  });

  test('no file', async () => {
    expect(await company.admin.refusal('POST /users/import', { body: {} })).toMatchObject({
      status: 422,
      fields: { file: expect.any(String) },
    });
  });
});
