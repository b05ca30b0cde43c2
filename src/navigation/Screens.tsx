import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '@/constants/theme';
import { CrashBoundary } from '@/providers/CrashBoundary';
import { Coverable, coveringOptions } from './covering';
import { linking } from './linking';
import type { Routes } from './routes';

export const Stack = createStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground, primary: colors.accent },
};

/** The headerless stack, with each screen's faults kept to itself. */
export function Screens({ children, hosts }: { children: React.ReactNode; hosts?: React.ReactNode }) {
  const { t } = useTranslation();
  const covering = coveringOptions(useReducedMotion());
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...covering }}
        screenLayout={({ children: screen, navigation }) => (
          <Coverable>
            <CrashBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
              {screen}
            </CrashBoundary>
          </Coverable>
        )}
      >
        {children}
      </Stack.Navigator>
      {hosts}
    </NavigationContainer>
  );
}
