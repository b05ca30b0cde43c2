/** The geometry that the preview and both export engines share. */
export {
  DEFAULT_BACKDROP,
  type Slide,
  slideAreaAt,
  slidesOf,
  SOUND_ONLY_FRAME,
  spreadEvenly,
} from './backdrop';
export {
  type Area,
  BLUR,
  centreAt,
  cropAround,
  cropAt,
  fitted,
  frameSize,
  groundCrop,
  pictureArea,
} from './frame';
export { type Backdrop, RATIOS, type Shape, type Sound } from './schema';
