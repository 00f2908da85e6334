import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { templateLook } from '@/components/records/categories';
import { NothingFound, type ListSearch } from '@/components/records/list-search';
import { UrgentPill } from '@/components/records/record-pills';
import { useKeyValuesLine } from '@/components/records/use-key-values';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { themedStyles } from '@/hooks/use-theme';
import { prefetchRecord } from '@/lib/cache/record-cache';
import { describeMoment } from '@/lib/format/time-words';

import { DeleteDraftDialog } from './delete-draft-dialog';
import { findDraft } from './draft-store';
import { resumeDraft } from './open-draft';
import { useDraftRows, type DraftRow } from './use-draft-rows';

/** The Draft segment of My Forms. */
export function DraftList({ search }: { search: ListSearch }): ReactElement {
  const { rows, query } = useDraftRows(search.q);
  const online = useOnline();
  const [deleting, setDeleting] = useState<DraftRow>();
  const isKnown = rows.length > 0 || query.data !== undefined || !online;
  return (
    <>
      <PagedList<DraftRow>
        query={query}
        items={isKnown ? rows : undefined}
        renderItem={(row) => <Row row={row} onDelete={() => setDeleting(row)} />}
        empty={
          search.q ? (
            <NothingFound listName="Draft" {...search} />
          ) : (
            <EmptyState
              icon="edit-note"
              message="No drafts."
              hint="A form is kept here from the moment you start filling it in."
              action={{ label: 'Start a form', onPress: () => router.navigate('/new') }}
            />
          )
        }
      />
      {deleting && <DeleteDraftDialog id={deleting.id} title={deleting.title} onClose={() => setDeleting(undefined)} />}
    </>
  );
}

function Row({ row, onDelete }: { row: DraftRow; onDelete: () => void }): ReactElement {
  const styles = useStyles();
  const keyValues = useKeyValuesLine(row.keyValues);
  const edited = describeMoment(row.updatedAt, useNow());

  // A draft from another device is fetched as it comes into sight, so that it opens at once, and offline too.
  useEffect(() => {
    if (!findDraft(row.id)) prefetchRecord(row.id);
  }, [row.id, row.updatedAt]);

  return (
    <View style={styles.row}>
      <Touchable onPress={() => resumeDraft(row.id)} style={styles.opener}>
        <IconTile {...templateLook(row)} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {row.title}
          </Text>
          {keyValues.length > 0 && (
            <Text variant="callout" numberOfLines={1}>
              {keyValues}
            </Text>
          )}
          <Text variant="small" color="muted">
            Edited {edited}
            {row.onDeviceOnly && ' · On this device'}
          </Text>
        </View>
        {row.urgent && <UrgentPill />}
      </Touchable>
      <IconButton icon="delete-outline" color="muted" label={`Delete draft: ${row.title}`} onPress={onDelete} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.rule },
  opener: { flex: 1, flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 1 },
}));
