import { useTranslation } from 'react-i18next';
import { keepInZone } from '@/captions/edits/safeZone';
import { frameSize } from '@/captions/framing';
import { DEFAULT_LAYOUTS, frameAspect } from '@/captions/layouts';
import { ROWS, SAFE_ZONES, type SafeZoneName } from '@/captions/placement';
import { AppText, Chip } from '@/components';
import { useStore } from '@/hooks/useStore';
import { useEditor, useLook, usePart } from '../editor';
import { LookSlider, Strip, StripLabel } from './controls';

/** Choosing an app's zone shows it, and brings the captions inside it. */
function SafeZones() {
  const { t } = useTranslation();
  const { project, safeZone, editInScope } = useEditor();
  const zone = useStore(safeZone);
  function choose(name: SafeZoneName) {
    safeZone.set(zone === name ? null : name);
    if (zone !== name)
      editInScope((captions, id) =>
        keepInZone(captions, id, SAFE_ZONES[name], frameSize(project.video, captions.shape)),
      );
  }
  return (
    <Strip label={t('editor.position.safeZone')}>
      <StripLabel>{t('editor.position.safeZone')}</StripLabel>
      {(Object.keys(SAFE_ZONES) as SafeZoneName[]).map((name) => (
        <Chip key={name} label={name} selected={zone === name} onPress={() => choose(name)} />
      ))}
    </Strip>
  );
}

export function PositionPanel() {
  const { t } = useTranslation();
  const { changeLook, project } = useEditor();
  const aspect = frameAspect({ shape: usePart('shape') }, project.video);
  const rows = { ...ROWS, bottom: DEFAULT_LAYOUTS[aspect].position.y };
  const position = useLook('position');
  return (
    <>
      <Strip label={t('editor.tools.position')}>
        {(['top', 'middle', 'bottom'] as const).map((row) => (
          <Chip
            key={row}
            label={t(`editor.position.${row}`)}
            selected={position.x === 0.5 && position.y === rows[row]}
            onPress={() => changeLook('position', () => ({ x: 0.5, y: rows[row] }))}
          />
        ))}
        <AppText variant="caption" color="textMuted">
          {t('editor.position.hint')}
        </AppText>
      </Strip>
      {aspect === 'portrait' && <SafeZones />}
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
