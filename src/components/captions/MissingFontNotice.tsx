import { useTranslation } from 'react-i18next';
import { layersOf } from '@/captions/layers';
import type { Captions } from '@/captions/model';
import { FALLBACK_FONT_IDS, isBundledFontId } from '@/captions/styles/fonts';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import { fontsOf } from '@/services/fonts/fonts';
import { Notice } from '../Notice';

/** Says so when captions use a font that was removed. Otherwise it shows nothing. */
export function MissingFontNotice({ captions }: { captions: Captions }) {
  const { t } = useTranslation();
  const library = fontsOf(useWorkspace());
  const { loaded, fonts } = useStore(library);
  const isMissing = (id: string) => !isBundledFontId(id) && !fonts.some((font) => font.id === id);
  if (!loaded || !fontsNeededBy(layersOf(captions)).some(isMissing)) return null;
  return (
    <Notice
      tone="warning"
      text={t('fonts.missing', { fallback: library.familyOf(FALLBACK_FONT_IDS.latin) })}
    />
  );
}
