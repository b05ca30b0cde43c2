import { logFailure } from '@/utils/log';
import type { Message, Target } from './types';

const listeners = new Set<(target: Target) => void>();
const permission = () => (typeof Notification === 'undefined' ? 'denied' : Notification.permission);

export async function askToNotify(): Promise<void> {
  if (permission() === 'default') await Notification.requestPermission();
}

/** A page that the user is looking at has its toast, so only one in the background notifies. */
export async function notify({ title, body, target }: Message): Promise<void> {
  if (permission() !== 'granted' || (!document.hidden && document.hasFocus())) return;
  try {
    const notification = new Notification(title, { body, tag: target.projectId });
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners.forEach((open) => open(target));
    };
  } catch (error) {
    // Phone browsers let only a service worker notify.
    logFailure('notify', error);
  }
}

export function onNotificationTap(open: (target: Target) => void): () => void {
  listeners.add(open);
  return () => void listeners.delete(open);
}
