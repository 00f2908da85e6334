import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';

interface WhichVersionDialogProps {
  /** The version that was retired. */
  version: number;
  onRestore: () => void;
  onPublishChanges: () => void;
  onClose: () => void;
}

/** Asked when a retired template has changes, which may be unfinished work from before it was retired. */
export function WhichVersionDialog({
  version,
  onRestore,
  onPublishChanges,
  onClose,
}: WhichVersionDialogProps): ReactElement {
  function choose(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Dialog
      visible
      title="Publish which version?"
      message={`This template has changes that were never published. If you bring version ${version} back, they are kept for later.`}
      onClose={onClose}
    >
      <Button label={`Bring back version ${version}`} onPress={() => choose(onRestore)} />
      <Button variant="outline" label="Publish the changes" onPress={() => choose(onPublishChanges)} />
      <Button variant="grey" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
