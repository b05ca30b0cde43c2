import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { loadDeployment } from '@/config/deployment.web';
import { i18n } from '@/i18n/i18n';
import { completeSignInPopup } from '@/services/account/signInPopup';

// The page's content policy forbids `eval`, which zod would otherwise try.
z.config({ jitless: true });

i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

async function start() {
  await Promise.all([LoadSkiaWeb({ locateFile: (file) => `/${file}` }), loadDeployment()]);
  // Skia's modules read CanvasKit as they load, so the app loads after it. A `require` keeps it in this bundle.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  registerRootComponent((require('@/App') as typeof import('@/App')).App);
}

if (!completeSignInPopup()) void start();
