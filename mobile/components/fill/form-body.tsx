import { groupBySection } from '@form-approval/core';
import { Fragment, type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FieldInput } from '@/components/fields/field-input';
import { SectionHeading } from '@/components/fields/section-heading';
import { TableInput } from '@/components/fields/table';
import { space } from '@/constants/theme';
import { FormContext } from '@/hooks/use-open-form';
import { useGrowingCount } from '@/hooks/use-growing-count';
import type { FormStore } from '@/stores/form';

interface FormBodyProps {
  /** From `createFormStore`. The form needs no draft behind it. */
  store: FormStore;
  /** The scroll view whose only child this is. */
  scrollRef: RefObject<ScrollView | null>;
  /** Ignores touches, while the form is being submitted. */
  locked?: boolean;
  /** Above the fields. */
  intro?: ReactNode;
  /** Below the fields. */
  children?: ReactNode;
}

/** A template's fields, ready to fill in. */
export function FormBody({ store, scrollRef, locked, intro, children }: FormBodyProps): ReactElement {
  const body = useRef<View>(null);

  function scrollTo(view: View): void {
    if (!body.current) return;
    view.measureLayout(body.current, (_x, y) => scrollRef.current?.scrollTo({ y: Math.max(0, y - space.section) }));
  }

  return (
    <FormContext value={{ store, scrollTo }}>
      <View ref={body} collapsable={false} style={[styles.body, locked && styles.locked]}>
        {intro}
        <Fields store={store} />
        {children}
      </View>
    </FormContext>
  );
}

function Fields({ store }: { store: FormStore }): ReactElement {
  const { fields } = store.getState();
  const shown = useStore(
    store,
    useShallow(({ resolved }) => resolved.shown),
  );
  const targetKey = useStore(store, ({ target }) => target?.name.split('.')[0]);
  const mounted = Math.max(useGrowingCount(shown.length), shown.findIndex(({ key }) => key === targetKey) + 1);
  return (
    <>
      {groupBySection(fields, shown.slice(0, mounted)).flatMap((section, index) =>
        section.fields.map((field, position) => (
          <Fragment key={field.key}>
            {position === 0 && !!section.heading && <SectionHeading title={section.heading} ruled={index > 0} />}
            {field.type === 'table' ? <TableInput field={field} /> : <FieldInput field={field} />}
          </Fragment>
        )),
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: space.xl }, locked: { opacity: 0.7, pointerEvents: 'none' } });
