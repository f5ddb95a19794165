import { readProfileSecrets } from '../../../sessions/storedSecrets';
import type { Profile } from '../../../storage/Profile';
import type { ProfileContext } from '../ProfileContext';
import { stageSqliteCopy } from '../sqlite/sqliteFiles';
import { saveProfile } from './saveProfile';

/** The duplicate gets its own keychain entry or SQLite file, so deleting either profile leaves the other intact. */
export async function duplicateProfile(context: ProfileContext, profile: Profile, name: string): Promise<void> {
  const now = new Date().toISOString();
  const metadata = { id: context.createUuid(), name, createdAt: now, updatedAt: now };
  if (profile.engine === 'sqlite') {
    const sqlitePath = profile.sqlitePath && (await stageSqliteCopy(context, profile.sqlitePath));
    await saveProfile(context, { ...profile, ...metadata, sqlitePath, isSample: false }, null);
  } else {
    const secrets = await readProfileSecrets(context.stores, profile);
    await saveProfile(context, { ...profile, ...metadata }, secrets);
  }
}
