import type { PickedFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import { takeSharedFiles } from '../offline/sharedFiles';

const picked = (blob: File): PickedFile => ({
  uri: URL.createObjectURL(blob),
  blob,
  name: blob.name,
  sizeBytes: blob.size,
});

/** Reports files that are dropped on the page, or that another app shared with the installed web app. */
export function watchIncomingVideos(
  onVideos: (files: PickedFile[]) => void,
  onError: (error: unknown) => void,
): () => void {
  takeSharedFiles().then(
    (files) => files.length > 0 && onVideos(files.map(picked)),
    (cause) => onError(new AppError('home.errors.shareFailed', {}, { cause })),
  );

  const listening = new AbortController();
  const carriesFiles = (event: DragEvent) => event.dataTransfer?.types.includes('Files');
  const onDrop = (event: DragEvent) => {
    if (!carriesFiles(event)) return;
    event.preventDefault();
    onVideos(Array.from(event.dataTransfer?.files ?? [], picked));
  };
  addEventListener('dragover', (event) => carriesFiles(event) && event.preventDefault(), listening);
  addEventListener('drop', onDrop, listening);
  return () => listening.abort();
}
