import type { ImportResult } from '@form-approval/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { LabelValue } from '@/components/ui/label-value';
import { MenuRow } from '@/components/ui/menu-row';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';

export function ImportSummary({ result }: { result: ImportResult }): ReactElement {
  const { created, updated, unchanged, newDepartments, changes } = result;
  const unlisted = created + updated - changes.length;
  return (
    <>
      <View style={styles.counts}>
        {Object.entries({ New: created, Changed: updated, Same: unchanged }).map(([label, count]) => (
          <Card key={label} style={styles.count}>
            <Text variant="title">{count.toLocaleString('en')}</Text>
            <Text variant="small" color="muted">
              {label}
            </Text>
          </Card>
        ))}
      </View>
      {newDepartments.length > 0 && <LabelValue label="New departments">{newDepartments.join(', ')}</LabelValue>}
      <View>
        {changes.map(({ row, name, email, isNew, changed }) => (
          <MenuRow
            key={row}
            label={name}
            detail={isNew ? email : changed.join(', ')}
            value={<StatusPill label={isNew ? 'New' : 'Changed'} tone={isNew ? 'success' : 'info'} />}
          />
        ))}
      </View>
      {unlisted > 0 && (
        <Text variant="small" color="muted" centered>
          And {unlisted.toLocaleString('en')} more.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  count: { flexGrow: 1, minWidth: '28%', gap: 0, padding: space.md },
});
