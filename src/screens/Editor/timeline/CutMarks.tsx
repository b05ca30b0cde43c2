import { useCallback } from 'react';
import { keptRanges, setTrim, SHORTEST_OUTPUT_MS, trimOf } from '@/captions/cuts';
import type { Span } from '@/captions/model';
import { gapsIn } from '@/captions/spans';
import { colors, tint } from '@/constants/theme';
import { AppError } from '@/utils/errors';
import { clamp } from '@/utils/numbers';
import { type Editor, useEditor, usePart } from '../editor';
import { type Drag, type Grip, Grips, type GripsProps } from './Grips';
import { Marks } from './Marks';
import { CHIP_HEIGHT, RULER_HEIGHT, TIMELINE_HEIGHT, WAVE_HEIGHT } from './metrics';

/** Dims what is cut from a stretch, and strikes it through. */
export function CutMarks({ startMs, endMs, scale }: Span & { scale: number }) {
  const { durationMs } = useEditor();
  const cuts = usePart('cuts');
  if (!cuts) return null;
  const spans = gapsIn(keptRanges(cuts, durationMs), { startMs, endMs: Math.min(endMs, durationMs) });
  const lane = { spans, scale, top: RULER_HEIGHT, height: TIMELINE_HEIGHT - RULER_HEIGHT };
  return (
    <>
      <Marks {...lane} testID="cut-marks" color={tint(colors.ground, 0.6)} />
      <Marks {...lane} color={tint(colors.danger, 0.2)} />
      <Marks {...lane} top={WAVE_HEIGHT + CHIP_HEIGHT / 2 - 1} height={2} color={colors.danger} />
    </>
  );
}

function dragTrim({ session, playback, durationMs, newGesture }: Editor, grip: Grip, sliding: boolean): Drag {
  const from = trimOf(session.get().captions, durationMs);
  const group = newGesture();
  playback.pause();
  return {
    move(byMs) {
      const by = Math.round(byMs);
      const trim =
        grip === 'start'
          ? { ...from, startMs: clamp(from.startMs + by, 0, from.endMs - SHORTEST_OUTPUT_MS) }
          : { ...from, endMs: clamp(from.endMs + by, from.startMs + SHORTEST_OUTPUT_MS, durationMs) };
      try {
        session.edit((captions) => setTrim(captions, trim, durationMs), { group });
      } catch (error) {
        // Other cuts would leave nothing, so the handle stops here.
        if (error instanceof AppError) return;
        throw error;
      }
      // The video shows the new first or last frame, unless that would pull the track from under the finger.
      if (!sliding) playback.seek(grip === 'start' ? trim.startMs : trim.endMs - 1);
    },
  };
}

export function TrimHandles({
  sliding,
  ...grips
}: Pick<GripsProps, 'scale' | 'scrub'> & { sliding: boolean }) {
  const editor = useEditor();
  const span = trimOf({ cuts: usePart('cuts') }, editor.durationMs);
  const begin = useCallback((grip: Grip) => dragTrim(editor, grip, sliding), [editor, sliding]);
  return <Grips {...grips} name="trim" span={span} begin={begin} />;
}
