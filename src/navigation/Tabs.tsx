import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText, Icon, Logo, Row, Tappable } from '@/components';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { QueueScreen } from '@/screens/Queue/QueueScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { ToolsScreen } from '@/screens/Tools/ToolsScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Unlike `display: none`, this keeps a list's place. Only a browser has it. */
const HIDDEN: object = { visibility: 'hidden' };

const TABS = {
  Home: { icon: 'home', title: 'common.tabs.home', screen: HomeScreen },
  Queue: { icon: 'layers', title: 'common.tabs.queue', screen: QueueScreen },
  Tools: { icon: 'sparkles', title: 'common.tabs.tools', screen: ToolsScreen },
  Settings: { icon: 'settings', title: 'common.tabs.settings', screen: SettingsScreen },
} as const;

/** Along the bottom of a phone; down the side of a wide window. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const wide = useWide();
  return (
    <View
      role="navigation"
      style={wide ? styles.rail : [styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      {wide && (
        <Row style={[styles.brand, { marginTop: insets.top }]}>
          <Logo size={36} />
          <AppText variant="bodyStrong">{t('common.appName')}</AppText>
        </Row>
      )}
      <View role="tablist" style={wide ? styles.railTabs : styles.barTabs}>
        {state.routes.map(({ name }, index) => {
          const { icon, title } = TABS[name as keyof TabRoutes];
          const active = index === state.index;
          const color = active ? 'accent' : 'textMuted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={active}
              label={t(title)}
              onPress={() => navigation.navigate(name)}
              style={wide ? [styles.railTab, active && styles.railTabActive] : styles.barTab}
            >
              <Icon name={active ? icon : `${icon}-outline`} size={26} color={color} />
              <AppText variant={wide ? 'bodyStrong' : 'label'} color={color} maxFontSizeMultiplier={1.2}>
                {t(title)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

/** A browser keeps the other tabs in the page, where the Tab key would still reach their controls. */
function TabPage({ children }: { children: ReactNode }) {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.page, covered && HIDDEN]}>{children}</View>;
}

export function Tabs() {
  const tabBarPosition = useWide() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
    >
      {Object.entries(TABS).map(([name, { screen }]) => (
        <Tab.Screen key={name} name={name as keyof TabRoutes} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  bar: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.ground,
  },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, minHeight: sizes.touch, alignItems: 'center', gap: 2 },
  rail: { width: 224, padding: space.md, gap: space.lg, borderRightWidth: 1, borderColor: colors.divider },
  brand: { padding: space.sm },
  railTabs: { gap: space.xs },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.control,
  },
  railTabActive: { backgroundColor: colors.selected },
});
