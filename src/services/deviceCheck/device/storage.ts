import { formatBytes } from '@/utils/format';
import { type DeviceCheck, verdict } from './types';

const NAME = 'device-check';
const TEXT = 'ශ්‍රී ලංකා 🎬';
/** About an hour's captions. */
const LONG_TEXT_REPEATS = 100_000;

export const storage: DeviceCheck = {
  id: 'storage',
  async run({ storage: { files, records, secrets } }) {
    try {
      const long = TEXT.repeat(LONG_TEXT_REPEATS);
      await files.write(NAME, TEXT);
      await files.write(NAME, long);
      await records.set(NAME, TEXT);
      await secrets.set(NAME, TEXT, { remember: false });
      const kept = {
        file: (await files.readText(NAME)) === long,
        record: (await records.get(NAME)) === TEXT,
        secret: (await secrets.get(NAME)) === TEXT,
      };
      const lost = Object.entries(kept).flatMap(([kind, isKept]) => (isKept ? [] : [kind]));
      const free = await files.freeBytes();
      return [
        verdict(
          !lost.length,
          lost.length
            ? `Came back changed: ${lost.join(', ')}`
            : 'A file, a record and a secret came back whole',
        ),
        `Free space: ${Number.isFinite(free) ? formatBytes(free) : 'not told'}`,
      ];
    } finally {
      await Promise.all([files.remove(NAME), records.remove([NAME]), secrets.remove(NAME)]);
    }
  },
};
