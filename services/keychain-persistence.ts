import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

/** Background pings must be able to sign in while an iPhone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** The secure store refuses the colons and brackets in Firebase's keys. */
const toStoreKey = (key: string): string => key.replace(/[^\w.-]/g, '_');

/** Keeps the sign-in across restarts, in the phone's keychain. */
export function createKeychainPersistence(): Persistence {
  return getReactNativePersistence({
    getItem: (key) => SecureStore.getItemAsync(toStoreKey(key), OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(toStoreKey(key), value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(toStoreKey(key), OPTIONS),
  });
}
