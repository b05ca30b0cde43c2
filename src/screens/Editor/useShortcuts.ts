import type { Editor } from './editor';

/** Phones have no keys to bind. */
export const useShortcuts: (editor: Editor) => void = () => undefined;
