export type { ListedFont } from './fontLibrary';
export { fontsOf } from './fonts';
export { warmUpRenderer } from './warmUp';
