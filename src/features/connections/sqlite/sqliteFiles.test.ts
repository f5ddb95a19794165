import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_DATABASE_PATH } from '../../../../test/setup/createNodeFileStore';
import { createSqliteDatabase } from '../../../../test/setup/createSqliteDatabase';
import { createTemporaryDirectory } from '../../../../test/setup/createTemporaryDirectory';
import { createTestProfile } from '../../../../test/setup/sessions/createTestProfile';
import { createTestSessions, type TestSessions } from '../../../../test/setup/sessions/createTestSessions';
import { queryRows } from '../../../../test/setup/sessions/queryRows';
import type { SqliteProfile } from '../../../storage/Profile';
import { deleteProfile } from '../profiles/deleteProfile';
import { duplicateProfile } from '../profiles/duplicateProfile';
import { saveProfile } from '../profiles/saveProfile';
import { shareSqliteFile, stageNewSqliteFile, stagePickedSqliteFile } from './sqliteFiles';
import { STAGING_DIRECTORY } from './sqlitePaths';

async function saveStagedFile({ profileContext, stores }: TestSessions, sqlitePath: string | null) {
  await saveProfile(profileContext, createTestProfile('sqlite', { sqlitePath }), null);
  return stores.profiles.getState()[0] as SqliteProfile;
}

async function openNewDatabase(name = 'notes') {
  const testSessions = createTestSessions();
  const profile = await saveStagedFile(testSessions, await stageNewSqliteFile(testSessions.profileContext, name));
  return { ...testSessions, profile, session: await testSessions.openSession(profile) };
}

test('a picked file opens from the app’s own copy', async () => {
  const testSessions = createTestSessions();
  testSessions.services.documentPicker.queueFile({ name: 'shop', content: readFileSync(SAMPLE_DATABASE_PATH) });

  const profile = await saveStagedFile(testSessions, await stagePickedSqliteFile(testSessions.profileContext));

  const { browse } = await testSessions.openSession(profile);
  expect(await queryRows(browse, 'SELECT min(id) FROM customers')).toEqual([['1']]);
});

test('a file that is not a database is refused and leaves no copy', async () => {
  const { services, profileContext } = createTestSessions();
  services.documentPicker.queueFile({ name: 'notes.db', content: 'id,name\n1,Ada\n' });

  await expect(stagePickedSqliteFile(profileContext)).rejects.toMatchObject({ code: 'notADatabase' });

  expect(readdirSync(services.files.getAbsolutePath(STAGING_DIRECTORY))).toEqual([]);
});

test('the stored path is relative and stays in its own directory', async () => {
  const { profile } = await openNewDatabase('../../notes');

  expect(profile.sqlitePath).toMatch(/^databases\/[\w-]+\/_\.\._notes\.sqlite$/);
});

test('a new database has the SQLite header', async () => {
  const { services, profileContext, profile } = await openNewDatabase();

  await shareSqliteFile(profileContext, profile.sqlitePath!);

  expect(services.shareSheet.sharedFiles[0]?.text).toMatch(/^SQLite format 3/);
});

test('the shared file includes rows that were only in the write-ahead log', async () => {
  const { services, profileContext, profile, session } = await openNewDatabase();
  await queryRows(session.editor, 'PRAGMA journal_mode = WAL');
  await queryRows(session.editor, "CREATE TABLE notes AS SELECT 'kept' AS body");

  await shareSqliteFile(profileContext, profile.sqlitePath!);

  const path = join(createTemporaryDirectory(), 'received.db');
  writeFileSync(path, services.shareSheet.sharedFiles[0]!.bytes);
  expect(await (await createSqliteDatabase(path)).runSql('SELECT body FROM notes')).toEqual([['kept']]);
});

test('a duplicate keeps its rows when the original is deleted', async () => {
  const { stores, profileContext, profile, session, openSession } = await openNewDatabase();
  await queryRows(session.editor, "CREATE TABLE notes AS SELECT 'kept' AS body");

  await duplicateProfile(profileContext, profile, 'Copy');
  await deleteProfile(profileContext, profile.id);

  const { browse } = await openSession(stores.profiles.getState()[0] as SqliteProfile);
  expect(await queryRows(browse, 'SELECT body FROM notes')).toEqual([['kept']]);
});
