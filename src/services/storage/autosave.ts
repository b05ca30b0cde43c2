/** A save waits for this much quiet, so that a drag or a word is stored once. */
const QUIET_MS = 400;
/** But no longer than this, so that steady typing loses under a second to a kill. */
const LONGEST_WAIT_MS = 750;
const RETRY_MS = 5000;

/** Decides when `save` is called. */
export function createAutosave(save: () => void) {
  let quiet: ReturnType<typeof setTimeout> | undefined;
  let overdue: ReturnType<typeof setTimeout> | undefined;

  function saveIn(ms: number) {
    clearTimeout(quiet);
    quiet = setTimeout(save, ms);
  }

  return {
    soon() {
      saveIn(QUIET_MS);
      overdue ??= setTimeout(save, LONGEST_WAIT_MS);
    },
    retry: () => saveIn(RETRY_MS),
    cancel() {
      clearTimeout(quiet);
      clearTimeout(overdue);
      overdue = undefined;
    },
  };
}
