import { useCameraPermissions } from 'expo-camera';
import { format } from 'date-fns/format';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { openSettings } from '@/components/ui/open-settings';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { palettes, radius } from '@/constants/theme';

import { MediaOverlay } from './media-overlay';
import type { PickedFile } from './take-in-file';
import { Viewfinder, type Shutter } from './viewfinder';

const PHOTO_QUALITY = 0.9;

interface CameraOverlayProps {
  onTake: (photo: PickedFile) => void;
  onClose: () => void;
}

/** The camera runs inside the app, so the system has no reason to end the app while a photo is being taken. */
export function CameraOverlay({ onTake, onClose }: CameraOverlayProps): ReactElement {
  const camera = useRef<Shutter>(null);
  const [permission] = useCameraPermissions({ request: true });
  const [state, setState] = useState<'starting' | 'ready' | 'taking' | 'broken'>('starting');
  const [torch, setTorch] = useState(false);
  const isLive = permission?.granted === true && state !== 'broken';

  function take(): void {
    setState('taking');
    camera.current?.takePhoto(PHOTO_QUALITY).then(
      (uri) =>
        onTake({
          uri,
          source: 'camera',
          mime: 'image/jpeg',
          fileName: `Photo ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}.jpg`,
        }),
      () => {
        setState('ready');
        showToast('The photo could not be taken. Try again.', { tone: 'danger' });
      },
    );
  }

  const light = (
    <IconButton
      icon={torch ? 'flash-on' : 'flash-off'}
      label={torch ? 'Turn the light off' : 'Turn the light on'}
      onPress={() => setTorch(!torch)}
    />
  );
  const shutter = (
    <Touchable aria-label="Take photo" disabled={state !== 'ready'} onPress={take} style={styles.ring}>
      <View style={styles.shutter} />
    </Touchable>
  );
  return (
    <MediaOverlay title="Camera" onClose={onClose} action={isLive && light} controls={isLive && shutter}>
      {isLive && (
        <Viewfinder ref={camera} torch={torch} onReady={() => setState('ready')} onError={() => setState('broken')} />
      )}
      {state === 'broken' && (
        <EmptyState icon="no-photography" message="The camera could not be started." hint="Attach a file instead." />
      )}
      {permission?.granted === false && (
        <EmptyState
          icon="no-photography"
          message="Camera access is off"
          hint="Allow it in settings, or attach a file instead."
          action={{
            label: 'Open settings',
            onPress() {
              onClose();
              openSettings();
            },
          }}
        />
      )}
    </MediaOverlay>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 4, borderWidth: 3, borderRadius: radius.pill, borderColor: palettes.dark.onAccent },
  shutter: { width: 58, height: 58, borderRadius: radius.pill, backgroundColor: palettes.dark.onAccent },
});
