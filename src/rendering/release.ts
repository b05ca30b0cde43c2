/** Frees a paragraph builder or a mask filter. On a phone they have no `dispose`, and are left to the collector. */
export const release = (object: object): void => (object as { dispose?: () => void }).dispose?.();
