import type { Captions } from '@/captions/model';
import { lengthOf } from '@/captions/timing';
import { withTranscript } from '@/captions/transcript';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { captionSessionsOf } from '../projects/captionSession';
import { projectsOf } from '../projects/projects';
import { tasksOf } from '../tasks';
import { projectCheckpoints } from '../transcription/checkpoints';
import { transcribeProject } from '../transcription/project';
import type { Stage } from '../transcription/chunks/nextChunk';
import type { Transcript } from '../transcription/transcribe';
import { changeJob } from './changeJob';
import type { QueueContext } from './context';
import { type ActiveJob, isActive, isNews, type Job, type JobIn, jobRecordsOf } from './jobs';
import { afterSetback } from './setback';
import { mayReplace } from './wording';

/** Progress is stored, for other tabs and restarts, in steps of at least this much. */
const PROGRESS_STEP = 0.03;
/** A request can outlive a shorter gap. After a longer one it would only hang until its time limit. */
const OFFLINE_GRACE_MS = 10_000;

/** Runs one job until it finishes, fails or has to wait. The caller holds the lock that keeps other tabs out. */
export async function runJob(context: QueueContext, { id, projectId }: ActiveJob): Promise<void> {
  const { workspace, clock, plan } = context;
  const projects = projectsOf(workspace);
  const records = jobRecordsOf(workspace);
  const runId = workspace.newId();
  const isThisRun = (job?: Job): job is JobIn<'running'> => job?.state === 'running' && job.runId === runId;
  const change = (how: (job: JobIn<'running'>) => Job | Promise<Job>) =>
    changeJob(workspace, id, (job) => (isThisRun(job) ? how(job) : undefined));
  const note = (fields: Partial<JobIn<'running'>>) =>
    void change((job) => ({ ...job, ...fields })).catch((error) => logFailure('note progress', error));

  const started = await changeJob(workspace, id, (job) =>
    isActive(job) ? { ...job, state: 'running', stage: 'preparing', runId } : undefined,
  );
  const project = projects.records.get().items.get(projectId);
  if (!isThisRun(started) || !project) return;
  const { durationMs } = project.video;
  const span = started.span ?? { startMs: 0, endMs: durationMs };

  /** A retry uses only the chunks that were heard in the same language, track and span. */
  const checkpointsFor = (track?: number) => {
    const name = [project.languageMode, track, started.span?.startMs, started.span?.endMs];
    return projectCheckpoints(workspace, projectId, name.join('_').replace(/_+$/, ''));
  };

  let noted = { stage: started.stage, progress: started.progress };
  function onProgress(stage: Stage, share: number) {
    const progress = Math.max(noted.progress, share);
    if (stage !== noted.stage || progress >= noted.progress + PROGRESS_STEP)
      note((noted = { stage, progress }));
  }

  /** Only the captions are replaced: a look, cuts or titles that were chosen meanwhile stay. */
  const replaced = (job: Job, captions: Captions, transcript: Transcript): Captions => {
    if (mayReplace(job, captions)) return withTranscript(captions, transcript, span, durationMs);
    if (job.saving) return captions;
    throw new AppError('queue.errors.editedMeanwhile');
  };

  const finish = (transcript: Transcript) =>
    change(async (job) => {
      await captionSessionsOf(workspace).flush();
      await records.put({ ...job, stage: 'saving', saving: true });
      await projects
        .changeCaptions(projectId, (captions) => replaced(job, captions, transcript), 'transcribe')
        .catch(async (error: unknown) => {
          await records.put(job);
          throw error;
        });
      await plan.recordUsage('transcribe', lengthOf(span) / 1000, id);
      const { lighter, gaps: missing } = transcript;
      return { ...job, state: 'done', progress: 1, endedMs: clock.now(), lighter, missing };
    });

  const tasks = tasksOf(workspace);
  const stop = () => tasks.cancel(runId);
  const follow = () => isThisRun(records.get().items.get(id)) || stop();
  let cancelGrace: (() => void) | undefined;
  function followNetwork() {
    cancelGrace?.();
    if (!context.online.get()) cancelGrace = clock.at(clock.now() + OFFLINE_GRACE_MS, stop);
  }
  const stops = [records.subscribe(follow), context.online.subscribe(followNetwork), () => cancelGrace?.()];
  let ended: Job | undefined;
  try {
    const transcript = await tasks.run(runId, async ({ signal }) => {
      follow();
      const onReply = () => note({ attempts: 0 });
      const heard = await transcribeProject(context, project, {
        span,
        signal,
        checkpointsFor,
        onProgress,
        onReply,
      });
      throwIfCancelled(signal);
      return heard;
    });
    ended = await finish(transcript);
  } catch (error) {
    ended = await change((job) => afterSetback(job, error, clock.now(), context.online.get()));
  } finally {
    stops.forEach((stop) => stop());
  }

  if (ended?.state === 'done') await projectCheckpoints(workspace, projectId).clear();
  // The project may have been renamed meanwhile.
  if (ended && isNews(ended, records.get().items.values()))
    await context.announce(ended, projects.records.get().items.get(projectId) ?? project);
}
