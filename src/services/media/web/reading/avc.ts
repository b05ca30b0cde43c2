import { EncodedPacketSink, type InputVideoTrack } from 'mediabunny';
import { bytesOf } from '../blobs';

// What H.264's headers say and Mediabunny does not tell. Section numbers are those of ITU-T H.264.

const NAL = { sei: 6, sps: 7 };
const RECOVERY_POINT = 6;
const PROFILES_WITH_CHROMA_FORMAT = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];
/** Headers come first in a packet, and are far shorter than this. */
const HEADER_BYTES = 4096;

/** The starts of a packet's units of one type. With a description they follow lengths, and else start codes. */
function unitsIn(data: Uint8Array, { description }: VideoDecoderConfig, type: number): Uint8Array[] {
  const starts = [];
  if (description) {
    const size = (bytesOf(description)[4]! & 3) + 1;
    for (let at = 0; at + size < data.length;) {
      starts.push(at + size);
      at += size + data.subarray(at, at + size).reduce((length, byte) => length * 256 + byte);
    }
  } else {
    for (let at = 3; at < Math.min(data.length, HEADER_BYTES); at++) {
      if (data[at - 1] === 1 && !data[at - 2] && !data[at - 3]) starts.push(at);
    }
  }
  return starts.filter((at) => (data[at]! & 31) === type).map((at) => data.subarray(at, at + HEADER_BYTES));
}

/** Whether a packet says that decoding can start there, though it is no IDR picture (D.1.8). */
export const isRecoveryPoint = (data: Uint8Array, config: VideoDecoderConfig): boolean =>
  unitsIn(data, config, NAL.sei).some((unit) => {
    // A unit holds messages of a type, a size and a body, and ends with 0x80.
    for (let at = 1; at < unit.length && unit[at] !== 0x80; at += 2 + unit[at + 1]!) {
      if (unit[at] === RECOVERY_POINT) return true;
    }
    return false;
  });

/** Reads a sequence parameter set as far as `frame_mbs_only_flag` (7.3.2.1.1). */
function codesFields(sps: Uint8Array): boolean {
  const bytes = sps.filter((byte, at) => !(byte === 3 && sps[at - 1] === 0 && sps[at - 2] === 0));
  let position = 32;
  const bit = () => ((bytes[position >> 3] ?? 255) >> (7 - (position++ & 7))) & 1;
  function number() {
    let [zeros, value] = [0, 1];
    while (!bit()) zeros++;
    while (zeros--) value = value * 2 + bit();
    return value - 1;
  }
  const skip = (count: number) => Array.from({ length: Math.min(count, 256) }, number);
  function skipScalingList(length: number) {
    for (let scale = 8; length-- && scale;) {
      const code = number();
      scale = (scale + (code & 1 ? (code + 1) / 2 : -code / 2)) & 255;
    }
  }

  skip(1);
  if (PROFILES_WITH_CHROMA_FORMAT.includes(bytes[1]!)) {
    const isFullColour = number() === 3;
    if (isFullColour) bit();
    skip(2);
    bit();
    const lists = bit() ? (isFullColour ? 12 : 8) : 0;
    for (let list = 0; list < lists; list++) if (bit()) skipScalingList(list < 6 ? 16 : 64);
  }
  skip(1);
  const orderType = number();
  if (orderType === 0) skip(1);
  if (orderType === 1) {
    bit();
    skip(2);
    skip(number());
  }
  skip(1);
  bit();
  skip(2);
  return !bit();
}

/** The first sequence parameter set of an MP4's `avcC` box starts here. */
const SPS_AT = 8;

/** Of the codecs that browsers decode, only H.264 is used for interlaced video. */
export async function isInterlaced(track: InputVideoTrack): Promise<boolean> {
  const config = await track.getDecoderConfig();
  if (!config || (await track.getCodec()) !== 'avc') return false;
  const record = config.description && bytesOf(config.description);
  const inRecord = record && record[5]! & 31 ? record.subarray(SPS_AT) : undefined;
  const packet = inRecord ? null : await new EncodedPacketSink(track).getFirstKeyPacket();
  const sps = inRecord ?? (packet && unitsIn(packet.data, config, NAL.sps)[0]);
  return sps ? codesFields(sps) : false;
}

/** A browser can decode a malformed `avcC` of its own making, which other players refuse. */
export const isWellFormed = (record: Uint8Array): boolean =>
  record[4]! >> 2 === 0b111111 &&
  record[5]! >> 5 === 0b111 &&
  (record[SPS_AT]! & 31) === NAL.sps &&
  record[SPS_AT + 1] === record[1];
