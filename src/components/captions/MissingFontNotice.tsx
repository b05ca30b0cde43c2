import { useTranslation } from 'react-i18next';
import type { Captions } from '@/captions/model';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { fontsOf } from '@/services/fonts';
import { picturesOf } from '@/services/pictures';
import { Notice } from '../display/Notice';

/** Only a font that a style names can be the user's own, and so be missing. */
const fontsChosenIn = ({ look, segments }: Captions) =>
  [look, ...segments.filter((segment) => segment.look?.style).map((segment) => segment.look!)].flatMap(
    ({ style }) => [style!.sinhalaFontId, style!.englishFontId],
  );

/** Says so when a project uses a font or a logo that is not on this device. Otherwise it shows nothing. */
export function MissingFontNotice({ captions }: { captions: Captions }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const library = fontsOf(workspace);
  const { loaded } = useStore(library);
  const pictures = useStore(picturesOf(workspace));
  const fontId = loaded ? fontsChosenIn(captions).find((id) => !library.has(id)) : undefined;
  const logoGone = pictures.loaded && captions.logo && !pictures.items.has(captions.logo.imageId);
  const name = fontId && library.nameOf(fontId);
  return (
    <>
      {fontId && (
        <Notice
          tone="warning"
          text={t(name ? 'fonts.missingNamed' : 'fonts.missing', {
            name,
            fallback: library.familyOf(fontId),
          })}
        />
      )}
      {logoGone && <Notice tone="warning" text={t('pictures.logoGone')} />}
    </>
  );
}
