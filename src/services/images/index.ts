export { imageOf } from './generate';
export { illustrationOf } from './illustrate';
export { type Photo, preparePhoto } from './photo';
export { rasterise } from './rasterise';
export { imageFormOf, SHAPE_NAMES } from './request';
