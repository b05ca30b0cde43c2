import { invalid } from '../failures';
import { runFfmpeg, runProgram } from '../programs';
import type { Responder } from '../types';

const RATE = 24_000;
const TONE_MS_PER_LETTER = 60;

/** A robot's voice where espeak-ng is installed, and else a tone of about the right length. */
async function speak(text: string, format: string): Promise<Buffer> {
  const voice = /[\u0d80-\u0dff]/.test(text) ? 'si' : 'en';
  const wav = await runProgram('espeak-ng', ['-v', voice, '--stdout', '--', text]).catch(() => undefined);
  const tone = ['-f', 'lavfi', '-i', `sine=330:duration=${(text.length * TONE_MS_PER_LETTER) / 1000}`];
  const output = ['-ac', '1', '-ar', String(RATE), '-bitexact', '-f', format];
  return (await runFfmpeg([...(wav ? [] : tone), ...output], wav)).output;
}

/** Text to speech. The fault `rawPcm` answers as older models did, with no WAV header. */
export const responder: Responder = {
  matches: ({ body }) => body.generationConfig?.responseModalities?.includes('AUDIO') ?? false,

  async answer({ model, body, prompt, fault }) {
    if (!model.endsWith('-tts')) return invalid('This model does not speak.');
    if (!body.generationConfig?.speechConfig?.voiceConfig.prebuiltVoiceConfig.voiceName) {
      return invalid('A voice is required.');
    }
    const [format, mimeType] =
      fault === 'rawPcm' ? ['s16le', `audio/L16;codec=pcm;rate=${RATE}`] : ['wav', 'audio/wav'];
    return { parts: [{ inlineData: { mimeType, data: (await speak(prompt, format)).toString('base64') } }] };
  },
};
