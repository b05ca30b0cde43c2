import {
  type AudioSample,
  AudioSampleSink,
  EncodedPacketSink,
  type InputAudioTrack,
  MpegTsInputFormat,
} from 'mediabunny';

/** Containers round their times, so only a difference larger than this, and than a packet, is a real one. */
const JITTER_SECONDS = 0.03;
/** Android stretches a recording's first packet to line the sound up with the picture. */
const START_JITTER_SECONDS = 0.003;
/** A transport stream stamps a bundle of packets at a time. No bundle lasts longer than this. */
const BUNDLE_SECONDS = 1;
const SILENT_BYTES = 32;
const TIMES_ONLY = { metadataOnly: true };

/**
 * Decodes a stretch of a track, in seconds, and a little before it. Each sample is closed once it is passed.
 *
 * Chromium's decoder counts time by the samples that it has put out, so everything after a gap in a recording
 * would come early. Here each sample is paired with its packet, and follows the packet's time across a gap.
 */
export async function* timedSound(
  track: InputAudioTrack,
  from: number,
  to: number,
): AsyncGenerator<AudioSample> {
  const packets = new EncodedPacketSink(track);
  const bundled = (await track.input.getFormat()) instanceof MpegTsInputFormat;
  const statedRate = await track.getSampleRate();
  const leadIn = bundled ? BUNDLE_SECONDS : ((await track.getPreRollDuration()) ?? 0);
  let first =
    (await packets.getKeyPacket(from - leadIn, TIMES_ONLY)) ?? (await packets.getFirstPacket(TIMES_ONLY));
  // FAAC signs its files in a silent first packet, for which FFmpeg's decoder puts out nothing.
  if (first && first.byteLength < SILENT_BYTES && (await track.getCodec()) === 'aac') {
    if (first.timestamp === (await track.getFirstTimestamp()))
      first = await packets.getNextPacket(first, TIMES_ONLY);
  }
  // The sink's own lead-in could cross a gap unseen, and the pairing would then start at the wrong packet.
  const unled = Object.assign(Object.create(track) as InputAudioTrack, { getPreRollDuration: async () => 0 });

  let packet = first;
  let time: number | undefined;
  let packetEnd = NaN;
  let count = 0;
  for await (const sample of new AudioSampleSink(unled).samples(first?.timestamp)) {
    try {
      // Vorbis puts out nothing for its first packet.
      if (count === 0 && (await track.getCodec()) === 'vorbis' && packet) {
        packet = await packets.getNextPacket(packet, TIMES_ONLY);
      }
      time ??= sample.timestamp;
      let jitter = count++ === 1 ? START_JITTER_SECONDS : Math.max(JITTER_SECONDS, 0.9 * sample.duration);
      // Once the rate has changed, only a bundle's first packet has a true time: the rest are counted at the old rate.
      if (packet && bundled && sample.sampleRate !== statedRate) {
        jitter = Math.abs(packet.timestamp - packetEnd) < 1e-4 ? Infinity : START_JITTER_SECONDS;
      }
      if (packet && Math.abs(packet.timestamp - time) > jitter) time = packet.timestamp;
      if (time >= to) return;
      sample.setTimestamp(time);
      time += sample.duration;
      yield sample;
      if (packet) packetEnd = packet.timestamp + packet.duration;
      packet &&= await packets.getNextPacket(packet, TIMES_ONLY);
    } finally {
      sample.close();
    }
  }
}
