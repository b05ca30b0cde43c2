export { media } from './engine';
