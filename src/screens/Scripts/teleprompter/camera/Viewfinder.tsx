import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useLoaded } from '@/hooks/useLoaded';
import { VIDEO_BIT_RATE } from '@/services/recording';
import { askForCamera, recorderOf } from '@/services/recording/phoneCamera';
import { AppError } from '@/utils/errors';
import type { ViewfinderProps } from './types';

const allowed = () => askForCamera().then(() => true);

export function Viewfinder({ facing, onReady, onError }: ViewfinderProps) {
  const view = useRef<CameraView>(null);
  const { value: isAllowed, error } = useLoaded(allowed);
  useEffect(() => void (error && onError(error)), [error, onError]);
  if (!isAllowed) return null;
  return (
    <CameraView
      ref={view}
      mode="video"
      facing={facing}
      videoQuality="1080p"
      videoBitrate={VIDEO_BIT_RATE}
      onCameraReady={() => view.current && onReady(recorderOf(view.current))}
      onMountError={(cause) => onError(new AppError('recording.errors.cameraFailed', {}, { cause }))}
      style={StyleSheet.absoluteFill}
    />
  );
}
