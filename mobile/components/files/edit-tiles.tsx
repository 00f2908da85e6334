import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, space } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-theme';
import { useUploadProgress } from '@/stores/uploads';

import { FileTile } from './file-tile';
import { ProgressBar } from './progress-bar';
import type { AttachedFile } from './use-attachment';

const SIDE = 80;

interface RemovableTileProps {
  file: AttachedFile;
  onPreview: (photo: AttachedFile) => void;
  onRemove: () => void;
}

export function RemovableTile({ file, onPreview, onRemove }: RemovableTileProps): ReactElement {
  const styles = useStyles();
  const sent = useUploadProgress(file.id);
  return (
    <View>
      <FileTile file={file} onPreview={onPreview} style={styles.square} />
      {sent === undefined ? (
        <Touchable aria-label={`Remove ${file.fileName}`} onPress={onRemove} style={styles.removeTarget}>
          <View style={styles.removeMark}>
            <Icon name="close" size={16} color="page" />
          </View>
        </Touchable>
      ) : (
        <View style={styles.progress}>
          <ProgressBar label={`Uploading ${file.fileName}`} share={sent} />
        </View>
      )}
    </View>
  );
}

interface AddTileProps {
  icon: IconName;
  caption: string;
  label: string;
  invalid: boolean;
  onPress: () => void;
}

export function AddTile({ icon, caption, label, invalid, onPress }: AddTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.square, styles.dashed, invalid && styles.invalid]}>
      <Icon name={icon} color="accent" />
      <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </Touchable>
  );
}

/** Holds the place of a file while it is shrunk and stored. */
export function BusyTile(): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  return <ActivityIndicator aria-label="Attaching" color={colors.accentMark} style={[styles.square, styles.dashed]} />;
}

const useStyles = themedStyles((colors) => ({
  square: { width: SIDE, height: SIDE },
  dashed: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.sm,
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.danger },
  // It hangs over the corner, which leaves the middle of the tile for opening the file.
  removeTarget: {
    position: 'absolute',
    top: -10,
    right: -10,
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  removeMark: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.secondary },
  progress: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
}));
