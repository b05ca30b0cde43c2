import { bytesOf } from '../blobs';

/**
 * WebKit's `AudioData.copyTo` can crash the page when it is asked for a plane: in WebKitGTK 2.50 if it need not
 * convert the samples, and in Safari 26 for some channels (https://github.com/WebKit/WebKit/pull/55085). Mediabunny
 * makes such calls too, so the method itself is replaced, by one that takes the plane from a converted copy of all.
 */
export function makeCopiesSafe(): void {
  if (typeof AudioData === 'undefined' || !navigator.vendor.startsWith('Apple')) return;
  // eslint-disable-next-line @typescript-eslint/unbound-method
  const { copyTo } = AudioData.prototype;
  AudioData.prototype.copyTo = function (destination, options) {
    if (options.format !== 'f32-planar') return copyTo.call(this, destination, options);
    const { numberOfChannels, numberOfFrames } = this;
    const { planeIndex, frameOffset = 0, frameCount = numberOfFrames - frameOffset } = options;
    const isWhole = this.format?.startsWith('s16');
    const all = new (isWhole ? Float32Array : Int16Array)(numberOfChannels * numberOfFrames);
    copyTo.call(this, all, { planeIndex: 0, format: isWhole ? 'f32' : 's16' });

    const { buffer, byteOffset } = bytesOf(destination);
    const plane = new Float32Array(buffer, byteOffset, frameCount);
    const scale = isWhole ? 1 : 1 / 32768;
    for (let at = 0; at < frameCount; at++)
      plane[at] = all[(frameOffset + at) * numberOfChannels + planeIndex]! * scale;
  };
}
