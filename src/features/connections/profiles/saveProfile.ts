import { getSshRoute } from '../../../sessions/getSshRoute';
import { saveProfileWithSecrets } from '../../../sessions/storedSecrets';
import type { ProfileSecrets } from '../../../storage/createProfileSecretStore';
import type { Profile, SqliteProfile } from '../../../storage/Profile';
import type { ProfileContext } from '../ProfileContext';
import { createSqlitePath, getSqliteFileName, getSqliteLocation, isStagedPath } from '../sqlite/sqlitePaths';

async function saveSqliteProfile({ files, stores, createUuid }: ProfileContext, profile: SqliteProfile): Promise<void> {
  const stagedPath = profile.sqlitePath;
  if (stagedPath === null || !isStagedPath(stagedPath)) return stores.profiles.save(profile);

  const sqlitePath = createSqlitePath(createUuid(), getSqliteFileName(stagedPath));
  await files.move(getSqliteLocation(stagedPath), getSqliteLocation(sqlitePath));
  try {
    stores.profiles.save({ ...profile, sqlitePath });
  } catch (error) {
    await files.move(getSqliteLocation(sqlitePath), getSqliteLocation(stagedPath));
    throw error;
  }
}

export async function saveProfile(
  context: ProfileContext,
  profile: Profile,
  secrets: ProfileSecrets | null,
): Promise<void> {
  if (profile.engine === 'sqlite') return saveSqliteProfile(context, profile);
  // Throws for a missing tunnel or a cycle.
  getSshRoute(profile, context.stores.profiles.getState());
  await saveProfileWithSecrets(context.stores, profile, secrets);
}
