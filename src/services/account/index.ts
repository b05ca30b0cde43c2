export type { Accounts, AccountState } from './accounts';
export { deviceAccounts } from './currentWorkspace';
export { testAndSaveKey } from './testAndSaveKey';
