import { saveFakeProvider } from '../../../../dev/ai/saveFakeProvider';
import { createTestServices } from '../../../../test/setup/createTestServices';
import { createStores } from '../../../storage/createStores';
import { readApiKey } from './providerRecords';

async function createSavedProvider() {
  const services = createTestServices();
  const stores = createStores(services);
  await saveFakeProvider(stores, { apiKey: 'first' });
  return { services, stores, listSecrets: () => [...services.secretStore.secrets.values()] };
}

test('saving again replaces the keychain entry', async () => {
  const { stores, listSecrets } = await createSavedProvider();

  await saveFakeProvider(stores, { apiKey: 'second' });

  expect(listSecrets()).toEqual(['{"password":"second"}']);
});

test('a failed save leaves only the previous key', async () => {
  const { services, stores, listSecrets } = await createSavedProvider();
  services.keyValueStore.setFailing(true);

  await expect(saveFakeProvider(stores, { apiKey: 'second' })).rejects.toThrow();

  expect(listSecrets()).toEqual(['{"password":"first"}']);
});

test('a save succeeds when the previous key cannot be deleted', async () => {
  const { services, stores } = await createSavedProvider();
  jest.spyOn(services.secretStore, 'deleteSecret').mockRejectedValue(new Error('keychain is unavailable'));

  const provider = await saveFakeProvider(stores, { apiKey: 'second' });

  expect(await readApiKey(stores, provider)).toBe('second');
});
