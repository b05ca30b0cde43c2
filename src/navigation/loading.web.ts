import { Asset } from 'expo-asset';
import { FontDisplay, loadAsync } from 'expo-font';
import { ICON_FONT } from '@/components/display/Icon';
import { INVOICE_FONT_ASSETS } from '@/assets/fonts/invoice';
import { INTERFACE_FONTS, WEB_TAMIL_FACE } from '@/constants/typography';
import { keepOffline } from '@/providers/keepOffline';
import { loadCanvasKit } from '@/services/offline';
import { AppError } from '@/utils/errors';
import { logFailure } from '@/utils/log';

/** Runs a download once, or again after it has failed. */
function untilLoaded<T>(load: () => Promise<T>): () => Promise<T> {
  let loading: Promise<T> | undefined;
  return () =>
    (loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
}

/** Text shows in the system's font until its own has come, and stays so if it never does. */
const loadFonts = untilLoaded(() =>
  Promise.allSettled([
    loadAsync(ICON_FONT),
    ...Object.entries(INTERFACE_FONTS).map(([name, font]) =>
      loadAsync(name, { uri: Asset.fromModule(font).uri, display: FontDisplay.SWAP }),
    ),
  ]),
);

/** The script that `tools/build/webBuild.ts` takes out of the page. */
const loadSharedCode = untilLoaded(async () => {
  const src = document.querySelector<HTMLMetaElement>('meta[name=shared-code]')?.content;
  if (!src) return;
  await new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror })),
  );
});

const loadScreens = untilLoaded(() => loadSharedCode().then(() => import('./RootNavigator')));
const loadSkia = untilLoaded(loadCanvasKit);

/** Nothing waits for it: only translations need it. */
const loadTamil = () =>
  void loadAsync(WEB_TAMIL_FACE, {
    uri: Asset.fromModule(INVOICE_FONT_ASSETS.tamil).uri,
    display: FontDisplay.SWAP,
  }).catch((error) => logFailure('load Tamil', error));

export const loadForSignIn = async (): Promise<void> => void loadFonts();

export const loadStudio = untilLoaded(async () => {
  const [screens] = await Promise.all([loadScreens(), loadSkia(), loadFonts()]).catch((cause) =>
    Promise.reject(new AppError('browser.errors.downloadFailed', {}, { cause })),
  );
  loadTamil();
  keepOffline();
  return screens;
});

/** The fonts go first, since the screen in view needs them. */
export const preloadStudio = (): void =>
  void loadFonts()
    .then(loadStudio)
    .catch((error) => logFailure('preload', error));
