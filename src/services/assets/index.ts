export { assetsOf } from './assets';
export { lengthError } from './checkText';
export { makeAsset, needsPro, toolTask } from './jobs';
export { type Asset, type AssetKind, fileNameOf, type Maker, MIME_TYPES } from './model';
