import isEqual from 'fast-deep-equal';

/** Two sets of changes to one document, joined. */
export interface Merged<T> {
  value: T;
  /** Both changed the same thing, so some of `theirs` is not in the value. */
  conflict: boolean;
}

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** What tells a list's item from its neighbours: its id, else its time, else all of it. */
const keyOf = (item: unknown) =>
  JSON.stringify((isFields(item) ? (item.id ?? item.startMs) : undefined) ?? item);

function byKey(items: unknown[]): Map<string, unknown> {
  const keyed = new Map<string, unknown>();
  for (const item of items) {
    let key = keyOf(item);
    while (keyed.has(key)) key += '+';
    keyed.set(key, item);
  }
  return keyed;
}

/** The keys of `leading`, with each that only `other` has placed after the one that it followed there. */
function interleave(leading: Map<string, unknown>, other: Map<string, unknown>): string[] {
  let run: string[] = [];
  const runs = new Map<string | null, string[]>([[null, run]]);
  for (const key of other.keys()) {
    if (leading.has(key)) runs.set(key, (run = []));
    else run.push(key);
  }
  return [...runs.get(null)!, ...[...leading.keys()].flatMap((key) => [key, ...(runs.get(key) ?? [])])];
}

const sharedKeys = (a: Map<string, unknown>, b: Map<string, unknown>) =>
  [...a.keys()].filter((key) => b.has(key));

/**
 * Joins what two writers made of `base`, field by field and item by item. Where both changed one value, `mine`
 * wins; a change wins over a deletion. What `theirs` left alone keeps its identity in `mine`.
 * `isSound` can refuse an object made from both sides, which then counts as a conflict.
 */
export function merge<T>(
  base: T,
  mine: T,
  theirs: T,
  isSound: (joined: Fields) => boolean = () => true,
): Merged<T> {
  let conflict = false;

  function joinLists(...lists: [base: unknown[], mine: unknown[], theirs: unknown[]]) {
    const [was, own, other] = [byKey(lists[0]), byKey(lists[1]), byKey(lists[2])];
    const isReordered = !isEqual(sharedKeys(own, was), sharedKeys(was, own));
    return (isReordered ? interleave(own, other) : interleave(other, own))
      .map((key) => join(was.get(key), own.get(key), other.get(key)))
      .filter((item) => item !== undefined);
  }

  function joinFields(was: Fields, own: Fields, other: Fields) {
    const entries = Object.keys({ ...own, ...other }).map((key) => [
      key,
      join(was[key], own[key], other[key]),
    ]);
    return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Fields;
  }

  function join(was: unknown, own: unknown, other: unknown): unknown {
    if (isEqual(was, other) || isEqual(own, other)) return own;
    const isUntouched = isEqual(was, own);
    if (Array.isArray(own ?? other) && Array.isArray(other ?? own) && (!isUntouched || (own && other))) {
      const listOf = (value: unknown) => (Array.isArray(value) ? (value as unknown[]) : []);
      return joinLists(listOf(was), listOf(own), listOf(other));
    }
    if (isFields(own) && isFields(other)) {
      const joined = joinFields(isFields(was) ? was : {}, own, other);
      if (isUntouched || isSound(joined)) return joined;
    }
    if (isUntouched) return other;
    if (own === undefined || other === undefined) return own ?? other;
    conflict = true;
    return own;
  }

  const value = join(base, mine, theirs) as T;
  return { value, conflict };
}
