import { Canvas, Picture, type SkCanvas, Skia } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Painting } from './painting.types';

function record(draw: (canvas: SkCanvas) => void) {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function usePainting(width: number, height: number): Painting {
  const [blank] = useState(() => record(() => {}));
  const picture = useSharedValue(blank);
  return useMemo(
    () => ({
      canvas: (
        <Canvas colorSpace="srgb" style={{ width, height }}>
          <Picture picture={picture} />
        </Canvas>
      ),
      paint: (draw) => {
        'worklet';
        picture.set(record(draw));
      },
    }),
    [picture, width, height],
  );
}
