import { randomUUID } from 'node:crypto';
import { GOOGLE_CHECKS } from '@/services/deviceCheck/google';
import { causeOf, resultText, runChecks } from '@/services/deviceCheck/runChecks';
import { desktopMedia, localFile } from '../ffmpeg/desktopMedia';
import { clientFromEnvironment } from '../pipeline/transcribeFile';
import { loadNodeGraphics } from '../skia/nodeRenderer';
import { SAMPLE_VIDEO, sampleWords } from './sample';

/** Runs the Google half of the app's own device check: all of it, or the checks whose id holds the argument. */
async function main(filter = '') {
  const tools = {
    client: clientFromEnvironment(),
    media: desktopMedia,
    graphics: await loadNodeGraphics(),
    sample: { file: localFile(SAMPLE_VIDEO), words: sampleWords() },
    newId: randomUUID,
  };
  const checks = GOOGLE_CHECKS.filter(({ id, essential }) => essential || id.includes(filter));
  await runChecks(checks, tools, {
    onResult(result) {
      console.log(resultText(result));
      if (!result.passed) process.exitCode = 1;
    },
  });
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(causeOf(error));
  process.exitCode = 1;
});
