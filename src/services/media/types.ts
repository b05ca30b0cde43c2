import type { Size, Span } from '@/captions/model';
import type { CaptionRenderer } from '@/rendering/types';
import type { LocalFile } from '@/types/files';
import type { VideoInfo } from '@/types/video';
import type { PieceCache } from './burnIn/pieceCache';
import type { ExportRequest } from './plan';

/** What long media work takes to report and to stop. */
export interface Watch {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** The engine reads the source's size and length for itself. */
export interface BurnJob extends Watch, Omit<ExportRequest, 'video'> {
  source: LocalFile;
  renderer: CaptionRenderer;
  /** Keeps the pieces, so that a later or a resumed export encodes only those that it lacks. */
  cache?: PieceCache;
}

export interface EncodedVideo extends Size {
  /** A checked scratch file, which the caller moves into storage. */
  file: LocalFile;
  /** No H.264 encoder worked, so the video is MPEG-4 Part 2. */
  lastResortEncoder: boolean;
}

export interface FramesJob extends Watch, Size {
  frameCount: number;
  frameRate: number;
  /** Opaque RGBA pixels. The buffer may be reused by the next call. */
  frame: (index: number) => Uint8Array;
}

/**
 * Reads and writes media on this device: FFmpeg on a phone, WebCodecs in a browser.
 * Time 0 is where playback of the file starts. Failures are AppErrors, and leave no scratch file.
 */
export interface MediaEngine {
  /** It can export the captions alone with transparency, as ProRes 4444 in a MOV. */
  writesTransparency?: boolean;
  /** Refuses a file that this device cannot decode. */
  probe(file: LocalFile): Promise<VideoInfo>;
  /** An upright JPEG, at most 480 pixels on its longer side. */
  thumbnail(file: LocalFile): Promise<Uint8Array>;
  /**
   * Exactly the span's length of mono 16 kHz samples, silent where the file has no sound. It is the mix of all
   * sound tracks, unless `track` names one.
   */
  decodeAudio(file: LocalFile, span: Span, signal?: AbortSignal, track?: number): Promise<Int16Array>;
  /** Compresses mono 16 kHz samples for upload. */
  encodeSpeech(samples: Int16Array, signal?: AbortSignal): Promise<{ bytes: Uint8Array; mimeType: string }>;
  burnIn(job: BurnJob): Promise<EncodedVideo>;
  /** A silent MP4 from drawn frames. */
  encodeFrames(job: FramesJob): Promise<EncodedVideo>;
}
