export { loadCanvasKit } from './canvasKit';
export { installApp } from './updates';
