/** Runs a cleaning step so that it cannot touch what the user wrote. */
export type Shield = (text: string) => { masked: string; unmask: (text: string) => string };

/** A word or figure that no cleaning step alters, with a sentence's punctuation around it. */
const PLAIN =
  /^["'“‘]*[\p{L}\p{M}\p{N}\u200C\u200D]+(?:['’.,-][\p{L}\p{M}\p{N}\u200C\u200D]+)*[.,!?…"'”’]*$/u;
/** A bullet, a dash, an emoji or a list's number. A model writes these too, so only its neighbour makes it the user's. */
const MARK = /^(?:[^\p{L}\p{N}]+|\d+[.)])$/u;
/** Never Markdown, whoever wrote it: sizes such as 3*4*5, and account names. */
const LITERAL = String.raw`\d+(?:\*\d+)+|@[\w.]*\w`;
/** Blanks as the model writes them. They are passed over, or a user's `[price]` would be found inside one. */
const MODEL_BLANK = String.raw`\[\[[^[\]\n]{1,60}\]\]`;

/** Masks are private-use characters. Any in the text, and the cleaner's own marks, are masked too. */
const FIRST_MASK = 0xe100;
const MASKS = /[\uE100-\uF8FF]/g;
const RESERVED = String.raw`[\uE000-\uF8FF⟦⟧]`;

const withoutStop = (token: string) => token.replace(/(?<=[^.,!?])[.,!?]+$/, '');

/** The pieces of the user's text that look like Markdown, a timestamp, a label or a stage direction. */
function fragileParts(given: string): string[] {
  const parts = given.split('\n').flatMap((line) =>
    (line.match(/\S+/g) ?? []).flatMap((token, at, all) => {
      if (!MARK.test(token)) return PLAIN.test(token) ? [] : withoutStop(token);
      const marks = { from: at, to: at };
      while (marks.from > 0 && MARK.test(all[marks.from]!) && at - marks.from < 3) marks.from--;
      while (marks.to < all.length - 1 && MARK.test(all[marks.to]!) && marks.to - at < 3) marks.to++;
      const [before, after] = [all.slice(marks.from, at + 1), all.slice(at, marks.to + 1)];
      const runs = all.length === 1 ? [all] : [before, after].filter((run) => run.length > 1);
      return runs.map((run) => withoutStop(run.join(' ')));
    }),
  );
  return [...new Set(parts)];
}

const isWordCharacter = (character = '') => /[A-Za-z0-9]/.test(character);

/** Where a part stands in the text, other than inside a longer word or figure. */
function placesOf(part: string, text: string): number[] {
  const places: number[] = [];
  for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) {
    const runsOn =
      (isWordCharacter(part[0]) && isWordCharacter(text[at - 1])) ||
      (isWordCharacter(part.at(-1)) && isWordCharacter(text[at + part.length]));
    if (!runsOn) places.push(at);
  }
  return places;
}

/** Shields whatever a reply repeats of `given`, which is all that the user wrote. */
export function shieldOwnText(given: string): Shield {
  const parts = fragileParts(given);
  return (reply) => {
    const text = reply.replace(/[^\S\n]+/g, ' ');
    const isOwn = new Uint8Array(text.length);
    const mark = (at: number, { length }: string, value = 1) => isOwn.fill(value, at, at + length);
    for (const part of parts) for (const at of placesOf(part, text)) mark(at, part);
    for (const { index, 0: blank } of text.matchAll(new RegExp(MODEL_BLANK, 'g')))
      if (!given.includes(blank)) mark(index, blank, 0);
    for (const { index, 0: found } of text.matchAll(new RegExp(`${LITERAL}|${RESERVED}`, 'g')))
      mark(index, found);

    const kept: string[] = [];
    let masked = '';
    for (let at = 0; at < text.length;) {
      const next = isOwn.indexOf(1 - isOwn[at]!, at);
      const piece = text.slice(at, next < 0 ? undefined : next);
      if (isOwn[at] && !kept.includes(piece)) kept.push(piece);
      masked += isOwn[at] ? String.fromCharCode(FIRST_MASK + kept.indexOf(piece)) : piece;
      at += piece.length;
    }
    return {
      masked,
      unmask: (cleaned) => cleaned.replace(MASKS, (mask) => kept[mask.charCodeAt(0) - FIRST_MASK]!),
    };
  };
}
