import { illustrationOf } from '@/services/images/illustrate';
import type { GoogleCheck } from '../types';

export const illustration: GoogleCheck = {
  id: 'illustration',
  async run({ client }) {
    let drawn = '';
    // Only a phone or a browser can rasterise it.
    const keep = async (svg: string) => new TextEncoder().encode((drawn = svg));
    await illustrationOf({ prompt: 'A tuk-tuk on a beach road at sunset', shape: '1:1' }, keep)(client, {});
    return [`${drawn.match(/<\w/g)!.length} elements in ${drawn.length} characters, once cleaned`];
  },
};
