import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import type { PickedFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import { createMutex } from '@/utils/mutex';
import { cacheFolder, takeIn } from '../storage/phoneCache';

const inTurn = createMutex();

async function takeShared(): Promise<PickedFile[]> {
  // Frees, at launch, the videos that a killed app never made projects of.
  cacheFolder('incoming');
  if (getSharedPayloads().length === 0) return [];
  try {
    const taken: PickedFile[] = [];
    for (const { contentUri, originalName } of await getResolvedSharedPayloadsAsync()) {
      if (!contentUri) continue;
      taken.push({ ...(await takeIn(contentUri)), name: originalName ?? 'video.mp4', temporary: true });
    }
    return taken;
  } catch (cause) {
    throw new AppError('home.errors.shareFailed', {}, { cause });
  } finally {
    clearSharedPayloads();
  }
}

/** Reports videos that another app, such as WhatsApp or the gallery, shares with ours. */
export function watchIncomingVideos(
  onVideos: (files: PickedFile[]) => void,
  onError: (error: unknown) => void,
) {
  const look = () =>
    void inTurn('share', takeShared).then((files) => files.length > 0 && onVideos(files), onError);
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && look()),
    Linking.addEventListener('url', look),
  ];
  look();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
