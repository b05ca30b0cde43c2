import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button, IconButton, Pending, Row, Screen, screenContent } from '@/components';
import { SaveNotice, UndoButtons } from '@/components/projects/SessionControls';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { type ScriptSession, spokenText } from '@/services/scripts';
import { ActionsSheet } from './editor/ActionsSheet';
import { BeatSheet } from './editor/BeatSheet';
import { DraftNotices, RewritingNotice } from './editor/DraftNotices';
import { FitMeter, TargetSheet } from './editor/FitMeter';
import type { OpenSheet } from './editor/openSheet';
import { PartList } from './editor/PartList';
import { PostCard, TitleField } from './editor/PostFields';
import { RewriteSheet } from './editor/RewriteSheet';
import { useRewriting } from './editor/useRewriting';
import { VersionsSheet } from './editor/VersionsSheet';
import { VideoCard } from './editor/VideoCard';
import { CaptioningModal, useCaptioning } from './captioning';
import { usePace, useScript } from './useScript';
import { useTextToSpeak } from './useTextToSpeak';

export function ScriptEditorScreen({ route }: ScreenProps<'ScriptEditor'>) {
  const { t } = useTranslation();
  const { value: session, error } = useScript(route.params.scriptId);
  if (session) return <ScriptEditor session={session} />;
  return (
    <Screen title={t('scripts.editor.title')}>
      <Pending error={error} />
    </Screen>
  );
}

function ScriptEditor({ session }: { session: ScriptSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useStore(session, (state) => state.draft);
  const pace = usePace();
  const rewriting = useRewriting(session);
  const captioning = useCaptioning(session);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = () => setSheet(null);
  const isEmpty = spokenText(draft) === '';
  const textToSpeak = useTextToSpeak();
  const makeVideo = useAction(async () => {
    const text = await textToSpeak(draft);
    close();
    if (text) navigation.navigate('MakeVideo', { from: 'script', id: session.id });
  });

  const actions = (
    <>
      <UndoButtons session={session} />
      <IconButton
        icon="ellipsis-vertical"
        label={t('scripts.editor.more')}
        onPress={() => setSheet({ name: 'actions' })}
      />
    </>
  );
  const footer = (
    <Row wrap>
      <Button
        variant="secondary"
        icon="sparkles"
        label={t('scripts.rewrite.action')}
        disabled={isEmpty || Boolean(rewriting.work)}
        onPress={() => setSheet({ name: 'rewrite', partId: null, title: t('scripts.rewrite.all') })}
        style={styles.footerButton}
      />
      <Button
        icon="play"
        label={t('scripts.prompter.open')}
        disabled={isEmpty}
        onPress={() => navigation.navigate('Teleprompter', { scriptId: session.id })}
        style={styles.footerButton}
      />
    </Row>
  );

  return (
    <Screen title={t('scripts.editor.title')} layout="fill" actions={actions} footer={footer}>
      <View style={styles.pinned}>
        <FitMeter draft={draft} pace={pace} onPress={() => setSheet({ name: 'target' })} />
        <SaveNotice session={session} />
        {rewriting.work && <RewritingNotice onCancel={rewriting.cancel} />}
      </View>
      <KeyboardAwareScrollView
        bottomOffset={space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <TitleField session={session} title={draft.title} />
        <DraftNotices session={session} draft={draft} pace={pace} rewriting={rewriting} />
        <PartList session={session} draft={draft} pace={pace} work={rewriting.work} onOpen={setSheet} />
        <PostCard session={session} draft={draft} />
        <VideoCard onCaption={() => captioning.start()} onMake={makeVideo.run} />
      </KeyboardAwareScrollView>

      {sheet?.name === 'rewrite' && (
        <RewriteSheet {...sheet} language={draft.language} rewriting={rewriting} onClose={close} />
      )}
      {sheet?.name === 'beat' && <BeatSheet {...sheet} session={session} onClose={close} />}
      {sheet?.name === 'target' && (
        <TargetSheet session={session} draft={draft} pace={pace} rewriting={rewriting} onClose={close} />
      )}
      {sheet?.name === 'versions' && (
        <VersionsSheet session={session} draft={draft} pace={pace} onClose={close} />
      )}
      {sheet?.name === 'actions' && (
        <ActionsSheet
          session={session}
          pace={pace}
          onCaption={() => captioning.start(close)}
          onMakeVideo={makeVideo.run}
          onVersions={() => setSheet({ name: 'versions' })}
          onClose={close}
        />
      )}
      <CaptioningModal captioning={captioning} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.gutter, paddingBottom: space.sm, gap: space.sm },
  content: { ...screenContent, gap: space.md },
  footerButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
