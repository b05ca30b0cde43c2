import type { SpritePlan } from '@/rendering/sprites';
import type { Still } from '@/rendering/stills';
import type { Rect } from '@/rendering/types';
import type { Size, Span } from '@/captions/model';
import type { LocalFile } from '@/types/files';
import type { VideoInfo } from '@/types/video';
import type { EncodedSound, ExportPlan, Piece, SoundTrack, SourceFrames } from '../plan';
import type { Watch } from '../types';

/** What goes over a piece's ground, from the back to the front. A frame takes them at its `layerMs`. */
export interface Drawings {
  stills: readonly Still[];
  /** Its `rect` is empty where the piece shows no caption. */
  sprites: Pick<SpritePlan, 'rect' | 'keyAt' | 'nextChangeMs' | 'render'>;
}

/** One way to encode pictures. */
export interface PieceEncoder {
  /** Names the encoder and its settings, whose pieces are never joined to another's. */
  id: string;
  /** How many pieces it should work on at once. */
  lanes: number;
  /** A chip's encoder can report success over a broken stream, so more of its work is decoded again. */
  hardware: boolean;
  /** It writes MPEG-4 Part 2, which the user is told. */
  lastResort: boolean;
  /** A scratch file with exactly the piece's frames, each at its time less the piece's start, and no sound. */
  encode(piece: Piece, drawings: Drawings, watch: Watch): Promise<LocalFile>;
  /** Runs the encoding and checking of a piece, and runs it again after a failure that was not the encoder's own. */
  persist?<T>(work: () => Promise<T>, signal?: AbortSignal): Promise<T>;
}

/** What reading a video back shows. */
export interface Inspection extends Size {
  frameCount: number;
  /** When the last frame ends. */
  endUs: number;
  startsWithKeyFrame: boolean;
  /** How many of the first frames that were asked for came out of a decoder. */
  decodedCount: number;
  /** The decoder's set-up, or a digest of it. One track has one, so only pieces with equal ones can be joined. */
  parameters: string;
  hasSound: boolean;
}

export type JoinedSound =
  { kind: 'none' } | { kind: 'copy'; track: number } | { kind: 'file'; file: LocalFile };

/**
 * What a media engine does for an export of one open source. It decides nothing. A call that fails leaves no
 * scratch file, and one that another encoder might not fail throws `media.errors.encodeFailed`.
 */
export interface ExportEngine {
  video: VideoInfo;
  soundTracks: readonly SoundTrack[];
  /**
   * At least the frames from the key frame before the span to the span's end. It throws `media.errors.damaged`
   * for a file that is cut short there.
   */
  listFrames(span: Span, signal?: AbortSignal): Promise<SourceFrames>;
  /** In the order to try them. Empty where this device cannot write what the plan asks for. */
  encodersFor(plan: ExportPlan): Promise<PieceEncoder[]>;
  /** The integrated loudness in LUFS, after the gain and the limiter. */
  measureLoudness(sound: EncodedSound, gainDb: number, signal?: AbortSignal): Promise<number>;
  /** A scratch M4A. */
  encodeSound(sound: EncodedSound, gainDb: number, watch: Watch): Promise<LocalFile>;
  /** A scratch fast-start file of the pieces, each at its start, and the sound. Nothing is encoded. */
  join(
    plan: ExportPlan,
    parts: readonly { piece: Piece; file: LocalFile }[],
    sound: JoinedSound,
    watch: Watch,
  ): Promise<LocalFile>;
  /** Reads a piece or a finished file, and decodes its first `decodeCount` frames. */
  inspect(file: LocalFile, decodeCount: number, signal?: AbortSignal): Promise<Inspection>;
  /** A part of the frame that starts within 2 ms of a time, as a byte of luma (16 to 235) for each pixel. */
  readLuma(file: LocalFile, timeUs: number, rect: Rect, signal?: AbortSignal): Promise<Uint8Array>;
  /** Frees a scratch file, whether or not it has been moved away. */
  discard(file: LocalFile): Promise<void> | void;
}
