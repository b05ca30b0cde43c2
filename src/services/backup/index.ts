import { perWorkspace } from '../workspace/workspace';
import { createBackups } from './createBackups';
import { zipDevice } from './zip/device';

export type { SendOptions } from './createBackups';
export { isBackupDue } from './reminder';
export type { Restored } from './restore';
export { type SpaceUse, spaceUse } from './space';
export { pickZip } from './zip/device';

export const backupsOf = perWorkspace((workspace) => createBackups(workspace, zipDevice));
