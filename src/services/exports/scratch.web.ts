import type { LocalFile } from '@/types/files';

/** A finished Blob is copied into IndexedDB. */
export const copiesWhileStoring: number = 2;

export const discardScratch = async ({ uri }: LocalFile): Promise<void> => URL.revokeObjectURL(uri);
