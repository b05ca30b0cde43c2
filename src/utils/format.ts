function pad(value: number) {
  'worklet';
  return String(value).padStart(2, '0');
}

/** `1:05`, or `1:02:05` from an hour up, rounded down to the second. */
export function formatDuration(ms: number): string {
  'worklet';
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const minutes = Math.floor(seconds / 60);
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`;
  return `${head}:${pad(seconds % 60)}`;
}

/** `1:05.25`, to the hundredth of a second. */
export const formatTime = (ms: number): string =>
  `${formatDuration(ms)}.${pad(Math.floor((ms % 1000) / 10))}`;

/** `12.4`, to the tenth of a second. */
export const formatSeconds = (ms: number): string => (ms / 1000).toFixed(1);

export function formatBytes(bytes: number): string {
  const [unit, scale] =
    bytes >= 2 ** 30 ? ['GB', 2 ** 30] : bytes >= 2 ** 20 ? ['MB', 2 ** 20] : ['KB', 2 ** 10];
  const amount = bytes / scale;
  return `${amount < 10 && unit !== 'KB' ? Number(amount.toFixed(1)) : Math.ceil(amount)} ${unit}`;
}

/** The time of day, as the device writes it. */
export const clockTime = (when: string | number): string =>
  new Date(when).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
