import type { CaptionRenderer } from '@/rendering/types';
import type { LocalFile } from '@/types/files';
import { runChecks } from '../runChecks';
import { shaping } from './shaping';
import { sound, timing } from './sound';
import { storage } from './storage';
import type { DeviceTools } from './types';
import { burnIn, picture, sampleCaptions } from './video';

export const DEVICE_CHECKS = [storage, shaping, burnIn, picture, sound, timing];

interface Device extends Omit<DeviceTools, 'burned'> {
  discard: (scratch: LocalFile) => Promise<void>;
}

/** Runs the checks that need no network. They share one renderer and one export, and leave neither behind. */
export async function checkDevice(device: Device, options: Parameters<typeof runChecks>[2]): Promise<void> {
  const { media, sample } = device;
  const { signal } = options;
  let loading: Promise<CaptionRenderer> | undefined;
  let burning: ReturnType<DeviceTools['burned']> | undefined;
  const renderer = () => (loading ??= device.renderer());
  const captions = sampleCaptions(sample.words);
  const burned = () =>
    (burning ??= renderer().then((loaded) =>
      media.burnIn({ source: sample.file, captions, renderer: loaded, signal }),
    ));
  try {
    await runChecks(DEVICE_CHECKS, { ...device, renderer, burned, signal }, options);
  } finally {
    await Promise.allSettled([
      burning?.then(({ file }) => device.discard(file)),
      loading?.then((loaded) => loaded.dispose()),
    ]);
  }
}
