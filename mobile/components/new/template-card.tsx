import type { Template } from '@form-approval/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { startForm } from '@/components/drafts/open-draft';
import { templateLook } from '@/components/records/categories';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';

export const TemplateCard = memo(function TemplateCard({ template }: { template: Template }): ReactElement {
  return (
    <Card onPress={() => startForm(template)} style={styles.card}>
      <IconTile {...templateLook(template)} size={52} />
      <View style={styles.words}>
        <Text variant="strong">{template.name}</Text>
        {!!template.description && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {template.description}
          </Text>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md, marginBottom: space.sm },
  words: { flex: 1, gap: 2 },
});
