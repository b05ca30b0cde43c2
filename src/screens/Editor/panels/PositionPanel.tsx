import { useTranslation } from 'react-i18next';
import { ROWS, SAFE_ZONES, type SafeZoneName } from '@/captions/placement';
import { AppText, Chip } from '@/components';
import { useStore } from '@/hooks/useStore';
import { useEditor, useLook } from '../editor';
import { LookSlider, Strip } from './controls';

export function PositionPanel() {
  const { t } = useTranslation();
  const { changeLook, safeZone } = useEditor();
  const position = useLook('position');
  const zone = useStore(safeZone);
  return (
    <>
      <Strip label={t('editor.tools.position')}>
        {(['top', 'middle', 'bottom'] as const).map((row) => (
          <Chip
            key={row}
            label={t(`editor.position.${row}`)}
            selected={position.x === 0.5 && position.y === ROWS[row]}
            onPress={() => changeLook('position', () => ({ x: 0.5, y: ROWS[row] }))}
          />
        ))}
        <AppText variant="caption" color="textMuted">
          {t('editor.position.hint')}
        </AppText>
      </Strip>
      <Strip label={t('editor.position.safeZone')}>
        <AppText variant="label" color="textSoft" aria-hidden>
          {t('editor.position.safeZone')}
        </AppText>
        {(Object.keys(SAFE_ZONES) as SafeZoneName[]).map((name) => (
          <Chip
            key={name}
            label={name}
            selected={zone === name}
            onPress={() => safeZone.set(zone === name ? null : name)}
          />
        ))}
      </Strip>

      {(['y', 'x'] as const).map((axis) => (
        <LookSlider
          key={axis}
          label={t(`editor.position.${axis}`)}
          unit="%"
          min={0}
          max={100}
          value={Math.round(position[axis] * 100)}
          onChange={(percent, group) =>
            changeLook('position', (held) => ({ ...held, [axis]: percent / 100 }), group)
          }
        />
      ))}
    </>
  );
}
