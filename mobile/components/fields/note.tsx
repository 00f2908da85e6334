import type { Field } from '@form-approval/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { html } from '@/lib/print/html';

import type { FieldParts } from './parts';

function NoteBox({ field: { label, help } }: { field: Field }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="note" style={styles.box}>
      <Icon name="info-outline" size={20} color="secondary" />
      <View style={styles.words}>
        <Text variant="smallStrong">{label}</Text>
        {!!help && <Text variant="small">{help}</Text>}
      </View>
    </View>
  );
}

/** A reader sees it too, since it is part of what the applicant signed. */
function NoteValue({ field: { help } }: { field: Field }): ReactElement {
  return (
    <Text variant="small" color="secondary">
      {help}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  words: { flex: 1, gap: 2 },
}));

export const note: FieldParts = {
  Editor: NoteBox,
  Value: NoteValue,
  width: 'wide',
  print: (_, { help }) => html`<bdi>${help}</bdi>`,
};
