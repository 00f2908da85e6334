export { createCompany, type CreatedCompany } from './create-company';
export { findCompany } from './find-company';
export { inviteAdmin } from './invite-admin';
export { listCompanies, type ListedCompany } from './list-companies';
export type { NewCompany } from './new-company';
export { setCompanyStatus } from './set-company-status';
