export { systemClock } from './context';
export { awaitsKey, awaitsReset, isActive, type Job, type JobIn, type Pause } from './jobs';
export { type ProjectStatus, projectStatus } from './projectStatus';
export { PlanRefusal, queueOf } from './queue';
export { caveatsOf, describeResult, onResult } from './results';
export type { Hold } from './scheduler';
export { BACKOFF_MS } from './setback';
export { stayAwake } from './stayAwake';
