import { checkForm } from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { FormPage } from '@/components/fields/form-pages';
import type { FormStore } from '@/components/fields/form-store';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MenuRow } from '@/components/ui/menu-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { column, radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { usePages } from './use-pages';
import { useSettled } from './use-settled';

const describeLeft = (count: number): string => (count > 0 ? `${count} left to do` : 'Nothing missing');

/** Where the user is in a long form, what is left to do, and the way to its other pages. */
export function PageBar({ store }: { store: FormStore }): ReactElement {
  const styles = useStyles();
  const { pages, index } = usePages(store);
  const errors = useSettled(store, ({ resolved }) => checkForm(resolved));
  const [listing, setListing] = useState(false);
  const leftOn = ({ fields }: FormPage): number => fields.filter(({ key }) => key in errors).length;
  const left = pages.reduce((sum, page) => sum + leftOn(page), 0);

  function open(page: FormPage | undefined): void {
    setListing(false);
    if (page) store.getState().openPage(page.id);
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label="Previous step"
        disabled={index === 0}
        onPress={() => open(pages[index - 1])}
      />
      <View style={styles.middle}>
        <View style={styles.dots}>
          {pages.map((page, at) => (
            <View
              key={page.id}
              style={[styles.dot, at < index && leftOn(page) === 0 && styles.done, at === index && styles.open]}
            />
          ))}
        </View>
        <Text variant="caption" color="secondary" centered>
          Step {index + 1} of {pages.length} · {describeLeft(left)}
        </Text>
      </View>
      <IconButton icon="checklist" label="All steps" onPress={() => setListing(true)} />
      <Sheet visible={listing} title="Steps" onClose={() => setListing(false)}>
        <View>
          {pages.map((page) => (
            <MenuRow
              key={page.id}
              leading={
                leftOn(page) > 0 ? (
                  <Icon name="radio-button-unchecked" color="muted" />
                ) : (
                  <Icon name="check-circle" color="success" />
                )
              }
              label={page.heading ?? 'Start'}
              detail={describeLeft(leftOn(page))}
              onPress={() => open(page)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { ...column, flexDirection: 'row', alignItems: 'center', padding: space.xs },
  middle: { flex: 1, gap: 6, paddingTop: space.xs },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, overflow: 'hidden' },
  dot: { width: 8, height: 8, flexShrink: 1, borderRadius: radius.pill, backgroundColor: colors.outline },
  done: { backgroundColor: colors.accentMark },
  open: { width: 24, flexShrink: 0, backgroundColor: colors.accentMark },
}));
