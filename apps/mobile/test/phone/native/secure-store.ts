import { phone } from './phone';

export async function getItemAsync(key: string) {
  if (phone.keychainUnreadable) throw new Error('Could not decrypt the value');
  return phone.keychain.get(key) ?? null;
}

export const setItemAsync = async (key: string, value: string) => void phone.keychain.set(key, value);
export const deleteItemAsync = async (key: string) => void phone.keychain.delete(key);
