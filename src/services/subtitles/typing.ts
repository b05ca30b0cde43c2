import { deleteSegment, retypeSegment, touchSegment } from '@/captions/edits';
import { newId } from '@/captions/ids';
import type { Segment } from '@/captions/model';
import { splitWords } from '@/captions/units';
import { logFailure } from '@/utils/log';
import type { CaptionSession } from '../projects/captionSession';
import { alignChanged, type Recording, segmentIn } from './realign';

/** One visit to a caption's text field, which makes one undo step. */
interface TypingRun {
  group: string;
  /** The segment before the typing, and as the last key left it. */
  original: Segment;
  written: Segment;
  emptied: boolean;
}

/** Turns what is typed into one caption into edits, key by key, so that nothing typed is ever unsaved. */
export function createTypist(session: CaptionSession, recording: Recording, segmentId: string) {
  const current = () => segmentIn(session.get().captions, segmentId);
  let run: TypingRun | undefined;

  return {
    /** Throws when the caption has no time for so many words. An empty field is an undo step, but deletes nothing yet. */
    type(text: string): void {
      const segment = current();
      if (!segment) return;
      if (run?.written !== segment) {
        // Something else has edited the segment, and its work must survive.
        run = { group: run?.group ?? newId(), original: segment, written: segment, emptied: false };
      }
      const { original, group } = run;
      run.emptied = splitWords(text).length === 0;
      const { emptied } = run;
      session.edit(
        (captions) =>
          emptied
            ? touchSegment(captions, segmentId)
            : retypeSegment(captions, original, text, recording.durationMs),
        { group },
      );
      run.written = current() ?? segment;
    },

    /** The field is left: an emptied caption is deleted, and new words are aligned to the audio. */
    async finish(): Promise<void> {
      const ended = run;
      run = undefined;
      if (!ended || ended.written !== current()) return;
      if (ended.emptied) return session.edit((captions) => deleteSegment(captions, segmentId), ended);
      // The guessed times stand when the audio can't be read.
      await alignChanged(session, recording, ended.original).catch((error) =>
        logFailure('align typing', error),
      );
    },
  };
}
