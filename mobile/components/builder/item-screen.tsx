import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { goBack } from '@/lib/navigation';

import { ScrollerContext } from './edge-scroll';

interface ItemScreenProps {
  title: string;
  subtitle: string;
  /** What removing the item would change. */
  consequence: string;
  onRemove: () => void;
  children: ReactNode;
}

/** The frame around one field's or step's settings. Changes apply as they are made. */
export function ItemScreen({ title, subtitle, consequence, onRemove, children }: ItemScreenProps): ReactElement {
  const [removing, setRemoving] = useState(false);
  const scroller = useRef<ScrollView>(null);

  function remove(): void {
    setRemoving(false);
    goBack();
    onRemove();
  }

  const action = (
    <IconButton icon="delete-outline" color="danger" label={`Remove ${title}`} onPress={() => setRemoving(true)} />
  );
  return (
    <Screen
      scrollRef={scroller}
      header={<Header title={title} subtitle={subtitle} actions={action} />}
      footer={<Button size="large" label="Done" onPress={goBack} />}
    >
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
      <ConfirmDialog
        visible={removing}
        destructive
        title={`Remove “${title}”?`}
        message={consequence}
        confirmLabel="Remove"
        onConfirm={remove}
        onClose={() => setRemoving(false)}
      />
    </Screen>
  );
}

export function MissingItem({ title }: { title: string }): ReactElement {
  return <Screen header={<Header title={title} />}>{null}</Screen>;
}
