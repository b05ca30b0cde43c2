import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { layersOf } from '@/captions/layers';
import type { Captions } from '@/captions/model';
import { useCaptionRenderer } from '@/hooks/useCaptionRenderer';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import { findUndrawable, type Undrawable } from '@/rendering/undrawable';
import { formatDuration } from '@/utils/format';
import { Notice } from '../display/Notice';

const MOST_NAMED = 3;

interface UndrawableNoticeProps {
  captions: Captions;
  /** Offers to go to the first of them. */
  onShow?: (first: Undrawable) => void;
}

/** Names the captions and titles that would be burned in with boxes. Otherwise it shows nothing. */
export function UndrawableNotice({ captions, onShow }: UndrawableNoticeProps) {
  const { t } = useTranslation();
  const layers = layersOf(captions);
  const renderer = useCaptionRenderer(
    useMemo(() => fontsNeededBy(layers), [layers]),
    [],
    { exact: true },
  );
  const found = useMemo(() => (renderer ? findUndrawable(renderer, layers) : []), [renderer, layers]);
  if (found.length === 0) return null;
  const lines = found
    .slice(0, MOST_NAMED)
    .map(({ startMs, text, characters }) => `${formatDuration(startMs)} “${text}”: ${characters.join(' ')}`);
  const more =
    found.length > MOST_NAMED ? [t('fonts.undrawable.more', { more: found.length - MOST_NAMED })] : [];
  return (
    <Notice
      tone="warning"
      text={[t('fonts.undrawable.text'), ...lines, ...more].join('\n')}
      action={onShow && { label: t('fonts.undrawable.show'), onPress: () => onShow(found[0]!) }}
    />
  );
}
