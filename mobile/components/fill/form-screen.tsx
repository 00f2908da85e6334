import type { FormWarning } from '@form-approval/core/api';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import type { FormStore } from '@/components/fields/form-store';
import { blockFlow } from '@/components/fields/long-column';
import { moveFocusTo } from '@/components/fields/move-focus';
import { FormContext } from '@/components/fields/use-open-form';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/theme';
import { useListsFor } from '@/lib/cache/kept-lists';
import { useMe } from '@/stores/session';

import { FieldColumn } from './field-column';
import { PageBar } from './page-bar';
import { useFormScrolling } from './use-form-scrolling';
import { usePages } from './use-pages';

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
  const scrolling = useFormScrolling(scroller, body);
  const locked = useStore(store, (state) => state.locked);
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
      onScroll={scrolling.onScroll}
    >
      <FormContext value={{ store, ...scrolling }}>
        <View ref={body} collapsable={false} onLayout={scrolling.onLayout} style={[blockFlow, locked && styles.locked]}>
          {!!intro && <View style={styles.intro}>{intro}</View>}
          <FieldColumn key={page?.id} fields={page?.fields ?? []} warnings={warnings} />
          {index >= pages.length - 1 && <View style={styles.outro}>{children}</View>}
        </View>
      </FormContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.md, paddingBottom: space.xl },
  outro: { gap: space.xl },
  locked: { opacity: 0.7, pointerEvents: 'none' },
});
