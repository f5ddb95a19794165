import { createTestProfile } from '../../../../test/setup/sessions/createTestProfile';
import { createTestSessions } from '../../../../test/setup/sessions/createTestSessions';
import { storeTestProfile } from '../../../../test/setup/sessions/storeTestProfile';
import { readProfileSecrets } from '../../../sessions/storedSecrets';
import type { ServerProfile } from '../../../storage/Profile';
import { deleteProfile } from './deleteProfile';
import { duplicateProfile } from './duplicateProfile';
import { serializeProfileFile } from './profileFile';
import { saveProfile } from './saveProfile';
import { exportProfiles, importProfiles } from './transferProfiles';

async function createSavedProfile() {
  const testSessions = createTestSessions();
  const profile = await storeTestProfile(testSessions.stores, 'postgresql', { password: 'first-s3cret' });
  const listSecrets = () => Array.from(testSessions.services.secretStore.secrets.values(), (text) => JSON.parse(text));
  return { ...testSessions, profile, listSecrets };
}

test('saving again replaces the keychain entry', async () => {
  const { profileContext, profile, listSecrets } = await createSavedProfile();

  await saveProfile(profileContext, profile, { password: 'second' });

  expect(listSecrets()).toMatchObject([{ password: 'second' }]);
});

test.each(['secretStore', 'keyValueStore'] as const)(
  'a failing %s leaves the profile and its password',
  async (name) => {
    const { services, stores, profileContext, profile, listSecrets } = await createSavedProfile();
    services[name].setFailing(true);

    await expect(saveProfile(profileContext, { ...profile, host: 'other' }, { password: 'second' })).rejects.toThrow();

    expect(stores.profiles.getState()).toEqual([profile]);
    expect(listSecrets()).toMatchObject([{ password: 'first-s3cret' }]);
  },
);

test('saving a jump host cycle is refused', async () => {
  const { stores, profileContext } = createTestSessions();
  const outer = await storeTestProfile(stores, 'ssh');
  const inner = await storeTestProfile(stores, 'ssh', { tunnelProfileId: outer.id });

  const saving = saveProfile(profileContext, { ...outer, tunnelProfileId: inner.id }, {});

  await expect(saving).rejects.toMatchObject({ code: 'tunnelCycle' });
});

test('deleting a profile leaves none of its data', async () => {
  const { services, stores, profileContext, profile, listSecrets } = await createSavedProfile();
  stores.history.record({ profileId: profile.id, text: 'SELECT 1', durationMs: 1, rowCount: 1, error: null });

  await deleteProfile(profileContext, profile.id);

  expect([...services.keyValueStore.getAllKeys(), ...listSecrets()]).toEqual([]);
});

test('an SSH profile cannot be deleted while a tunnel uses it', async () => {
  const { stores, profileContext } = createTestSessions();
  const bastion = await storeTestProfile(stores, 'ssh');
  await storeTestProfile(stores, 'mysql', { name: 'Billing', tunnelProfileId: bastion.id });

  await expect(deleteProfile(profileContext, bastion.id)).rejects.toMatchObject({ values: { names: 'Billing' } });
});

test('a duplicate keeps its password when the original is deleted', async () => {
  const { stores, profileContext, profile } = await createSavedProfile();

  await duplicateProfile(profileContext, profile, 'Copy');
  await deleteProfile(profileContext, profile.id);

  const duplicate = stores.profiles.getState()[0] as ServerProfile;
  expect(await readProfileSecrets(stores, duplicate)).toEqual({ password: 'first-s3cret' });
});

test('no secret reaches the key-value store or an export', async () => {
  const { services, stores, profileContext } = await createSavedProfile();
  const clientCertificate = { fileName: 'client.pem', pem: 'certificate' };
  await storeTestProfile(stores, 'mysql', { clientCertificate, privateKey: 'key-s3cret' });
  await storeTestProfile(stores, 'ssh', { authMethod: 'privateKey', privateKey: 'key-s3cret', passphrase: 's3cret' });

  await exportProfiles(profileContext);

  const texts = [...services.keyValueStore.values.values(), services.shareSheet.sharedFiles[0]?.text];
  expect(texts).toEqual(Array(4).fill(expect.stringContaining('127.0.0.1')));
  expect(texts.join()).not.toContain('s3cret');
});

describe('import', () => {
  const fileText = serializeProfileFile([createTestProfile('redis', { name: 'Köln' })]);

  test.each(['utf8', 'utf16le'] as const)('reads %s with a byte-order mark', async (encoding) => {
    const { services, stores, profileContext } = createTestSessions();
    services.documentPicker.queueFile({ name: 'profiles.json', content: Buffer.from(`\ufeff${fileText}`, encoding) });

    await importProfiles(profileContext);

    expect(stores.profiles.getState()).toMatchObject([{ name: 'Köln' }]);
  });

  test.each([
    ['invalidProfileFile', { content: fileText.slice(0, -10) }],
    ['unreadableTextFile', { content: Buffer.from(fileText, 'latin1') }],
    ['fileTooLarge', { content: fileText, byteCount: 11 * 1024 ** 2 }],
    ['fileTooLarge', { content: fileText.padEnd(11 * 1024 ** 2), byteCount: null }],
  ])('changes nothing when it fails with %s', async (code, file) => {
    const { services, stores, profileContext } = createTestSessions();
    services.documentPicker.queueFile({ name: 'profiles.json', ...file });

    await expect(importProfiles(profileContext)).rejects.toMatchObject({ code });

    expect(stores.profiles.getState()).toEqual([]);
  });
});
