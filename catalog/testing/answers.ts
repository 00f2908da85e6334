import { columnKey, resolveForm, type Field, type Values } from '@form-approval/core';

interface Sources {
  colleagueId: string;
  /** Uploads a file under a field's key, and gives its id. */
  attach: (fieldKey: string) => Promise<string>;
}

/** Fills in every field that shows. Ticked boxes, last options and large amounts bring out most conditional parts. */
export async function answerAll(fields: readonly Field[], sources: Sources, tableKey?: string): Promise<Values> {
  async function answer({ key, label, type, options = [], columns = [], min = 0, max }: Field): Promise<unknown> {
    switch (type) {
      case 'text':
        return `Sample ${label}`;
      case 'number':
        return Math.max(min, Math.min(max ?? 20, 20));
      case 'money':
        return Math.min(max ?? 60_000, 60_000).toFixed(2);
      case 'date':
        return '2027-03-01';
      case 'daterange':
        return { start: '2027-03-01', end: '2027-03-05' };
      case 'select':
        return options.at(-1);
      case 'multiselect':
        return options;
      case 'checkbox':
        return true;
      case 'user':
        return sources.colleagueId;
      case 'attachment':
        return [await sources.attach(tableKey ? columnKey(tableKey, key) : key)];
      case 'location':
        return { lat: 25.03, lng: 121.56, accuracyM: 12, capturedAt: '2027-01-05T08:00:00.000Z' };
      case 'signature':
        return {
          strokes: [
            [
              [0.1, 0.6],
              [0.4, 0.2],
              [0.8, 0.7],
            ],
          ],
        };
      case 'table':
        return [await answerAll(columns, sources, key)];
    }
  }
  const values: Values = {};
  for (const field of fields) {
    if (!field.computed && resolveForm(fields, values).shown.includes(field)) values[field.key] = await answer(field);
  }
  return values;
}
