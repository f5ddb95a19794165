import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { KeyValueStore, SecretStore } from '../../src/services/Services';
import { createNodeFileStore, type NodeFileStore } from '../../test/setup/createNodeFileStore';

export const DATA_DIRECTORY = resolve(__dirname, '../.data');

/** What a phone stores for one installation of the app. */
export interface Install {
  directory: string;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  files: NodeFileStore;
}

function openJsonFileStore(path: string): KeyValueStore {
  const readValues = (): Record<string, string> => (existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {});
  const writeValue = (key: string, value: string | undefined): void =>
    writeFileSync(path, JSON.stringify({ ...readValues(), [key]: value }, null, 2));

  return {
    getString: (key) => readValues()[key],
    getAllKeys: () => Object.keys(readValues()),
    set: writeValue,
    remove: (key) => writeValue(key, undefined),
  };
}

/** Creates `directory` if it is missing. Secrets are plain text in it, so only its owner can read it. */
export function openInstall(directory: string): Install {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  const secrets = openJsonFileStore(join(directory, 'secrets.json'));
  return {
    directory,
    keyValueStore: openJsonFileStore(join(directory, 'values.json')),
    secretStore: {
      getSecret: async (key) => secrets.getString(key) ?? null,
      setSecret: async (key, value) => secrets.set(key, value),
      deleteSecret: async (key) => secrets.remove(key),
    },
    files: createNodeFileStore(directory),
  };
}
