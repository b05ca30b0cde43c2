import { sum } from '@/utils/numbers';
import { createPacer } from '@/utils/pacer';
import { encodeStored, type Format } from './format';

const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

/** What follows the list's last item when the list is a stored value's last field. */
const CLOSING = ']}}';

/**
 * Encodes as `encodeStored` does, for a value that is mostly one long list. Items are never mutated, so each is
 * encoded once, and saving an edit costs little more than the items that it changed.
 */
export function createListEncoder<Key extends string, T extends Record<Key, readonly object[]>>(
  format: Format<T>,
  key: Key,
): (value: T) => Promise<Uint8Array> {
  /** Each with a comma in front. */
  const encoded = new WeakMap<object, Uint8Array>();

  return async (value) => {
    const pacer = createPacer();
    const { [key]: items, ...rest } = value;
    const opening = encodeStored<unknown>(format, { ...rest, [key]: [] }).slice(0, -CLOSING.length);
    const parts = [utf8(opening)];
    for (const item of items) {
      let bytes = encoded.get(item);
      if (!bytes) {
        await pacer.breathe();
        encoded.set(item, (bytes = utf8(`,${JSON.stringify(item)}`)));
      }
      parts.push(parts.length === 1 ? bytes.subarray(1) : bytes);
    }
    parts.push(utf8(CLOSING));

    const whole = new Uint8Array(sum(parts.map(({ length }) => length)));
    let at = 0;
    for (const part of parts) {
      whole.set(part, at);
      at += part.length;
    }
    return whole;
  };
}
