import type { SecretStore } from '../../../src/services/Services';

/** The keys that expo-secure-store accepts. */
const KEY_PATTERN = /^[\w.-]+$/;

export interface TestSecretStore extends SecretStore {
  readonly secrets: Map<string, string>;
  /** While true, every call rejects, as a locked keychain does. */
  setFailing(isFailing: boolean): void;
}

export function createTestSecretStore(): TestSecretStore {
  const secrets = new Map<string, string>();
  let shouldFail = false;

  function checkAccess(key: string): void {
    if (!KEY_PATTERN.test(key)) throw new Error(`key must match ${KEY_PATTERN}, received ${key}`);
    if (shouldFail) throw new Error('keychain is unavailable');
  }

  return {
    secrets,
    setFailing(isFailing) {
      shouldFail = isFailing;
    },
    async getSecret(key) {
      checkAccess(key);
      return secrets.get(key) ?? null;
    },
    async setSecret(key, value) {
      checkAccess(key);
      secrets.set(key, value);
    },
    async deleteSecret(key) {
      checkAccess(key);
      secrets.delete(key);
    },
  };
}
