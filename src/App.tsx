import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Floating } from '@/components/overlays/Floating';
import { colors } from '@/constants/theme';
import { AccountProvider } from '@/contexts/AccountContext';
import { useLoaded } from '@/hooks/useLoaded';
import { i18n } from '@/i18n/i18n';
import { AccountGate } from '@/navigation/AccountGate';
import { loadForSignIn } from '@/navigation/loading';
import { CrashBoundary } from '@/providers/CrashBoundary';
import { StandInFrame } from '@/providers/StandInFrame';
import { loadInterfaceLanguage } from '@/services/settings';

void SplashScreen.preventAutoHideAsync();

/** The app can run without either, in the system's font and in English. */
const prepare = () => Promise.allSettled([loadForSignIn(), loadInterfaceLanguage()]);

export function App() {
  if (!useLoaded(prepare).value) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ground }} onLayout={SplashScreen.hide}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <CrashBoundary>
              <AccountProvider>
                <StandInFrame>
                  <AccountGate />
                </StandInFrame>
              </AccountProvider>
            </CrashBoundary>
            <Floating />
          </KeyboardProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
