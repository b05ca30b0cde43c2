import { formatTime } from '@/utils/format';
import type { Captions } from '../model';
import { textCuesOf } from './lines';

export interface PlainTextOptions {
  numbers?: boolean;
  times?: boolean;
}

/** The captions for a client to read and approve: a line each, with any second language under it. */
export function writePlainText(captions: Captions, { numbers, times }: PlainTextOptions = {}): string {
  const blocks = textCuesOf(captions).map(({ startMs, endMs, main, second }, index) => {
    const heading = [numbers && `${index + 1}.`, times && `${formatTime(startMs)} – ${formatTime(endMs)}`]
      .filter(Boolean)
      .join(' ');
    const lines = [main.join(' '), second.join(' ')].filter(Boolean);
    return (heading && heading + (times ? '\n' : ' ')) + lines.join('\n');
  });
  return `${blocks.join(blocks.some((block) => block.includes('\n')) ? '\n\n' : '\n')}\n`;
}
