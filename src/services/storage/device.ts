import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { createMutex } from '@/utils/mutex';
import { phoneFiles } from './phoneFiles';
import type { KeyValues, Secrets, Storage } from './types';
import { explainingFailure } from './writeFailure';

function phoneRecords(scope: string): KeyValues {
  const root = `${scope}/`;
  return {
    get: (key) => AsyncStorage.getItem(root + key),
    async entries(prefix) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(root + prefix));
      const pairs = keys.length ? await AsyncStorage.multiGet(keys) : [];
      return pairs.flatMap(([key, value]) => (value === null ? [] : [[key.slice(root.length), value]]));
    },
    set: (key, value) => explainingFailure(() => AsyncStorage.setItem(root + key, value)),
    async remove(keys) {
      // Android rejects an empty list.
      if (keys.length) await AsyncStorage.multiRemove(keys.map((key) => root + key));
    },
    watch: () => () => undefined,
  };
}

/** The queue must read the key while an iPhone is locked, and no backup may carry it to another device. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const phoneSecrets = (scope: string): Secrets => ({
  get: (name) =>
    SecureStore.getItemAsync(`${scope}.${name}`, KEYCHAIN).catch((error: Error & { code?: string }) => {
      // Android's keystore can lose the means to read a secret. The user is then asked for it again.
      if (error.code === 'ERR_DECRYPT') return null;
      throw error;
    }),
  set: (name, value) =>
    explainingFailure(() => SecureStore.setItemAsync(`${scope}.${name}`, value, KEYCHAIN)),
  remove: (name) => SecureStore.deleteItemAsync(`${scope}.${name}`, KEYCHAIN),
  watch: () => undefined,
});

/** The storage of one account, by its id, or of the device itself. */
export const openStorage = (scope: string): Storage => ({
  records: phoneRecords(scope),
  files: phoneFiles(scope),
  secrets: phoneSecrets(scope),
  withLock: createMutex(),
});
