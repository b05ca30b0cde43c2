import { createStore } from '@/utils/store';
import { memoryWorkspace } from '../../../../tests/support/memoryWorkspace';
import { createGoogle } from '../../google/createGoogle';
import { planOf } from '../../plan/plan';
import { cachePlan } from '../../plan/testing/cachePlan';
import { projectsOf } from '../../projects/projects';
import { aiKeyOf } from '../../settings/aiKey';
import { settingsOf } from '../../settings/settings';
import { memoryMedia } from '../../transcription/testing/recordings';
import { createQueue } from '../createQueue';
import { projectStatus } from '../projectStatus';

/** A clock that moves only when it is told to. */
export function manualClock(nowMs = Date.parse('2027-01-06T20:00:00Z')) {
  const timers = new Set();
  return {
    now: () => nowMs,
    at(timeMs, callback) {
      const timer = { timeMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(byMs) {
      nowMs += byMs;
      for (const timer of [...timers]) if (timer.timeMs <= nowMs && timers.delete(timer)) timer.callback();
    },
  };
}

/** Resolves once a store's value passes the test. */
export const until = (store, test) =>
  new Promise((resolve) => {
    const look = () => test(store.get()) && (unsubscribe(), resolve(store.get()));
    const unsubscribe = store.subscribe(look);
    look();
  });

const recordings = new Map();
const opened = [];
afterEach(() => opened.splice(0).forEach((workspace) => workspace.close()));

/** The queue with all it depends on. With a `disk`, it is another tab or a later launch of the same account. */
export async function openApp(
  google,
  { disk, plan = { isPro: true }, clock = manualClock(), workspace } = {},
) {
  workspace ??= memoryWorkspace(disk);
  opened.push(workspace);
  if (!disk) await cachePlan(workspace, plan);
  const [settings, aiKey, projects] = [settingsOf(workspace), aiKeyOf(workspace), projectsOf(workspace)];
  const setConsent = (given) =>
    settings.update((was) => ({ ...was, consentAt: given ? new Date().toISOString() : null }));
  await aiKey.ready;
  if (!disk) await Promise.all([setConsent(true), aiKey.save(google.key, { remember: true })]);

  const online = createStore(true);
  const announced = [];
  const decoded = [];
  const media = memoryMedia(({ uri }) => recordings.get(uri));
  const queue = createQueue({
    workspace,
    clock,
    online,
    google: createGoogle(workspace, { baseUrl: google.url, now: clock.now }),
    media: {
      ...media,
      decodeAudio: (file, span, _, track) => (decoded.push({ span, track }), media.decodeAudio(file, span)),
    },
    plan: planOf(workspace),
    announce: async (job, project) => void announced.push(`${project.name} ${job.state}`),
  });
  await queue.start();

  async function addProject(name, { samples }, fields = {}) {
    const id = workspace.newId();
    const videoPath = `projects/${id}/video.mp4`;
    await workspace.files.write(videoPath, name);
    recordings.set(`memory:${videoPath}`, samples);
    const video = { durationMs: samples.length / 16, width: 360, height: 640, frameRate: 30, hasAudio: true };
    const at = new Date().toISOString();
    const project = { id, name, videoPath, video, languageMode: 'mixed', captioned: false, revision: 0 };
    await projects.records.put({ ...project, createdAt: at, updatedAt: at, ...fields });
    return id;
  }

  return {
    ...{ workspace, queue, clock, online, announced, decoded, aiKey, projects, setConsent, addProject },
    async add(name, speech, fields) {
      const id = await addProject(name, speech, fields);
      await queue.enqueue(id);
      return id;
    },
    job: (projectId) => queue.jobs.get().find((job) => job.projectId === projectId),
    project: (projectId) => projects.records.get().items.get(projectId),
    status(projectId) {
      return projectStatus(this.project(projectId), this.job(projectId));
    },
    used: () => planOf(workspace).get().transcriptionsToday,
    captionWords: async (projectId) =>
      (await projects.readCaptions(projectId)).segments.flatMap(({ words }) => words.map(({ text }) => text)),
    /** Moves the clock, and waits for whatever that sets off. */
    async after(ms) {
      clock.advance(ms);
      await queue.drain();
    },
  };
}
