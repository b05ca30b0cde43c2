import { showToast } from '@/contexts/overlays';
import { describeError, i18n } from '@/i18n/i18n';
import { installApp } from '@/services/offline';
import { logFailure } from '@/utils/log';

function offerUpdate(update: () => Promise<void>) {
  const onPress = () =>
    void update().catch((error) => showToast({ kind: 'error', text: describeError(error) }));
  showToast({
    kind: 'info',
    text: i18n.t('browser.update.ready'),
    action: { label: i18n.t('browser.update.now'), onPress },
  });
}

/** In a browser: keeps the app for use offline, and offers each new version in a toast. */
export const keepOffline = (): void =>
  void installApp(offerUpdate).catch((error) => logFailure('install', error));
