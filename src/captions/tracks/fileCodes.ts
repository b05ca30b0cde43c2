import type { TrackId } from './schema';
import { spokenLanguageOf, type Tracked, trackIdsOf } from './view';

/** Each track with the code that platforms expect before a file's extension, as in `name.si.srt`. */
export function fileCodesOf(captions: Tracked): { id: TrackId; code: string }[] {
  const spoken = spokenLanguageOf(captions);
  const codeOf = (id: TrackId) =>
    id === 'spoken' ? spoken : id === 'singlish' ? 'si-Latn' : id === spoken ? `translated.${id}` : id;
  return trackIdsOf(captions).map((id) => ({ id, code: codeOf(id) }));
}
