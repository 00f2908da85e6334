export interface Labelled {
  label: string;
  section?: string;
}

/** Spreadsheets take headings that differ only in letter case for the same. */
const fold = (heading: string): string => heading.trim().toLowerCase();

function repeatsIn(headings: string[]): (heading: string) => boolean {
  const counts = new Map<string, number>();
  for (const heading of headings) counts.set(fold(heading), (counts.get(fold(heading)) ?? 0) + 1);
  return (heading) => counts.get(fold(heading)) !== 1;
}

/** A label that repeats gains its section where that sets it apart. Otherwise its later uses are numbered. */
export function distinctHeadings(columns: readonly Labelled[]): string[] {
  const withSection = ({ label, section }: Labelled): string => (section ? `${label} (${section})` : label);
  const labelRepeats = repeatsIn(columns.map(({ label }) => label));
  const stillRepeats = repeatsIn(columns.map(withSection));
  const headings = columns.map((column) =>
    labelRepeats(column.label) && !stillRepeats(withSection(column)) ? withSection(column) : column.label,
  );

  const taken = new Set(headings.map(fold));
  const seen = new Set<string>();
  return headings.map((heading) => {
    if (!seen.has(fold(heading))) {
      seen.add(fold(heading));
      return heading;
    }
    let number = 2;
    while (taken.has(fold(`${heading} (${number})`))) number++;
    taken.add(fold(`${heading} (${number})`));
    return `${heading} (${number})`;
  });
}
