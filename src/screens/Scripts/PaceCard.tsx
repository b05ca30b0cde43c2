import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Icon, Row } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { paceOf, type ScriptLanguage, wordsFor } from '@/services/scripts';

/** The pace that scripts are timed at, where it came from, and the way back to the usual one. */
export function PaceCard({ language }: { language: ScriptLanguage }) {
  const { t } = useTranslation();
  const learner = paceOf(useWorkspace());
  const pace = useStore(learner);
  const reset = useAction(() => learner.reset());
  return (
    <Card>
      <Row>
        <Icon name="speedometer" color="accentBright" />
        <View style={styles.grow}>
          <AppText variant="smallStrong">
            {t('scripts.pace.words', { n: wordsFor({ language, seconds: 60 }, pace) })}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t(pace.learned ? 'scripts.fit.learned' : 'scripts.fit.usual')}
          </AppText>
        </View>
      </Row>
      {pace.learned && (
        <Button compact variant="secondary" label={t('scripts.pace.reset')} onPress={reset.run} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
