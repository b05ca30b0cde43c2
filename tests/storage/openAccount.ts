import './withoutDevice';
import { textOf } from '@/captions/model';
import { assetsOf } from '@/services/assets/assets';
import { createBackups } from '@/services/backup/createBackups';
import { billingOf } from '@/services/billing/billing';
import { exportHistoryOf } from '@/services/exports/history';
import { createFontLibrary } from '@/services/fonts/fontLibrary';
import { createGoogle } from '@/services/google/createGoogle';
import { imageFormOf } from '@/services/images/request';
import { invoicesOf } from '@/services/invoices/invoices';
import { kitsOf, withStartingLook } from '@/services/kits';
import { picturePath } from '@/services/pictures/files';
import { pictureRecordsOf } from '@/services/pictures/pictureStore';
import { planOf } from '@/services/plan/plan';
import { captionSessionsOf } from '@/services/projects/captionSession';
import { openingOf } from '@/services/projects/earlierCaptions';
import { NO_CAPTIONS, projectsOf } from '@/services/projects/projects';
import { recoverProject, sweepProjects } from '@/services/projects/upkeep';
import { jobRecordsOf } from '@/services/queue/jobs';
import { takesFolder } from '@/services/recording/takes';
import { spokenText } from '@/services/scripts/draft';
import { libraryOf } from '@/services/scripts/library';
import { paceResetOf } from '@/services/scripts/pace';
import { briefOf, prompterOf, voiceOf } from '@/services/scripts/preferences';
import { scriptSessionsOf } from '@/services/scripts/session';
import { aiKeyOf } from '@/services/settings/aiKey';
import { settingsOf } from '@/services/settings/settings';
import { projectCheckpoints } from '@/services/transcription/checkpoints';
import { translatorOf } from '@/services/translation';
import { takesOf } from '@/services/voiceover/takes';
import { voiceoverFormOf } from '@/services/voiceover/voiceover';
import { READING, stalledBurns } from './fillAccount';

const valueOf = (store) => store.ready.then(store.get);
const each = async (collection, read) =>
  (await Promise.all([...(await valueOf(collection)).items.values()].map(read))).sort();

/** Opens all that an account holds, as its screens would, and presses Recover wherever it is offered. */
export async function openAccount(workspace) {
  const [projects, scripts, invoices] = [projectsOf(workspace), libraryOf(workspace), invoicesOf(workspace)];
  const [history, assets, plan] = [exportHistoryOf(workspace), assetsOf(workspace), planOf(workspace)];
  const fonts = createFontLibrary(workspace, {});
  await sweepProjects(workspace);
  for (const id of projects.records.get().damaged) await recoverProject(workspace, id, 'Recovered');
  for (const list of [scripts, invoices]) await list.summaries.ready.then(list.relist);
  billingOf(workspace);
  await createGoogle(workspace, {}).ready;

  return {
    projects: await each(projects.records, async (project) => {
      await Promise.all([projects.openVideo(project), projects.openThumbnail(project.id)]);
      return project.name;
    }),
    captions: await each(projects.records, async ({ id }) => {
      const { segments, look } = (await captionSessionsOf(workspace).open(id)).get().captions;
      return segments
        .map(
          (segment) =>
            `${segment.startMs} ${textOf(segment)} ${look.style.animation} ${(segment.look ?? look).box.mode}`,
        )
        .join(' | ');
    }),
    parts: (
      await each(projects.records, async ({ id }) => {
        const { segments, look, wordsPerCaption, ...parts } = (
          await captionSessionsOf(workspace).open(id)
        ).get().captions;
        return Object.keys(parts).sort().join(' ');
      })
    ).filter(Boolean),
    earlier: (
      await each(projects.records, async ({ id }) => {
        const earlier = projects.earlier(id);
        return (await Promise.all((await earlier.list()).map(earlier.read))).map(
          (kept) => kept && openingOf(kept),
        );
      })
    ).flat(),
    pictures: await each(
      pictureRecordsOf(workspace),
      async ({ id }) => await workspace.files.readText(picturePath(id)),
    ),
    nextWordsAtOnce: (await withStartingLook(workspace, NO_CAPTIONS, { width: 1, height: 1 }))
      .wordsPerCaption,
    translating: (await translatorOf(workspace).interrupted()).map(({ language }) => language),
    lastBackupMs: (await valueOf(createBackups(workspace, {}).history)).lastBackupMs,
    jobs: await each(jobRecordsOf(workspace), async ({ state, projectId }) => {
      const page = await projectCheckpoints(workspace, projectId, 'si').read(0);
      return `${state} ${page?.finished.words[0].text}`;
    }),
    exports: await each(history.records, (record) => history.open(record).then(() => record.name)),
    burns: await each(stalledBurns(workspace), ({ preset }) => preset),
    recordings: (
      await each(scripts.summaries, ({ id }) => workspace.files.readText(`${takesFolder(id)}/1/00000.mp4`))
    ).filter(Boolean),
    styles: await each(kitsOf(workspace).records, ({ name }) => name),
    fonts: await Promise.all(
      (await valueOf(fonts)).fonts
        .filter(({ userAdded }) => userAdded)
        .map(async ({ id, name }) => (await fonts.fileOf(id)) && name),
    ),
    scripts: await each(scripts.summaries, async ({ id }) =>
      spokenText((await scriptSessionsOf(workspace).open(id)).get().draft),
    ),
    scriptNotes: await each(
      scripts.summaries,
      async ({ id }) => `${(await scripts.readBrief(id)).topic} ${(await scripts.readVersions(id)).length}`,
    ),
    invoices: await each(invoices.summaries, async ({ id }) => {
      const { number, client, items } = (await invoices.sessions.open(id)).get().draft;
      return `${number} ${client} ${items[0].unitPrice}`;
    }),
    assets: await each(assets.records, (asset) => assets.open(asset).then(() => asset.kind)),
    take: (await takesOf(workspace).recall(READING, async () => null))?.sound.sampleRate,
    key: await valueOf(aiKeyOf(workspace)),
    glossary: (await valueOf(settingsOf(workspace))).glossary,
    unsentEvents: (await valueOf(plan)).unsentEvents,
    topic: (await valueOf(briefOf(workspace))).topic,
    channel: (await valueOf(voiceOf(workspace))).channel,
    paceSinceMs: (await valueOf(paceResetOf(workspace))).sinceMs,
    mirror: (await valueOf(prompterOf(workspace))).mirror,
    voice: (await valueOf(voiceoverFormOf(workspace))).voice,
    prompt: (await valueOf(imageFormOf(workspace))).prompt,
  };
}
