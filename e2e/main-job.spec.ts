import { momentsOf } from '../tests/support/corpusJobs';
import { frameAt, inkOf, inspect } from '../tests/support/frames';
import { makeSpeech } from '../tests/support/speech';
import { ffmpeg, makeVideo } from '../tests/support/videos';
import { expect, startAsNewUser, test } from './support/app';
import { captionVideo } from './support/mainJob';

const soundOf = (path) => ffmpeg(['-i', path, '-map', '0:a', '-c', 'copy', '-f', 'md5', '-']).toString();

test('a mixed video becomes a captioned MP4 and an SRT, and our server learns none of it', async ({
  page,
  context,
}) => {
  const { wavPath, words } = makeSpeech({ language: 'mixed', seconds: 12, pauseMs: 1200 });
  const video = makeVideo({
    width: 540,
    height: 960,
    seconds: 12,
    audio: wavPath,
    name: 'secret launch.mp4',
  });
  const requests = [];
  context.on('request', (request) => requests.push(request));

  const google = await startAsNewUser(page, { key: true });
  await google.addClip(video, words);
  const { mp4, cues } = await captionVideo(page, video, { fixedWord: 'ක්‍රීඩා' });

  const said = ['ක්‍රීඩා', ...words.slice(1).map((word) => word.text)];
  expect(cues.flatMap((cue) => cue.text.split(/\s+/))).toEqual(said);
  expect(Math.abs(cues[0].start - words[0].startMs)).toBeLessThan(150);

  expect(inspect(mp4).video).toMatchObject({ codec_name: 'h264', width: 540, height: 960, nb_frames: '360' });
  expect(soundOf(mp4)).toBe(soundOf(video));
  const { shown, blank } = momentsOf(cues);
  expect(blank.length).toBeGreaterThan(1);
  for (const timeMs of shown) expect(inkOf(frameAt(mp4, timeMs)).count).toBeGreaterThan(1000);
  for (const timeMs of blank) expect(inkOf(frameAt(mp4, timeMs)).count).toBeLessThan(10);

  const { apiUrl, geminiUrl, localIssuer } = await (await page.request.get('/settings.json')).json();
  const originOf = (url) => new URL(url).origin;
  const ours = [originOf(apiUrl), originOf(page.url())];
  const sent = requests.filter((request) => request.url().startsWith('http'));
  expect(new Set(sent.map((request) => originOf(request.url())))).toEqual(
    new Set([...ours, originOf(geminiUrl), originOf(localIssuer)]),
  );

  const toUs = sent.filter((request) => ours.includes(originOf(request.url())));
  const posted = toUs
    .filter((request) => request.postData())
    .map((request) => [new URL(request.url()).pathname, request.postDataJSON()]);
  expect(new Set(posted.map(([path, body]) => `${path} ${Object.keys(body).sort()}`))).toEqual(
    new Set(['/auth/google idToken,timeZone', '/usage at,id,kind,seconds']),
  );
  const traffic = decodeURI(
    toUs.map((request) => [request.url(), JSON.stringify(request.headers()), request.postData()]).join('\n'),
  );
  for (const secret of [google.key, 'secret launch', 'quality']) expect(traffic).not.toContain(secret);
  expect(traffic).not.toMatch(/\p{Script=Sinhala}/u);

  const toGoogle = sent.filter((request) => originOf(request.url()) === originOf(geminiUrl));
  expect(toGoogle.filter((request) => 'authorization' in request.headers())).toEqual([]);
});
