import { Linking } from 'react-native';
import { showDialog, showToast, type Toast } from '@/contexts/overlays';
import { describeError, i18n } from '@/i18n/i18n';
import { haptic } from '@/services/haptics';
import { AppError, isCancelled } from '@/utils/errors';
import { logFailure } from '@/utils/log';

const REFUSALS: AppError['code'][] = ['home.errors.permissionDenied', 'exports.errors.galleryDenied'];

/** Once a permission is refused, the system asks no more, so the way to its settings is offered. */
const remedyFor = (error: unknown): Toast['action'] =>
  error instanceof AppError && REFUSALS.includes(error.code)
    ? { label: i18n.t('home.permission.open'), onPress: () => void Linking.openSettings() }
    : undefined;

const toast = {
  info: (text: string, action?: Toast['action']) => showToast({ kind: 'info', text, action }),

  success(this: void, text: string, action?: Toast['action']) {
    haptic('success');
    showToast({ kind: 'success', text, action });
  },

  error(this: void, text: string, action?: Toast['action']) {
    haptic('error');
    showToast({ kind: 'error', text, action });
  },

  /** Explains anything thrown: silent for a cancellation, a countdown for a rate limit, else a toast. */
  failure(this: void, error: unknown) {
    if (isCancelled(error)) return;
    if (!(error instanceof AppError)) logFailure('action', error);
    else if ('retryAtMs' in error && typeof error.retryAtMs === 'number') {
      return showDialog({ kind: 'countdown', text: describeError(error), untilMs: error.retryAtMs });
    }
    toast.error(describeError(error), remedyFor(error));
  },
};

export const useToast = () => toast;
