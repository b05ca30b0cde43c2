import { i18n } from '@/i18n/i18n';
import type { Asset } from '@/services/assets';
import { VOICES } from '@/services/voiceover';

/** A voiceover's voice, in the words of the form that it was chosen on. */
export function voiceLabel(asset: Asset): string | undefined {
  const voice = VOICES.find((each) => each === asset.voice);
  return voice && i18n.t(`tools.voiceover.voices.${voice}`);
}
