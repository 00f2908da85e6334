import { countOf } from '@form-approval/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { NewListDialog, openList } from '@/components/lists/new-list-dialog';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { MenuRow } from '@/components/ui/menu-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { listsQuery } from '@/lib/cache/kept-lists';

export default function SharedListsScreen(): ReactElement {
  const lists = useQuery(listsQuery);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      header={<Header title="Shared lists" />}
      footer={<Button label="New list" icon="add" size="large" onPress={() => setIsAdding(true)} />}
    >
      <QueryView query={lists}>
        {({ items }) => (
          <View>
            {items.length === 0 && (
              <EmptyState
                icon="format-list-bulleted"
                message="No shared lists yet."
                hint="Keep cost centres, projects, suppliers or mileage rates here, and any form can choose from them."
              />
            )}
            {items.map(({ id, name, itemCount, columnNames }) => (
              <MenuRow
                key={id}
                icon="format-list-bulleted"
                label={name}
                detail={[countOf(itemCount, 'item'), ...columnNames].join(' · ')}
                onPress={() => openList(id)}
              />
            ))}
          </View>
        )}
      </QueryView>
      {isAdding && <NewListDialog onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
