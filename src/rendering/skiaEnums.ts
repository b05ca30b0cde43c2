import type {
  AlphaType,
  BlurStyle,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

// Importing Skia's enums would load React Native, which Node cannot. The types hold each value to the library's.
export const STROKE: PaintStyle.Stroke = 1;
export const ROUND_JOIN: StrokeJoin.Round = 1;
export const NORMAL_BLUR: BlurStyle.Normal = 0;
export const INTERSECT: ClipOp.Intersect = 1;
export const RGBA_8888: ColorType.RGBA_8888 = 4;
export const OPAQUE: AlphaType.Opaque = 1;
export const STRAIGHT_ALPHA: AlphaType.Unpremul = 3;
export const JPEG: ImageFormat.JPEG = 3;
export const PNG: ImageFormat.PNG = 4;
export const SMOOTH: FilterMode.Linear = 1;
export const NEAREST_MIPMAP: MipmapMode.Nearest = 1;
export const LINEAR_MIPMAP: MipmapMode.Linear = 2;
export const CLAMP: TileMode.Clamp = 0;
