import { useLayoutEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import type { Area } from '@/captions/placement';
import { MissingFontNotice } from '@/components/captions/MissingFontNotice';
import { VideoPreview } from '@/components/VideoPreview';
import { space } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useEditor } from '../editor';
import { CaptionDragger } from './CaptionDragger';

/** The video with its captions, which can be dragged. */
export function Stage() {
  const { project, playback, session } = useEditor();
  const captions = useStore(session, (state) => state.captions);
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
        style={styles.stage}
      >
        {(shown) => <CaptionDragger {...shown} bounds={bounds} offset={offset} />}
      </VideoPreview>
    </>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, marginHorizontal: space.sm } });
