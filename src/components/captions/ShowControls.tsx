import { useTranslation } from 'react-i18next';
import { type Show, showOf, showTrack, type TrackId, trackIdsOf } from '@/captions/tracks';
import { useStore } from '@/hooks/useStore';
import type { CaptionSession } from '@/services/projects';
import { ChipGroup } from '../controls/Chip';

/** Chooses which track is the caption, and which is the smaller line under it. */
export function ShowControls({ session }: { session: CaptionSession }) {
  const { t } = useTranslation();
  const ids = useStore(session, ({ captions }) => trackIdsOf(captions).join()).split(',') as TrackId[];
  const main = useStore(session, ({ captions }) => showOf(captions).main);
  const second = useStore(session, ({ captions }) => showOf(captions).second);
  const options = ids.map((value) => ({ value, label: t(`tracks.names.${value}`) }));
  const show = (choice: Partial<Show>) => session.edit((captions) => showTrack(captions, choice));
  if (ids.length < 2) return null;
  return (
    <>
      <ChipGroup
        label={t('tracks.show.main')}
        options={options}
        value={main}
        onChange={(id) => show({ main: id })}
      />
      <ChipGroup<TrackId | null>
        label={t('tracks.show.second')}
        options={[
          { value: null, label: t('tracks.show.none') },
          ...options.filter(({ value }) => value !== main),
        ]}
        value={second}
        onChange={(id) => show({ second: id })}
      />
    </>
  );
}
