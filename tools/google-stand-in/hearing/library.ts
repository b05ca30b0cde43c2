import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { TimedWord } from '@/captions/model';
import { SAMPLE_VIDEO, sampleWords } from '../../check-google/sample';
import { decode } from './decode';
import { fingerprint } from './fingerprint';
import { type Clip, wordsIn } from './match';

/** The recordings whose words the stand-in knows. It cannot transcribe, only recognise. */
export class ClipLibrary {
  private readonly clips = new Map<string, Clip>();
  private sample?: Promise<void>;

  async add(media: Uint8Array, words: TimedWord[]): Promise<void> {
    const id = createHash('sha1').update(media).digest('hex');
    const print = this.clips.get(id)?.print ?? fingerprint((await decode(media)).samples);
    this.clips.set(id, { print, words });
  }

  async hear(samples: Int16Array): Promise<TimedWord[] | null> {
    await (this.sample ??= this.addSample());
    return wordsIn(fingerprint(samples), [...this.clips.values()]);
  }

  private async addSample(): Promise<void> {
    await this.add(readFileSync(SAMPLE_VIDEO), sampleWords());
  }
}
