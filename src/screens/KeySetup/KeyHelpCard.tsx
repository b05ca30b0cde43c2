import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { AppText, Button, Card, Row } from '@/components';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';

const KEYS_PAGE = 'https://aistudio.google.com/apikey';
const STEPS = ['open', 'create', 'paste'] as const;

export function KeyHelpCard() {
  const { t } = useTranslation();
  const open = useAction(() => Linking.openURL(KEYS_PAGE));
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">{t('account.key.help.title')}</AppText>
      {STEPS.map((step, index) => (
        <Row key={step} style={styles.step}>
          <AppText variant="smallStrong" color="violetText" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText variant="small" color="textSoft" style={styles.words}>
            {t(`account.key.help.${step}`)}
          </AppText>
        </Row>
      ))}
      <Button
        compact
        variant="secondary"
        icon="open-outline"
        label={t('account.key.help.link')}
        onPress={open.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  step: { alignItems: 'flex-start' },
  number: { minWidth: space.md },
  words: { flex: 1 },
});
