import '@/services/offline/globals';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import type { Captions, Size, Span } from '@/captions/model';
import { createCanvasKitRaster } from '@/rendering/canvasKitRaster';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import { createCaptionRenderer, openTypeface } from '@/rendering/renderer';
import type { SkiaApi } from '@/rendering/types';
import { pieceCacheIn } from '@/services/media/burnIn/pieceCache';
import { media } from '@/services/media/engine.web';
import type { BurnJob } from '@/services/media/types';
import { fileOfBlob } from '@/services/media/web/blobs';
import { browserFiles } from '@/services/storage/browserFiles';
import { isCancelled } from '@/utils/errors';
import { burnCounting, type ConformanceJob } from '../../tests/conformance/memoryCache';

const open = async (url: string) => fileOfBlob(await (await fetch(url)).blob());
const save = async (body: Blob | Uint8Array | Int16Array) =>
  (await fetch('/save', { method: 'POST', body: body as BodyInit })).text();

let loading: ReturnType<typeof CanvasKitInit> | undefined;

async function rendererFor(captions: Captions, pictures: ConformanceJob['images'] = {}) {
  const kit = await (loading ??= CanvasKitInit({ locateFile: () => '/canvaskit.wasm' }));
  // The package declares its types twice, once for each build.
  const Skia = JsiSkApi(kit) as unknown as SkiaApi;
  const typefaces = await Promise.all(
    fontsNeededBy(captions).map(async (id) => {
      const bytes = new Uint8Array(await (await fetch(`/fonts/${id}`)).arrayBuffer());
      return [id, openTypeface(Skia, bytes)!] as const;
    }),
  );
  const createRaster = (size: Size) => createCanvasKitRaster(kit, Skia, size);
  const images = new Map(Object.entries(pictures).map(([id, bytes]) => [id, Uint8Array.from(bytes)]));
  return createCaptionRenderer({ Skia, createRaster }, new Map(typefaces), { images });
}

export interface BurnOptions extends Pick<BurnJob, 'shrink' | 'overlay'>, Pick<ConformanceJob, 'images'> {
  /** Keeps the pieces in this folder of the browser's storage. */
  cache?: string;
  /** Cancels once this share is done. */
  cancelAt?: number;
}

/** The engine's calls, with files as addresses on the way in and as paths on the way out. */
const calls = {
  probe: async (url: string) => media.probe(await open(url)),
  thumbnail: async (url: string) => save(await media.thumbnail(await open(url))),
  decodeAudio: async (url: string, span: Span, track?: number) =>
    save(await media.decodeAudio(await open(url), span, undefined, track)),

  async encodeSpeech(url: string, span: Span) {
    const { bytes, mimeType } = await media.encodeSpeech(await media.decodeAudio(await open(url), span));
    return { path: await save(bytes), mimeType };
  },

  /** One frame for each flat colour. */
  async encodeFrames(size: Size, colours: number[][]) {
    const frame = (index: number) =>
      new Uint8Array(size.width * size.height * 4).map((_, at) => colours[index]![at % 4] ?? 255);
    const { file } = await media.encodeFrames({ ...size, frame, frameCount: colours.length, frameRate: 30 });
    return save(file.blob!);
  },

  async conform(url: string, job: ConformanceJob) {
    const [source, renderer] = await Promise.all([open(url), rendererFor(job.captions, job.images)]);
    const { file, ...counts } = await burnCounting(
      media,
      { ...job, source, renderer },
      async (scratch) => scratch,
    );
    renderer.dispose();
    return { path: await save(file.blob!), ...counts };
  },

  async burnIn(
    url: string,
    captions: Captions,
    { cache: folder, cancelAt = Infinity, ...options }: BurnOptions = {},
  ) {
    const [source, renderer] = await Promise.all([open(url), rendererFor(captions, options.images)]);
    const cache = folder ? pieceCacheIn(browserFiles('media-page'), folder) : undefined;
    const stop = new AbortController();
    const shares: number[] = [];
    let sinceMs = performance.now();
    const onProgress = (share: number) => {
      shares.push(share);
      if (share < cancelAt || stop.signal.aborted) return;
      sinceMs = performance.now();
      stop.abort();
    };
    const video = await media
      .burnIn({ source, captions, renderer, ...options, cache, onProgress, signal: stop.signal })
      .catch((error: Error) => (isCancelled(error) ? null : Promise.reject(error)));
    /** The time to finish, or to stop once cancelled. */
    const elapsedMs = performance.now() - sinceMs;
    const path = video && (await save(video.file.blob!));
    if (video) URL.revokeObjectURL(video.file.uri);
    renderer.dispose();
    return { path, shares, elapsedMs };
  },
};
export type MediaCalls = typeof calls;

Object.assign(window, { mediaCalls: calls });
