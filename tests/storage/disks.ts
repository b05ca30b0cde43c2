import { isUtf8 } from 'node:buffer';
import { memoryDisk } from '../support/memoryWorkspace';

/** What a kill at this moment would leave. */
export const snapshot = ({ records, files, secrets }) => ({
  ...memoryDisk(),
  records: new Map(records),
  files: new Map(files),
  secrets: new Map(secrets),
});

const mapValues = (entries, change) => [...entries].map(([key, value]) => [key, change(value, key)]);

/** A disk as JSON that a person can read. A font is only ever handed to Skia, so its bytes are left out. */
export function toFixture({ records, files, secrets }) {
  const content = (bytes, path) => {
    if (path.includes('.json')) return { json: JSON.parse(bytes) };
    if (path.endsWith('.ttf')) return { text: 'a font' };
    return isUtf8(bytes) ? { text: bytes.toString() } : { base64: bytes.toString('base64') };
  };
  return {
    records: Object.fromEntries(mapValues(records, (text) => JSON.parse(text))),
    files: Object.fromEntries(mapValues(files, content)),
    secrets: Object.fromEntries(secrets),
  };
}

export const fromFixture = ({ records, files, secrets }) => ({
  ...memoryDisk(),
  secrets: new Map(Object.entries(secrets)),
  records: new Map(mapValues(Object.entries(records), (value) => JSON.stringify(value))),
  files: new Map(
    mapValues(Object.entries(files), ({ json, text, base64 }) =>
      base64 ? Buffer.from(base64, 'base64') : Buffer.from(text ?? JSON.stringify(json)),
    ),
  ),
});
