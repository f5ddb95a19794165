import type { FileStore } from '../../../services/FileStore';
import type { Stores } from '../../../storage/createStores';
import type { SqliteProfile } from '../../../storage/Profile';
import { deleteProfile } from '../profiles/deleteProfile';
import { createSqlitePath, getSqliteLocation } from '../sqlite/sqlitePaths';

export const SAMPLE_PROFILE_ID = 'sample';
const SAMPLE_PATH = createSqlitePath('sample', 'shop.db');

interface SampleContext {
  files: FileStore;
  stores: Stores;
}

/** Installs a fresh copy of the sample. An existing one is deleted only after the copy has succeeded. */
export async function restoreSampleDatabase({ files, stores }: SampleContext): Promise<SqliteProfile> {
  const stagedCopy = { directory: 'cache', path: SAMPLE_PATH } as const;
  await files.copySampleDatabase(stagedCopy);
  await deleteProfile({ files, stores }, SAMPLE_PROFILE_ID);
  await files.move(stagedCopy, getSqliteLocation(SAMPLE_PATH));

  const now = new Date().toISOString();
  const profile: SqliteProfile = {
    id: SAMPLE_PROFILE_ID,
    kind: 'database',
    engine: 'sqlite',
    name: 'Sample database',
    environment: null,
    isReadOnly: false,
    sqlitePath: SAMPLE_PATH,
    isSample: true,
    createdAt: now,
    updatedAt: now,
  };
  stores.profiles.save(profile);
  stores.firstLaunch.update({ hasInstalledSample: true });
  return profile;
}

export async function installSampleOnFirstLaunch(context: SampleContext): Promise<void> {
  const { firstLaunch, profiles } = context.stores;
  if (firstLaunch.getState().hasInstalledSample || profiles.find(SAMPLE_PROFILE_ID)) return;
  await restoreSampleDatabase(context);
}
