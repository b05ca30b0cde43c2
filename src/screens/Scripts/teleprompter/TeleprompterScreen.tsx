import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, IconButton, Pending, ProgressBar, Row, Screen } from '@/components';
import { colors, sizes, space, tint } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type KeptForm, useKeptForm } from '@/hooks/useKeptForm';
import { useStore } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  clock,
  cuesOf,
  prompterOf,
  type PrompterSettings,
  type ScriptSession,
  spokenText,
} from '@/services/scripts';
import { AppError } from '@/utils/errors';
import { CaptioningModal, useCaptioning } from '../captioning';
import { usePace, useScript } from '../useScript';
import { CameraRow } from './camera/CameraControls';
import { CameraPicture, CameraStatus } from './camera/CameraStage';
import { TakesSheet } from './camera/TakesSheet';
import { useFilming } from './camera/useFilming';
import { useTakes } from './camera/useTakes';
import { PrompterControls, PrompterSettingsSheet } from './PrompterControls';
import { PrompterText } from './PrompterText';
import { usePrompter } from './usePrompter';

export function TeleprompterScreen({ route }: ScreenProps<'Teleprompter'>) {
  const { t } = useTranslation();
  const { value: session, error } = useScript(route.params.scriptId);
  const settings = useKeptForm(prompterOf(useWorkspace()));
  const isEmpty = session && spokenText(session.get().draft) === '';
  if (session && settings && !isEmpty)
    return <Teleprompter scriptId={route.params.scriptId} session={session} settings={settings} />;
  return (
    <Screen title={t('scripts.prompter.title')}>
      <Pending error={isEmpty ? new AppError('scripts.errors.emptyScript') : error} />
    </Screen>
  );
}

/** Mounted only while the teleprompter is in view, since the screen stays mounted under later ones. */
function FullScreen() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <StatusBar hidden style="light" />;
}

interface TeleprompterProps {
  scriptId: string;
  session: ScriptSession;
  settings: KeptForm<PrompterSettings>;
}

function Teleprompter({ scriptId, session, settings }: TeleprompterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const pace = usePace();
  const draft = useStore(session, (state) => state.draft);
  const cues = useMemo(() => cuesOf(draft, pace), [draft, pace]);
  const totalMs = cues.at(-1)?.endMs ?? 0;
  const prompter = usePrompter(totalMs, settings.value);
  const captioning = useCaptioning(session);
  const [adjusting, setAdjusting] = useState(false);
  const { camera: facing, countdownSeconds } = settings.value;
  const takes = useTakes(scriptId);
  const filming = useFilming({ scriptId, prompter, countdownSeconds, onTake: takes.choose });
  const [cameraTries, setCameraTries] = useState(0);
  const title = draft.title.trim() || t('scripts.prompter.title');
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  // A take that plays has the loudspeaker to itself.
  const cameraOn = facing && focused && !takes.open && !captioning.status;

  function retake() {
    takes.choose(undefined);
    settings.change({ camera: facing ?? 'front' });
  }

  function adjust() {
    prompter.pause();
    setAdjusting(true);
  }

  return (
    <View role="main" style={styles.screen}>
      {focused && <FullScreen />}
      {cameraOn && <CameraPicture key={`${facing} ${cameraTries}`} facing={facing} filming={filming} />}
      <View style={[styles.reading, sides, { paddingTop: insets.top }]}>
        <Row style={styles.top}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={filming.busy ? filming.stop : () => navigation.goBack()}
          />
          <View style={styles.grow}>
            <AppText
              role="heading"
              aria-level={1}
              variant="caption"
              color="textSoft"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
            <ProgressBar share={prompter.shownMs / totalMs} label={t('scripts.prompter.progress')} />
          </View>
          <AppText role="timer" variant="smallStrong" color="textSoft" style={styles.left}>
            {t('scripts.prompter.left', { time: clock((totalMs - prompter.shownMs) / settings.value.speed) })}
          </AppText>
        </Row>
        <PrompterText
          cues={cues}
          prompter={prompter}
          settings={settings.value}
          sinhala={draft.language !== 'english'}
          held={adjusting}
          overCamera={facing !== undefined}
        />
      </View>
      {facing && (
        <CameraStatus
          filming={filming}
          count={prompter.count}
          onRetry={() => setCameraTries(cameraTries + 1)}
        />
      )}
      <View style={[styles.shade, sides, { paddingBottom: insets.bottom }]}>
        <View style={styles.bottom}>
          <CameraRow
            facing={facing}
            onFacing={(camera) => settings.change({ camera })}
            filming={filming}
            takeCount={takes.all.length}
            onTakes={() => takes.choose(takes.all.at(-1))}
          />
          <PrompterControls
            prompter={prompter}
            settings={settings}
            filming={facing && filming}
            onAdjust={adjust}
          />
          {prompter.finished && !facing && (
            <Button
              icon="film"
              label={t('scripts.prompter.finished')}
              onPress={() => captioning.start()}
              style={styles.onward}
            />
          )}
        </View>
      </View>
      {adjusting && !takes.open && (
        <PrompterSettingsSheet settings={settings} onClose={() => setAdjusting(false)} />
      )}
      {takes.open && (
        <TakesSheet
          takes={takes.all}
          take={takes.open}
          title={title}
          onChoose={takes.choose}
          onRetake={retake}
          onCaption={(file) => {
            takes.choose(undefined);
            captioning.startWith(file);
          }}
        />
      )}
      <CaptioningModal captioning={captioning} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  reading: { flex: 1.6, backgroundColor: colors.scrim },
  shade: { backgroundColor: tint(colors.black, 0.85) },
  top: { paddingLeft: space.xs, paddingRight: space.gutter, paddingVertical: space.xs },
  grow: { flex: 1, gap: space.xs },
  left: { minWidth: 72, textAlign: 'right', fontVariant: ['tabular-nums'] },
  bottom: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  onward: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: '100%',
    marginBottom: space.lg,
  },
});
