import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, Screen } from '@/components';
import { SaveNotice, UndoButtons } from '@/components/projects/SessionControls';
import { UnopenedProject } from '@/components/projects/UnopenedProject';
import { colors, radii, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type OpenProject, useCaptionSession } from '@/hooks/useCaptionSession';
import { usePlayback } from '@/hooks/usePlayback';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import type { ScreenProps } from '@/navigation/routes';
import { readAudioOf } from '@/services/projects';
import { clamp } from '@/utils/numbers';
import { createEditor, EditorContext, useEditor } from './editor';
import { ToolBar, ToolRail } from './panels/ToolBar';
import { ToolPanel } from './panels/ToolPanel';
import { Stage } from './stage/Stage';
import { Timeline } from './timeline/Timeline';
import { needsTimeline } from './tools';
import { TranscriptPane } from './TranscriptPane';
import { Transport } from './Transport';
import { useShortcuts } from './useShortcuts';

/** From this window width the transcript has a column of its own. */
const THREE_COLUMNS = 1150;

/** The tools take a fixed share of a phone's screen, so the video above them is never covered or resized. */
function PhoneTools() {
  const timeline = useStore(useEditor().tool, needsTimeline);
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.dock, { height: typing ? 150 : clamp(height * 0.48, 306, 416) }]}>
      {!typing && timeline && <Timeline />}
      <ToolPanel />
      {!typing && <ToolBar />}
    </View>
  );
}

/** The video keeps its place in the tree whatever is beside it, so it plays on when the layout changes. */
function Workbench({ onExport }: { onExport: () => void }) {
  const { t } = useTranslation();
  const { project, session, fullScreen, trial } = useEditor();
  const tools = !useStore(fullScreen);
  const wide = useWide() && tools;
  const { width } = useWindowDimensions();

  const actions = (
    <>
      <UndoButtons session={session} />
      <Button
        compact
        label={t('editor.export')}
        onPress={() => {
          trial.set(null);
          onExport();
        }}
      />
    </>
  );

  return (
    <Screen toasts="top" wide="full" layout="fill" title={tools ? project.name : undefined} actions={actions}>
      <SaveNotice session={session} />
      <View style={[styles.fill, wide && styles.columns]}>
        {wide && width >= THREE_COLUMNS && (
          <View style={[styles.card, styles.transcript]}>
            <TranscriptPane />
          </View>
        )}
        <View style={styles.fill}>
          <Stage />
          <Transport />
        </View>
        {wide && (
          <View style={[styles.card, styles.side]}>
            <ToolRail />
            <ToolPanel />
          </View>
        )}
        {tools && !wide && <PhoneTools />}
      </View>
      {wide && (
        <View style={[styles.card, styles.timeline]}>
          <Timeline />
        </View>
      )}
    </Screen>
  );
}

function OpenEditor({ opened, onExport }: { opened: OpenProject; onExport: () => void }) {
  const playback = usePlayback(opened.video, opened.project.video, opened.session);
  const workspace = useWorkspace();
  const editor = useMemo(
    () => createEditor(opened, playback, readAudioOf(workspace, opened.project, undefined, opened.session)),
    [workspace, opened, playback],
  );
  useEffect(() => editor.selection.follow(), [editor]);
  useShortcuts(editor);
  return (
    <EditorContext value={editor}>
      <Workbench onExport={onExport} />
    </EditorContext>
  );
}

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const { t } = useTranslation();
  const { value, error } = useCaptionSession(route.params.projectId);
  if (!value) {
    return <UnopenedProject title={t('editor.title')} projectId={route.params.projectId} error={error} />;
  }
  const onExport = () => navigation.navigate('Export', { projectId: value.project.id });
  return <OpenEditor key={value.project.id} opened={value} onExport={onExport} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  card: { borderRadius: radii.large, overflow: 'hidden', backgroundColor: colors.panel },
  transcript: { width: '24%', maxWidth: 400 },
  side: { width: 480, flexDirection: 'row' },
  timeline: { margin: space.md },
  dock: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
});
