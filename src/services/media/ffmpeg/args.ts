/** Containers that hold their own media. Playlists are left out, since they can name any file or address. */
const CONTAINERS = 'mov,matroska,avi,mpegts,mpeg,flv,asf,ogg,wav,flac,mp3,aac,amr,aiff,caf';

export const pathOf = (file: { uri: string }): string =>
  decodeURIComponent(file.uri.replace(/^file:\/\//, ''));

/** The prefix keeps a colon in a name from being read as a protocol. */
export const fileArg = (file: { uri: string }): string => `file:${pathOf(file)}`;

export const inputArgs = (file: { uri: string }): string[] => [
  ...['-format_whitelist', CONTAINERS],
  ...['-i', fileArg(file)],
];

/** Escapes a filter's option twice over: for the option list, then for the graph around it. */
export const filterValue = (text: string): string =>
  text.replace(/[\\':]/g, '\\$&').replace(/[\\'[\],;]/g, '\\$&');

/** FFmpeg reads no exponents in a time. */
export const secondsArg = (seconds: number): string => seconds.toFixed(6);

/**
 * An expression whose value is that of the last step that `variable` has reached, or else the first step's. It is
 * a balanced tree, so that a thousand steps are quick and stay within the depth that FFmpeg parses.
 */
export function stepwise(
  variable: string,
  steps: readonly { from: number; value: string | number }[],
): string {
  if (steps.length === 1) return String(steps[0]!.value);
  const half = steps.length >> 1;
  const [before, after] = [steps.slice(0, half), steps.slice(half)].map((part) => stepwise(variable, part));
  return `if(lt(${variable},${steps[half]!.from}),${before},${after})`;
}

/** The source's tags can say where it was filmed. The phone's FFmpeg must be told of streams separately. */
export const NO_TAGS = ['-map_metadata', '-1', '-map_metadata:s', '-1', '-map_chapters', '-1'];

/** A DVD's or a camcorder's program stream times only some of its frames. */
export const frameTimingArgs = ({ container }: { container: string }): string[] =>
  container === 'mpeg' ? ['-fflags', '+genpts'] : [];

/** Starts reading at a key frame at or before a time of playback. */
export const seekArgs = ({ startSeconds }: { startSeconds: number }, seconds: number): string[] =>
  seconds > 0 ? ['-seek_timestamp', '1', '-noaccurate_seek', '-ss', secondsArg(startSeconds + seconds)] : [];
