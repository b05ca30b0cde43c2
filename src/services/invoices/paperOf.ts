import { INVOICE_FONT_ASSETS } from '@/assets/fonts/invoice';
import { graphics } from '@/rendering/graphics';
import { bundledBytes } from '../fonts/bundledBytes';
import { createPress } from './paper/press';

export const paperOf = createPress(graphics.Skia, (id) => bundledBytes(INVOICE_FONT_ASSETS[id]));
