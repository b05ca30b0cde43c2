import { splitUnits } from '@/captions/units';

/** File systems allow 255 bytes; the rest is room for an extension and a copy's number. */
const MAX_STEM_BYTES = 200;
/** Characters that a file system or Android's URI parser refuses, controls, and marks that reorder text. */
const UNSAFE = /[\p{Cc}\p{Cs}<>:"/\\|?*%#^`{}[\]\u202a-\u202e\u2066-\u2069]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

function splitName(name: string): [stem: string, extension: string] {
  const extension = /\.[a-z\d]{1,5}$/i.exec(name)?.[0] ?? '';
  return [name.slice(0, name.length - extension.length), extension];
}

export const extensionOf = (name: string): string => splitName(name)[1].slice(1).toLowerCase();

/** The nearest name that every phone and computer accepts. Sinhala and its joiners are kept. */
export function safeFileName(name: string): string {
  const [stem, extension] = splitName(name);
  const utf8 = new TextEncoder();
  let kept = '';
  for (const unit of splitUnits(stem.replace(UNSAFE, ' ').replace(/\s+/g, ' '))) {
    if (utf8.encode(kept + unit).length > MAX_STEM_BYTES) break;
    kept += unit;
  }
  kept = kept.replace(/^[. ]+|[. ]+$/g, '') || 'file';
  return (WINDOWS_DEVICE.test(kept) ? `${kept}_` : kept) + extension;
}

/** The name itself, or the first of "name (2)", "name (3)"… that a folder does not hold. */
export function unusedName(name: string, taken: readonly string[]): string {
  const [stem, extension] = splitName(name);
  const lowered = new Set(taken.map((each) => each.toLowerCase()));
  let candidate = name;
  for (let n = 2; lowered.has(candidate.toLowerCase()); n++) candidate = `${stem} (${n})${extension}`;
  return candidate;
}
