import '../../../../tests/storage/withoutDevice';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js/index-native.cjs';
import { memoryWorkspace } from '../../../../tests/support/memoryWorkspace';
import { scratchFolder } from '../../../../tests/support/videos';
import { desktopZip } from '../../../../tools/ffmpeg/desktopZip';
import { createBackups } from '../createBackups';

let folder;

export function onDisk(bytes) {
  const path = join((folder ??= scratchFolder()), randomUUID());
  writeFileSync(path, bytes);
  return { path, uri: pathToFileURL(path).href, sizeBytes: bytes.length };
}

/** An account that can make and open ZIP files, which pass as bytes. */
export function device(workspace = memoryWorkspace()) {
  const { disk, files } = workspace;
  const scratch = scratchFolder();
  // The ZIP library reads real files.
  const open = async (path) => (disk.files.has(path) ? onDisk(disk.files.get(path)) : null);
  const backups = createBackups(
    Object.assign(workspace, { files: Object.assign(files, { open }) }),
    desktopZip(scratch),
  );

  async function sent(send, withVideos) {
    let bytes;
    const deliver = async ({ uri }) => Boolean((bytes = readFileSync(fileURLToPath(uri))));
    await send({ name: 'file.zip', withVideos, deliver });
    return bytes;
  }

  return {
    ...{ workspace, disk, scratch, backups },
    backUp: (withVideos = true) => sent(backups.sendBackup, withVideos),
    projectFile: (id, withVideo = true) => sent((options) => backups.sendProject({ id }, options), withVideo),
    restore: (bytes, options?) => backups.restore(onDisk(bytes), options),
  };
}

export async function entriesOf(bytes) {
  const entries = await new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntries();
  return new Map(
    await Promise.all(entries.map(async (each) => [each.filename, Buffer.from(await each.arrayBuffer())])),
  );
}

/** A ZIP file as another program would write it, compressed. */
export async function zipOf(entries) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { dataDescriptor: false });
  for (const [name, bytes] of entries)
    await zip.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(bytes))));
  return Buffer.from(await zip.close());
}
