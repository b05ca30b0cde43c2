import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Pending } from '@/components';
import { useAccount } from '@/contexts/AccountContext';
import { useLoaded } from '@/hooks/useLoaded';
import { describeError } from '@/i18n/i18n';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import type { Workspace } from '@/services/workspace';
import { loadStudio, preloadStudio } from './loading';
import { Screens, Stack } from './Screens';

function SignedOut() {
  useEffect(preloadStudio, []);
  return (
    <Screens>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Screens>
  );
}

function SignedIn({ workspace, onRetry }: { workspace: Workspace; onRetry: () => void }) {
  const { t } = useTranslation();
  const { value: studio, error } = useLoaded(loadStudio);
  if (studio) return <studio.RootNavigator workspace={workspace} />;
  if (!error) return <Pending />;
  return (
    <EmptyState icon="cloud-offline" tone="danger" title={describeError(error)}>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Sign-in, or the account's screens. A browser shows the first before it has downloaded the others. */
export function AccountGate() {
  const { status, workspace } = useAccount();
  const [attempt, setAttempt] = useState(0);
  if (status === 'loading') return <Pending />;
  if (!workspace) return <SignedOut />;
  return (
    <SignedIn
      key={`${workspace.accountId} ${attempt}`}
      workspace={workspace}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}
