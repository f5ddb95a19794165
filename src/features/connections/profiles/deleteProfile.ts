import { AppError } from '../../../errors/AppError';
import type { FileStore } from '../../../services/FileStore';
import { removeAiRecords } from '../../../storage/createAiStores';
import type { Stores } from '../../../storage/createStores';
import type { Profile } from '../../../storage/Profile';
import { getSqliteDirectory } from '../sqlite/sqlitePaths';

/** Throws while other profiles tunnel through the profile: without it they would reach a different host. */
export function assertProfileUnused(profiles: readonly Profile[], profileId: string): void {
  const dependents = profiles.filter((profile) => profile.engine !== 'sqlite' && profile.tunnelProfileId === profileId);
  if (dependents.length > 0) {
    const names = dependents.map((profile) => profile.name).join(', ');
    throw new AppError('profileInUse', `${dependents.length} profiles have tunnelProfileId ${profileId}`, { names });
  }
}

function removeProfileRecords(stores: Stores, profileId: string): void {
  stores.history.removeWhere((entry) => entry.profileId === profileId);
  stores.savedQueries.removeWhere((query) => query.profileId === profileId);
  stores.queryDrafts.removeWhere((draft) => draft.profileId === profileId);
  stores.documentDrafts.removeWhere((draft) => draft.profileId === profileId);
  stores.redisDrafts.removeWhere((draft) => draft.profileId === profileId);
  stores.pendingEdits.removeWhere((edit) => edit.profileId === profileId);
  stores.columnPreferences.removeWhere((preference) => preference.profileId === profileId);
  removeAiRecords(stores, profileId);
  stores.profiles.remove(profileId);
}

/** Deletes a profile with its secrets, its SQLite file and every record that belongs to it. */
export async function deleteProfile(context: { files: FileStore; stores: Stores }, profileId: string): Promise<void> {
  const { files, stores } = context;
  const profile = stores.profiles.find(profileId);
  if (!profile) return;
  assertProfileUnused(stores.profiles.getState(), profileId);

  if (profile.engine !== 'sqlite') await stores.profileSecrets.remove(profile.secretRef);
  else if (profile.sqlitePath !== null) await files.delete(getSqliteDirectory(profile.sqlitePath));
  removeProfileRecords(stores, profileId);
}
