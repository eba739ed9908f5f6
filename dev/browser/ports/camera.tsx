import type { Camera, ViewfinderProps } from '../../../packages/app/src/ports/photos';

import { useEffect, useImperativeHandle, useRef } from 'react';
import { noop } from 'es-toolkit';

import { $switches } from '../switches';

const openWebcam = () => navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
const stop = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function Viewfinder({ shutter, onReady, onError }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const element = video.current!;
    const opening = openWebcam();
    opening.then(
      (stream) => (element.srcObject = stream),
      () => element.dispatchEvent(new Event('error')),
    );
    return () => void opening.then(stop, noop);
  }, []);

  useImperativeHandle(shutter, () => ({
    async capture() {
      const frame = video.current!;
      const canvas = new OffscreenCanvas(frame.videoWidth, frame.videoHeight);
      canvas.getContext('2d')?.drawImage(frame, 0, 0);
      return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })) };
    },
  }));

  const style = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;
  return (
    <video ref={video} aria-hidden autoPlay muted playsInline onPlaying={onReady} onError={onError} style={style} />
  );
}

export const camera: Camera = {
  Viewfinder,
  async requestAccess() {
    if ($switches.get().isCameraDenied) return 'denied';
    try {
      stop(await openWebcam());
      return 'granted';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotFoundError' ? 'noCamera' : 'denied';
    }
  },
};
