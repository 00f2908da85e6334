export { createCompany } from './create-company';
export { findCompany } from './find-company';
export { inviteAdmin } from './invite-admin';
export { listCompanies } from './list-companies';
export type { NewCompany } from './new-company';
export { setCompanyStatus } from './set-company-status';
