export const UNDO_STEPS = 50;

/** Earlier and later versions of an immutable value. They share whatever an edit left alone. */
export interface History<T> {
  past: readonly T[];
  present: T;
  future: readonly T[];
  /** The gesture that made the present. More edits from it join the same step. */
  group?: string;
}

export const startHistory = <T>(present: T): History<T> => ({ past: [], present, future: [] });

export function record<T>(history: History<T>, present: T, group?: string): History<T> {
  if (present === history.present) return history;
  const continues = group !== undefined && group === history.group;
  return {
    past: continues ? history.past : [...history.past, history.present].slice(-UNDO_STEPS),
    present,
    future: [],
    group,
  };
}

export function undo<T>(history: History<T>): History<T> {
  const { past, present, future } = history;
  return past.length
    ? { past: past.slice(0, -1), present: past.at(-1)!, future: [present, ...future] }
    : history;
}

export function redo<T>(history: History<T>): History<T> {
  const { past, present, future } = history;
  return future.length ? { past: [...past, present], present: future[0]!, future: future.slice(1) } : history;
}
