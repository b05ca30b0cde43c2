import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, Icon, IconTile, NoKeyBanner, Row, Screen } from '@/components';
import { colors, radii, space, tint } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { planOf } from '@/services/plan';

const TOOLS = [
  { route: 'Scripts', name: 'scripts', icon: 'create', tone: 'ai', pro: false },
  { route: 'Voiceover', name: 'voiceover', icon: 'mic', tone: 'ai', pro: false },
  { route: 'Images', name: 'images', icon: 'image', tone: 'ai', pro: true },
  { route: 'Parallax', name: 'parallax', icon: 'cube', tone: 'ai', pro: true },
  { route: 'Invoices', name: 'invoices', icon: 'receipt', tone: 'accent', pro: false },
] as const;

export function ToolsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useStore(planOf(useWorkspace()));
  return (
    <Screen title={t('common.tabs.tools')}>
      <NoKeyBanner />
      {TOOLS.map(({ route, name, icon, tone, pro }, index) => {
        const title = t(`home.tools.${name}.title`);
        const locked = pro && !isPro;
        return (
          <Card
            key={route}
            label={locked ? t('common.needsPro', { name: title }) : title}
            onPress={() =>
              locked
                ? navigation.navigate('Paywall', { reason: 'home.tools.needsPro' })
                : navigation.navigate(route)
            }
            style={[styles.card, index === 0 && styles.first]}
          >
            <IconTile name={icon} tone={tone} size={56} />
            <View style={styles.words}>
              <Row wrap>
                <AppText variant="subheading">{title}</AppText>
                {route === 'Parallax' && <Badge tone="ai" label={t('common.beta')} />}
                {pro && (
                  <Badge tone="pro" icon={locked ? 'lock-closed' : undefined} label={t('common.pro')} />
                )}
              </Row>
              <AppText variant="small" color="textSoft">
                {t(`home.tools.${name}.text`)}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Card>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.large },
  first: { borderColor: tint(colors.violet, 0.6), backgroundColor: tint(colors.violet, 0.1) },
  words: { flex: 1, gap: space.xs },
});
