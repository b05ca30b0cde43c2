import {
  cachedCopy,
  control,
  gone,
  inkInPreview,
  launch,
  signIn,
  prepareAccount,
  pressBack,
  see,
  setAppState,
  setOnline,
  showApp,
  tap,
  type,
  until,
  willPick,
} from './support/app';
import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { scheduleNotificationAsync } from 'expo-notifications';
import * as Sharing from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { Linking, Modal, Platform, View } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { scrollTo } from 'react-native-reanimated';
import { importVideo } from '@/services/projects/importVideo';
import { projectsOf } from '@/services/projects/projects';
import { createSampleProject } from '@/services/projects/sample';
import { queueOf } from '@/services/queue/queue';
import { settingsOf } from '@/services/settings/settings';
import { frameAt, inkOf } from '../support/frames';
import { makeSpeech } from '../support/speech';
import { makeFile, makeVideo, scratchFolder } from '../support/videos';
import { disk } from './support/disk';
import { players } from './support/player';

const on = (platform) => (Platform.OS === platform ? test : () => {});
const withSample = (workspace) => createSampleProject(workspace, 'Sample');
const pathOf = ({ mock }) => fileURLToPath(mock.calls.at(-1)[0]);
const leftInCache = () => disk.filesUnder(disk.cache).filter((name) => !name.startsWith('outgoing'));

const [[, recoveryTask]] = defineTask.mock.calls;

let speech;
let clip;
beforeAll(() => {
  speech = makeSpeech({ seconds: 3 });
  clip = makeVideo({ width: 360, height: 640, seconds: 3, audio: speech.wavPath });
});
beforeEach(() => Linking.openSettings.mockClear());

describe('the main job', () => {
  test('a new user signs in, adds a key and reaches Home', async () => {
    const google = await prepareAccount();
    showApp();
    await see('Video stays on your device');
    await tap('Sign in with Google');
    await see('How to get a free key');
    await type('Google AI key', google.key);
    await tap('Test');
    await see('No projects yet — pick a video');
    expect(await google.generations()).toHaveLength(1);
  });

  test('a picked video is transcribed, corrected, burned in and saved', async () => {
    const { google } = await launch();
    await google.addClip(clip, speech.words);
    willPick(clip, { fileName: 'ගාල්ල trip.mp4' });
    await tap('New project');
    await see('0:03 · Portrait · 360×640');
    await tap('Transcribe');
    await see('Captions ready: ගාල්ල trip');
    await tap('Open', /^අද අපි බලන්නේ/);
    const typed = await control('Caption text');
    fireEvent.changeText(typed, (typed.props.value ?? typed.props.defaultValue).replace('අද', 'හෙට'));
    await tap('Continue to editor', 'Export', 'Burn in captions');
    await see(/^Your video is ready/);

    const saved = join(scratchFolder(), 'saved.mp4');
    Asset.create.mockImplementationOnce(async (uri) => copyFileSync(fileURLToPath(uri), saved));
    await tap('Save', 'Save to gallery');
    await see('Saved to your gallery');
    expect(basename(pathOf(Asset.create))).toMatch(/^ගාල්ල trip.*\.mp4$/);
    expect(inkOf(await frameAt(saved, 100)).count).toBe(0);
    expect(inkOf(await frameAt(saved, speech.words[2].endMs)).count).toBeGreaterThan(200);

    await tap('SRT', 'Share');
    await until(() => Sharing.shareAsync.mock.calls.length);
    expect(readFileSync(pathOf(Sharing.shareAsync), 'utf8')).toContain('හෙට අපි බලන්නේ');
    expect(leftInCache()).toEqual([]);
  });

  test("the editor's tools open, and its worklets draw the caption on show", async () => {
    const { workspace } = await launch({ isPro: true });
    await tap('Try the sample');
    for (const section of ['Smart', 'Animation', 'Fonts', 'Size', 'Colours', 'Emphasis', 'Kits', 'Styles'])
      await tap(section);
    await tap('Neon');
    for (const [tool, words] of Object.entries({
      Timing: 'Shift all captions',
      Position: 'Safe zone',
      Box: 'Fit to words',
      Text: 'Split here',
    })) {
      await tap(tool);
      await control(new RegExp(words));
    }
    await tap('More', 'Cut', 'Cut word from video', 'Restore word');
    await tap('More', 'Titles', 'Price', 'Whole video', 'Delete title', 'More', 'Logo');
    await tap('More', 'Shape', '16:9', 'Whole, on a blur');
    expect(players.map(({ muted }) => muted ?? false)).toEqual([false, true]);
    await tap('Original', 'Style', 'Colours', 'Custom colour', 'Done', 'Box');
    await until(() => inkInPreview() > 200);

    await tap('Play');
    await tap('Pause');
    expect(players.at(-1).playing).toBe(false);

    await setAppState('background');
    const { records, readCaptions } = projectsOf(workspace);
    const [id] = records.get().items.keys();
    await until(async () => (await readCaptions(id)).look.style.id === 'neon');

    act(() => players.at(-1).fail());
    await see(/can't play this kind of video/);
  });
});

describe('with other apps', () => {
  test('a shared video opens New project from any screen, and is freed if it is turned down', async () => {
    await launch();
    await tap('Tools', 'Script writer');
    Sharing.getSharedPayloads.mockReturnValueOnce([{}]);
    // Android's addresses come from Java, with one slash.
    const contentUri = cachedCopy(clip, 'shared').replace('///', Platform.OS === 'android' ? '/' : '///');
    Sharing.getResolvedSharedPayloadsAsync.mockResolvedValueOnce([
      { contentUri, originalName: 'VID-WA0007.mp4' },
    ]);
    await setAppState('active');
    await see('VID-WA0007.mp4');
    await see('0:03 · Portrait · 360×640');
    expect([Sharing.clearSharedPayloads.mock.calls.length, leftInCache().length]).toEqual([1, 1]);
    await tap('Close');
    await until(() => leftInCache().length === 0);
  });

  on('ios')('a refused photo library is explained, with the way to Settings', async () => {
    await launch();
    requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await tap('New project');
    await see(/needs access to your photo library/);
    await tap('Open settings');
    await until(() => Linking.openSettings.mock.calls.length);
  });

  test('a refused gallery is explained, with the way to Settings', async () => {
    const { google } = await launch({ isPro: true });
    // From Android 11 on, saving needs no permission.
    if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
    await tap('Tools', 'Image tools');
    await type('Describe the image', 'A tuk-tuk at sunset');
    await tap('Make image');
    requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await tap('Save', 'Save to gallery');
    await see(/isn't allowed to add to your gallery/);
    await tap('Open settings');
    expect([Linking.openSettings.mock.calls.length, (await google.generations()).length]).toEqual([1, 1]);
  });
});

describe('out of sight', () => {
  const withClip = (workspace) =>
    importVideo(
      workspace,
      { uri: cachedCopy(clip, 'x'), name: 'Kandy.mp4', sizeBytes: 1, temporary: true },
      { languageMode: 'mixed' },
    );
  const notified = () =>
    scheduleNotificationAsync.mock.calls.some(([{ content }]) => content.title === 'Captions ready: Kandy');
  beforeEach(() => jest.clearAllMocks());

  on('android')(
    'the foreground service outlives the screens and a tunnel, and ends with the queue',
    async () => {
      const { google, workspace } = await launch();
      await google.addClip(clip, speech.words);
      setOnline(false);
      await queueOf(workspace).enqueue((await withClip(workspace)).id);
      await until(() => BackgroundService.start.mock.calls.length);
      await setAppState('background');
      // Swiping the app away destroys its activity.
      screen.unmount();
      render(<View />);
      await queueOf(workspace).drain();
      await setImmediate();
      expect(BackgroundService.stop).not.toHaveBeenCalled();

      setOnline(true);
      await until(() => BackgroundService.stop.mock.calls.length);
      expect([BackgroundService.start.mock.calls.length, notified()]).toEqual([1, true]);
    },
  );

  test("the system's background task finishes the queue with no screen", async () => {
    const { google, workspace } = await signIn();
    await google.addClip(clip, speech.words);
    await queueOf(workspace).enqueue((await withClip(workspace)).id);
    expect(await recoveryTask()).toBe(1);
    expect(notified()).toBe(true);
  });
});

describe('sheets and Back', () => {
  on('android')('Back closes what is on top, then goes back, then to Home, then leaves', async () => {
    await launch({ seed: withSample });
    await tap('Options for Sample', 'Delete');
    await see('Delete “Sample”?');
    await pressBack();
    await gone('Delete “Sample”?');
    while (screen.UNSAFE_queryByType(Modal)) await pressBack();

    await tap('Options for Sample', 'Review transcript', 'More');
    await see('Import a subtitle file');
    await pressBack();
    await gone('Import a subtitle file');
    await see('Continue to editor');
    await pressBack();
    await gone('Continue to editor');

    await tap('Settings');
    await see('Storage used');
    expect(await pressBack()).toBe(false);
    await see('Projects');
    expect(await pressBack()).toBe(true);
  });

  test('consent is asked over New project, and declining closes both', async () => {
    const seed = (workspace) => settingsOf(workspace).update((was) => ({ ...was, consentAt: null }));
    const { google } = await launch({ seed });
    willPick(clip, { fileName: 'clip.mp4' });
    await tap('New project', 'Transcribe');
    await see('You must be 18 or older.');
    // On iOS, two modals that close together leave one behind.
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
    await tap('Decline');
    await until(() => screen.UNSAFE_queryAllByType(Modal).length === 0);
    expect([await google.requests(), leftInCache()]).toEqual([[], []]);
  });
});

describe('the other screens', () => {
  test('a topic becomes a script, and the teleprompter rolls it', async () => {
    await launch();
    await tap('Tools', 'Script writer', 'New script', 'More options', /^Your voice/);
    await control('Catchphrases');
    await tap('Back');
    await type('What is the video about?', 'Filming at home');
    await tap('Write script');
    const hook = await control('Hook: spoken words');
    fireEvent.changeText(hook, 'ආයුබෝවන් යාළුවනේ.');
    await tap('Teleprompter');
    await see('ආයුබෝවන් යාළුවනේ.');
    const left = (await see(/ left$/)).props.children;
    await tap('Start');
    await gone(left);
    expect(scrollTo.mock.lastCall[2]).toBeGreaterThan(0);
    await (Platform.OS === 'android' ? pressBack() : tap('Close'));
    await control('Hook: spoken words');
  });

  test('Settings leads to the key, the fonts and the plans, and speaks Sinhala', async () => {
    await launch();
    await tap('Queue');
    await see('The queue is empty');
    await tap('Settings', /^Subscription/);
    await see('6 smart styles');
    await tap('Back', /^AI key/);
    await see('Remove key');
    await tap('Back', /^Fonts/);
    await see('Yaldevi');
    await tap('Back', 'සිංහල');
    await gone('Storage used');
    await tap('English');
    await see('Storage used');
  });

  test('Export several lists the captioned projects', async () => {
    await launch({ seed: async (workspace) => [await withSample(workspace), await withSample(workspace)] });
    await tap('Export several projects', 'Select all');
    await see('Burn in (2)');
  });

  test('an invoice adds up, and is shared as a PDF', async () => {
    await launch();
    await tap('Tools', 'Invoice maker', 'New invoice');
    const fields = {
      'Your name or business': 'Kusal Eats',
      Client: 'ශ්‍රී ලංකා Tea',
      Description: 'Reel',
      Quantity: '3',
      'Unit price': '1250.50',
    };
    for (const [name, text] of Object.entries(fields)) await type(name, text);
    await see('3751.50 LKR');
    Sharing.shareAsync.mockClear();
    await tap('Preview and save', 'Share as PDF');
    await until(() => Sharing.shareAsync.mock.calls.length);
    expect(execFileSync('pdftotext', [pathOf(Sharing.shareAsync), '-']).toString()).toMatch(
      /Kusal Eats.*3751\.50/s,
    );
  });

  test('a text becomes a voiceover', async () => {
    await launch();
    await tap('Tools', 'Voiceover');
    await type('Text to read', 'අද අපි යන්නේ ගාල්ලට.');
    await tap('Make voiceover');
    await see(/^0:00 \/ 0:0[1-9]$/);
  });

  test('a photo starts a 3D clip, and cancelling it leaves no file behind', async () => {
    await launch({ isPro: true });
    willPick(makeFile('photo.jpg', ['-f', 'lavfi', '-i', 'testsrc=s=320x240', '-frames:v', '1']), {
      fileName: 'beach.jpg',
      width: 320,
      height: 240,
    });
    await tap('Tools', '3D clip', 'Choose a photo');
    await control('beach.jpg');
    await tap('Make 3D clip');
    await until(() => leftInCache().some((name) => name.endsWith('.mp4')));
    await tap('Cancel');
    await until(() => leftInCache().length === 0);
  });
});
