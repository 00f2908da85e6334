import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { updateDraft, useDraft } from '@/stores/drafts';

interface DraftNoticesProps {
  id: string;
  /** Why the form cannot be submitted, whatever is filled in. */
  obstacle: string | undefined;
}

/** What the user should know before filling in the form. */
export function DraftNotices({ id, obstacle }: DraftNoticesProps): ReactElement {
  const returned = useDraft(id, (draft) => draft?.returned);
  const [headline, ...details] = useDraft(id, (draft) => draft?.notes) ?? [];
  return (
    <>
      {returned && <Notice tone="warning" icon="undo" title={`Returned by ${returned.by}`} message={returned.reason} />}
      {!!headline && (
        <Notice
          title={headline}
          message={details.join('\n')}
          action={{ label: 'Got it', onPress: () => updateDraft(id, { notes: [] }) }}
        />
      )}
      {!!obstacle && <Notice tone="danger" message={obstacle} />}
    </>
  );
}
