import { accountRoutes } from './accounts/routes';
import { attachmentRoutes } from './attachments/routes';
import { auditRoutes } from './audit/routes';
import { companyRoutes } from './companies/routes';
import type { App } from './http';
import { listRoutes } from './lists/routes';
import { liveRoutes } from './live/routes';
import { importRoutes } from './people/import/routes';
import { peopleRoutes } from './people/routes';
import { earlierFormRoutes } from './records/earlier/routes';
import { recordRoutes } from './records/routes';
import { templateRoutes } from './templates/routes';

export const areaRoutes: ((app: App) => void | Promise<void>)[] = [
  companyRoutes,
  accountRoutes,
  peopleRoutes,
  importRoutes,
  auditRoutes,
  listRoutes,
  templateRoutes,
  recordRoutes,
  earlierFormRoutes,
  attachmentRoutes,
  liveRoutes,
];
