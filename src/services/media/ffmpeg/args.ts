/** Containers that hold their own media. Playlists are left out, since they can name any file or address. */
const CONTAINERS = 'mov,matroska,avi,mpegts,mpeg,flv,asf,ogg,wav,flac,mp3,aac';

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
