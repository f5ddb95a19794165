import type { ProfileSecrets } from '../storage/createProfileSecretStore';
import type { Stores } from '../storage/createStores';
import { getEndpointId } from '../storage/createTrustStores';
import { formatAddress } from '../storage/formatAddress';
import type { NetworkProfile } from '../storage/Profile';
import { getSshRoute } from './getSshRoute';
import { switchSecretRef } from './switchSecretRef';

type SecretStores = Pick<Stores, 'profiles' | 'profileSecrets'>;

/** Equals no list of addresses, so a profile with a missing hop can be edited but gets no saved password. */
const BROKEN_ROUTE = ['unknown'];

function getSavedRoute({ profiles }: SecretStores, profile: NetworkProfile): string[] {
  try {
    return getSshRoute(profile, profiles.getState()).map(formatAddress);
  } catch {
    return BROKEN_ROUTE;
  }
}

/** Identifies the hosts that receive the password. It includes the route, which decides what `localhost` means. */
function getServerId(profile: NetworkProfile, route: string[]): string {
  const isMongodb = profile.engine === 'mongodb';
  const addresses = isMongodb ? [profile, ...profile.additionalHosts] : [profile];
  const endpointIds = addresses.map(({ host, port }) => getEndpointId({ host, port, route })).join(',');
  return isMongodb && profile.isSrv ? `srv ${endpointIds}` : endpointIds;
}

/** Returns null when nothing is stored. A password that was saved for another server is left out. */
export async function readProfileSecrets(
  stores: SecretStores,
  profile: NetworkProfile,
  route = getSavedRoute(stores, profile),
): Promise<ProfileSecrets | null> {
  const entry = await stores.profileSecrets.read(profile.secretRef);
  if (entry === null) return null;
  // A private key and its passphrase never leave the device, so they serve any server.
  const { serverId, password, ...keySecrets } = entry;
  return password !== undefined && serverId === getServerId(profile, route) ? { password, ...keySecrets } : keySecrets;
}

/** Saves both or neither: the secrets go under a new keychain key, and the previous key is deleted last. */
export async function saveProfileWithSecrets<SavedProfile extends NetworkProfile>(
  stores: SecretStores,
  profile: SavedProfile,
  secrets: ProfileSecrets | null,
  route = getSavedRoute(stores, profile),
): Promise<SavedProfile> {
  const { profiles, profileSecrets } = stores;
  const secretRef = secrets && (await profileSecrets.add({ ...secrets, serverId: getServerId(profile, route) }));
  const previousProfile = profiles.find(profile.id);
  const previousSecretRef = previousProfile && previousProfile.engine !== 'sqlite' ? previousProfile.secretRef : null;
  const savedProfile = { ...profile, secretRef };
  await switchSecretRef(profileSecrets, { previousSecretRef, secretRef }, () => profiles.save(savedProfile));
  return savedProfile;
}
