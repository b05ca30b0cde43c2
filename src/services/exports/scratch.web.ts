export { discardScratch } from '../media/web/scratch';

/** A scratch file is copied into IndexedDB. */
export const copiesWhileStoring: number = 2;
