/** Carries a project over to a new cut of the same recording. */
export { followCut, type LostPassage, lostPassages } from './follow';
export { type Match, matchCut } from './match';
