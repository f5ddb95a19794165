import * as v from 'valibot';
import { AppError } from '../errors/AppError';
import type { Services } from '../services/Services';

const entrySchema = v.object({
  password: v.optional(v.string()),
  /** The key of an SSH profile, or of a database profile's client certificate. */
  privateKey: v.optional(v.string()),
  passphrase: v.optional(v.string()),
  /** The server that a profile's password was saved for. `readProfileSecrets` checks it. */
  serverId: v.optional(v.string()),
});

type KeychainEntry = v.InferOutput<typeof entrySchema>;
export type ProfileSecrets = Omit<KeychainEntry, 'serverId'>;

/** Each method rejects with `keychainFailed` when the keychain does. */
export interface ProfileSecretStore {
  /** Returns null when nothing is stored under `secretRef`, as after a restore onto another device. */
  read(secretRef: string | null): Promise<KeychainEntry | null>;
  /** Stores `secrets` under a new key and returns that key. */
  add(secrets: KeychainEntry): Promise<string>;
  remove(secretRef: string | null): Promise<void>;
}

/** The cause is left out of the message, because a parse error quotes the text that it could not parse. */
async function accessKeychain<Result>(operation: string, access: () => Promise<Result>): Promise<Result> {
  try {
    return await access();
  } catch {
    throw new AppError('keychainFailed', `keychain ${operation} failed`);
  }
}

export function createProfileSecretStore(services: Pick<Services, 'secretStore' | 'createUuid'>): ProfileSecretStore {
  const { secretStore } = services;
  return {
    read: (secretRef) =>
      accessKeychain('read', async () => {
        const text = secretRef === null ? null : await secretStore.getSecret(secretRef);
        return text === null ? null : v.parse(entrySchema, JSON.parse(text));
      }),
    add: (secrets) =>
      accessKeychain('write', async () => {
        const secretRef = `profile.${services.createUuid()}`;
        await secretStore.setSecret(secretRef, JSON.stringify(secrets));
        return secretRef;
      }),
    remove: (secretRef) =>
      accessKeychain('delete', async () => {
        if (secretRef !== null) await secretStore.deleteSecret(secretRef);
      }),
  };
}
