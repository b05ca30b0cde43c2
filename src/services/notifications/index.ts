export { askToNotify, onNotificationTap } from './notifications';
export type { Target } from './types';
