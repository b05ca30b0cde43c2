import { CORPUS_JOBS, corpusVideo, expectCaptioned } from '../../tests/support/corpusJobs';
import { expect, startAsNewUser, test } from '../support/app';
import { captionVideo } from '../support/mainJob';

for (const job of CORPUS_JOBS) {
  test(`captions ${job.speech} over ${job.video} in the browser`, async ({ page }) => {
    const { video, words } = corpusVideo(job);
    const google = await startAsNewUser(page, { key: true });
    await google.addClip(video, words);
    const language = { mixed: 'Mixed', en: 'English' }[job.language];
    const { mp4, cues } = await captionVideo(page, video, { language, fixedWord: 'Fixed' });
    expectCaptioned(expect, { video, mp4, cues, words: [{ ...words[0], text: 'Fixed' }, ...words.slice(1)] });
  });
}
