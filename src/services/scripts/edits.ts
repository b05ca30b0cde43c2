import type { Draft, Part } from './model';

const mapParts = (draft: Draft, change: (part: Part) => Part): Draft => ({
  ...draft,
  hooks: draft.hooks.map(change),
  beats: draft.beats.map(change),
  ending: change(draft.ending),
});

export const changePart = (draft: Draft, id: string, fields: Partial<Omit<Part, 'id'>>): Draft =>
  mapParts(draft, (part) => (part.id === id ? { ...part, ...fields } : part));

/** Adds an empty beat after another, or last. */
export function addBeat(draft: Draft, id: string, afterId?: string): Draft {
  const beats = [...draft.beats];
  const after = beats.findIndex((beat) => beat.id === afterId);
  beats.splice(after < 0 ? beats.length : after + 1, 0, { id, spoken: '', shot: '' });
  return { ...draft, beats };
}

export function deleteBeat(draft: Draft, id: string): Draft {
  const beats = draft.beats.filter((beat) => beat.id !== id);
  return beats.length === draft.beats.length ? draft : { ...draft, beats };
}

/** Puts a deleted beat back where it stood in `earlier`: after the nearest beat before it that is still there. */
export function restoreBeat(draft: Draft, earlier: Draft, id: string): Draft {
  const placeOf = (beatId: string, { beats }: Draft) => beats.findIndex((beat) => beat.id === beatId);
  const was = placeOf(id, earlier);
  if (was < 0 || placeOf(id, draft) >= 0) return draft;
  const places = earlier.beats.slice(0, was).map((beat) => placeOf(beat.id, draft));
  const beats = [...draft.beats];
  beats.splice((places.filter((place) => place >= 0).at(-1) ?? -1) + 1, 0, earlier.beats[was]!);
  return { ...draft, beats };
}

export function moveBeat(draft: Draft, id: string, by: number): Draft {
  const from = draft.beats.findIndex((beat) => beat.id === id);
  if (from < 0 || !draft.beats[from + by]) return draft;
  const beats = [...draft.beats];
  beats.splice(from + by, 0, ...beats.splice(from, 1));
  return { ...draft, beats };
}

/** Replaces one blank, such as `[price]`, wherever it stands. */
export function fillBlank(draft: Draft, blank: string, value: string): Draft {
  const fill = (text: string) => text.split(blank).join(value);
  const fillPart = (part: Part) => ({ ...part, spoken: fill(part.spoken), shot: fill(part.shot) });
  return {
    ...mapParts(draft, fillPart),
    title: fill(draft.title),
    description: fill(draft.description),
  };
}

/** A script for the user to write or paste themselves, which needs no key. */
export function emptyDraft(
  target: Pick<Draft, 'language' | 'seconds' | 'title'>,
  newId: () => string,
): Draft {
  const part = () => ({ id: newId(), spoken: '', shot: '' });
  return {
    ...target,
    hooks: [part()],
    chosenHook: 0,
    beats: [part()],
    ending: part(),
    description: '',
    hashtags: '',
  };
}
