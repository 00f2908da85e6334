import { checkFileCount, valueAs } from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CameraOverlay } from '@/components/files/camera-overlay';
import { AddTile, BusyTile, RemovableTile } from '@/components/files/edit-tiles';
import { FileTile } from '@/components/files/file-tile';
import { pickFromLibrary } from '@/components/files/photo-library';
import { PhotoViewer } from '@/components/files/photo-viewer';
import { pickFiles, type PickedFile } from '@/components/files/take-in-file';
import { attachedFiles, type AttachedFile } from '@/components/files/use-attachment';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FieldFrame } from '@/components/ui/field-frame';
import { showToast } from '@/components/ui/toast';
import { space } from '@/constants/theme';
import { isPicture } from '@/lib/files/file-info';

import type { EditorProps, FieldParts, ValueProps } from './parts';
import { useAttaching } from './use-attaching';
import { useOpenForm } from './use-open-form';

function AttachmentEditor({ field, address, value, frame }: EditorProps): ReactElement {
  const known = useOpenForm(({ content }) => content.files);
  const files = attachedFiles(valueAs('attachment', value) ?? [], known);
  const { attach, detach, busy, problem } = useAttaching(address);
  const [cameraOpen, setCameraOpen] = useState(false);
  const [previewed, setPreviewed] = useState<AttachedFile>();
  const [removing, setRemoving] = useState<AttachedFile>();
  const hasRoom = !busy && checkFileCount(files.length + 1) === undefined;

  function openCamera(): void {
    Keyboard.dismiss();
    setCameraOpen(true);
  }

  const pickWith = (picker: () => Promise<PickedFile[]>) => (): void => {
    picker().then(attach, () => showToast('That file could not be read.', { tone: 'danger' }));
  };

  return (
    <FieldFrame {...frame} error={problem ?? frame.error}>
      <View style={styles.tiles}>
        {files.map((file) => (
          <RemovableTile key={file.id} file={file} onPreview={setPreviewed} onRemove={() => setRemoving(file)} />
        ))}
        {busy && <BusyTile />}
        {hasRoom && (
          <>
            <AddTile
              icon="photo-camera"
              caption="Photo"
              label={`Take a photo for ${field.label}`}
              invalid={!!frame.error}
              onPress={openCamera}
            />

            <AddTile
              icon="photo-library"
              caption="Library"
              label={`Choose photos for ${field.label}`}
              invalid={!!frame.error}
              onPress={pickWith(pickFromLibrary)}
            />
            <AddTile
              icon="attach-file"
              caption="File"
              label={`Attach a file to ${field.label}`}
              invalid={!!frame.error}
              onPress={pickWith(pickFiles)}
            />
          </>
        )}
      </View>
      {cameraOpen && (
        <CameraOverlay
          onClose={() => setCameraOpen(false)}
          onTake={(photo) => {
            setCameraOpen(false);
            void attach([photo]);
          }}
        />
      )}
      {previewed && <PhotoViewer photos={files.filter(isPicture)} current={previewed} onShow={setPreviewed} />}
      {removing && (
        <ConfirmDialog
          visible
          destructive
          title="Remove this file?"
          message={removing.fileName}
          confirmLabel="Remove"
          onClose={() => setRemoving(undefined)}
          onConfirm={() => {
            detach(removing.id);
            setRemoving(undefined);
          }}
        />
      )}
    </FieldFrame>
  );
}

function AttachmentValue({ value, context }: ValueProps): ReactElement {
  const files = attachedFiles(valueAs('attachment', value) ?? [], context.files);
  const [previewed, setPreviewed] = useState<AttachedFile>();
  return (
    <View style={styles.grid}>
      {files.map((file) => (
        <View key={file.id} style={styles.third}>
          <FileTile file={file} onPreview={setPreviewed} style={styles.square} />
        </View>
      ))}
      {previewed && <PhotoViewer photos={files.filter(isPicture)} current={previewed} onShow={setPreviewed} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, paddingTop: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  third: { width: '33.33%', maxWidth: 140, padding: space.xs },
  square: { aspectRatio: 1 },
});

export const attachment: FieldParts = { Editor: AttachmentEditor, Value: AttachmentValue, width: 'wide' };
