import removeMarkdown from 'remove-markdown';

/** How a note to the performer begins, in English, or what it holds, in Sinhala. */
const ACTION =
  /^(?:\w+ )?(?:pauses?|smil(?:es?|ing)|laugh(?:s|ing|ter)|chuckles|sighs|gasps|winks|whispers|shrugs|nods|waves)\b|සිනාසෙ|හිනාවෙ|හිනා වෙ|විරාම/i;
/** The same for a note to whoever films or edits. */
const PRODUCTION =
  /^(?:\w+ )?(?:beat$|points? (?:to|at)|pointing|holds? up|holding|show(?:s|ing)? |cuts? to|close[- ]?up|zoom|b-roll|music|sfx|sound effect|on[- ]screen|transition|fade|applause|excited)|\b(?:to|at) (?:the )?camera$|සංගීතය|කැමරාව(?:ට| දෙස| දිහා)|පෙන්ව(?:මින්|න්න|යි)|තිරයේ/i;
const LABEL =
  /^(?:host|narrator|presenter|speaker|voice[- ]?over|v\.?o\.?|hook|intro|outro|ending|cta|(?:beat|scene|part) ?\d*|කථකයා|නිවේදක(?:යා)?|දර්ශනය ?\d*)\s*(?:\([^)]*\))?\s*:\s*/gim;
const TIMESTAMP = /[[(]\s*\d+:\d\d(?:\s*[-–]\s*\d+:\d\d)?\s*[\])]:?|^\d+:\d\d\s*[-–]\s*\d+:\d\d:?/gm;
const EMOJI =
  /\p{Extended_Pictographic}(?:\uFE0F|[\u{1F3FB}-\u{1F3FF}]|\u200D(?=\p{Extended_Pictographic}))*|[\u{1F1E6}-\u{1F1FF}]/gu;
const ASIDE =
  /(?:\[\[|\{\{)([^[\]{}\n]{1,60})(?:\]\]|\}\})|\[([^[\]\n]{1,200})\](?!\()|\(([^()\n]{1,200})\)|(?<!\*)\*([^*\n]{1,60})\*(?!\*)/g;

// Markdown's link syntax would swallow brackets, so blanks cross that step in other marks.
const [OPEN, CLOSE] = ['⟦', '⟧'];

const tidy = (text: string) =>
  text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ([,.!?])(?= |$)/gm, '$1')
    .replace(/\s*\n\s*/g, '\n')
    .trim();

const standsAlone = (before: string, after: string) =>
  /(?:^|[.!?\n…\])])[ *]*$/.test(before) && /^[ *]*(?:$|[\n[(A-Z])/.test(after);

/** Takes Markdown out of a title, a description or a shot, and writes its blanks as `[price]`. */
export function plainText(text: string): string {
  const marked = text.replace(/\[\[?([^[\]\n]{1,60})\]\]?(?!\()/g, `${OPEN}$1${CLOSE}`);
  // A hashtag at the start of a line is not a heading.
  const plain = removeMarkdown(marked.replace(/^#(?=[^\s#])/gm, '\uE002'));
  return tidy(plain.replaceAll('\uE002', '#').replaceAll(OPEN, '[').replaceAll(CLOSE, ']'));
}

/** Leaves only what is said aloud. Stage directions come back apart, to join the shot suggestion. */
export function cleanSpoken(text: string): { spoken: string; directions: string[] } {
  const directions: string[] = [];
  const untimed = text.replace(TIMESTAMP, '');
  const sorted = untimed.replace(
    ASIDE,
    (whole, blank: string | undefined, square?: string, round?: string, starred?: string, at = 0) => {
      if (blank !== undefined) return `${OPEN}${blank.trim()}${CLOSE}`;
      const inner = (square ?? round ?? starred ?? '').trim();
      const index = Number(at);
      const alone = standsAlone(untimed.slice(0, index), untimed.slice(index + whole.length));
      const isLink = untimed[index - 1] === ']' && round !== undefined && /^(?:https?:|www\.)/.test(inner);
      // Stars more often stress a word than hold a note.
      const isDirection = ACTION.test(inner) || (starred === undefined && (alone || PRODUCTION.test(inner)));
      if (isLink || !isDirection) return whole;
      directions.push(inner);
      return ' ';
    },
  );
  return { spoken: tidy(plainText(sorted.replace(EMOJI, '')).replace(LABEL, '')), directions };
}

export function cleanHashtags(tags: readonly string[]): string {
  const words = tags
    .flatMap((tag) => tag.split(/[#,]/))
    .map((tag) => tag.replace(/[^\p{L}\p{M}\p{N}_\u200D]/gu, ''))
    .filter(Boolean);
  return [...new Set(words)].map((word) => `#${word}`).join(' ');
}
