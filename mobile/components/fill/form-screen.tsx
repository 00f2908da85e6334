import { groupBySection, isTable, type Field } from '@form-approval/core';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FieldInput } from '@/components/fields/field-input';
import type { FormStore } from '@/components/fields/form-store';
import { blockFlow, LongColumn } from '@/components/fields/long-column';
import { SectionHeading } from '@/components/fields/section-heading';
import { TableInput } from '@/components/fields/table';
import { FormContext, useOpenForm } from '@/components/fields/use-open-form';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/theme';
import { useListsFor } from '@/lib/cache/kept-lists';
import { useMe } from '@/stores/session';

const FIELD_HEIGHT = 100;
/** Further than this the form jumps, since a glide would mount everything on the way. */
const LONGEST_GLIDE = 1500;

interface FormScreenProps {
  /** From `createFormStore`. The form needs no draft behind it. */
  store: FormStore;
  header: ReactNode;
  footer: ReactNode;
  /** Above the fields. */
  intro?: ReactNode;
  /** Below the fields. */
  children?: ReactNode;
}

/** A screen with a template's fields, ready to fill in. */
export function FormScreen({ store, header, footer, intro, children }: FormScreenProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const body = useRef<View>(null);
  const offset = useRef(0);
  const locked = useStore(store, (state) => state.locked);
  const [watchers] = useState(() => new Set<() => void>());
  const me = useMe();
  const lists = useListsFor(useStore(store, (state) => state.fields));
  useEffect(() => store.getState().recalculate(), [store, me, lists]);

  function scrollTo(view: View): void {
    if (!body.current) return;
    view.measureLayout(body.current, (_x, top) => {
      const y = Math.max(0, top - space.section);
      scroller.current?.scrollTo({ y, animated: Math.abs(y - offset.current) < LONGEST_GLIDE });
    });
  }

  function watchScrolling(watcher: () => void): () => void {
    watchers.add(watcher);
    watcher();
    return () => watchers.delete(watcher);
  }

  function tellWatchers(): void {
    for (const watcher of watchers) watcher();
  }

  return (
    <Screen
      header={header}
      footer={footer}
      scrollRef={scroller}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
        tellWatchers();
      }}
    >
      <FormContext value={{ store, scrollTo, watchScrolling }}>
        <View ref={body} collapsable={false} onLayout={tellWatchers} style={[blockFlow, locked && styles.locked]}>
          {!!intro && <View style={styles.intro}>{intro}</View>}
          <Fields />
          <View style={styles.outro}>{children}</View>
        </View>
      </FormContext>
    </Screen>
  );
}

function Fields(): ReactElement {
  const fields = useOpenForm((state) => state.fields);
  const shown = useOpenForm(useShallow(({ resolved }) => resolved.shown));
  const targetKey = useOpenForm(({ target }) => target?.name.split('.')[0]);
  const headings = new Map(groupBySection(fields, shown).map((section) => [section.fields[0], section.heading]));
  // Hidden fields keep their places, so that one coming into view moves no other to another block.
  return (
    <LongColumn
      items={fields}
      itemHeight={FIELD_HEIGHT}
      keepIndex={fields.findIndex(({ key }) => key === targetKey)}
      draw={(field) =>
        shown.includes(field) && (
          <Slot key={field.key} field={field} heading={headings.get(field)} isFirst={field === shown[0]} />
        )
      }
    />
  );
}

interface SlotProps {
  field: Field;
  heading: string | undefined;
  isFirst: boolean;
}

const Slot = memo(function Slot({ field, heading, isFirst }: SlotProps): ReactElement {
  return (
    <View style={[blockFlow, styles.spaced]}>
      {!!heading && (
        <View style={styles.spaced}>
          <SectionHeading title={heading} ruled={!isFirst} />
        </View>
      )}
      {isTable(field) ? <TableInput field={field} /> : <FieldInput field={field} />}
    </View>
  );
});

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.xl },
  intro: { gap: space.md, paddingBottom: space.xl },
  outro: { gap: space.xl },
  locked: { opacity: 0.7, pointerEvents: 'none' },
});
