import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';

import type { ViewfinderProps } from './viewfinder';

const BACK_CAMERA: MediaTrackConstraints = { facingMode: 'environment', width: 1920, height: 1440 };

const switchOff = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

/** On the web expo-camera asks for no size and gets 640×480, at which a receipt cannot be read. */
export function Viewfinder({ ref, torch, onReady, onError }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream>();
  const fail = useEffectEvent(() => onError());

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA });
    opening.then(setStream, () => fail());
    return () => void opening.then(switchOff, () => undefined);
  }, []);

  useEffect(() => {
    if (video.current && stream) video.current.srcObject = stream;
  }, [stream]);

  useEffect(() => {
    const [track] = stream?.getVideoTracks() ?? [];
    // A camera with no light has no such setting.
    if (track?.getSettings().torch !== !torch) return;
    void track.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] }).catch(() => undefined);
  }, [stream, torch]);

  useImperativeHandle(ref, () => ({
    async takePhoto(quality) {
      if (!video.current) throw new Error('The camera is closed.');
      const canvas = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
      canvas.getContext('2d')?.drawImage(video.current, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
    },
  }));

  return <video ref={video} aria-hidden autoPlay muted playsInline onPlaying={onReady} style={picture} />;
}

const picture = { position: 'absolute', width: '100%', height: '100%' } as const;
