import type { Part } from './types';

/** A browser's parts are stored as they come, so none is ever left behind. */
export const findLeftover = (): Part | undefined => undefined;
