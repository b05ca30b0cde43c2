export { billingOf } from './billing';
export type { Product } from './types';
