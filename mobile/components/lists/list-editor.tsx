import { countOf, searchAmong, type ListItem, type SharedList } from '@form-approval/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SearchBar } from '@/components/ui/search-bar';
import { ActionDialog } from '@/components/ui/action-dialog';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { keyboardScroll } from '@/components/ui/keyboard-scroll';
import { ListCell } from '@/components/ui/list-cell';
import { Screen } from '@/components/ui/screen';
import { size } from '@/constants/theme';
import { api } from '@/lib/api';
import { refresh } from '@/lib/cache/queries';
import { goBack } from '@/lib/navigation';

import { ImportSheet } from './import-sheet';
import { ItemRow } from './item-row';
import { ItemSheet } from './item-sheet';
import { changeList } from './list-data';
import { ListNameDialog } from './list-name-dialog';

type Popup = 'rename' | 'delete' | 'import' | { item?: ListItem };

const searchItems = searchAmong(({ name, columns = {} }: ListItem) => [name, ...Object.values(columns)].join(' '));

/** Each change is saved as it is made. */
export function ListEditor({ list }: { list: SharedList }): ReactElement {
  const [search, setSearch] = useState('');
  const [popup, setPopup] = useState<Popup>();
  const close = (): void => setPopup(undefined);

  async function deleteList(): Promise<void> {
    await api('DELETE /lists/:id', { params: { id: list.id } });
    refresh('GET /lists');
    goBack();
  }

  const actions = (
    <>
      <IconButton icon="edit" label="Rename list" onPress={() => setPopup('rename')} />
      <IconButton icon="delete-outline" label="Delete list" onPress={() => setPopup('delete')} />
    </>
  );
  const footer = (
    <ButtonRow>
      <Button label="Add item" size="large" variant="grey" onPress={() => setPopup({})} />
      <Button label="Paste or import" size="large" onPress={() => setPopup('import')} />
    </ButtonRow>
  );
  const empty =
    list.items.length > 0 ? (
      <EmptyState icon="search-off" message="Nothing matches." />
    ) : (
      <EmptyState
        icon="format-list-bulleted"
        message="This list is empty."
        hint="Paste its items, or import them from a spreadsheet."
      />
    );
  return (
    <Screen
      scroll={false}
      header={<Header title={list.name} subtitle={countOf(list.itemCount, 'item')} actions={actions} />}
      footer={footer}
    >
      {list.items.length > 0 && <SearchBar label="Search items" value={search} onChange={setSearch} />}
      <FlashList
        CellRendererComponent={ListCell}
        {...keyboardScroll}
        data={searchItems(list.items, search)}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <ItemRow item={item} onPress={() => setPopup({ item })} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        ListEmptyComponent={empty}
      />
      {typeof popup === 'object' && <ItemSheet list={list} item={popup.item} onClose={close} />}
      {popup === 'import' && <ImportSheet list={list} onClose={close} />}
      {popup === 'rename' && (
        <ListNameDialog name={list.name} onSave={(name) => changeList(list, () => ({ name }))} onClose={close} />
      )}
      {popup === 'delete' && (
        <ActionDialog
          title={`Delete “${list.name}”?`}
          message="This cannot be undone."
          confirmLabel="Delete"
          destructive
          action={deleteList}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: size.gutter } });
