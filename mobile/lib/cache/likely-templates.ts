import type { TemplateSummary } from '@form-approval/core';

// Sizes are in characters of JSON. The whole catalog takes about 200,000.
/** The room for the user's recent forms, and as much again for the others. */
const ROOM = 2_200_000;
/** One call's worth, which a poor connection can fetch in time and whose ids fit in an address. */
const BATCH_SIZE = 300_000;
const BATCH_COUNT = 50;

function thoseThatFit(templates: TemplateSummary[], room: number): TemplateSummary[] {
  const fitting = [];
  for (const template of templates) {
    if (template.size > room) continue;
    room -= template.size;
    fitting.push(template);
  }
  return fitting;
}

/** What to keep for offline use: the forms that the user has filled in lately, then as many others as there is room for. */
export function likelyTemplates(listed: readonly TemplateSummary[], recentIds: readonly string[]): TemplateSummary[] {
  const recent = recentIds.flatMap((id) => listed.find((template) => template.id === id) ?? []);
  const others = listed.filter((template) => !recent.includes(template)).sort((a, b) => a.size - b.size);
  return [...thoseThatFit(recent, ROOM), ...thoseThatFit(others, ROOM)];
}

export function inBatches(templates: TemplateSummary[]): TemplateSummary[][] {
  const [first, ...rest] = templates;
  if (!first) return [];
  const batch = [first, ...thoseThatFit(rest, BATCH_SIZE - first.size)].slice(0, BATCH_COUNT);
  return [batch, ...inBatches(rest.filter((template) => !batch.includes(template)))];
}
