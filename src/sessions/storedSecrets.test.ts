import { createTestServices } from '../../test/setup/createTestServices';
import { storeTestProfile } from '../../test/setup/sessions/storeTestProfile';
import { createStores } from '../storage/createStores';
import type { MongodbProfile } from '../storage/Profile';
import { readProfileSecrets } from './storedSecrets';

async function storeTunneledProfile() {
  const stores = createStores(createTestServices());
  const bastion = await storeTestProfile(stores, 'ssh', { host: 'first.invalid' });
  const fields = { host: 'localhost', password: 's3cret', tunnelProfileId: bastion.id };
  return { stores, bastion, profile: (await storeTestProfile(stores, 'mongodb', fields)) as MongodbProfile };
}

test('a password is kept when its tunnel is renamed', async () => {
  const { stores, bastion, profile } = await storeTunneledProfile();

  stores.profiles.save({ ...bastion, name: 'Renamed' });

  expect(await readProfileSecrets(stores, profile)).toEqual({ password: 's3cret' });
});

test('a password is left out once its tunnel names another host', async () => {
  const { stores, bastion, profile } = await storeTunneledProfile();

  stores.profiles.save({ ...bastion, host: 'second.invalid' });

  expect(await readProfileSecrets(stores, profile)).toEqual({});
});

test.each([
  { host: 'second.invalid' },
  { port: 27018 },
  { tunnelProfileId: null },
  { tunnelProfileId: 'missing' },
  { additionalHosts: [{ host: 'second.invalid', port: 27017 }] },
  { isSrv: true },
])('a password is left out after the change %j', async (change) => {
  const { stores, profile } = await storeTunneledProfile();

  expect(await readProfileSecrets(stores, { ...profile, ...change })).toEqual({});
});

test('a private key is kept for another host', async () => {
  const stores = createStores(createTestServices());
  const profile = await storeTestProfile(stores, 'ssh', { authMethod: 'privateKey', privateKey: 'key' });

  expect(await readProfileSecrets(stores, { ...profile, host: 'second.invalid' })).toEqual({ privateKey: 'key' });
});
