import { createTestSessions } from '../../../../test/setup/sessions/createTestSessions';
import { queryRows } from '../../../../test/setup/sessions/queryRows';
import { deleteProfile } from '../profiles/deleteProfile';
import { installSampleOnFirstLaunch, restoreSampleDatabase, SAMPLE_PROFILE_ID } from './sampleDatabase';

async function createChangedSample() {
  const testSessions = createTestSessions();
  const profile = await restoreSampleDatabase(testSessions.profileContext);
  const session = await testSessions.openSession(profile);
  await queryRows(session.editor, 'CREATE TABLE own_table(id INT)');
  await session.close();

  async function listOwnTables() {
    const { browse } = await testSessions.openSession(profile);
    return queryRows(browse, "SELECT name FROM sqlite_schema WHERE name = 'own_table'");
  }
  return { ...testSessions, listOwnTables };
}

test('a deleted sample is not installed again at the next launch', async () => {
  const { stores, profileContext } = createTestSessions();
  await installSampleOnFirstLaunch(profileContext);
  await deleteProfile(profileContext, SAMPLE_PROFILE_ID);

  await installSampleOnFirstLaunch(profileContext);

  expect(stores.profiles.getState()).toEqual([]);
});

test('a later launch keeps changes to the sample', async () => {
  const { profileContext, listOwnTables } = await createChangedSample();

  await installSampleOnFirstLaunch(profileContext);

  expect(await listOwnTables()).toEqual([['own_table']]);
});

test('restoring undoes changes to the sample', async () => {
  const { profileContext, listOwnTables } = await createChangedSample();

  await restoreSampleDatabase(profileContext);

  expect(await listOwnTables()).toEqual([]);
});

test('restoring on a full disk keeps the existing sample', async () => {
  const { services, profileContext, listOwnTables } = await createChangedSample();
  services.files.setFreeByteCount(0);

  await expect(restoreSampleDatabase(profileContext)).rejects.toThrow('ENOSPC');

  expect(await listOwnTables()).toEqual([['own_table']]);
});
