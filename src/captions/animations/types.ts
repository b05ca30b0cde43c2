/** Where one word stands at one time. */
export interface Moment {
  started: boolean;
  /** It is the latest word to have started. */
  current: boolean;
  /** From 0 at its start to 1 once its motion has settled. */
  progress: number;
  /** By what share the word can grow before it touches its neighbours. */
  room: number;
}

/** How one word is drawn at one time. */
export interface Pose {
  /** Downwards, as a share of the text size. */
  y: number;
  scaleX: number;
  scaleY: number;
  /** Clockwise, in degrees. */
  turn: number;
  alpha: number;
  /** The share of the word, from the left, that wears the highlight. */
  lit: number;
}

export interface Animation {
  /** How long a word moves after it starts; `word` is for as long as it is spoken. */
  settleMs: number | 'word';
  /** What differs from a still word that is lit while it is current. A worklet. */
  pose: (moment: Moment) => Partial<Pose>;
  /** It would not show without a highlight colour, so a style that has none is lent one. */
  needsHighlight?: boolean;
  /** Words appear a whole unit at a time, behind a caret. */
  typed?: boolean;
  /** A line holds only the words that have started, and they are centred. */
  gathers?: boolean;
  /** One pill travels from word to word. */
  travellingPill?: boolean;
  /** Each word has the caption's place to itself. */
  solo?: boolean;
}
