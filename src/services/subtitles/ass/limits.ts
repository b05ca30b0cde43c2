import { layersOf } from '@/captions/layers';
import { type Captions, lookOf } from '@/captions/model';
import { emphasesOf } from '@/captions/styles/emphasis';
import { SPARE_FONTS } from '@/captions/styles/fonts';
import { fontsNeededBy, textsIn } from '@/rendering/fontNeeds';

export type AssLimit = 'animation' | 'softShadow' | 'gradient' | 'tilt' | 'emoji' | 'logo';

/** What this document shows that an ASS file cannot. */
export function assLimitsOf(captions: Captions): AssLimit[] {
  const layers = layersOf(captions);
  const texts = textsIn(layers);
  const styles = [...new Set(texts.map((text) => lookOf(layers, text).style))];
  const found: Record<AssLimit, boolean> = {
    animation: styles.some(({ animation }) => animation !== null && animation !== 'karaoke'),
    softShadow: styles.some(({ outline, shadow }) => outline?.widthEm && shadow?.blurEm),
    gradient: styles.some(({ gradient }) => gradient),
    tilt: texts.some((text) => emphasesOf(text, lookOf(layers, text).style).some(({ turn }) => turn)),
    emoji: fontsNeededBy(layers).includes(SPARE_FONTS.emoji.id),
    logo: layers.logo !== null,
  };
  return (Object.keys(found) as AssLimit[]).filter((limit) => found[limit]);
}
