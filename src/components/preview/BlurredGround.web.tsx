import { useEffect, useRef } from 'react';
import { BLUR } from '@/captions/framing';
import type { GroundProps } from './ground';

/** So few pixels across are enough for a picture that is blurred. */
const SHORT_SIDE = 96;
/** The picture's edge is drawn on this far outside the frame, in deviations, or the blur would darken the rim. */
const OVERSCAN = 3;

/** Copies each frame that the player shows onto a small canvas, which the browser blurs. */
export function BlurredGround({ view, source, crop, shown }: GroundProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { x, y, width, height } = crop;
  const scale = SHORT_SIDE / Math.min(width, height);
  const rim = Math.ceil(OVERSCAN * BLUR.deviation * SHORT_SIDE);
  const [across, down] = [Math.round(width * scale), Math.round(height * scale)];

  useEffect(() => {
    const video = view.current?.nativeRef.current as HTMLVideoElement | undefined;
    const context = canvas.current?.getContext('2d');
    if (!video || !context) return;
    let request = 0;
    const draw = () => {
      const [kx, ky] = [video.videoWidth / source.width, video.videoHeight / source.height];
      const part = [x * kx, y * ky, width * kx, height * ky] as const;
      context.drawImage(video, ...part, 0, 0, across + 2 * rim, down + 2 * rim);
      context.drawImage(video, ...part, rim, rim, across, down);
      request = video.requestVideoFrameCallback(draw);
    };
    draw();
    return () => video.cancelVideoFrameCallback(request);
  }, [view, source.width, source.height, x, y, width, height, across, down, rim]);

  const margin = (rim * shown.width) / across;
  return (
    <canvas
      ref={canvas}
      width={across + 2 * rim}
      height={down + 2 * rim}
      style={{
        position: 'absolute',
        left: -margin,
        top: -margin,
        width: shown.width + 2 * margin,
        height: shown.height + 2 * margin,
        filter: `blur(${BLUR.deviation * Math.min(shown.width, shown.height)}px) brightness(${BLUR.brightness})`,
      }}
    />
  );
}
