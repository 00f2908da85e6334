import type { TemplateSummary } from '@form-approval/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { startForm } from '@/components/drafts/open-draft';
import { templateLook } from '@/components/records/categories';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import { useIsTemplateKept } from '@/lib/cache/kept-templates';

export const TemplateCard = memo(function TemplateCard({ template }: { template: TemplateSummary }): ReactElement {
  const online = useOnline();
  const isKept = useIsTemplateKept(template.id);
  return (
    <Card onPress={() => startForm(template.id)} style={styles.card}>
      <IconTile {...templateLook(template)} size={52} />
      <View style={styles.words}>
        <Text variant="strong">{template.name}</Text>
        {!!template.description && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {template.description}
          </Text>
        )}
        {!online && !isKept && (
          <Text variant="small" color="warning">
            Not on this device. Connect to open it.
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
