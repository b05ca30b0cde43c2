import { useEffect, useRef } from 'react';
import { fitted } from '@/captions/framing';
import { hasOtherShape } from '@/services/media/web/picture/footagePainter';
import type { RedrawnProps } from './ground';

const HDR_TRANSFERS = ['pq', 'hlg'];

function isHdr(video: HTMLVideoElement): boolean {
  try {
    const frame = new VideoFrame(video, { timestamp: 0 });
    const { transfer } = frame.colorSpace;
    frame.close();
    return HDR_TRANSFERS.includes(transfer ?? '');
  } catch {
    // A player can say that it has a frame before it has.
    return false;
  }
}

/**
 * Covers the player with its frames as an export draws them, where the two would differ: a player may show HDR
 * washed out, and it stretches a recording whose shape changes part-way. Otherwise it stays empty.
 */
export function Redrawn({ view, width, height }: RedrawnProps) {
  const canvas = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const video = view.current?.nativeRef.current as HTMLVideoElement | undefined;
    const target = canvas.current;
    if (!video || !target || !(width >= 1 && height >= 1)) return;
    const room = {
      width: Math.round(width * devicePixelRatio),
      height: Math.round(height * devicePixelRatio),
    };
    let request = 0;

    function follow() {
      video!.cancelVideoFrameCallback(request);
      if (video!.readyState < HTMLMediaElement.HAVE_CURRENT_DATA) return;
      const frame = { width: video!.videoWidth, height: video!.videoHeight };
      const reshaped = hasOtherShape(frame, room);
      target!.hidden = !(frame.width && (reshaped || isHdr(video!)));
      if (target!.hidden) return;
      const context = Object.assign(target!, room).getContext('2d', { alpha: false })!;
      const size = reshaped ? fitted(frame, room) : room;
      const draw = () => {
        context.drawImage(
          video!,
          (room.width - size.width) / 2,
          (room.height - size.height) / 2,
          size.width,
          size.height,
        );
        request = video!.requestVideoFrameCallback(draw);
      };
      draw();
    }

    const listening = new AbortController();
    for (const event of ['loadeddata', 'resize', 'seeked']) video.addEventListener(event, follow, listening);
    follow();
    return () => {
      listening.abort();
      video.cancelVideoFrameCallback(request);
    };
  }, [view, width, height]);

  return (
    <canvas ref={canvas} hidden style={{ position: 'absolute', width, height, pointerEvents: 'none' }} />
  );
}
