import { ANIMATION_IDS } from '@/captions/animations';
import { STYLE_PRESETS } from '@/captions/styles/presets';

export async function run(args: string[]): Promise<void> {
  if (args.length > 0) throw new Error('Usage: pipeline list');
  console.log(JSON.stringify({ styles: STYLE_PRESETS.map((style) => style.id), animations: ANIMATION_IDS }));
}
