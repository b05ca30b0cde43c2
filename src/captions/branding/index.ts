/** What a project adds to its captions: emphasis on words, titles and a logo. */
export {
  addTitle,
  changeTitle,
  emphasise,
  newTitle,
  removeTitle,
  setLogo,
  TITLE_MS,
  TITLE_SCALES,
} from './edits';
export { LOGO_SIZES, logoArea, newLogo } from './logo';
export { isMarked } from './marked';
export { type Logo, LONGEST_TITLE, type Title, TITLE_PRESET_IDS, type WordEmphasis } from './schema';
export { TITLE_PRESETS } from './titles';
