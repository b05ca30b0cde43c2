const MB = 1024 * 1024;

/** Limits on input, whatever the plan. */
export const INPUT_LIMITS = {
  videoMs: 60 * 60_000,
  videoBytes: 8 * 1024 * MB,
  subtitleBytes: 10 * MB,
  fontBytes: 20 * MB,
  photoPixels: 50_000_000,
  textCharacters: 20_000,
} as const;
