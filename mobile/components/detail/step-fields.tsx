import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FormStore } from '@/components/fields/form-store';
import { ScrollTarget } from '@/components/fields/scroll-target';
import { FormContext } from '@/components/fields/use-open-form';
import { FieldColumn } from '@/components/fill/field-column';
import type { FormScrolling } from '@/components/fill/use-form-scrolling';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { useListsFor } from '@/lib/cache/kept-lists';

/** No field's key can have a space in it. */
const TOP = 'step fields';

/** The approver's own part of the form, under the applicant's. */
export function StepFields({ store, scrolling }: { store: FormStore; scrolling: FormScrolling }): ReactElement | null {
  const styles = useStyles();
  const fields = useStore(store, (state) => state.fields);
  const locked = useStore(store, (state) => state.locked);
  const lists = useListsFor(fields);
  useEffect(() => store.getState().recalculate(), [store, lists]);
  if (!useHasFieldsToShow(store)) return null;

  return (
    <FormContext value={{ store, ...scrolling }}>
      <ScrollTarget name={TOP} role="group" aria-label="Your part" style={[styles.part, locked && styles.locked]}>
        <Text role="heading" aria-level={2} variant="heading">
          Your part
        </Text>
        <Text variant="small" color="muted" style={styles.hint}>
          It goes on the form when you approve, and the applicant sees it.
        </Text>
        <FieldColumn fields={fields} headed={false} />
      </ScrollTarget>
    </FormContext>
  );
}

/** The fields may lie far down the page, where optional ones would be missed. */
export function StepFieldsNotice({ store }: { store: FormStore }): ReactElement | null {
  if (!useHasFieldsToShow(store)) return null;
  const action = { label: 'Go to your part', onPress: () => store.setState({ target: { name: TOP } }) };
  return <Notice icon="edit" message="This form has a part for you to fill in." action={action} />;
}

function useHasFieldsToShow(store: FormStore): boolean {
  return useStore(store, ({ resolved }) => resolved.shown.length > 0);
}

const useStyles = themedStyles((colors) => ({
  part: { marginBottom: -space.md, paddingTop: space.xl, borderTopWidth: 1, borderTopColor: colors.rule },
  hint: { paddingTop: 2, paddingBottom: space.lg },
  locked: { opacity: 0.7, pointerEvents: 'none' },
}));
