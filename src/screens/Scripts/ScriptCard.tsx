import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Pace, syllablesMs } from '@/captions/speaking/pace';
import { AppText, Badge, Card, Row } from '@/components';
import { space } from '@/constants/theme';
import { formatDate } from '@/i18n/dates';
import { clock, type ScriptSummary } from '@/services/scripts';

export const ScriptCard = memo(function ScriptCard({ script, pace }: { script: ScriptSummary; pace: Pace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = script.title || t('scripts.untitled');
  return (
    <Card
      label={title}
      onPress={() => navigation.navigate('ScriptEditor', { scriptId: script.id })}
      style={styles.card}
    >
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      {script.opening ? (
        <AppText variant="small" color="textSoft" numberOfLines={2}>
          {script.opening}
        </AppText>
      ) : null}
      <Row wrap style={styles.facts}>
        <Badge icon="time-outline" label={clock(syllablesMs(script.syllables, pace))} />
        <Badge tone="neutral" label={t(`scripts.languages.${script.language}`)} />
        <AppText variant="caption" color="textMuted" style={styles.date}>
          {formatDate(script.updatedAt)}
        </AppText>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs },
  facts: { marginTop: space.xs },
  date: { marginLeft: 'auto' },
});
