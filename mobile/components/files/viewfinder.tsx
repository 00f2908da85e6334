import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';

export interface Shutter {
  /** Gives the address of a new JPEG. */
  takePhoto(quality: number): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  torch: boolean;
  onReady: () => void;
  onError: () => void;
}

export function Viewfinder({ ref, torch, onReady, onError }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto(quality) {
      if (!camera.current) throw new Error('The camera is closed.');
      return (await camera.current.takePictureAsync({ imageType: 'jpg', quality })).uri;
    },
  }));
  return (
    <CameraView
      ref={camera}
      facing="back"
      enableTorch={torch}
      onCameraReady={onReady}
      onMountError={onError}
      style={{ flex: 1 }}
    />
  );
}
