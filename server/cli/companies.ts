import type { Company } from '@form-approval/core';
import { createCompany, inviteAdmin, listCompanies, setCompanyStatus, type NewCompany } from '../companies';
import { inColumns } from './columns';
import { withExistingDatabase, withServices, type StorageOptions } from './data-folder';

type Options<Own = unknown> = StorageOptions & { json?: boolean } & Own;

function printInvitation(code: string, email: string, invitationCode: string, json?: boolean): void {
  const rows = [
    ['Company code', code],
    ['Admin', email],
    ['Invitation code', `${invitationCode} (works once, for 14 days)`],
  ];
  console.log(json ? JSON.stringify({ code, invitationCode }) : inColumns(rows));
}

export async function create(options: Options<NewCompany>): Promise<void> {
  const created = await withServices(options, (services) => createCompany(services, options));
  printInvitation(created.company.code, created.admin.email, created.invitationCode, options.json);
}

export async function invite(code: string, options: Options<{ email: string }>): Promise<void> {
  const invitation = await withExistingDatabase(options, (services) => inviteAdmin(services, code, options));
  printInvitation(code, invitation.email, invitation.invitationCode, options.json);
}

export async function list(options: Options): Promise<void> {
  const companies = await withExistingDatabase(options, listCompanies);
  const headings = ['CODE', 'STATUS', 'PEOPLE', 'FORMS', 'TIME ZONE', 'CURRENCY', 'NAME'];
  const rows = companies.map((it) => [
    it.code,
    it.status,
    String(it.people),
    String(it.forms),
    it.timeZone,
    it.currency,
    it.name,
  ]);
  console.log(options.json ? JSON.stringify(companies) : inColumns([headings, ...rows]));
}

export async function setStatus(code: string, status: Company['status'], options: Options): Promise<void> {
  const company = await withExistingDatabase(options, (services) => setCompanyStatus(services, code, status));
  console.log(`${company.name} (${company.code}) is ${status}.`);
}
