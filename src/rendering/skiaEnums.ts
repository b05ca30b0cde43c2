import type {
  AlphaType,
  BlurStyle,
  ClipOp,
  ColorType,
  ImageFormat,
  PaintStyle,
  StrokeJoin,
} from '@shopify/react-native-skia';

// Importing Skia's enums would load React Native, which Node cannot. The types hold each value to the library's.
export const STROKE: PaintStyle.Stroke = 1;
export const ROUND_JOIN: StrokeJoin.Round = 1;
export const NORMAL_BLUR: BlurStyle.Normal = 0;
export const INTERSECT: ClipOp.Intersect = 1;
export const RGBA_8888: ColorType.RGBA_8888 = 4;
export const STRAIGHT_ALPHA: AlphaType.Unpremul = 3;
export const JPEG: ImageFormat.JPEG = 3;
export const PNG: ImageFormat.PNG = 4;
