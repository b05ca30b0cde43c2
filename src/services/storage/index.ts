export type { EditSession } from './editSession';
export { mayBeCleared } from './persistence';
export type { SingleRecord } from './singleRecord';
