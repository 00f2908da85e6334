import { kindOf, type Field } from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { CameraOverlay } from '@/components/files/camera-overlay';
import type { PickedFile } from '@/components/files/take-in-file';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';

import { attachFiles } from './use-attaching';
import { useFormStore } from './use-open-form';

export function photoColumnOf({ columns = [] }: Field): Field | undefined {
  return columns.find(({ type, showIf }) => kindOf(type).refersTo === 'attachment' && !showIf);
}

/** Starts a row from the camera, so that a pile of receipts takes two taps each. */
export function PhotoRowButton({ table, column }: { table: Field; column: Field }): ReactElement {
  const store = useFormStore();
  const [cameraOpen, setCameraOpen] = useState(false);

  function openCamera(): void {
    Keyboard.dismiss();
    setCameraOpen(true);
  }

  async function addPhoto(photo: PickedFile): Promise<void> {
    setCameraOpen(false);
    const id = store.getState().addRow(table, { reusesUntouched: true });
    const problem = await attachFiles(store, { key: column.key, row: { table: table.key, id } }, [photo]);
    if (problem) showToast(problem, { tone: 'danger' });
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="photo-camera"
        label="Add by photo"
        accessibilityLabel={`Add by photo to ${table.label}`}
        onPress={openCamera}
      />
      {cameraOpen && <CameraOverlay onClose={() => setCameraOpen(false)} onTake={(photo) => void addPhoto(photo)} />}
    </>
  );
}
