import type { Look, Segment, Word } from './model';
import type { Emphasis } from './styles/smart';

/** A look as it is drawn. With a second line, the position is the seam that each of the two keeps to its side of. */
export interface ShownLook extends Look {
  side?: 'above' | 'below';
}

/** A caption, a page of one, a second line or a title, as the renderer takes it. */
export interface Shown extends Segment {
  look?: Partial<ShownLook>;
  /** For a page, its whole caption and the place in it of its own first word. */
  whole?: { words: readonly Word[]; from: number };
  /** For a title, how each word is set. */
  emphases?: Emphasis[];
}
