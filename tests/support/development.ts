// The phone's settings read this as they load, so import this file first.
globalThis.__DEV__ = true;
