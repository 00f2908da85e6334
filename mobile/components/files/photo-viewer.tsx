import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { usePictureUri, useShareFile, type AttachedFile } from '@/hooks/use-attachment';

import { DarkStage } from './dark-stage';

const ZOOM = 2.5;

interface PhotoViewerProps {
  photos: AttachedFile[];
  current: AttachedFile;
  onShow: (photo: AttachedFile | undefined) => void;
}

export function PhotoViewer({ photos, current, onShow }: PhotoViewerProps): ReactElement {
  const picture = usePictureUri(current);
  const { share, sharing } = useShareFile(current);
  const [zoomed, setZoomed] = useState(false);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  // Zooming keeps the middle of the photo in the middle.
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const scale = zoomed ? ZOOM : 1;
  const index = photos.findIndex(({ id }) => id === current.id);
  const [previous, next] = [photos[index - 1], photos[index + 1]];

  return (
    <DarkStage
      title={current.fileName}
      onClose={() => onShow(undefined)}
      action={
        <>
          <IconButton
            icon={zoomed ? 'zoom-out' : 'zoom-in'}
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="ios-share" label="Share or save" disabled={sharing} onPress={share} />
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
                  style={{ width: frame.width * scale, height: frame.height * scale }}
                />
              </ScrollView>
            </ScrollView>
          )}
        </QueryView>
      </View>
    </DarkStage>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
