import './withoutDevice';
import { writeLocalReceipt } from '@contract/localReceipt';
import { changeLook } from '@/captions/edits/look';
import { captionsOf } from '@/captions/testing/captions';
import { assetsOf } from '@/services/assets/assets';
import { createBackups } from '@/services/backup/createBackups';
import { createBurnQueue } from '@/services/exports/burnQueue';
import { exportHistoryOf } from '@/services/exports/history';
import { addedFontsOf } from '@/services/fonts/addedFonts';
import { readFontFacts } from '@/services/fonts/fontFile';
import { englishFont } from '@/services/fonts/testing/fontFiles';
import { imageFormOf } from '@/services/images/request';
import { invoicesOf } from '@/services/invoices/invoices';
import { draftOf } from '@/services/invoices/testing/drafts';
import { kitsOf } from '@/services/kits';
import { planOf } from '@/services/plan/plan';
import { cachePlan } from '@/services/plan/testing/cachePlan';
import { importVideo } from '@/services/projects/importVideo';
import { projectsOf } from '@/services/projects/projects';
import { jobRecordsOf } from '@/services/queue/jobs';
import { takesFolder } from '@/services/recording/takes';
import { libraryOf } from '@/services/scripts/library';
import { FIRST_BRIEF } from '@/services/scripts/model';
import { paceResetOf } from '@/services/scripts/pace';
import { briefOf, prompterOf, voiceOf } from '@/services/scripts/preferences';
import { draftWith } from '@/services/scripts/testing/drafts';
import { aiKeyOf } from '@/services/settings/aiKey';
import { settingsOf } from '@/services/settings/settings';
import { encodeStored } from '@/services/storage/format';
import { projectCheckpoints } from '@/services/transcription/checkpoints';
import { takesOf } from '@/services/voiceover/takes';
import { voiceoverFormOf } from '@/services/voiceover/voiceover';
import { addClip } from './addClip';

export const READING = { text: 'ආයුබෝවන්', voice: 'Puck', language: 'si' };

/** A burn queue that never gets its turn. */
export const stalledBurns = (workspace) =>
  createBurnQueue(workspace, { keepRunning: () => new Promise(() => {}) });

const picked = (name) => ({ name: `${name}.mp4`, uri: 'a video', sizeBytes: 7 });
const set = (record, fields) => record.update((was) => ({ ...was, ...fields }));

async function addCaptionedProject(workspace) {
  const bytes = englishFont();
  const fontId = await addedFontsOf(workspace).add(bytes, readFontFacts(bytes, 'Own.ttf'), 'latin');
  let captions = captionsOf(
    [
      ['ශ්‍රී', 0, 400],
      ['ලංකාව', 400, 900],
    ],
    [['phone', 1500, 2400]],
  );
  captions = changeLook(captions, null, 'style', (style) => ({
    ...style,
    englishFontId: fontId,
    animation: 'pop',
  }));
  captions = changeLook(captions, captions.segments[1].id, 'box', () => ({
    mode: 'fixed',
    width: 0.8,
    height: 0.2,
  }));
  await kitsOf(workspace).add('Mine', { captions, video: { width: 360, height: 640 } });

  const { id } = await importVideo(workspace, picked('ගාල්ල'), { languageMode: 'mixed' });
  const project = await projectsOf(workspace).changeCaptions(id, () => captions);
  const history = exportHistoryOf(workspace);
  const made = { projectId: project.id, fingerprint: 'f', style: { id: 'classic', name: 'Classic' } };
  await history.add(
    { ...made, kind: 'srt', name: 'ගාල්ල.srt' },
    '1\n00:00:00,000 --> 00:00:00,900\nශ්‍රී ලංකාව\n',
  );
  const video = { width: 360, height: 640, durationMs: 4000, lastResortEncoder: false };
  await history.add(
    { ...made, kind: 'mp4', preset: 'source', name: 'ගාල්ල captioned.mp4', video },
    picked('burnt'),
  );
  await stalledBurns(workspace).start(id, { kind: 'mp4', preset: 'whatsapp' });
}

async function addQueuedProject(workspace) {
  const { id } = await importVideo(workspace, picked('Episode'), {
    languageMode: 'si',
    spellingHint: 'Kandy',
  });
  const pause = { reason: 'backoff', fromMs: 1, untilMs: 10_001, code: 'google.errors.outage' };
  const job = { id: workspace.newId(), projectId: id, position: 1, attempts: 1, progress: 0.5, replaces: 0 };
  await jobRecordsOf(workspace).put({ ...job, state: 'waiting', pause });
  const span = { startMs: 0, endMs: 2000 };
  await projectCheckpoints(workspace, id, 'si').write(0, {
    replies: { first: { lines: [{ text: 'හරි', start: '00:00.0', end: '00:02.0' }], model: 'a-model' } },
    finished: { ...span, words: [{ text: 'හරි', ...span }], missing: [], repairs: 0, lighter: false },
  });
  return id;
}

async function useTools(workspace) {
  const brief = { ...FIRST_BRIEF, topic: 'Rice' };
  const scriptId = await libraryOf(workspace).create(brief, draftWith(), [
    { reason: 'first', draft: draftWith() },
  ]);
  await workspace.files.write(`${takesFolder(scriptId)}/1/00000.mp4`, 'a take');
  await set(briefOf(workspace), brief);
  await set(voiceOf(workspace), { channel: 'Kandy Eats' });
  await set(paceResetOf(workspace), { sinceMs: 2 });
  await set(prompterOf(workspace), { mirror: true });

  await set(voiceoverFormOf(workspace), READING);
  await takesOf(workspace).recall(READING, async () => ({
    sound: { sampleRate: 24_000, pcm: new Uint8Array(4) },
  }));
  await set(imageFormOf(workspace), { prompt: 'A cat' });
  for (const [kind, extension] of [
    ['voiceover', 'wav'],
    ['image', 'png'],
    ['parallax', 'mp4'],
  ]) {
    await assetsOf(workspace).add({
      kind,
      extension,
      input: kind,
      notes: {},
      content: Buffer.from(`a ${kind}`),
    });
  }

  const invoices = invoicesOf(workspace);
  const invoice = await invoices.sessions.open(await invoices.create());
  invoice.edit(() => draftOf());
  await invoice.flush();
}

/** Writes every kind of record and file that an account can hold. */
export async function fillAccount(workspace) {
  await aiKeyOf(workspace).save('a key', { remember: true });
  await cachePlan(workspace, { isPro: true });
  await planOf(workspace).recordUsage('export', 4);
  await set(settingsOf(workspace), {
    consentAt: new Date().toISOString(),
    glossary: ['Dialog'],
    keySetupSeen: true,
  });
  // Only replies from a server make these two.
  const receipt = writeLocalReceipt({
    id: workspace.newId(),
    plan: 'monthly',
    purchasedAt: new Date().toISOString(),
  });
  await workspace.records.set('receipts', encodeStored({}, [receipt]));
  await workspace.records.set('spent-models', encodeStored({}, { keyTag: 7, untilMs: { 'a-model': 1 } }));
  await set(createBackups(workspace, {}).history, { lastBackupMs: 1 });
  await addCaptionedProject(workspace);
  const queuedId = await addQueuedProject(workspace);
  await addClip(workspace, queuedId);
  // Only a kill leaves this.
  await workspace.records.set('translations', encodeStored({}, [{ projectId: queuedId, language: 'ta' }]));
  await useTools(workspace);
}
