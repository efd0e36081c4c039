import type { Credentials } from '@/services/api/apiClient';
import type { KeyValueStore } from '@/services/device/deviceServices';

const CREDENTIALS_KEY = 'credentials';

/** The member is stored with the tokens, so that the app opens without a network. */
export async function loadCredentials(tokenStore: KeyValueStore): Promise<Credentials | null> {
  const json = await tokenStore.get(CREDENTIALS_KEY);
  return json === null ? null : JSON.parse(json);
}

export function saveCredentials(
  tokenStore: KeyValueStore,
  credentials: Credentials,
): Promise<void> {
  return tokenStore.set(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(tokenStore: KeyValueStore): Promise<void> {
  return tokenStore.remove(CREDENTIALS_KEY);
}
