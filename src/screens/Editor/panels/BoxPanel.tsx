import { useTranslation } from 'react-i18next';
import { DEFAULT_LAYOUTS, frameAspect } from '@/captions/layouts';
import type { Look } from '@/captions/model';
import { Chip } from '@/components';
import { useEditor, useLook, usePart } from '../editor';
import { Hint, LookSlider, Strip } from './controls';

const FIXED_HEIGHT = 0.16;

export function BoxPanel() {
  const { t } = useTranslation();
  const { changeLook, project } = useEditor();
  const box = useLook('box');
  const usual = DEFAULT_LAYOUTS[frameAspect({ shape: usePart('shape') }, project.video)].box;
  const boxes: Record<Look['box']['mode'], Look['box']> = {
    fit: usual,
    fixed: { mode: 'fixed', width: (box.mode === 'fit' && box.maxWidth) || 0.8, height: FIXED_HEIGHT },
  };
  return (
    <>
      <Strip label={t('editor.tools.box')}>
        {(['fit', 'fixed'] as const).map((mode) => (
          <Chip
            key={mode}
            label={t(`editor.box.${mode}`)}
            selected={box.mode === mode}
            onPress={() => changeLook('box', (held) => (held.mode === mode ? held : boxes[mode]))}
          />
        ))}
      </Strip>
      {box.mode === 'fixed' ? (
        (['width', 'height'] as const).map((side) => (
          <LookSlider
            key={side}
            label={t(`editor.box.${side}`)}
            unit="%"
            min={side === 'width' ? 20 : 5}
            max={100}
            value={Math.round(box[side] * 100)}
            onChange={(percent, group) =>
              changeLook(
                'box',
                (held) => (held.mode === 'fixed' ? { ...held, [side]: percent / 100 } : held),
                group,
              )
            }
          />
        ))
      ) : (
        <>
          <LookSlider
            label={t('branding.widest')}
            unit="%"
            min={30}
            max={100}
            value={Math.round((box.maxWidth ?? 1) * 100)}
            onChange={(percent, group) =>
              changeLook('box', () => ({ mode: 'fit', maxWidth: percent / 100 }), group)
            }
          />
          <Hint>{t('editor.box.fitHint')}</Hint>
        </>
      )}
    </>
  );
}
