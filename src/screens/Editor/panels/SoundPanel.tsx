import { useTranslation } from 'react-i18next';
import { setSound } from '@/captions/edits/shape';
import type { Sound } from '@/captions/framing';
import { ChipGroup, ToggleRow } from '@/components';
import { useEditor, usePart } from '../editor';
import { Hint } from './controls';

export function SoundPanel() {
  const { t } = useTranslation();
  const { project, session } = useEditor();
  const { level = false, track } = usePart('sound') ?? {};
  const { hasAudio, soundTracks = 1 } = project.video;
  const change = (fields: Sound) => session.edit((captions) => setSound(captions, fields));
  if (!hasAudio) return <Hint>{t('editor.sound.none')}</Hint>;

  const tracks = Array.from({ length: soundTracks }, (_, value) => ({
    value,
    label: t('editor.sound.track', { n: value + 1 }),
  }));
  return (
    <>
      <ToggleRow
        label={t('editor.sound.level')}
        description={t('editor.sound.levelHint')}
        value={level}
        onChange={(wanted) => change({ level: wanted })}
      />
      {soundTracks > 1 && (
        <ChipGroup<number | undefined>
          label={t('editor.sound.tracks')}
          options={[{ value: undefined, label: t('editor.sound.mixed') }, ...tracks]}
          value={track}
          onChange={(wanted) => change({ track: wanted })}
        />
      )}
      <Hint>{t('editor.sound.inExport')}</Hint>
    </>
  );
}
