import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { keptRanges, outputLength } from '@/captions/cuts';
import { scriptOf } from '@/captions/units';
import { AppText, Button, Card, IconButton, ListRow, Notice, Sheet } from '@/components';
import { space } from '@/constants/theme';
import { textStyle } from '@/constants/typography';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useAgreeToSendText } from '@/hooks/useAgreeToSendText';
import type { OpenProject } from '@/hooks/useCaptionSession';
import { useCopy } from '@/hooks/useCopy';
import { useHasKey } from '@/hooks/useHasKey';
import { useLoaded } from '@/hooks/useLoaded';
import { useStore } from '@/hooks/useStore';
import { useTask } from '@/hooks/useTask';
import { chaptersText, LONG_VIDEO_MS, postOfScript, writePost } from '@/services/post';
import { blanksIn } from '@/services/scripts';

type PostProps = Pick<OpenProject, 'project' | 'session'>;

function PostPart({ name, text }: { name: string; text: string }) {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <Card style={styles.part}>
      <View style={styles.words}>
        <AppText variant="caption" color="accentBright">
          {name}
        </AppText>
        <AppText selectable style={textStyle('small', scriptOf(text) === 'sinhala')}>
          {text}
        </AppText>
      </View>
      <IconButton
        icon="copy-outline"
        color="accentBright"
        label={t('post.copy', { name })}
        onPress={() => copy(text)}
      />
    </Card>
  );
}

function PostSheet({ project, session, onClose }: PostProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const [hasKey, agree, copy] = [useHasKey(), useAgreeToSendText(), useCopy()];
  const writing = useTask(`post/${project.id}`);
  const captions = useStore(session, (state) => state.captions);
  const scripted = useLoaded(
    useCallback(() => postOfScript(workspace, project.scriptId), [workspace, project.scriptId]),
  ).value;
  const { durationMs } = project.video;
  const kept = keptRanges(captions.cuts, durationMs);
  // The script's own words come first. Google's fill in what it lacks.
  const texts = {
    title: scripted?.title.trim() || captions.post?.title,
    description: scripted?.description.trim() || captions.post?.description,
    chapters: chaptersText(captions.post?.chapters ?? [], kept),
    hashtags: scripted?.hashtags.trim() || captions.post?.hashtags,
  };
  const parts = (Object.keys(texts) as (keyof typeof texts)[]).filter((name) => texts[name]);
  const whole = parts.map((name) => texts[name]).join('\n\n');
  const blanks = blanksIn(whole).join(' ');
  const isLong = outputLength(kept) >= LONG_VIDEO_MS;
  const isScripted = [scripted?.title, scripted?.description, scripted?.hashtags].every((text) =>
    text?.trim(),
  );

  const write = useAction(async () => {
    if (!hasKey) {
      onClose();
      return navigation.navigate('KeySetup');
    }
    if (!(await agree(project))) return;
    await writing.run(async ({ signal }) => {
      const post = await writePost(workspace, session.get().captions, durationMs, signal);
      session.edit((now) => ({ ...now, post }));
    });
  });

  const action = isScripted ? 'chaptersOnly' : captions.post ? 'again' : 'write';
  const footer = (
    <>
      {whole !== '' && <Button icon="copy" label={t('post.copyAll')} onPress={() => copy(whole)} />}
      {(!isScripted || isLong) && (
        <Button
          compact={whole !== ''}
          variant="ai"
          icon="sparkles"
          label={t(`post.${action}`)}
          busy={Boolean(writing.status)}
          onPress={write.run}
        />
      )}
      {writing.status && (
        <Button compact variant="plain" label={t('common.cancel')} onPress={writing.cancel} />
      )}
    </>
  );

  return (
    <Sheet title={t('post.title')} onClose={onClose} footer={footer}>
      {whole === '' && <AppText color="textSoft">{t(isLong ? 'post.emptyLong' : 'post.empty')}</AppText>}
      {blanks !== '' && <Notice tone="warning" text={t('post.blanks', { blanks })} />}
      {parts.map((name) => (
        <PostPart key={name} name={t(`post.parts.${name}`)} text={texts[name]!} />
      ))}
      {isLong && captions.post && !texts.chapters && <Notice text={t('post.noChapters')} />}
    </Sheet>
  );
}

/** The title, description, chapters and hashtags to post the video with. */
export function PostText(props: PostProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="megaphone"
        label={t('post.title')}
        description={t('post.text')}
        onPress={() => setOpen(true)}
      />
      {open && <PostSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  part: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: space.md, paddingRight: 0 },
  words: { flex: 1, gap: space.xs },
});
