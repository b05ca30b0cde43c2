import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { LocalFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import { explainingFailure } from '../storage/writeFailure';
import { safeFileName, unusedName } from './fileNames';
import type { Deliver } from './types';

export const hasGallery: boolean = true;
export const canShare: boolean = true;

const KEEP_OUTGOING_MS = 60 * 60_000;
/** From Android 11 an app adds to the gallery without any permission. */
const ANDROID_11 = 30;

/** A fresh place in the cache. Another app may still be reading a shared file, so only old ones are cleared. */
function outgoing(name: string): File {
  const root = new Directory(Paths.cache, 'outgoing');
  for (const entry of root.exists ? root.list() : []) {
    if (Date.now() - parseInt(entry.name, 10) > KEEP_OUTGOING_MS) entry.delete();
  }
  const folder = new Directory(root, `${Date.now()}-${randomUUID()}`);
  folder.create({ intermediates: true });
  return new File(folder, safeFileName(name));
}

/** The gallery, folders and other apps all take a file's name from its path, so a misnamed one is copied. */
async function underName(file: LocalFile, name: string): Promise<File> {
  const original = new File(file.uri);
  if (original.name === safeFileName(name)) return original;
  const copy = outgoing(name);
  await original.copy(copy);
  return copy;
}

const saveUnderName = (file: LocalFile, name: string, save: (copy: File) => Promise<unknown>) =>
  explainingFailure(async () => {
    const copy = await underName(file, name);
    try {
      await save(copy);
      return true;
    } finally {
      if (copy.uri !== new File(file.uri).uri) copy.parentDirectory.delete();
    }
  });

/** Android finds no extension, and so no type, in a name that holds more than letters, digits and escapes. */
const withPlainName = (uri: string) =>
  uri.replace(/[^\w.%/-](?=[^/]*$)/gu, (character) =>
    character < '\x80' ? `%${character.charCodeAt(0).toString(16)}` : encodeURIComponent(character),
  );

export const saveToGallery: Deliver = async (file, name) => {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_11) {
    const { granted } = await requestPermissionsAsync(/* writeOnly */ true, []);
    if (!granted) throw new AppError('exports.errors.galleryDenied');
  }
  return saveUnderName(file, name, (copy) => Asset.create(withPlainName(copy.uri)));
};

/** Asks for a folder, and gives a way to save any number of files there. None replaces a file in it. */
export async function chooseFolder(): Promise<Deliver | null> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code?.endsWith('_CANCELLED')) return null;
    throw error;
  });
  if (!folder) return null;
  return (file, name) => {
    const taken = folder.list().map((entry) => entry.name);
    return saveUnderName(file, unusedName(safeFileName(name), taken), (copy) => copy.copy(folder));
  };
}

export const saveToFiles: Deliver = async (...file) => (await chooseFolder())?.(...file) ?? false;

export const shareFile: Deliver = async (file, name, mimeType) => {
  const copy = await explainingFailure(() => underName(file, name));
  await shareAsync(copy.uri, { mimeType });
  return true;
};

/** A temporary file to save or share. */
export const textFile = (content: string | Uint8Array, name: string): Promise<LocalFile> =>
  explainingFailure(async () => {
    const file = outgoing(name);
    file.write(content);
    return { uri: file.uri, sizeBytes: file.size };
  });
