import { Directory, files } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { saveToFiles, saveToGallery, shareFile } from './sharing';

// These stand-ins show how the adapter handles refusals, names and copies, and not that the calls work on a phone.
jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const files = new Set();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
  }
  class Directory extends Entry {
    static pickDirectoryAsync = jest.fn();
    create() {}
    list = () => [...files].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new Entry(uri));
    delete = () => this.list().forEach(({ uri }) => files.delete(uri));
  }
  class File extends Entry {
    parentDirectory = new Directory(this.uri.slice(0, -this.name.length - 1));
    copy = async (to) => files.add(to instanceof Directory ? `${to.uri}/${this.name}` : to.uri);
  }
  return { files, Directory, File, Paths: { cache: 'cache' } };
});

const VIDEO = { uri: 'project/clip.mp4', sizeBytes: 1 };

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  files.add(VIDEO.uri);
});

test('the gallery is asked only for leave to add, and a refusal is explained', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });
  await expect(saveToGallery(VIDEO, 'clip.mp4', 'video/mp4')).rejects.toThrow('exports.errors.galleryDenied');
  expect(await saveToGallery(VIDEO, 'clip.mp4', 'video/mp4')).toBe(true);
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
  expect(Asset.create.mock.calls).toEqual([[VIDEO.uri]]);
  expect([...files]).toEqual([VIDEO.uri]);
});

test.each(["Amma's recipe", 'Kandy, day 1', 'Q&A + more! @home (2) ~ $5; a=b', 'ශ්‍රී 🎬'])(
  'the gallery can tell the type of "%s", and keeps the name',
  async (stem) => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    await saveToGallery(VIDEO, `${stem}.mp4`, 'video/mp4');
    const name = Asset.create.mock.lastCall[0].split('/').at(-1);
    // What MimeTypeMap.getFileExtensionFromUrl asks of a name.
    expect(name).toMatch(/^[a-zA-Z_0-9.\-()%]+\.mp4$/);
    expect(decodeURIComponent(name)).toBe(`${stem}.mp4`);
  },
);

test('saving to a folder replaces nothing there, and leaves no copy behind', async () => {
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('picked'));
  for (let n = 0; n < 2; n++) await saveToFiles(VIDEO, 'clip.mp4', 'video/mp4');
  expect([...files]).toEqual([VIDEO.uri, 'picked/clip.mp4', 'picked/clip (2).mp4']);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  '%s is backing out, not a failure',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code });
    expect(await saveToFiles(VIDEO, 'clip.mp4', 'video/mp4')).toBe(false);
  },
);

test('a shared file carries its name, and outlives the share sheet', async () => {
  await shareFile(VIDEO, 'ශ්‍රී: 1.mp4', 'video/mp4');
  const [uri] = shareAsync.mock.lastCall;
  expect([uri.split('/').at(-1), files.has(uri)]).toEqual(['ශ්‍රී 1.mp4', true]);
});
