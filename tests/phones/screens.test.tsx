import { control, launch, see, tap, type, until } from './support/app';
import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleProject } from '@/services/projects/sample';

// Each screen opens without a complaint from React, and without a worklet that calls a plain function.

const withSample = (workspace) => createSampleProject(workspace, 'Sample');

test("the editor's further tools open, and lead to Languages and Export", async () => {
  await launch({ isPro: true });
  await tap('Try the sample', 'Emphasis', 'More', 'Cut', 'More', 'Shape', /9:16|Square|1:1/, 'More', 'Sound');
  await tap('More', 'Logo');
  await control('Add logo');
  await tap('More', 'Titles', 'Headline');
  await type('Title text', 'ගාල්ල');
  await tap('More', 'Languages', 'Add a language');
  await control('Translate into English');
  await tap('Back', 'Export');
  await control('Burn in captions');
});

test('words are cut from the video, and the cut is listed', async () => {
  await launch({ seed: withSample });
  await tap('Options for Sample', 'Review transcript', 'Cut the video');
  fireEvent.press(await until(() => screen.queryAllByRole('checkbox')[2]));
  await tap('Cut from video', /See and restore cuts/);
  await control(/^Restore/);
  await tap('Close', 'Remove pauses');
  await see(/^Saves |^No pause/);
});

test("a project's menu leads to its file and to Replace video", async () => {
  await launch({ seed: withSample });
  await tap('Options for Sample', 'Save project file');
  await see('Include the video');
  await tap('Close', 'Options for Sample', 'Replace video');
  await control('Pick the new video');
});

test('Settings leads to the backup and to a new kit', async () => {
  await launch();
  await tap('Settings', 'Backup and restore');
  await see('What takes the space');
  await tap('Back', 'Brand kits', 'New kit');
  await type('Name', 'Kandy Eats');
  await tap('Save', 'Add colour');
  await control('Close');
});
