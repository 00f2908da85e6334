import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { shareFile } from '@/lib/files/share-file';

import { MediaOverlay } from './media-overlay';
import type { Size } from './photo-size';
import { useOpenOrShareFile, usePictureUri, type AttachedFile } from './use-attachment';

const ZOOM = 2.5;

/** A long receipt is a sliver when it is shown whole, so zooming goes on until the photo fills the frame both ways. */
function zoomedSize(photo: Size, frame: Size): Size {
  const fits = [frame.width / photo.width, frame.height / photo.height];
  const scale = Math.max(Math.min(...fits) * ZOOM, ...fits);
  return { width: photo.width * scale, height: photo.height * scale };
}

interface PhotoViewerProps {
  photos: AttachedFile[];
  current: AttachedFile;
  onShow: (photo: AttachedFile | undefined) => void;
}

export function PhotoViewer({ photos, current, onShow }: PhotoViewerProps): ReactElement {
  const picture = usePictureUri(current);
  const { handOver, busy } = useOpenOrShareFile(current, shareFile);
  const [zoomed, setZoomed] = useState(false);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [photoSize, setPhotoSize] = useState<Size>();
  // Zooming keeps the middle of the photo in the middle.
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const index = photos.findIndex(({ id }) => id === current.id);
  const [previous, next] = [photos[index - 1], photos[index + 1]];

  return (
    <MediaOverlay
      title={current.fileName}
      onClose={() => onShow(undefined)}
      action={
        <>
          <IconButton
            icon={zoomed ? 'zoom-out' : 'zoom-in'}
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="ios-share" label="Share or save" disabled={busy} onPress={handOver} />
        </>
      }
      controls={
        photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              disabled={!previous}
              onPress={() => onShow(previous)}
            />
            <Text color="secondary">{`${index + 1} of ${photos.length}`}</Text>
            <IconButton icon="chevron-right" label="Next photo" disabled={!next} onPress={() => onShow(next)} />
          </>
        )
      }
    >
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <QueryView query={picture}>
          {(uri) => (
            <ScrollView
              ref={down}
              maximumZoomScale={ZOOM}
              onContentSizeChange={(_, height) =>
                down.current?.scrollTo({ y: (height - frame.height) / 2, animated: false })
              }
            >
              <ScrollView
                horizontal
                ref={across}
                onContentSizeChange={(width) =>
                  across.current?.scrollTo({ x: (width - frame.width) / 2, animated: false })
                }
              >
                <Image
                  source={{ uri }}
                  accessibilityLabel={current.fileName}
                  contentFit="contain"
                  cachePolicy="memory"
                  onLoad={({ source }) => setPhotoSize(source)}
                  style={zoomed ? zoomedSize(photoSize ?? frame, frame) : { width: frame.width, height: frame.height }}
                />
              </ScrollView>
            </ScrollView>
          )}
        </QueryView>
      </View>
    </MediaOverlay>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
