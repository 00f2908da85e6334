import { checkEmail, type User } from '@form-approval/core';
import type { CompanyDb, Tx } from '../db';
import type { Services } from '../services';
import { countAttempt } from './lockout';
import { isPasswordRight } from './passwords';

export interface Credentials {
  companyId: string;
  email: string;
  password: string;
}

interface Account extends Pick<User, 'id' | 'status'> {
  passwordHash: string | null;
}

/** Runs `unit` if the password is right and the address is not locked. A wrong one is counted, and gives undefined. */
export async function withRightPassword<Result>(
  { store, clock }: Services,
  { companyId, email, password }: Credentials,
  unit: (tx: Tx, account: Account, now: Date) => Promise<Result>,
  options?: { exclusive: boolean },
): Promise<Result | undefined> {
  const compared = await findAccount(store.read(companyId), email);
  const matches = await isPasswordRight(companyId, password, compared?.passwordHash);

  return store.write(
    companyId,
    async (tx) => {
      const now = clock();
      const account = await findAccount(tx, email);
      // The password may have been changed while this one was being compared.
      const isRight = matches && account?.passwordHash === compared?.passwordHash;
      // People do type their password into the wrong box, and it must not reach the audit trail.
      const tried = { email: account || !checkEmail(email) ? email : undefined, isKnown: !!account };
      await countAttempt(tx, { email, isRight, account: tried }, now);
      return account && isRight ? unit(tx, account, now) : undefined;
    },
    options,
  );
}

function findAccount(db: CompanyDb, email: string): Promise<Account | undefined> {
  return db.selectFrom('users').select(['id', 'status', 'passwordHash']).where('email', '=', email).executeTakeFirst();
}
