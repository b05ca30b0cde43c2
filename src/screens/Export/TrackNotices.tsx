import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { progressOf, type TrackId } from '@/captions/tracks';
import { Notice } from '@/components';
import type { ExportState } from './useExport';

/** Says which of these tracks would go out with sentences missing or out of date. */
export function TrackNotices({
  state: { project, captions },
  ids,
}: {
  state: ExportState;
  ids: (TrackId | null)[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('Languages', { projectId: project.id }, { pop: true });
  return captions.tracks?.map((track) => {
    if (!ids.includes(track.id)) return null;
    const { missing, stale, staleEdited } = progressOf(captions, track);
    const n = missing + stale + staleEdited;
    const text = t('tracks.export.unfinished', { language: t(`tracks.names.${track.id}`), n });
    return (
      n > 0 && (
        <Notice key={track.id} tone="warning" text={text} action={{ label: t('tracks.title'), onPress }} />
      )
    );
  });
}
