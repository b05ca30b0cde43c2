type Box = { type: string; from: number; to: number };

/** Zeros stand for what lies past the end of the file. */
async function view(blob: Blob, from: number, length: number) {
  const bytes = new Uint8Array(length);
  bytes.set(new Uint8Array(await blob.slice(from, from + length).arrayBuffer()));
  return new DataView(bytes.buffer);
}
const fourLetters = (data: DataView, at: number) =>
  String.fromCharCode(...new Uint8Array(data.buffer, at, 4));

async function* boxesIn(blob: Blob, parent: Omit<Box, 'type'>): AsyncGenerator<Box> {
  for (let at = parent.from; at + 8 <= parent.to;) {
    const head = await view(blob, at, 16);
    const long = head.getUint32(0) === 1;
    const size = long ? Number(head.getBigUint64(8)) : head.getUint32(0);
    if (size < 8) return;
    yield { type: fourLetters(head, 4), from: at + (long ? 16 : 8), to: at + size };
    at += size;
  }
}

async function find(
  blob: Blob,
  parent: Omit<Box, 'type'>,
  type: string,
  ...deeper: string[]
): Promise<Box | undefined> {
  for await (const box of boxesIn(blob, parent)) {
    if (box.type === type) return deeper[0] ? find(blob, box, deeper[0], ...deeper.slice(1)) : box;
  }
  return undefined;
}

/**
 * Reads the edit list of an MP4's track: when it stops playing, in seconds, and how many
 * pieces it joins. Mediabunny follows only a list's start, so an ending that the user trimmed would come back.
 */
export async function readEditList(blob: Blob, trackId: number) {
  const moov = await find(blob, { from: 0, to: blob.size }, 'moov');
  const mvhd = moov && (await find(blob, moov, 'mvhd'));
  // A fragmented file's list was written before its length was known.
  if (!mvhd || (await find(blob, moov, 'mvex'))) return undefined;
  const movie = await view(blob, mvhd.from, 24);
  const timescale = movie.getUint32(movie.getUint8(0) ? 20 : 12);

  for await (const trak of boxesIn(blob, moov)) {
    const tkhd = trak.type === 'trak' && (await find(blob, trak, 'tkhd'));
    const header = tkhd && (await view(blob, tkhd.from, 24));
    if (!header || header.getUint32(header.getUint8(0) ? 20 : 12) !== trackId) continue;
    const elst = await find(blob, trak, 'edts', 'elst');
    if (!elst || !timescale || elst.to > blob.size || elst.to <= elst.from) return undefined;
    const list = await view(blob, elst.from, elst.to - elst.from);
    const field = list.getUint8(0) ? 8 : 4;
    let end = 0;
    let pieces = 0;
    for (let at = 8; at + 2 * field <= list.byteLength; at += 2 * field + 4) {
      end += (field === 8 ? Number(list.getBigUint64(at)) : list.getUint32(at)) / timescale;
      // A media time of -1 is a pause before the track starts.
      if (list.getInt32(at + field) !== -1) pieces++;
    }
    return end > 0 ? { end, pieces } : undefined;
  }
  return undefined;
}

/** Whether an MP4 holds all the bytes that its boxes announce. */
export async function holdsEveryBox(blob: Blob): Promise<boolean> {
  for await (const box of boxesIn(blob, { from: 0, to: blob.size })) if (box.to > blob.size) return false;
  return true;
}
