import { CATEGORIES, CATEGORY_LABELS, type Category, type TemplateSummary } from '@form-approval/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecentTemplateIds } from '@/components/drafts/recent-templates';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCell } from '@/components/ui/list-cell';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { size, space } from '@/constants/theme';
import { templatesQuery } from '@/lib/cache/templates';

import { arrangeTemplates } from './arrange-templates';
import { TemplateCard } from './template-card';

type Item = TemplateSummary | string;

function renderItem({ item }: { item: Item }): ReactElement {
  if (typeof item !== 'string') return <TemplateCard template={item} />;
  return (
    <Text role="heading" aria-level={2} variant="heading" style={styles.heading}>
      {item}
    </Text>
  );
}

export function TemplateList({ search }: { search: string }): ReactElement {
  const templates = useQuery(templatesQuery);
  const { refetch } = templates;
  const recentIds = useRecentTemplateIds() ?? [];
  const [category, setCategory] = useState<Category>();
  const list = useRef<FlashListRef<Item>>(null);

  // The tab stays mounted, and an admin may have published since it was last in sight.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  const chips = (
    <View style={styles.chips}>
      <ChipGroup label="Categories">
        {CATEGORIES.map((one) => (
          <Chip
            key={one}
            label={CATEGORY_LABELS[one]}
            selected={one === category}
            onPress={() => setCategory(one === category ? undefined : one)}
          />
        ))}
      </ChipGroup>
    </View>
  );
  const empty = category ? (
    <EmptyState
      icon="search-off"
      message={`No ${search ? 'matching ' : ''}forms in ${CATEGORY_LABELS[category]}.`}
      action={{ label: 'Look in all categories', onPress: () => setCategory(undefined) }}
    />
  ) : (
    <EmptyState
      icon="search-off"
      message={search ? 'No forms match.' : 'No forms are open to you yet.'}
      hint={search ? 'Try another word, or ask your administrator for the form.' : 'Ask your administrator.'}
    />
  );
  return (
    <View style={styles.page}>
      <QueryView query={templates}>
        {({ items }) => (
          <FlashList
            CellRendererComponent={ListCell}
            ref={list}
            role="region"
            aria-label={search ? `Forms matching ${search}` : 'Forms'}
            data={arrangeTemplates(items, { category, search, recentIds })}
            renderItem={renderItem}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            getItemType={(item) => typeof item}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            style={styles.list}
            contentContainerStyle={styles.content}
            ListHeaderComponent={chips}
            ListEmptyComponent={empty}
          />
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: size.gutter },
  list: { marginHorizontal: -size.gutter },
  content: { paddingHorizontal: size.gutter, paddingBottom: space.lg },
  chips: { paddingBottom: space.sm },
  heading: { paddingTop: space.sm, paddingBottom: space.sm },
});
