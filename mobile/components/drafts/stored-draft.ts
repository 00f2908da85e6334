import type { Draft } from './draft';

/** Raise it when the shape of a draft changes, and let `parseDraft` bring the earlier shape up to date. */
const VERSION = 2;

/** As release 0.1.0 stored a draft, with no version number. */
interface FirstDraft extends Omit<Draft, 'isKept' | 'base' | 'uploadedIds'> {
  version?: undefined;
  state: 'changed' | 'saved';
  edition: number;
}

type StoredDraft = FirstDraft | { version: number; draft: Draft };

/** Another device's version is left out, since the server gives it again. */
export function serializeDraft({ otherVersion, ...draft }: Draft): string {
  return JSON.stringify({ version: VERSION, draft } satisfies StoredDraft);
}

/** Gives nothing for what is damaged, or was written by a later release. */
export function parseDraft(json: string): Draft | undefined {
  try {
    const stored = JSON.parse(json) as StoredDraft;
    if (stored.version === undefined) return upgradeFirstDraft(stored);
    return stored.version === VERSION ? stored.draft : undefined;
  } catch {
    return undefined;
  }
}

/** What a changed draft was built on is not known, so all of it counts as changed until the server has been asked. */
function upgradeFirstDraft({ state, edition, ...draft }: FirstDraft): Draft {
  const { values, urgent, files } = draft.content;
  const onServer = state === 'saved' && { base: { values, urgent }, uploadedIds: Object.keys(files) };
  return { ...draft, isKept: true, uploadedIds: [], ...onServer };
}
