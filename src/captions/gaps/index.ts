export { dismissGap, fillGap, restoreDropped } from './edits';
export { gapsAmong, openGaps } from './find';
export type { Gap } from './schema';
