import { readProfileSecrets } from '../../../sessions/storedSecrets';
import type { ProfileContext } from '../ProfileContext';
import { getSqliteLocation } from '../sqlite/sqlitePaths';
import type { ProfileFormValues } from './profileFormSchema';
import { convertToFormValues } from './profileFormValues';

/** Returns a saved profile with its secrets. A SQLite file that no longer exists counts as not chosen. */
export async function loadFormValues({ stores, files }: ProfileContext, profileId: string): Promise<ProfileFormValues> {
  const profile = stores.profiles.find(profileId);
  if (!profile) throw new Error(`profileId must name a saved profile, received ${profileId}`);
  if (profile.engine !== 'sqlite') return convertToFormValues(profile, await readProfileSecrets(stores, profile));

  const hasFile = profile.sqlitePath !== null && (await files.getSize(getSqliteLocation(profile.sqlitePath))) !== null;
  return convertToFormValues(hasFile ? profile : { ...profile, sqlitePath: null }, null);
}
