/** Nothing wakes a closed page. Its jobs resume when the app is next opened. */
export function setRecovery(_wanted: boolean): void {}
