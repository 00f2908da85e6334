import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';

import { updateDraft, useDraft } from './draft-store';
import { ReturnedNotice } from './returned-notice';

interface DraftNoticesProps {
  id: string;
  /** Why the form cannot be submitted, whatever is filled in. */
  obstacle: string | undefined;
  onCompare: () => void;
}

/** What the user should know before filling in the form. */
export function DraftNotices({ id, obstacle, onCompare }: DraftNoticesProps): ReactElement {
  const returned = useDraft(id, (draft) => draft?.returned);
  const hasOtherVersion = useDraft(id, (draft) => !!draft?.otherVersion);
  const [headline, ...details] = useDraft(id, (draft) => draft?.notes) ?? [];
  return (
    <>
      {hasOtherVersion && (
        <Notice
          tone="warning"
          title="This form was also changed on another device."
          action={{ label: 'Compare', onPress: onCompare }}
        />
      )}
      {returned && <ReturnedNotice id={id} {...returned} />}
      {!!headline && (
        <Notice
          title={headline}
          message={details.join('\n')}
          action={{ label: 'Got it', onPress: () => updateDraft(id, (draft) => ({ ...draft, notes: [] })) }}
        />
      )}
      {!!obstacle && <Notice tone="danger" message={obstacle} />}
    </>
  );
}
