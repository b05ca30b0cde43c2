import { useCallback, useRef, useState } from 'react';
import type { SingleRecord } from '@/services/storage';
import { useLoaded } from './useLoaded';
import { useToast } from './useToast';

export interface KeptForm<T> {
  value: T;
  /** For fields, which keep their own text: writing it back would end a keyboard's composition. */
  initial: T;
  change: (fields: Partial<T>) => void;
}

/** A form whose every change is stored, so that leaving or a failure loses nothing. Undefined while it loads. */
export function useKeptForm<T>(record: SingleRecord<T>): KeptForm<T> | undefined {
  const { failure } = useToast();
  const { value: initial } = useLoaded(useCallback(() => record.ready.then(record.get), [record]));
  const [edited, setEdited] = useState<T>();
  const latest = useRef<{ value?: T; waiting: boolean }>({ waiting: false });
  if (!initial) return undefined;

  function change(fields: Partial<T>) {
    const value = { ...(latest.current.value ?? initial!), ...fields };
    const { waiting } = latest.current;
    latest.current = { value, waiting: true };
    setEdited(value);
    // One waiting write carries every change made before its turn.
    if (waiting) return;
    record
      .update(() => {
        latest.current.waiting = false;
        return latest.current.value!;
      })
      .catch((error) => {
        latest.current.waiting = false;
        failure(error);
      });
  }

  return { value: edited ?? initial, initial, change };
}
