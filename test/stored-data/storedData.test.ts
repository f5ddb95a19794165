import { readApiKey } from '../../src/features/ai/providers/providerRecords';
import { readProfileSecrets } from '../../src/sessions/storedSecrets';
import { createStores } from '../../src/storage/createStores';
import { getEndpointId } from '../../src/storage/createTrustStores';
import type { NetworkProfile } from '../../src/storage/Profile';
import { createTestKeyValueStore } from '../setup/services/createTestKeyValueStore';
import { createTestSecretStore } from '../setup/services/createTestSecretStore';
import { waitUntil } from '../setup/waitUntil';
// The text that this release leaves on a device. Add the records of a new store, but never change an existing one.
import releaseData from './release-1.0.0.json';

type StoredTexts = Record<keyof typeof releaseData, Record<string, string>>;

const FRESH_INSTALL: StoredTexts = { keyValueStore: {}, secretStore: {} };

function openStoredTexts(texts: StoredTexts) {
  const keyValueStore = createTestKeyValueStore();
  const secretStore = createTestSecretStore();
  for (const [key, text] of Object.entries(texts.keyValueStore)) keyValueStore.values.set(key, text);
  for (const [key, text] of Object.entries(texts.secretStore)) secretStore.secrets.set(key, text);
  return { keyValueStore, stores: createStores({ keyValueStore, secretStore, createUuid: () => 'unused' }) };
}

/** Returns the object of a value store or the items of a collection, read without the app's code. */
function parseFixtureState(storeName: string): object {
  const texts: Record<string, string> = releaseData.keyValueStore;
  if (storeName in texts) return JSON.parse(texts[storeName]!).data;
  const entries = Object.entries(texts).filter(([key]) => key.startsWith(`${storeName}/`));
  return entries.map(([, text]) => JSON.parse(text).data.item);
}

const { profileSecrets, unreadableRecords, ...recordStores } = openStoredTexts(FRESH_INSTALL).stores;

describe.each(Object.keys(recordStores) as (keyof typeof recordStores)[])('the %s store', (storeName) => {
  test('has a record in the fixture', () => {
    expect(parseFixtureState(storeName)).not.toEqual([]);
  });

  test('reads every stored field', () => {
    const { stores } = openStoredTexts(releaseData);

    expect(stores[storeName].getState()).toMatchObject(parseFixtureState(storeName));
  });
});

test('opening the stores changes no stored text', () => {
  const { keyValueStore } = openStoredTexts(releaseData);

  expect(Object.fromEntries(keyValueStore.values)).toEqual(releaseData.keyValueStore);
});

test('a record that was set aside is still listed', () => {
  const { stores } = openStoredTexts(releaseData);

  expect(stores.unreadableRecords.getState()).toEqual([
    { key: 'unreadable/0/snippets/damaged', text: '{"version":1,"data":' },
  ]);
});

test.each([
  ['bastion', { password: 'ssh-password', privateKey: 'private-key-text', passphrase: 'key-passphrase' }],
  ['orders', { password: 'orders-password' }],
  ['events', { password: 'events-password' }],
])('the profile %s finds its secrets', async (profileId, expected) => {
  const { stores } = openStoredTexts(releaseData);

  expect(await readProfileSecrets(stores, stores.profiles.find(profileId) as NetworkProfile)).toEqual(expected);
});

test('the AI provider finds its key', async () => {
  const { stores } = openStoredTexts(releaseData);

  expect(await readApiKey(stores, stores.aiProviders.find('cloud')!)).toBe('api-key');
});

test('a masked draft gets its password back from the keychain', async () => {
  const { stores } = openStoredTexts(releaseData);
  const maskedText = stores.queryDrafts.find('draft-1')?.text;

  await waitUntil(() => stores.queryDrafts.find('draft-1')?.text !== maskedText);

  expect(stores.queryDrafts.find('draft-1')?.text).toBe("ALTER ROLE app PASSWORD 'new-password'");
});

test.each([
  ['knownHosts', { host: 'bastion.example', port: 22, route: [] as string[] }, 'SHA256:host-key'],
  ['pinnedCertificates', { host: 'localhost', port: 5432, route: ['bastion.example:22'] as string[] }, '51:8F:A4'],
] as const)('%s finds the fingerprint of its endpoint', (storeName, endpoint, expected) => {
  const { stores } = openStoredTexts(releaseData);

  expect(stores[storeName].find(getEndpointId(endpoint))?.fingerprintSha256).toBe(expected);
});
