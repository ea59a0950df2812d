/** Like the real keychain, it throws while the phone is locked. */
export const keychain = { isLocked: false, items: new Map<string, string>() };

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export async function getItemAsync(key: string) {
  if (keychain.isLocked) throw new Error('User interaction is not allowed');
  return keychain.items.get(key) ?? null;
}

export async function setItemAsync(key: string, value: string) {
  keychain.items.set(key, value);
}

export async function deleteItemAsync(key: string) {
  keychain.items.delete(key);
}
