// A long form is filled in a section at a time. Users read of "steps", but in the code those belong to the route.
import { groupBySection, holdsValue, type Field, type Section } from '@form-approval/core';

/** A form of up to this many questions stays on one page. */
const SHORT_FORM = 15;

export interface FormPage extends Section {
  /** Its place among all of the form's sections, which stays the same as others are shown and hidden. */
  id: number;
}

function sectionsOf(fields: readonly Field[]): Section[] {
  const questions = fields.filter((field) => holdsValue(field) && !field.computed && field.step === undefined);
  return questions.length > SHORT_FORM ? groupBySection(fields) : [{ heading: undefined, fields: [...fields] }];
}

/** The pages that have a field to show. Each lists its hidden fields too. */
export function pagesOf(fields: readonly Field[], shown: readonly Field[]): FormPage[] {
  return sectionsOf(fields).flatMap((section, id) =>
    section.fields.some((field) => shown.includes(field)) ? { ...section, id } : [],
  );
}

export function pageIdOf(fields: readonly Field[], fieldKey: string): number {
  return sectionsOf(fields).findIndex((section) => section.fields.some(({ key }) => key === fieldKey));
}

/** The page with that id, or the nearest if it has nothing to show. */
export function findPage(pages: readonly FormPage[], pageId: number): FormPage | undefined {
  return pages.find(({ id }) => id >= pageId) ?? pages.at(-1);
}
