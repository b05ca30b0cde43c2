import type { Store } from '@/utils/store';
import type { Merged } from './merge';

export interface Recovery<T> {
  value: T;
  from: 'copy' | 'nothing';
}

/** What can take the place of a user's work wholesale. */
export const REPLACEMENTS = ['transcribe', 'import', 'paste', 'replaceVideo', 'restore', 'otherTab'] as const;
export type Replacement = (typeof REPLACEMENTS)[number];

/** A save's answer when the document has been saved by someone else since it was read. Nothing was written. */
export const STALE = 'stale';

/** The new revision, `STALE`, or undefined when the document has been deleted. */
export type SaveResult = number | typeof STALE | undefined;

/** Where an edit session's documents are stored. */
export interface DocumentSource<Key extends string, T> {
  key: Key;
  /** The small records that count each document's saves. */
  records: Store<{ items: ReadonlyMap<string, { revision: number }> }> & {
    ready: Promise<void>;
    read(id: string): Promise<{ revision: number } | undefined>;
  };
  read(id: string): Promise<T>;
  /** The best that is left of a document that `read` found damaged. */
  recover(id: string): Promise<Recovery<T>>;
  /** Compares the stored revision with `basedOn`, and saves only if they agree. */
  save(id: string, value: T, basedOn: number | undefined): Promise<SaveResult>;
  /** Stores a version that is about to be replaced. */
  keep?(id: string, value: T, reason: Replacement): Promise<unknown>;
  /** Told of each save that went through. */
  onSaved?(id: string, before: T, after: T): Promise<unknown>;
  /** In place of the plain merge, for a document with rules between its items. */
  merge?: (base: T, mine: T, theirs: T) => Merged<T>;
  isBlank?(value: T): boolean;
  /** What the document's times refer to. Undo never goes back past a change of it. */
  basisOf?(id: string): unknown;
}
