import { createContext, type ReactNode, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type Accounts, type AccountState, deviceAccounts } from '@/services/account';
import { planOf } from '@/services/plan';
import { networkState } from '@/services/network';
import type { Workspace } from '@/services/workspace';
import { clearOverlays } from './overlays';

export type AccountValue = AccountState &
  Pick<Accounts, 'signIn' | 'signOut' | 'deleteAccount' | 'eraseDevice'>;

export const AccountContext = createContext<AccountValue | null>(null);

const TICK_MS = 60_000;

/** Asks the server again when the user or the network comes back, which is how Pro bought elsewhere arrives. */
function keepPlanFresh(workspace: Workspace) {
  const plan = planOf(workspace);
  const timer = setInterval(plan.tick, TICK_MS);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void plan.refresh();
  });
  const online = networkState();
  const stopWatchingNetwork = online.subscribe(() => {
    if (online.get()) void plan.refresh();
  });
  return () => {
    clearInterval(timer);
    foreground.remove();
    stopWatchingNetwork();
  };
}

export function AccountProvider({ children }: { children: ReactNode }) {
  const { get, subscribe, signIn, signOut, deleteAccount, eraseDevice } = deviceAccounts();
  const state = useSyncExternalStore(subscribe, get);
  const { workspace } = state;
  useEffect(() => (workspace ? keepPlanFresh(workspace) : undefined), [workspace]);
  useEffect(() => workspace?.closed.addEventListener('abort', clearOverlays), [workspace]);

  const value = useMemo(
    () => ({ ...state, signIn, signOut, deleteAccount, eraseDevice }),
    [state, signIn, signOut, deleteAccount, eraseDevice],
  );
  return <AccountContext.Provider value={value}>{children}</AccountContext.Provider>;
}

export function useAccount(): AccountValue {
  const value = useContext(AccountContext);
  if (!value) throw new Error('useAccount needs an AccountProvider above it.');
  return value;
}
