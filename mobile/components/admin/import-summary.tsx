import { countOf, roleLabel } from '@form-approval/core';
import type { ImportResult } from '@form-approval/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { LabelValue } from '@/components/ui/label-value';
import { MenuRow } from '@/components/ui/menu-row';
import { Notice } from '@/components/ui/notice';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';

const MOST_NAMED = 30;

function inWords(names: string[]): string {
  const others = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (others > 0 ? ` and ${countOf(others, 'other')}` : '');
}

export function ImportSummary({ result }: { result: ImportResult }): ReactElement {
  const { created, updated, unchanged, newDepartments, newRoles, newAdmins, ignoredColumns, changes } = result;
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
      {newAdmins.length > 0 && (
        <Notice
          tone="warning"
          title={countOf(newAdmins.length, 'new administrator')}
          message={`${inWords(newAdmins)} will be able to change people and templates.`}
        />
      )}
      {newRoles.length > 0 && (
        <Notice
          tone="warning"
          title={countOf(newRoles.length, 'new role')}
          message={`${inWords(newRoles.map(roleLabel))}. If these are job titles, rename that column, and it is ignored.`}
        />
      )}
      {newDepartments.length > 0 && <LabelValue label="New departments">{inWords(newDepartments)}</LabelValue>}
      {ignoredColumns.length > 0 && <LabelValue label="Ignored columns">{inWords(ignoredColumns)}</LabelValue>}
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
