import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { GoogleError } from '@/api/google/errors';
import { AppText, Button, Field, IconButton, Notice, Screen, ToggleRow } from '@/components';
import { deployment } from '@/config/deployment';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useHasKey } from '@/hooks/useHasKey';
import { useToast } from '@/hooks/useToast';
import { describeError } from '@/i18n/i18n';
import { testAndSaveKey } from '@/services/account';
import { aiKeyOf, settingsOf } from '@/services/settings';
import { KeyHelpCard } from './KeyHelpCard';

/** The first step after signing in, and later the place to change the key. */
export function KeySetupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirstStep = useRoute().name === 'Welcome';
  const workspace = useWorkspace();
  const hasKey = useHasKey();
  const toast = useToast();
  const confirm = useConfirm();
  const [key, setKey] = useState('');
  const [shown, setShown] = useState(false);
  const [remember, setRemember] = useState(false);
  const testing = useRef<AbortController>(null);
  useEffect(() => () => testing.current?.abort(), []);

  async function leave() {
    await settingsOf(workspace).update((settings) => ({ ...settings, keySetupSeen: true }));
    if (!isFirstStep && navigation.isFocused()) navigation.goBack();
  }

  const test = useAttempt(async () => {
    testing.current = new AbortController();
    const { signal } = testing.current;
    const { quota } = await testAndSaveKey(workspace, key, {
      baseUrl: deployment.geminiUrl,
      remember,
      signal,
    });
    await leave();
    if (quota) toast.info(`${t('account.key.saved')} ${describeError(quota)}`);
    else toast.success(t('account.key.saved'));
  });

  const skip = useAction(leave);

  const remove = useAction(async () => {
    const question = { title: t('account.key.removeTitle'), text: t('account.key.removeText') };
    if (await confirm({ ...question, confirmLabel: t('account.key.remove'), destructive: true })) {
      await aiKeyOf(workspace).remove();
    }
  });

  const footer = (
    <>
      <Button label={t('account.key.test')} icon="flash" busy={test.busy} onPress={test.run} />
      {isFirstStep && <Button compact variant="plain" label={t('account.key.skip')} onPress={skip.run} />}
    </>
  );

  return (
    <Screen title={t('account.key.title')} footer={footer}>
      <AppText color="textSoft">{t('account.key.why')}</AppText>
      {hasKey && !test.busy && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          text={t('account.key.replace')}
          action={{ label: t('account.key.remove'), onPress: remove.run }}
        />
      )}
      <Field
        label={t('account.key.label')}
        icon="key"
        value={key}
        onChangeText={(text) => {
          testing.current?.abort();
          test.clearError();
          setKey(text);
        }}
        onSubmitEditing={() => test.run()}
        secureTextEntry={!shown}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        error={test.error ? describeError(test.error) : undefined}
        hint={t('account.key.hint')}
        trailing={
          <IconButton
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            color="textMuted"
            label={t(shown ? 'account.key.hide' : 'account.key.show')}
            onPress={() => setShown(!shown)}
          />
        }
      />
      {test.error instanceof GoogleError && test.error.kind === 'keyRejected' && (
        <AppText variant="small" color="textSoft">
          {t('account.key.rejectedHelp')}
        </AppText>
      )}
      {Platform.OS === 'web' && (
        <ToggleRow
          label={t('account.key.remember')}
          description={t(remember ? 'account.key.rememberOn' : 'account.key.rememberOff')}
          value={remember}
          onChange={setRemember}
        />
      )}
      <KeyHelpCard />
    </Screen>
  );
}
