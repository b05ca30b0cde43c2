import { openTypeface } from '@/rendering/renderer';
import type { SkiaApi } from '@/rendering/types';
import { AppError } from '@/utils/errors';
import type { Invoice } from '../model';
import { layOut } from './layout';
import { pagesPng } from './pictures';
import { spareKindsIn } from './scripts';
import { createTypesetter, type FontId, type Fonts, type Typesetter } from './typesetter';

export const FILE_TYPES = { pdf: 'application/pdf', png: 'image/png' } as const;
export type FileKind = keyof typeof FILE_TYPES;

/** An invoice that is laid out, and can be drawn any number of times. */
export interface Paper {
  pageCount: number;
  /** Characters that no bundled font has. */
  lacking: string[];
  /** One page as a PNG, counted from 0. */
  preview: (page: number) => Promise<Uint8Array>;
  file: (kind: FileKind) => Promise<Uint8Array>;
}

const TEXT_FONTS: FontId[] = [
  'plain-regular',
  'plain-strong',
  'latin-regular',
  'latin-strong',
  'sinhala-regular',
  'sinhala-strong',
];
const PREVIEW_SCALE = 2;

/** The PDF library is large, so a browser fetches it on first use. */
const loadPdfWriter = () =>
  import('./pdf').catch((cause: unknown) => {
    throw new AppError('invoices.errors.pdfWriter', {}, { cause });
  });

/** Gives the function that puts an invoice on paper. Each font is loaded once, when it is first needed. */
export function createPress(Skia: SkiaApi, fontBytes: (id: FontId) => Promise<Uint8Array>) {
  const opened = new Map<FontId, ReturnType<typeof open>>();

  async function open(id: FontId) {
    try {
      const bytes = await fontBytes(id);
      const typeface = openTypeface(Skia, bytes);
      if (!typeface) throw new Error('Not a font');
      return [id, { bytes, typeface }] as const;
    } catch (cause) {
      throw new AppError('invoices.errors.fonts', {}, { cause });
    }
  }

  async function load(ids: FontId[]): Promise<Fonts> {
    for (const id of ids) if (!opened.has(id)) opened.set(id, open(id));
    try {
      return new Map(await Promise.all(ids.map((id) => opened.get(id)!)));
    } catch (error) {
      opened.clear();
      throw error;
    }
  }

  return async (invoice: Invoice): Promise<Paper> => {
    const fonts = await load([...TEXT_FONTS, ...spareKindsIn(JSON.stringify(invoice))]);
    async function setting<T>(work: (setter: Typesetter) => T | Promise<T>): Promise<T> {
      const setter = createTypesetter(Skia, fonts);
      try {
        return await work(setter);
      } finally {
        setter.dispose();
      }
    }

    const pages = await setting((setter) => layOut(setter, invoice));
    const shaped = pages.flatMap(({ runs }) => runs.map((run) => (run.plain ? '' : run.text))).join('');
    return {
      pageCount: pages.length,
      lacking: await setting((setter) => setter.lacks(shaped)),
      preview: (page) => setting((setter) => pagesPng(setter, pages.slice(page, page + 1), PREVIEW_SCALE)),
      file: (kind) =>
        setting(async (setter) =>
          kind === 'png'
            ? pagesPng(setter, pages)
            : (await loadPdfWriter()).pagesPdf(setter, pages, invoice.number),
        ),
    };
  };
}
