/** Cutting a project by its words, and making clips of it. */
export { type Cutter, cutterOf } from './cutter';
export { type SuggestedClip, suggestClips } from './suggestClips';
