import { layersOf } from '../layers';
import { type Captions, firstEndingAfter, lookOf, type Word } from '../model';
import { emphasesOf } from '../styles/emphasis';

/** Whether a smart style sets the word apart on screen, by its own choice or the user's. */
export function isMarked(captions: Captions, word: Word): boolean {
  const layers = layersOf(captions);
  const page = layers.segments[firstEndingAfter(layers.segments, word.startMs)];
  if (!page) return false;
  const words = page.words.map((each) => ({ ...each, emphasis: { marked: each.emphasis?.marked } }));
  const emphases = emphasesOf({ ...page, words }, lookOf(layers, page).style);
  return Object.keys(emphases[words.findIndex(({ id }) => id === word.id)] ?? {}).length > 0;
}
