import { loadAsync } from 'expo-font';
import { ICON_FONT } from '@/components/display/Icon';
import { INTERFACE_FONTS } from '@/constants/typography';
import { RootNavigator } from './RootNavigator';

/** What the first screen waits for. */
export const loadForSignIn = (): Promise<void> => loadAsync({ ...INTERFACE_FONTS, ...ICON_FONT });

/** What a signed-in account waits for. A phone has it all in its bundle. */
export const loadStudio = async () => ({ RootNavigator });

/** Gets ready for `loadStudio` while the user signs in. */
export const preloadStudio = (): void => undefined;
