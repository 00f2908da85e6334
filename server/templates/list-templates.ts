import { isAdmin, Refusal, summarizeTemplate, type Template, type TemplateOutline } from '@form-approval/core';
import type { Page, Parsed, Reply } from '@form-approval/core/api';
import { StreamedPage } from '../http';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { listBrowsable, listUsable, loadVersion } from './find-templates';
import { findWorkingCopy, listWorkingCopies } from './working-copy';

const collator = new Intl.Collator('en');

function sortByName(outlines: TemplateOutline[]): TemplateOutline[] {
  // The id settles the order of namesakes, on which a list's ETag depends.
  return outlines.sort((a, b) => collator.compare(a.name, b.name) || collator.compare(a.id, b.id));
}

function onePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

async function listOutlines(services: Services, caller: Caller, isManaging: boolean): Promise<TemplateOutline[]> {
  if (!isManaging) return sortByName(await listUsable(services, caller));
  if (!isAdmin(caller.user)) throw new Refusal('forbidden', 'Only an administrator can manage templates.');
  return sortByName(await listWorkingCopies(services, caller.db));
}

/** Whole templates, which together can be larger than the server's memory. */
export async function listTemplates(
  services: Services,
  caller: Caller,
  { manage, ids }: Parsed<'GET /templates', 'query'>,
): Promise<StreamedPage<Template>> {
  const { db } = caller;
  const isManaging = manage === 'true';
  const wanted = ids === undefined ? undefined : new Set(ids.split(','));
  const outlines = (await listOutlines(services, caller, isManaging)).filter(({ id }) => wanted?.has(id) ?? true);

  async function* templates(): AsyncGenerator<Template> {
    for (const outline of outlines) {
      const template = await services.templates.oneAtATime<Template | undefined>(db, () =>
        isManaging ? findWorkingCopy(services, db, outline.id) : loadVersion(services, db, outline),
      );
      if (template) yield template;
    }
  }
  return new StreamedPage(templates(), outlines);
}

export async function listSummaries(
  services: Services,
  caller: Caller,
  { manage }: Parsed<'GET /templates/summaries', 'query'>,
): Promise<Reply<'GET /templates/summaries'>> {
  return onePage((await listOutlines(services, caller, manage === 'true')).map(summarizeTemplate));
}

export async function listBrowseChoices(
  services: Services,
  caller: Caller,
): Promise<Reply<'GET /templates/browsable'>> {
  const outlines = sortByName(await listBrowsable(services, caller));
  return onePage(outlines.map(({ id, name, category, icon }) => ({ id, name, category, icon })));
}
