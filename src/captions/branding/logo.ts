import type { Size } from '../model';
import type { Logo } from './schema';

export const LOGO_SIZES = { least: 0.06, usual: 0.16, most: 0.5 };

/** The gap to the frame's edges, as a share of its shorter side. */
const MARGIN = 0.05;
/** Short-video apps lay their own bars over this share of the top and the bottom of an upright video. */
const UPRIGHT_MARGIN = 0.08;

export const newLogo = ({ imageId, aspect }: Pick<Logo, 'imageId' | 'aspect'>): Logo => ({
  imageId,
  aspect,
  corner: 'topRight',
  // A wordmark is wider, so that it looks as large as a square one.
  size: aspect > 2 ? 1.6 * LOGO_SIZES.usual : LOGO_SIZES.usual,
  opacity: 1,
});

/** Where the logo lies, in frame pixels. */
export function logoArea({ aspect, corner, size }: Logo, frame: Size) {
  const side = Math.min(frame.width, frame.height);
  const width = size * side * Math.min(1, aspect);
  const height = width / aspect;
  const marginX = MARGIN * side;
  const marginY = frame.height > 1.5 * frame.width ? UPRIGHT_MARGIN * frame.height : marginX;
  return {
    x: corner.endsWith('Left') ? marginX : frame.width - marginX - width,
    y: corner.startsWith('top') ? marginY : frame.height - marginY - height,
    width,
    height,
  };
}
