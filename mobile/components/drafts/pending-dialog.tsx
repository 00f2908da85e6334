import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { FormStore } from '@/components/fields/form-store';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { listNames } from '@/lib/format/list-names';

interface PendingDialogProps {
  store: FormStore;
  onSubmit: () => void;
  onClose: () => void;
}

/** Holds a submit until a position or files have arrived. If one fails, the form stays open and its field says why. */
export function PendingDialog({ store, onSubmit, onClose }: PendingDialogProps): ReactElement {
  const [pending] = useState(() => Object.values(store.getState().pending));
  const finish = useEffectEvent((arrivals: boolean[]) => (arrivals.every(Boolean) ? onSubmit() : onClose()));

  useEffect(() => {
    let isOpen = true;
    void Promise.all(pending.map(({ arrival }) => arrival)).then((arrivals) => {
      if (isOpen) finish(arrivals);
    });
    return () => void (isOpen = false);
  }, [pending]);

  return (
    <Dialog
      visible
      title={`Waiting for ${listNames(pending.map(({ label }) => `“${label}”`))}`}
      message="The form will be submitted as soon as this is ready."
      onClose={onClose}
    >
      <Button label="Submit without it" variant="tinted" onPress={onSubmit} />
      <Button label="Cancel" variant="grey" onPress={onClose} />
    </Dialog>
  );
}
