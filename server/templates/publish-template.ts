import {
  checkDefaultPeople,
  checkKeyReuse,
  checkTemplate,
  extendFieldHistory,
  invalidField,
  isSameText,
  Refusal,
  refuseIfInvalid,
  type WorkingCopy,
} from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import { auditEntry } from '../audit/audit-entry';
import type { AuditFact } from '../audit/wording';
import type { Tx } from '../db';
import type { TemplateRow } from '../db/tables/forms';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { announceNewVersion } from './announce-new-version';
import { checkRelatedTemplates } from './check-related-templates';
import { listCurrent } from './find-templates';
import { definitionOf, loadWorkingCopy, requireRevision } from './working-copy';

const NEVER_PUBLISHED = 'This template has never been published.';

type StatusChange = AuditFact & { set: Partial<TemplateRow> };

/** With the company to itself, so that no form is submitted on a version that is being replaced. */
function changeStatus(
  services: Services,
  { company, user }: Caller,
  id: string,
  plan: (before: WorkingCopy, tx: Tx) => Promise<StatusChange | undefined> | StatusChange | undefined,
): Promise<WorkingCopy> {
  async function change(tx: Tx): Promise<WorkingCopy> {
    const planned = await plan(await loadWorkingCopy(services, tx, id), tx);
    if (planned) {
      const { set, ...event } = planned;
      const now = services.clock();
      await tx.applyAll([
        tx
          .updateTable('templates')
          .set({ ...set, updatedAt: now.toISOString() })
          .where('id', '=', id),
        auditEntry(tx, now, { ...event, actorId: user.id }),
      ]);
    }
    return loadWorkingCopy(services, tx, id);
  }
  return services.store.write(company.id, change, { exclusive: true });
}

async function addVersion(
  { templates, lists, directories, clock }: Services,
  tx: Tx,
  workingCopy: WorkingCopy,
): Promise<void> {
  const { id: templateId, fields } = workingCopy;
  const version = workingCopy.version + 1;
  const previous = version > 1 ? await templates.version(tx, templateId, version - 1) : undefined;
  const problems = {
    ...(previous && checkKeyReuse(previous, fields)),
    ...(await checkRelatedTemplates(tx, workingCopy)),
    ...checkTemplate(workingCopy, await lists.usedBy(tx, fields)),
    ...checkDefaultPeople(fields, await directories.of(tx)),
  };
  refuseIfInvalid(problems, 'This template cannot be published yet.');

  const fieldHistory = previous && extendFieldHistory(previous, fields, version);
  const definition = JSON.stringify({ ...definitionOf(workingCopy), fieldHistory });
  const publishedAt = clock().toISOString();
  await tx.insertInto('templateVersions').values({ templateId, version, publishedAt, definition }).execute();
  if (previous) announceNewVersion(tx, await directories.of(tx), previous, workingCopy);
}

/** Two templates that share a name already may each go on being published. */
async function requireUniqueName(services: Services, tx: Tx, id: string, name: string): Promise<void> {
  const current = await listCurrent(services, tx);
  const namesakes = current.filter((one) => one.status === 'published' && isSameText(one.name, name));
  if (namesakes.length > 0 && !namesakes.some((one) => one.id === id)) {
    throw invalidField('name', `Another template is called “${name}”. Give this one a name of its own.`);
  }
}

/** Adds exactly 1 to the version. With nothing changed, it only brings a retired template back. */
export function publishTemplate(
  services: Services,
  caller: Caller,
  id: string,
  { revision, withoutChanges, uniqueName }: Parsed<'POST /templates/:id/publish', 'body'> = {},
): Promise<WorkingCopy> {
  return changeStatus(services, caller, id, async (before, tx) => {
    requireRevision(before, revision);
    if (withoutChanges && before.status === 'draft') throw new Refusal('conflict', NEVER_PUBLISHED);
    const addsVersion = before.hasUnpublishedChanges && !withoutChanges;
    if (!addsVersion && before.status === 'published') return undefined;

    const version = before.version + Number(addsVersion);
    const { name } = addsVersion ? before : await services.templates.version(tx, id, version);
    if (uniqueName) await requireUniqueName(services, tx, id, name);
    if (addsVersion) await addVersion(services, tx, before);
    return {
      set: { status: 'published', version, ...(addsVersion && { workingCopy: null }) },
      type: 'template_published',
      data: { id, name, version },
    };
  });
}

/** Forms in flight go on, and returned ones can still be resubmitted. */
export function retireTemplate(services: Services, caller: Caller, id: string): Promise<WorkingCopy> {
  return changeStatus(services, caller, id, ({ status, name }) => {
    if (status === 'draft') throw new Refusal('conflict', NEVER_PUBLISHED);
    if (status === 'retired') return undefined;
    return { set: { status: 'retired' }, type: 'template_retired', data: { id, name } };
  });
}
