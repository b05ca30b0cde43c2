import {
  Canvas,
  Picture,
  type SkCanvas,
  Skia,
  type SkPicture,
  useCanvasRef,
} from '@shopify/react-native-skia';
import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { Size } from '@/captions/model';
import { keepSrgb } from './keepSrgb';

export function record(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function usePicture(): SharedValue<SkPicture> {
  const [blank] = useState(() => record(() => {}));
  return useSharedValue(blank);
}

/** Shows a picture that a worklet keeps up to date, in the sRGB colours that an export has. */
export const PictureCanvas = memo(function PictureCanvas({
  picture,
  width,
  height,
}: Size & { picture: SharedValue<SkPicture> }) {
  const host = useRef<View>(null);
  const ref = useCanvasRef();
  return (
    <View ref={host} aria-hidden>
      <Canvas
        ref={ref}
        colorSpace="srgb"
        onLayout={keepSrgb && (() => keepSrgb?.(host.current, ref.current))}
        style={{ width, height }}
      >
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
});
