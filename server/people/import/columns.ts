import { foldForSearch } from '@form-approval/core';

/** The headings that each column goes by, without letter case, spaces or punctuation. */
const HEADINGS = {
  name: ['name', 'fullname', 'employeename', 'displayname', '姓名'],
  firstName: ['firstname', 'givenname', 'forename'],
  lastName: ['lastname', 'surname', 'familyname'],
  email: [
    'email',
    'emailaddress',
    'workemail',
    'workemailaddress',
    'companyemail',
    'mail',
    '邮箱',
    '电子邮件',
    '電子郵件',
  ],
  department: ['department', 'departmentname', 'dept', '部门', '部門'],
  manager: ['manager', 'managername', 'linemanager', 'supervisor', 'reportsto', '主管'],
  managerEmail: ['manageremail', 'managersemail', 'linemanageremail', 'supervisoremail'],
  roles: ['roles', 'role', '角色'],
  phone: ['phone', 'phonenumber', 'telephone', 'workphone', '电话', '電話'],
  staffNo: [
    'staffno',
    'staffnumber',
    'staffid',
    'employeeno',
    'employeenumber',
    'employeeid',
    'personnelnumber',
    '工号',
    '工號',
  ],
  jobTitle: ['jobtitle', 'position', '职位', '職位', '職稱'],
};

export type Column = keyof typeof HEADINGS;

export const COLUMNS = Object.keys(HEADINGS) as Column[];

/** Personnel systems often give two of these, such as an employee ID and a staff number. The first is read. */
export const REPEATABLE_COLUMNS: readonly Column[] = ['staffNo', 'jobTitle'];

/** How far down a file the header row may be. */
export const HEADER_SEARCH_ROWS = 50;

export function columnHeaded(heading: string): Column | undefined {
  const key = foldForSearch(heading)
    .replace(/^(staff|employee)\s*#$/, '$1 no')
    .replace(/[^\p{L}\p{N}]/gu, '');
  return COLUMNS.find((column) => HEADINGS[column].includes(key));
}

export function isHeaderRow(cells: string[]): boolean {
  const columns = new Set(cells.map(columnHeaded));
  return columns.has('email') && (columns.has('name') || (columns.has('firstName') && columns.has('lastName')));
}
