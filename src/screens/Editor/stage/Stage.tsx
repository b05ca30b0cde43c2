import { useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { changeLook } from '@/captions/edits/look';
import type { Area } from '@/captions/placement';
import { AppText, Icon, Tappable } from '@/components';
import { MissingFontNotice } from '@/components/captions/MissingFontNotice';
import { VideoPreview } from '@/components/preview/VideoPreview';
import { colors, sizes, space, tint } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useStore } from '@/hooks/useStore';
import { useEditor } from '../editor';
import { CaptionDragger } from './CaptionDragger';
import { CropDragger } from './CropDragger';
import { TitleDragger } from './TitleDragger';

const SPEEDS = [1, 1.5, 2, 0.5];

function SpeedButton() {
  const { t } = useTranslation();
  const { playback } = useEditor();
  const speed = useStore(playback.speed);
  return (
    <Tappable
      repeats
      label={t('editor.speed', { n: speed })}
      onPress={() => playback.setSpeed(SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length]!)}
      style={[styles.corner, styles.left]}
    >
      <View style={styles.disc}>
        <AppText variant="tiny" color={speed === 1 ? 'textSoft' : 'accentBright'} maxFontSizeMultiplier={1}>
          {`${speed}×`}
        </AppText>
      </View>
    </Tappable>
  );
}

function LeaveOnBack({ leave }: { leave: () => void }) {
  useAndroidBack(leave);
  return null;
}

function FullScreenButton() {
  const { t } = useTranslation();
  const { fullScreen } = useEditor();
  const full = useStore(fullScreen);
  return (
    <Tappable
      label={t(full ? 'editor.leaveFullScreen' : 'editor.fullScreen')}
      onPress={() => fullScreen.set(!full)}
      style={[styles.corner, styles.right]}
    >
      <View style={styles.disc}>
        <Icon name={full ? 'contract' : 'expand'} size={18} color="textSoft" />
      </View>
      {full && <LeaveOnBack leave={() => fullScreen.set(false)} />}
    </Tappable>
  );
}

/** The project as it shows: with the Pro style that is being tried, if any. */
function useShownCaptions() {
  const { session, trial, scope, selection } = useEditor();
  const captions = useStore(session, (state) => state.captions);
  const tried = useStore(trial)?.style;
  const one = useStore(scope) === 'one';
  const onlyId = useStore(selection, (held) => (tried && one ? (held?.segment.id ?? null) : null));
  return useMemo(
    () => (tried ? changeLook(captions, onlyId, 'style', () => tried) : captions),
    [captions, tried, onlyId],
  );
}

/** Alone in following the whole document. What a drag on it moves depends on the tool. */
function Picture() {
  const { project, playback, tool, titleBounds } = useEditor();
  const captions = useShownCaptions();
  const dragged = useStore(tool, (open) =>
    open === 'titles' || (open === 'shape' && !project.video.soundOnly) ? open : 'caption',
  );
  const { bounds, offset, onBounds } = useMemo(() => {
    const shown = makeMutable<Area | null>(null);
    return {
      bounds: shown,
      offset: makeMutable({ x: 0, y: 0 }),
      onBounds: (area: Area | null) => shown.set(area),
    };
  }, []);
  // A finished drag has become the captions' own position.
  useLayoutEffect(() => offset.set({ x: 0, y: 0 }), [captions, offset]);

  return (
    <>
      <MissingFontNotice captions={captions} />
      <VideoPreview
        playback={playback}
        frame={project.video}
        captions={captions}
        offset={offset}
        onBounds={onBounds}
        onTitleBounds={titleBounds.set}
        style={styles.picture}
      >
        {(shown) =>
          dragged === 'titles' ? (
            <TitleDragger {...shown} />
          ) : dragged === 'shape' ? (
            <CropDragger {...shown} />
          ) : (
            <CaptionDragger {...shown} bounds={bounds} offset={offset} />
          )
        }
      </VideoPreview>
    </>
  );
}

/** The video, with the two controls that concern only how it is watched. */
export function Stage() {
  return (
    <View style={styles.stage}>
      <Picture />
      <SpeedButton />
      <FullScreenButton />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  picture: { flex: 1, marginHorizontal: space.sm },
  corner: {
    position: 'absolute',
    bottom: 0,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  left: { left: space.xs },
  right: { right: space.xs },
  disc: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: tint(colors.panel, 0.9),
  },
});
