/** All that an export holds, decided once and as plain data. The engines only carry it out. */
export { type ExportPlan, type ExportRequest, type Ground, type Overlay, planExport } from './exportPlan';
export { exportFingerprint, fingerprintOf } from './fingerprints';
export { type Frame, type SourceFrames, steadyRuns } from './frames';
export { type Piece, planPieces } from './pieces';
export {
  channelsCancel,
  chosenTracks,
  type EncodedSound,
  fadesOf,
  findGainDb,
  LOUDNESS,
  planSound,
  type SoundPlan,
  type SoundTrack,
} from './sound';
