import { groupBySection, type Field, type Section } from '../forms';
import { renumber } from './ordering';

// A heading is stored on its section's first field, but belongs to the whole section.

function sectionsByField(fields: readonly Field[]): Map<Field, Section> {
  return new Map(groupBySection(fields).flatMap((section) => section.fields.map((field) => [field, section] as const)));
}

/** Puts each heading on the field that now starts its section. */
function placeHeadings(fields: readonly Field[], sections: ReadonlyMap<Field, Section>): Field[] {
  const headings = fields.map((field) => sections.get(field)?.heading);
  return fields.map(({ section: _old, ...field }, index) =>
    headings[index] && headings[index] !== headings[index - 1] ? { ...field, section: headings[index] } : field,
  );
}

/** A heading goes only with the last field of its section. */
export function removeFromSection(fields: readonly Field[], key: string): Field[] {
  return placeHeadings(
    fields.filter((field) => field.key !== key),
    sectionsByField(fields),
  );
}

/** The field joins the section where it lands. One that is a whole section takes its heading along. */
export function moveField(fields: readonly Field[], from: number, to: number): Field[] {
  const field = fields[from];
  if (!field) return [...fields];
  const sections = sectionsByField(fields);
  const moved = fields.toSpliced(from, 1).toSpliced(to, 0, field);

  const own = sections.get(field);
  const around = [moved[to - 1], moved[to + 1]].flatMap((neighbour) => (neighbour && sections.get(neighbour)) ?? []);
  const keepsSection = own && (around.includes(own) || (own.heading && own.fields.length === 1));
  if (!keepsSection && around[0]) sections.set(field, around[0]);
  return renumber(placeHeadings(moved, sections));
}
