import '@/services/offline/globals';
import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { loadDeployment } from '@/config/deployment.web';
import { i18n } from '@/i18n/i18n';
import { completeSignInPopup } from '@/services/account/signInPopup';
import { isCancelled } from '@/utils/errors';
import { logFailure } from '@/utils/log';

// The page's content policy forbids `eval`, which zod would otherwise try.
z.config({ jitless: true });

i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

// expo-video drops the promise of `play()`, which a quick pause rejects: https://github.com/expo/expo/pull/49753
addEventListener('unhandledrejection', (event) => isCancelled(event.reason) && event.preventDefault());

async function start() {
  await loadDeployment();
  // Schemas are made as modules load, so the app loads after zod is set up. A `require` keeps it in this bundle.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  registerRootComponent((require('@/App') as typeof import('@/App')).App);
}

function showFailure(error: unknown) {
  logFailure('start', error);
  document.getElementById('start-failed')!.hidden = false;
}

if (!completeSignInPopup()) start().catch(showFailure);
