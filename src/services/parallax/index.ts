export { clipOf } from './clip';
export { clipSize, FRAME_RATE } from './film';
