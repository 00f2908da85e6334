import { groupBySection, isTable, type Field } from '@form-approval/core';
import type { FormWarning } from '@form-approval/core/api';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ChecklistInput } from '@/components/fields/checklist';
import { FieldInput } from '@/components/fields/field-input';
import type { FormStore } from '@/components/fields/form-store';
import { blockFlow, LongColumn } from '@/components/fields/long-column';
import { moveFocusTo } from '@/components/fields/move-focus';
import { SectionHeading } from '@/components/fields/section-heading';
import { TableInput } from '@/components/fields/table';
import { FormContext, useOpenForm } from '@/components/fields/use-open-form';
import { WarningNotice, warningsOn } from '@/components/fields/warning-notice';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/theme';
import { useListsFor } from '@/lib/cache/kept-lists';
import { useMe } from '@/stores/session';

import { PageBar } from './page-bar';
import { usePages } from './use-pages';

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
  warnings?: readonly FormWarning[];
  /** Below the fields, on a long form's last page. */
  children?: ReactNode;
}

/** A screen with a template's fields, ready to fill in. */
export function FormScreen({ store, header, footer, intro, warnings, children }: FormScreenProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const body = useRef<View>(null);
  const offset = useRef(0);
  const locked = useStore(store, (state) => state.locked);
  const [watchers] = useState(() => new Set<() => void>());
  const me = useMe();
  const lists = useListsFor(useStore(store, (state) => state.fields));
  useEffect(() => store.getState().recalculate(), [store, me, lists]);

  const { pages, index } = usePages(store);
  const page = pages[index];

  // A page opens at its top, unless it was opened to show an input.
  useEffect(
    () =>
      store.subscribe(({ pageId, target }, before) => {
        if (pageId === before.pageId || target) return;
        scroller.current?.scrollTo({ y: 0, animated: false });
        if (body.current) moveFocusTo(body.current);
      }),
    [store],
  );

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
      header={
        <>
          {header}
          {pages.length > 1 && <PageBar store={store} />}
        </>
      }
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
          <Fields key={page?.id} fields={page?.fields ?? []} warnings={warnings} />
          {index >= pages.length - 1 && <View style={styles.outro}>{children}</View>}
        </View>
      </FormContext>
    </Screen>
  );
}

function Fields({ fields, warnings }: { fields: readonly Field[]; warnings?: readonly FormWarning[] }): ReactElement {
  const shown = useOpenForm(useShallow(({ resolved }) => resolved.shown));
  const targetKey = useOpenForm(({ target }) => target?.name.split('.')[0]);
  const headings = new Map(groupBySection(fields, shown).map((section) => [section.fields[0], section.heading]));
  const [first] = headings.keys();
  // Hidden fields keep their places, so that one coming into view moves no other to another block.
  return (
    <LongColumn
      items={fields}
      itemHeight={FIELD_HEIGHT}
      keepIndex={fields.findIndex(({ key }) => key === targetKey)}
      draw={(field) =>
        shown.includes(field) && (
          <Slot
            key={field.key}
            field={field}
            heading={headings.get(field)}
            isFirst={field === first}
            warnings={warningsOn(field, warnings)}
          />
        )
      }
    />
  );
}

interface SlotProps {
  field: Field;
  heading: string | undefined;
  isFirst: boolean;
  warnings: readonly FormWarning[] | undefined;
}

const Slot = memo(function Slot({ field, heading, isFirst, warnings }: SlotProps): ReactElement {
  const Table = field.fixedRows ? ChecklistInput : TableInput;
  return (
    <View style={[blockFlow, styles.spaced]}>
      {!!heading && (
        <View style={styles.spaced}>
          <SectionHeading title={heading} ruled={!isFirst} />
        </View>
      )}
      {isTable(field) ? <Table field={field} /> : <FieldInput field={field} />}
      {warnings && (
        <View style={styles.warning}>
          <WarningNotice warnings={warnings} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.xl },
  warning: { paddingTop: space.md },
  intro: { gap: space.md, paddingBottom: space.xl },
  outro: { gap: space.xl },
  locked: { opacity: 0.7, pointerEvents: 'none' },
});
