import { ADMIN_ROLE, changeRoles } from '@form-approval/core';
import type { Invitation } from '@form-approval/core/api';
import { audited } from '../audit/audit-entry';
import { parseInput } from '../http';
import { newUser } from '../people/add-user';
import { changePeople } from '../people/change-people';
import { issueInvitation } from '../people/invitations';
import { statusWhenPresent } from '../people/update-user';
import type { Services } from '../services';
import { requireCompany } from './find-company';
import { adminSchema, nameFromAddress } from './new-company';

/** The way back in for a company that has lost its admins. The person may be new, present or deactivated. */
export async function inviteAdmin(
  services: Services,
  code: string,
  input: { email: string; name?: string },
): Promise<Invitation> {
  const { email, name = nameFromAddress(email) } = parseInput(adminSchema, input);
  const company = await requireCompany(services, code);
  return changePeople(services, { company }, async ({ tx, now, directory, save, audit }) => {
    const person = directory.withEmail(email) ?? newUser(directory, { email, name }, now);
    const admin = {
      ...person,
      ...changeRoles(person, { addRoles: [ADMIN_ROLE] }),
      status: await statusWhenPresent(tx, person.id),
    };
    await save({ people: [admin] });
    await audit({ type: 'invitation_issued', data: { person: audited(admin), purpose: 'admin' } });
    return issueInvitation(tx, admin, now);
  });
}
