import { makeVideo } from '../../tests/support/videos';
import {
  addVideo,
  button,
  choice,
  expect,
  openSample,
  openTab,
  pickFiles,
  startAsNewUser,
  transcribeVideos,
} from './app';
import { openTool } from './editor';
import { jobCard, spokenVideos } from './queue';
import { askForScript, field, meter } from './scripts';
import { asDevice, buyPro, keyField, newEmail, sessionToken, signIn, skipKey } from './signIn';
import { rows } from './transcript';

const LONG_NAME = 'ඇල්ල සහ නුවරඑළිය දුම්රිය ගමන Ella_to_NuwaraEliya_final_v3_(copy)';

const back = (page) => button(page, 'Back').click();
const tool = async (page, name) => {
  await openTab(page, 'Tools');
  await button(page, name).click();
};

/** Opens a sheet or dialog, looks at it and closes it. */
async function peek(page, see, name, control) {
  const dialogs = page.getByRole('dialog');
  await expect(dialogs).toHaveCount(0);
  await control.click();
  await expect(dialogs).toBeVisible();
  await see(name);
  await button(dialogs, 'Close').click();
}

/** Walks that together reach every screen. Each calls `see(name)` wherever there is something new to look at. */
export const TOURS = {
  async account(page, see) {
    await page.goto('/');
    await expect(page.getByTestId('sign-in')).toBeVisible();
    await see('Sign-in');
    await signIn(page, newEmail());
    await button(page, 'Test').click();
    await expect(keyField(page)).toBeVisible();
    await see('Key setup');
    await skipKey(page);
    await see('Home, empty');
    for (const tab of ['Queue', 'Tools', 'Settings']) {
      await openTab(page, tab);
      await see(tab);
    }
    await peek(page, see, 'Glossary', button(page, 'Glossary'));
    await peek(page, see, 'Delete account', button(page, 'Delete account'));
    await button(page, 'Fonts').click();
    await see('Fonts');
    await back(page);
    await button(page, 'Backup and restore').click();
    await expect(page.getByText('What takes the space')).toBeVisible();
    await see('Backup');
    await back(page);
    await button(page, 'Brand kits').click();
    await see('Kits, empty');
    await button(page, 'New kit').click();
    await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
    await button(page, 'Save').click();
    await expect(button(page, 'Add logo')).toBeVisible();
    await see('Kit');
    await peek(page, see, 'Kit colour', button(page, 'Add colour'));
    await back(page);
    await see('Kits');
    await back(page);
    await button(page, 'Check this device').click();
    await see('Check this device');
    await back(page);
    await tool(page, /^Image tools/);
    await expect(button(page, /^Get Pro/)).toBeVisible();
    await see('Paywall');
  },

  async projects(page, see) {
    const google = await startAsNewUser(page, { key: true });
    await buyPro(page);
    const { paths } = await spokenVideos(google, ['Done', 'Refused', LONG_NAME, 'Next', 'Last'], 3);
    await google.fail({ fault: 'safety', after: 1, times: 1 }, { fault: 'hold', after: 1 });
    await pickFiles(page, button(page, 'New project'), paths);
    await expect(button(page, 'Transcribe')).toBeVisible();
    await see('New project');
    await button(page, 'Transcribe').click();
    await expect(button(page, 'Agree and continue')).toBeVisible();
    await see('Consent');
    await button(page, 'Agree and continue').click();
    await expect(jobCard(page, 'Done')).toContainText('Ready');
    await expect(page.getByTestId('job').filter({ hasText: 'Transcribing' })).toBeVisible();
    await see('Queue, busy');
    await openTab(page, 'Home');
    await see('Home, full');
    await peek(page, see, 'Project menu', button(page, `Options for ${LONG_NAME}`));
    await button(page, 'Options for Done').click();
    await button(page, 'Save project file').click();
    await see('Project file');
    await button(page, 'Close').click();
    await button(page, 'Options for Done').click();
    await button(page, 'Replace video').click();
    await see('Replace video');
    await pickFiles(page, button(page, 'Pick the new video'), paths[0]);
    await expect(button(page, 'Use this video')).toBeVisible();
    await see('Replace video, compared');
    await button(page, 'Use this video').click();
    await button(page, 'More').click();
    await button(page, 'Earlier captions').click();
    await expect(button(page, 'Restore')).toBeEnabled();
    await see('Earlier captions');
    await back(page);
    await back(page);
    await button(page, 'Export several projects').click();
    await see('Export several');
    await back(page);
    await addVideo(page, makeVideo({ width: 320, height: 180, frameRate: 2 }));
    await expect(button(page, 'Type captions')).toBeVisible();
    await see('Transcript, empty');
    await peek(page, see, 'New caption', button(page, 'Type captions'));
    await peek(page, see, 'Paste a transcript', button(page, 'Paste a transcript'));
  },

  async editing(page, see) {
    await startAsNewUser(page, { key: true });
    await openSample(page);
    for (const name of ['Timing', 'Position', 'Box', 'Style']) {
      await choice(page, name).click();
      await see(`Editor, ${name}`);
    }
    for (const name of ['Animation', 'Fonts', 'Size', 'Colours', 'Emphasis', 'Kits']) {
      await choice(page, name).click();
      await see(`Editor, ${name}`);
    }
    await choice(page, 'More').click();
    await see('Editor, More');
    for (const name of ['Cut', 'Shape', 'Titles', 'Logo', 'Languages', 'Sound']) {
      await openTool(page, name);
      if (name === 'Titles') await button(page, 'Headline').click();
      await see(`Editor, ${name}`);
    }
    await choice(page, 'Text').click();
    await see('Editor, Text');
    await button(page, 'Whole transcript').click();
    await rows(page).nth(1).click();
    await see('Transcript');
    await button(page, 'Cut the video').click();
    await page.getByRole('checkbox').nth(2).click();
    await page.getByRole('checkbox').nth(4).click();
    await see('Cuts, words chosen');
    await button(page, 'Cut from video').click();
    await peek(page, see, 'Cut list', button(page, /See and restore cuts/));
    await peek(page, see, 'Remove pauses', button(page, 'Remove pauses'));
    await peek(page, see, 'Remove fillers', button(page, 'Remove fillers'));
    await see('Cuts');
    await button(page, 'Undo').click();
    await back(page);
    await button(page, 'Languages').click();
    await see('Languages');
    await button(page, 'Translate into English').click();
    await button(page, 'Agree and send').click();
    await expect(page.getByText('The English translation is ready.')).toBeVisible();
    await see('Languages, translated');
    await button(page, 'Read and edit translations').click();
    await peek(page, see, 'Translation', page.getByTestId('translation-row').first());
    await peek(page, see, 'Find and replace', button(page, 'Find and replace'));
    await peek(page, see, 'Transcribe again', button(page, 'Transcribe again'));
    await button(page, 'More').click();
    await see('Transcript menu');
    await peek(page, see, 'Transcribe the whole video', button(page, /^Transcribe it all again/));
    await button(page, 'Continue to editor').click();
    await button(page, 'Export').click();
    await expect(button(page, 'Burn in captions')).toBeVisible();
    await see('Export');
    await peek(page, see, 'Post text', button(page, /^Post text/));
    await choice(page, 'SRT').click();
    await button(page, 'Save').click();
    await expect(page.getByText('Exports of this project')).toBeVisible();
    await see('Export, subtitles');
    await choice(page, 'ASS').click();
    await see('Export, ASS');
    await peek(page, see, 'Plain text', button(page, 'Plain text'));
  },

  async scripts(page, see) {
    await startAsNewUser(page, { key: true });
    await tool(page, 'Script writer');
    await see('Scripts, empty');
    await button(page, 'Your voice').click();
    await see('Your voice');
    await back(page);
    await button(page, 'New script').click();
    await button(page, 'More options').click();
    await see('Brief');
    await askForScript(page, 'Phone එකෙන් video හදන හැටි');
    await expect(meter(page)).toBeVisible();
    await see('Script');
    await peek(page, see, 'Rewrite', button(page, 'Rewrite'));
    await peek(page, see, 'Target length', meter(page));
    await button(page, 'More actions').click();
    await see('Script actions');
    await button(page, 'Versions').click();
    await see('Versions');
    await button(page, 'Close').click();
    await button(page, /^Make a video with no camera/).click();
    await expect(button(page, 'Make video')).toBeVisible();
    await see('Make video');
    await back(page);
    await button(page, 'Teleprompter').click();
    await expect(button(page, 'Start')).toBeVisible();
    await see('Teleprompter');
    await peek(page, see, 'Teleprompter settings', button(page, 'Teleprompter settings'));
    await button(page, 'Film yourself').click();
    await expect(button(page, 'Retry')).toBeVisible();
    await see('Teleprompter, without a camera');
    await button(page, 'Close').click();
    await back(page);
    await see('Scripts');
  },

  async troubles(page, see) {
    const google = await startAsNewUser(page, { key: true });
    const { paths } = await spokenVideos(google, ['Paused', 'Rejected'], 3);
    await pickFiles(page, button(page, 'New project'), {
      name: 'broken.mp4',
      mimeType: 'video/mp4',
      buffer: Buffer.from('no video'),
    });
    await expect(page.getByText(/^Unsupported video/)).toBeVisible();
    await see('Unsupported video');
    await button(page, 'Close').click();
    await google.fail({ fault: 'keyExpired', times: 1 }, { fault: 'dailyQuota' });
    await transcribeVideos(page, paths.reverse());
    await expect(jobCard(page, 'Rejected')).toContainText('Key invalid');
    await see('Queue, failed');

    await page.goto('/new-script');
    await google.fail({ fault: 'hold' });
    await askForScript(page);
    await expect(page.getByRole('dialog')).toBeVisible();
    await see('Writing');
    await button(page, 'Close').click();
    await google.fail({ fault: 'perMinute' });
    await button(page, 'Write script').click();
    await expect(page.getByRole('timer')).toBeVisible();
    await see('Rate limit');

    await asDevice(page, 'POST', '/auth/sign-out', await sessionToken(page));
    await page.goto(`/projects/${crypto.randomUUID()}/editor`);
    await expect(page.getByText('This project has been deleted.')).toBeVisible();
    await see('Deleted project');
    await back(page);
    await expect(button(page, 'Sign in again')).toBeVisible();
    await see('Session ended');
  },

  async tools(page, see) {
    const google = await startAsNewUser(page, { key: true });
    await buyPro(page);
    await tool(page, 'Voiceover');
    await page.getByLabel('Text to read').fill(LONG_NAME);
    await button(page, 'Make voiceover').click();
    await button(page, 'Close').click();
    await see('Voiceover');
    await peek(page, see, 'Voiceover, made', page.getByTestId('asset'));
    await back(page);
    await button(page, 'Image tools').click();
    await google.fail({ fault: 'zeroQuota' });
    await page.getByLabel('Describe the image').fill('A tuk-tuk');
    await button(page, 'Make image').click();
    await expect(button(page, 'Draw an illustration')).toBeVisible();
    await see('Images, refused');
    await back(page);
    await button(page, '3D clip').click();
    await see('3D clip');
    await back(page);
    await button(page, 'Invoice maker').click();
    await see('Invoices, empty');
    await button(page, 'New invoice').click();
    await button(page, 'Preview and save').click();
    await see('Invoice, incomplete');
    await field(page, 'Client').fill(LONG_NAME);
    await field(page, 'Description').fill('Three reels');
    await field(page, 'Unit price').fill('125000');
    await see('Invoice');
    await button(page, 'Preview and save').click();
    await expect(page.getByLabel('Page 1 of 1')).toBeVisible();
    await see('Invoice preview');
    await button(page, 'Close').click();
    await back(page);
    await see('Invoices');
  },
};
