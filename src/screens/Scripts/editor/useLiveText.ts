import { useId, useLayoutEffect, useRef, useState } from 'react';
import type { Draft, ScriptSession } from '@/services/scripts';

/** Typing makes one undo step until it rests this long. */
const REST_MS = 1500;

/**
 * Joins a field to some text of the draft. The field keeps its own text, since writing to it would end a
 * Sinhala keyboard's composition. Only a change from elsewhere, such as Undo, replaces it: with a new `key`.
 */
export function useLiveText(
  session: ScriptSession,
  value: string,
  put: (draft: Draft, text: string) => Draft,
) {
  const field = useId();
  const typing = useRef({ text: value, burst: 0, at: 0 });
  const [shown, setShown] = useState({ key: 0, text: value });

  useLayoutEffect(() => {
    if (value === typing.current.text) return;
    typing.current.text = value;
    setShown(({ key }) => ({ key: key + 1, text: value }));
  }, [value]);

  function onChangeText(text: string) {
    const { burst, at } = typing.current;
    const now = Date.now();
    typing.current = { text, burst: now - at > REST_MS ? burst + 1 : burst, at: now };
    session.edit((draft) => put(draft, text), { group: `${field}:${typing.current.burst}` });
  }

  return [shown.key, { defaultValue: shown.text, onChangeText }] as const;
}
