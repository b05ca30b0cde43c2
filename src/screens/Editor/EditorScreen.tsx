import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, Screen } from '@/components';
import { SaveNotice, UndoButtons } from '@/components/SessionControls';
import { UnopenedProject } from '@/components/UnopenedProject';
import { colors, radii, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type OpenProject, useCaptionSession } from '@/hooks/useCaptionSession';
import { usePlayback } from '@/hooks/usePlayback';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import type { ScreenProps } from '@/navigation/routes';
import { readAudioOf } from '@/services/projects/audio';
import { clamp } from '@/utils/numbers';
import { createEditor, EditorContext, useEditor } from './editor';
import { ToolBar, ToolPanel } from './panels/ToolPanel';
import { Stage } from './stage/Stage';
import { Timeline } from './timeline/Timeline';
import { Transport } from './Transport';
import { useShortcuts } from './useShortcuts';

/** The tools take a fixed share of a phone's screen, so the video above them is never covered or resized. */
function PhoneTools() {
  const tool = useStore(useEditor().tool);
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.dock, { height: typing ? 150 : clamp(height * 0.39, 290, 360) }]}>
      {!typing && (tool === 'text' || tool === 'timing') && <Timeline />}
      <ToolPanel />
      {!typing && <ToolBar />}
    </View>
  );
}

function Workbench({ opened, onExport }: { opened: OpenProject; onExport: () => void }) {
  const { t } = useTranslation();
  const wide = useWide();
  const playback = usePlayback(opened.video, opened.project.video);
  const workspace = useWorkspace();
  const editor = useMemo(
    () => createEditor(opened, playback, readAudioOf(workspace, opened.project)),
    [workspace, opened, playback],
  );
  useEffect(() => editor.follow(), [editor]);
  useShortcuts(editor);

  const actions = (
    <>
      <UndoButtons session={opened.session} />
      <Button compact label={t('editor.export')} onPress={onExport} />
    </>
  );

  return (
    <EditorContext value={editor}>
      <Screen toasts="top" wide layout="fill" title={opened.project.name} actions={actions}>
        <SaveNotice session={opened.session} />
        <View style={[styles.fill, wide && styles.sideBySide]}>
          <View style={styles.fill}>
            <Stage />
            <Transport />
            {wide && <Timeline />}
          </View>
          {wide ? (
            <View style={styles.side}>
              <ToolBar />
              <ToolPanel />
            </View>
          ) : (
            <PhoneTools />
          )}
        </View>
      </Screen>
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
  return <Workbench key={value.project.id} opened={value} onExport={onExport} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row', gap: space.lg, padding: space.lg, paddingTop: 0 },
  side: {
    width: 480,
    maxWidth: '50%',
    paddingTop: space.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.panel,
  },
  dock: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
});
