import type { RedrawnProps } from './ground';

/** A phone's player converts HDR by itself. */
export const Redrawn = (_props: RedrawnProps) => null;
