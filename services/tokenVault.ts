import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';
// The default cannot be read while the phone is locked, which is where a tour runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Throws while the keychain is unavailable, which does not mean signed out. */
export function readStoredToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export async function storeToken(token: string | null): Promise<void> {
  // Overwriting would keep the old item's accessibility.
  await SecureStore.deleteItemAsync(KEY, OPTIONS);
  if (token) await SecureStore.setItemAsync(KEY, token, OPTIONS);
}
