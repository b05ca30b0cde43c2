import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TimedWord } from '@/captions/model';
import { decode } from './decode';
import { fingerprint } from './fingerprint';
import { type Clip, wordsIn } from './match';

const SAMPLE = join(__dirname, '../../../src/assets/sample/sample');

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
    if (!existsSync(`${SAMPLE}.mp4`)) return;
    const words = JSON.parse(readFileSync(`${SAMPLE}.words.json`, 'utf8')) as TimedWord[];
    await this.add(readFileSync(`${SAMPLE}.mp4`), words);
  }
}
