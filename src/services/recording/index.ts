import { perWorkspace } from '../workspace/workspace';
import { findLeftover } from './leftover';
import { createTakes } from './takes';

export type { Recorded, Take } from './takes';
export { type Facing, type Recorder, VIDEO_BIT_RATE } from './types';

export const recordingsOf = perWorkspace((workspace) => createTakes(workspace, findLeftover));
