import type { Generated } from 'kysely';
import type { AccountTables } from './accounts';
import type { AttachmentTables } from './attachments';
import type { FormTables } from './forms';
import type { JobTables } from './jobs';
import type { ListTables } from './lists';
import type { LiveTables } from './live';

type AreaTables = AccountTables & AttachmentTables & FormTables & JobTables & ListTables & LiveTables;

/** Every table has a `companyId`, which a company's handle fills in and filters by. */
export type Tables = { [Name in keyof AreaTables]: AreaTables[Name] & { companyId: Generated<string> } };
