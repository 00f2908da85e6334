import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from './confirm-dialog';

/** Asks before the screen is left with unsaved changes, by button, gesture or Android's Back. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmDialog
      visible={leaving !== undefined}
      title="Discard your changes?"
      message="They have not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      destructive
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
