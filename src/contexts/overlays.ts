import { createStore } from '@/utils/store';

export interface Toast {
  id: number;
  kind: 'success' | 'error' | 'info';
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Question {
  title: string;
  text?: string;
  /** Shown as a list under the text. */
  points?: string[];
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Rises from the bottom, for longer reading. */
  sheet?: boolean;
}

export type RootDialog =
  | ({ kind: 'question'; answer: (yes: boolean) => void } & Question)
  | { kind: 'countdown'; text: string; untilMs: number };

/** What floats above every screen. */
export const toasts = createStore<readonly Toast[]>([]);
export const rootDialog = createStore<RootDialog | null>(null);

/** The open sheets and dialogs, oldest first. Toasts are drawn inside the newest, or it would cover them. */
export const openLayers = createStore<readonly string[]>([]);

/** How many screens are showing the toasts themselves. With none, the app's root does. */
export const screensInFront = createStore(0);

const MOST_TOASTS = 3;
let lastToastId = 0;

export function showToast(toast: Omit<Toast, 'id'>): void {
  const others = toasts.get().filter(({ text }) => text !== toast.text);
  toasts.set([...others, { ...toast, id: ++lastToastId }].slice(-MOST_TOASTS));
}

export const hideToast = (id: number): void => toasts.set(toasts.get().filter((toast) => toast.id !== id));

/** Replaces the root dialog. A question that is still open counts as declined. */
export function showDialog(dialog: RootDialog | null): void {
  const open = rootDialog.get();
  rootDialog.set(dialog);
  if (open?.kind === 'question') open.answer(false);
}

/** A question or a toast's action that outlived its account would act on the next one. */
export function clearOverlays(): void {
  showDialog(null);
  toasts.set([]);
}
