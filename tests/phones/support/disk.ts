import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const home = fs.mkdtempSync(join(tmpdir(), 'phone '));
afterAll(() => fs.rmSync(home, { recursive: true, force: true }));

/** The phone's folders. After `stepsLeft` changes the app counts as killed, and nothing more is written. */
export const disk = {
  documents: join(home, 'documents'),
  cache: join(home, 'cache'),
  stepsLeft: Infinity,
  full: false,
  filesUnder: (folder) =>
    fs.readdirSync(folder, { recursive: true }).filter((name) => fs.statSync(join(folder, name)).isFile()),
};
for (const folder of [disk.documents, disk.cache]) fs.mkdirSync(folder);

function step(change) {
  if (disk.stepsLeft-- <= 0) throw new Error('Killed');
  change();
}

function writeInHalves(path, content) {
  const bytes = Buffer.from(content);
  step(() => fs.writeFileSync(path, bytes.subarray(0, bytes.length / 2)));
  if (disk.full) throw new Error('write failed: ENOSPC (No space left on device)');
  step(() => fs.writeFileSync(path, bytes));
}

class Entry {
  constructor(uri) {
    this.path = fileURLToPath(uri).replace(/\/$/, '');
  }
  validatePath() {}
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    if (!this.stats) throw new Error(`Unable to delete ${this.path}: it does not exist`);
    if (this.stats.isDirectory()) {
      for (const name of disk.filesUnder(this.path)) step(() => fs.rmSync(join(this.path, name)));
    }
    step(() => fs.rmSync(this.path, { recursive: true }));
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  get size() {
    return disk.filesUnder(this.path).reduce((sum, name) => sum + fs.statSync(join(this.path, name)).size, 0);
  }
  create({ intermediates, idempotent } = {}) {
    if (this.stats && !idempotent) throw new Error(`Unable to create ${this.path}: it already exists`);
    if (!this.stats) step(() => fs.mkdirSync(this.path, { recursive: intermediates }));
  }
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(join(this.path, entry.name)).href,
    }));
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.stats?.size ?? 0;
  }
  get lastModified() {
    return this.stats?.mtimeMs ?? null;
  }
  text = async () => fs.readFileSync(this.path, 'utf8');
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
  write = (content) => writeInHalves(this.path, content);
  /** After FileSystemFileHandle.kt: a read stops at the end, and a closed handle refuses. */
  open(mode) {
    const { path } = this;
    const descriptor = fs.openSync(path, mode === 'r' ? 'r' : 'r+');
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes(bytes) {
        if (disk.full) throw new Error('Unable to write to a file handle: No space left on device');
        step(() => (this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset)));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
  /** Both platforms delete what they overwrite first, as a step of its own. */
  clear(to, options) {
    const path = to instanceof FileSystemDirectory ? join(to.path, basename(this.path)) : to.path;
    if (fs.existsSync(path) && !options?.overwrite) throw new Error(`${path} already exists`);
    if (fs.existsSync(path)) step(() => fs.rmSync(path));
    return path;
  }
  moveSync(to, options) {
    const path = this.clear(to, options);
    step(() => fs.renameSync(this.path, path));
    this.path = path;
  }
  move = async (to, options) => this.moveSync(to, options);
  copy = async (to, options) => writeInHalves(this.clear(to, options), fs.readFileSync(this.path));
}

/** expo-file-system's native half on real folders, after FileSystemPath.kt and FileSystemPath.swift. */
export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  documentDirectory: `${pathToFileURL(disk.documents).href}/`,
  cacheDirectory: `${pathToFileURL(disk.cache).href}/`,
  availableDiskSpace: 2 ** 36,
};
