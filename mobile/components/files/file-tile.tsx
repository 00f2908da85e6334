import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-theme';
import { formatSize, isPicture } from '@/lib/files/file-info';
import { openFile } from '@/lib/files/share-file';

import { useOpenOrShareFile, useThumbnailUri, type AttachedFile } from './use-attachment';

interface FileTileProps {
  file: AttachedFile;
  onPreview: (photo: AttachedFile) => void;
  style: StyleProp<ViewStyle>;
}

/** A picture's thumbnail, which opens it full screen, or a document's name, which opens it for reading. */
export function FileTile({ file, onPreview, style }: FileTileProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const { data: uri, isFetching } = useThumbnailUri(file);
  const { handOver, busy } = useOpenOrShareFile(file, openFile);
  const documentIcon = file.mime === 'application/pdf' ? 'picture-as-pdf' : 'insert-drive-file';
  return (
    <Touchable
      aria-label={`Open ${file.fileName}, ${formatSize(file.sizeBytes)}`}
      onPress={isPicture(file) ? () => onPreview(file) : handOver}
      style={[styles.tile, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={file.fileName}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={styles.document}>
          {busy || isFetching ? (
            <ActivityIndicator aria-hidden color={colors.accentMark} />
          ) : (
            <Icon name={isPicture(file) ? 'image' : documentIcon} color="secondary" />
          )}
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            centered
            style={styles.name}
          >
            {file.fileName}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.fill,
  },
  document: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
  name: { maxWidth: '100%' },
}));
