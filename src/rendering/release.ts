/**
 * Frees a paragraph builder or a mask filter. On a phone they have no `dispose`, and are left to the collector:
 * https://github.com/Shopify/react-native-skia/pull/3903
 */
export const release = (object: object): void => (object as { dispose?: () => void }).dispose?.();
