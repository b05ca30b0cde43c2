import { sum } from '@/utils/numbers';
import { createPacer } from '@/utils/pacer';
import { encodeStored, type Format } from './format';

const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

/** What follows a stored value's last field. */
const CLOSING = '}}';

/**
 * Encodes as `encodeStored` does, for a value that is mostly long lists of objects. Items are never mutated, so each
 * is encoded once, and saving an edit costs little more than the items that it changed.
 */
export function createListEncoder<T extends object>(format: Format<T>): (value: T) => Promise<Uint8Array> {
  /** Each with a comma in front. */
  const encoded = new WeakMap<object, Uint8Array>();

  return async (value) => {
    const pacer = createPacer();
    const parts = [utf8(encodeStored<unknown>(format, {}).slice(0, -CLOSING.length))];
    for (const [name, field] of Object.entries(value)) {
      if (field === undefined) continue;
      const opening = `${parts.length > 1 ? ',' : ''}${JSON.stringify(name)}:`;
      if (!Array.isArray(field)) {
        parts.push(utf8(opening + JSON.stringify(field)));
        continue;
      }
      const first = parts.push(utf8(`${opening}[`));
      for (const item of field as object[]) {
        let bytes = encoded.get(item);
        if (!bytes) {
          await pacer.breathe();
          encoded.set(item, (bytes = utf8(`,${JSON.stringify(item)}`)));
        }
        parts.push(parts.length === first ? bytes.subarray(1) : bytes);
      }
      parts.push(utf8(']'));
    }
    parts.push(utf8(CLOSING));

    const whole = new Uint8Array(sum(parts.map(({ length }) => length)));
    let at = 0;
    for (const part of parts) {
      whole.set(part, at);
      at += part.length;
    }
    await pacer.breathe();
    return whole;
  };
}
