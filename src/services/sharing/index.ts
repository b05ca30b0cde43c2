export { extensionOf, safeFileName } from './fileNames';
export { pickDocument, pickPhoto } from './pickers';
export {
  canShare,
  chooseFolder,
  hasGallery,
  saveToFiles,
  saveToGallery,
  shareFile,
  textFile,
} from './sharing';
export type { Deliver } from './types';
