import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, Logo, Notice, Row, Screen } from '@/components';
import { InterfaceLanguageSwitch } from '@/components/account/InterfaceLanguageSwitch';
import { deployment } from '@/config/deployment';
import { colors, radii, space } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useAttempt } from '@/hooks/useAttempt';
import { describeError } from '@/i18n/i18n';

const BENEFITS = [
  { name: 'languages', icon: 'language' },
  { name: 'timing', icon: 'pulse' },
  { name: 'privacy', icon: 'lock-closed' },
] as const;

export function SignInScreen() {
  const { t } = useTranslation();
  const signIn = useAttempt(useAccount().signIn);
  const way = deployment.localIssuer ? 'local' : 'google';
  const label = signIn.error ? t('common.retry') : t(`account.signIn.${way}`);

  const footer = (
    <View style={styles.footer}>
      {signIn.error ? <Notice tone="danger" text={describeError(signIn.error)} /> : null}
      <View testID="sign-in">
        <Button
          label={signIn.busy ? t('account.signIn.busy') : label}
          icon={signIn.error ? 'refresh' : way === 'local' ? 'laptop-outline' : 'logo-google'}
          busy={signIn.busy}
          onPress={signIn.run}
        />
      </View>
      <AppText variant="caption" color="textMuted" center>
        {t('account.signIn.kept')}
      </AppText>
    </View>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.language}>
        <InterfaceLanguageSwitch />
      </View>
      <View style={styles.hero}>
        <Logo size={88} />
        <AppText variant="label" color="accentBright">
          {t('common.appName')}
        </AppText>
        <AppText role="heading" aria-level={1} variant="display" center>
          {t('account.signIn.headline')}
        </AppText>
        <Row wrap style={styles.benefits}>
          {BENEFITS.map(({ name, icon }) => (
            <Row key={name} style={styles.pill}>
              <Icon name={icon} size={16} color="accentBright" />
              <AppText variant="small" color="textSoft" style={styles.pillText}>
                {t(`account.signIn.benefits.${name}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end', width: 184 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  benefits: { justifyContent: 'center', marginTop: space.sm },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.selected,
  },
  pillText: { flexShrink: 1 },
  footer: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.md },
});
