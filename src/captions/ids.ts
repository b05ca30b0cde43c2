const run = Math.random().toString(36).slice(2, 9);
let count = 0;

/** Unique within a project, and short: an hour of captions stores more than 10,000 of them. */
export const newId = (): string => `${run}-${(count++).toString(36)}`;
