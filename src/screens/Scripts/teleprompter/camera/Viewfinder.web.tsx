import { useEffect, useRef } from 'react';
import { openCamera, recorderOf } from '@/services/recording/browserCamera';
import { AppError } from '@/utils/errors';
import type { ViewfinderProps } from './types';

const close = (stream?: MediaStream) => stream?.getTracks().forEach((track) => track.stop());

export function Viewfinder({ facing, onReady, onError }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    let stream: MediaStream | undefined;
    let shown = true;
    openCamera(facing).then(
      (opened) => {
        if (!shown) return close(opened);
        stream = video.current!.srcObject = opened;
        for (const track of opened.getTracks()) {
          track.onended = () => onError(new AppError('recording.errors.cameraFailed'));
        }
        onReady(recorderOf(opened));
      },
      (error: unknown) => shown && onError(error),
    );
    return () => {
      shown = false;
      close(stream);
    };
  }, [facing, onReady, onError]);

  // People expect to see themselves as in a mirror. The take itself is not mirrored.
  const transform = facing === 'front' ? 'scaleX(-1)' : undefined;
  return (
    <video
      ref={video}
      data-testid="viewfinder"
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain', transform }}
    />
  );
}
