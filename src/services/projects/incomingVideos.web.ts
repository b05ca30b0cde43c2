import type { PickedFile } from '@/types/files';

/** Reports files that are dropped on the page. */
export function watchIncomingVideos(onVideos: (files: PickedFile[]) => void): () => void {
  const listening = new AbortController();
  const carriesFiles = (event: DragEvent) => event.dataTransfer?.types.includes('Files');
  const onDrop = (event: DragEvent) => {
    if (!carriesFiles(event)) return;
    event.preventDefault();
    const files = Array.from(event.dataTransfer?.files ?? []);
    onVideos(
      files.map((blob) => ({ uri: URL.createObjectURL(blob), blob, name: blob.name, sizeBytes: blob.size })),
    );
  };
  addEventListener('dragover', (event) => carriesFiles(event) && event.preventDefault(), listening);
  addEventListener('drop', onDrop, listening);
  return () => listening.abort();
}
