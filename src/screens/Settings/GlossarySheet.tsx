import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Field, IconButton, Row, Sheet } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useAttempt } from '@/hooks/useAttempt';
import { useStore } from '@/hooks/useStore';
import { describeError } from '@/i18n/i18n';
import { settingsOf, withTerms } from '@/services/settings';

export function GlossarySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const settings = settingsOf(useWorkspace());
  const { glossary } = useStore(settings);
  const [typed, setTyped] = useState('');

  const add = useAttempt(async (then?: () => void) => {
    if (typed) await settings.update((was) => ({ ...was, glossary: withTerms(was.glossary, typed) }));
    setTyped((now) => (now === typed ? '' : now));
    then?.();
  });
  const remove = useAction((term: string) =>
    settings.update((was) => ({ ...was, glossary: was.glossary.filter((each) => each !== term) })),
  );

  return (
    // Closing keeps what is typed. Where that was refused, closing again drops it.
    <Sheet title={t('account.glossary.title')} onClose={() => (add.error ? onClose() : add.run(onClose))}>
      <AppText variant="small" color="textSoft">
        {t('account.glossary.why')}
      </AppText>
      <Field
        label={t('account.glossary.label')}
        value={typed}
        onChangeText={(text) => {
          add.clearError();
          setTyped(text);
        }}
        onSubmitEditing={() => add.run()}
        submitBehavior="submit"
        autoCorrect={false}
        error={add.error ? describeError(add.error) : undefined}
        hint={t('account.glossary.hint')}
        trailing={
          <IconButton
            icon="add"
            color="accentBright"
            label={t('account.glossary.add')}
            onPress={() => add.run()}
          />
        }
      />
      <View>
        {[...glossary].reverse().map((term) => (
          <Row key={term}>
            <AppText style={styles.term}>{term}</AppText>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('account.glossary.remove', { term })}
              onPress={() => remove.run(term)}
            />
          </Row>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ term: { flex: 1 } });
