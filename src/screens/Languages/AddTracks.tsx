import { useTranslation } from 'react-i18next';
import { cuesOfTrack, inSourceTime, SUBTITLE_EXTENSIONS } from '@/captions/subtitles';
import { importTrack, spokenLanguageOf, type Track, trackOf } from '@/captions/tracks';
import { ListRow, NoKeyBanner, SectionTitle } from '@/components';
import { INPUT_LIMITS } from '@/config/limits';
import { useAction } from '@/hooks/useAction';
import type { OpenProject } from '@/hooks/useCaptionSession';
import { useConfirm } from '@/hooks/useConfirm';
import { useHasKey } from '@/hooks/useHasKey';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { pickDocument } from '@/services/sharing';
import { readSubtitleFile } from '@/services/subtitles';

const TARGETS = [
  { name: 'en', id: 'en' },
  { name: 'ta', id: 'ta' },
  { name: 'si', id: 'si' },
  { name: 'formal', id: 'si', formal: true },
] as const;

/** The ways to give a project another language. */
export function AddTracks({ open }: { open: OpenProject }) {
  const { t } = useTranslation();
  const { project, session } = open;
  const toast = useToast();
  const confirm = useConfirm();
  const hasKey = useHasKey();
  const translate = useTranslate(open);
  const captions = useStore(session, (state) => state.captions);
  const spoken = spokenLanguageOf(captions);
  // Text in Latin letters may be Singlish, so English is left out only where the project says that it is English.
  const isSpoken = (name: string) => name === spoken && (name !== 'en' || project.languageMode === 'en');
  const targets = TARGETS.filter(({ name, id }) => !isSpoken(name) && !trackOf(captions, id));

  const start = useAction((track: Pick<Track, 'id' | 'formal'>) => translate.fill(track));
  const pick = useAction(async () => {
    const file = await pickDocument({
      extensions: SUBTITLE_EXTENSIONS,
      maxBytes: INPUT_LIMITS.subtitleBytes,
    });
    if (!file) return;
    const subtitles = readSubtitleFile(file.bytes, { durationMs: project.video.durationMs, spoken });
    const cues = cuesOfTrack(inSourceTime(subtitles, session.get().captions, project.video.durationMs));
    const { id } = importTrack(session.get().captions, cues);
    const language = t(`tracks.names.${id}`);
    const replaces = trackOf(session.get().captions, id)?.entries.length ? 'import' : undefined;
    const question = {
      title: t('tracks.import.question', { language }),
      confirmLabel: t('transcript.import.replace'),
    };
    if (replaces && !(await confirm(question))) return;
    session.edit((now) => importTrack(now, cues).captions, { replaces });
    const report = [t('tracks.import.done', { language, n: cues.length })];
    if (subtitles.skipped > 0) report.push(t('transcript.import.skipped', { n: subtitles.skipped }));
    if (subtitles.pastEnd > 0) report.push(t('transcript.import.pastEnd', { n: subtitles.pastEnd }));
    toast.success(report.join(' '));
  });

  return (
    <>
      <SectionTitle>{t('tracks.add')}</SectionTitle>
      <NoKeyBanner />
      {hasKey &&
        captions.segments.length > 0 &&
        targets.map(({ name, ...track }) => (
          <ListRow
            key={name}
            icon="sparkles"
            tone="ai"
            label={t(`tracks.translate.${name}`)}
            onPress={() => start.run(track)}
          />
        ))}
      <ListRow
        icon="document-text"
        label={t('tracks.import.label')}
        description={t('tracks.import.text')}
        onPress={pick.run}
      />
    </>
  );
}
