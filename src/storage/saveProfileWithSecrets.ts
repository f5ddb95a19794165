import type { ProfileSecrets } from './createProfileSecretStore';
import type { Stores } from './createStores';
import type { NetworkProfile } from './Profile';

/**
 * Saves both or neither. The secrets go under a new keychain key, and the previous key is deleted last,
 * so a failure never leaves a host paired with the password of another.
 */
export async function saveProfileWithSecrets<SavedProfile extends NetworkProfile>(
  { profiles, profileSecrets }: Pick<Stores, 'profiles' | 'profileSecrets'>,
  profile: SavedProfile,
  secrets: ProfileSecrets | null,
): Promise<SavedProfile> {
  const previousProfile = profiles.find(profile.id);
  const savedProfile = { ...profile, secretRef: secrets && (await profileSecrets.add(secrets)) };
  let unusedSecretRef = savedProfile.secretRef;
  try {
    profiles.save(savedProfile);
    unusedSecretRef = previousProfile && previousProfile.engine !== 'sqlite' ? previousProfile.secretRef : null;
  } finally {
    // No profile refers to this entry, so failing to delete it does not change the outcome of the save.
    await Promise.allSettled([profileSecrets.remove(unusedSecretRef)]);
  }
  return savedProfile;
}
