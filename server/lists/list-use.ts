// What templates need of a shared list.
import { itemsTestedBy, ListIndex, Refusal, type ListItem, type TemplateDefinition } from '@form-approval/core';
import type { Tx } from '../db';
import type { Services } from '../services';

/** A list's id is a UUID, so it holds none of LIKE's wildcards. */
const mentionOf = (listId: string): string => `%"listId":"${listId}"%`;

/** Earlier versions count, since a returned form is resubmitted on its own version. */
export async function findTemplateUsing(tx: Tx, listId: string): Promise<TemplateDefinition | undefined> {
  const row =
    (await tx
      .selectFrom('templates')
      .select('workingCopy as json')
      .where('workingCopy', 'like', mentionOf(listId))
      .limit(1)
      .executeTakeFirst()) ??
    (await tx
      .selectFrom('templateVersions')
      .select('definition as json')
      .where('definition', 'like', mentionOf(listId))
      .limit(1)
      .executeTakeFirst());
  return row?.json ? (JSON.parse(row.json) as TemplateDefinition) : undefined;
}

/** Without the item that a rule tests for, the rule would never hold again, and a step could be left out unnoticed. */
export async function requireTestedItems(
  { templates }: Services,
  tx: Tx,
  listId: string,
  items: ListItem[],
): Promise<void> {
  const list = new ListIndex(items);
  const live = await tx.selectFrom('templates').select(['id', 'version']).where('status', '=', 'published').execute();
  const using = await tx
    .selectFrom('templateVersions')
    .select(['templateId', 'version'])
    .where('definition', 'like', mentionOf(listId))
    .execute();

  for (const { templateId, version } of using) {
    if (!live.some((head) => head.id === templateId && head.version === version)) continue;
    const template = await templates.version(tx, templateId, version);
    const lost = itemsTestedBy(template, listId).find((name) => !list.holdsText(name));
    if (lost !== undefined) {
      throw new Refusal(
        'conflict',
        `A rule in “${template.name}” tests for “${lost}”, so it cannot be renamed or removed. Make it inactive, or change the rule first.`,
      );
    }
  }
}
