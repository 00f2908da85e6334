import type { Credentials } from './company';
import type { Server } from './server';

/** Reads a sign-in from what `serve --demo` printed. `who` is the start of an address, such as `manager`. */
export function sampleSignIn({ output }: Server, who: string): Credentials {
  const [, companyCode, domain, password] = /Company code +(\S+).*?@(\S+).*?Password +(\S+)/s.exec(output) ?? [];
  if (!companyCode || !domain || !password) throw new Error(`The server printed no sign-ins: ${output}`);
  return { companyCode, email: `${who}@${domain}`, password };
}
