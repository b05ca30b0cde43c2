import { loadNodeTypesetting } from '../../../../tools/skia/nodeRenderer';
import { subtitleText } from '../write';

export const FRAME = { width: 540, height: 960 };

export const write = (captions, format, options = {}) =>
  subtitleText(captions, { format, frame: FRAME, ...options }, loadNodeTypesetting);
