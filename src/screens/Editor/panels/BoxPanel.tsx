import { useTranslation } from 'react-i18next';
import type { Look } from '@/captions/model';
import { AppText, Chip } from '@/components';
import { useEditor, useLook } from '../editor';
import { LookSlider, Strip } from './controls';

const BOXES = {
  fit: { mode: 'fit' },
  fixed: { mode: 'fixed', width: 0.8, height: 0.16 },
} as const satisfies Record<string, Look['box']>;

export function BoxPanel() {
  const { t } = useTranslation();
  const { changeLook } = useEditor();
  const box = useLook('box');
  return (
    <>
      <Strip label={t('editor.tools.box')}>
        {(['fit', 'fixed'] as const).map((mode) => (
          <Chip
            key={mode}
            label={t(`editor.box.${mode}`)}
            selected={box.mode === mode}
            onPress={() => changeLook('box', (held) => (held.mode === mode ? held : BOXES[mode]))}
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
        <AppText variant="small" color="textSoft">
          {t('editor.box.fitHint')}
        </AppText>
      )}
    </>
  );
}
