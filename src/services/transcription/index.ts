export { transcribeGap, transcribePassage } from './passage';
export { projectCheckpoints } from './checkpoints';
