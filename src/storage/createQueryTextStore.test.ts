import { setImmediate as waitForKeychain } from 'node:timers/promises';
import * as v from 'valibot';
import { createTestKeyValueStore } from '../../test/setup/services/createTestKeyValueStore';
import { createTestSecretStore } from '../../test/setup/services/createTestSecretStore';
import { createQueryTextStore } from './createQueryTextStore';
import { RecordStorage } from './RecordStorage';

async function saveTextWithPassword() {
  const keyValueStore = createTestKeyValueStore();
  const secretStore = createTestSecretStore();
  const schema = v.object({ id: v.string(), text: v.string() });
  const openStore = () => createQueryTextStore(new RecordStorage(keyValueStore), secretStore, 'queries', schema);
  const store = openStore();
  store.save({ id: 'a', text: 'AUTH hunter2' }, 'AUTH ***');
  await waitForKeychain();

  async function readTextAfterRestart() {
    await waitForKeychain();
    const restartedStore = openStore();
    await waitForKeychain();
    return restartedStore.find('a')?.text;
  }
  return { store, keyValueStore, secretStore, readTextAfterRestart };
}

test('the key-value store gets no password', async () => {
  const { keyValueStore } = await saveTextWithPassword();

  expect([...keyValueStore.values.values()]).toEqual([expect.not.stringContaining('hunter2')]);
});

test('the full text survives a restart', async () => {
  const { readTextAfterRestart } = await saveTextWithPassword();

  expect(await readTextAfterRestart()).toBe('AUTH hunter2');
});

test('a failed keychain write leaves the latest masked text, not an older full one', async () => {
  const { store, secretStore, readTextAfterRestart } = await saveTextWithPassword();
  jest.spyOn(secretStore, 'setSecret').mockRejectedValue(new Error('the keychain is full'));

  store.save({ id: 'a', text: 'AUTH hunter2\nPING' }, 'AUTH ***\nPING');

  expect(await readTextAfterRestart()).toBe('AUTH ***\nPING');
});

test('deleting the password from the text deletes the keychain entry', async () => {
  const { store, secretStore } = await saveTextWithPassword();

  store.save({ id: 'a', text: 'PING' }, 'PING');
  await waitForKeychain();

  expect(secretStore.secrets.size).toBe(0);
});

test('removing the record deletes the keychain entry', async () => {
  const { store, secretStore } = await saveTextWithPassword();

  store.remove('a');
  await waitForKeychain();

  expect(secretStore.secrets.size).toBe(0);
});
