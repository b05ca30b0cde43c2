import { useTranslation } from 'react-i18next';
import type { Playback } from '@/hooks/usePlayback';
import { useStore } from '@/hooks/useStore';
import { IconButton } from '../controls/IconButton';

export function PlayButton({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const next = useStore(playback.playing) ? 'pause' : 'play';
  return (
    <IconButton
      filled
      icon={next}
      color="accentBright"
      label={t(`common.${next}`)}
      onPress={playback.toggle}
    />
  );
}
