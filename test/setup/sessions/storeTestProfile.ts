import { convertToSecrets } from '../../../src/features/connections/form/profileFormValues';
import type { NetworkProfileType } from '../../../src/features/connections/profiles/defaultPorts';
import { saveProfileWithSecrets } from '../../../src/sessions/storedSecrets';
import type { Stores } from '../../../src/storage/createStores';
import type { NetworkProfile } from '../../../src/storage/Profile';
import {
  createTestFormValues,
  createTestProfile,
  type ProfileOfType,
  type TestProfileFields,
} from './createTestProfile';

/** Saves a profile and its secrets as the editor does. It needs no server and trusts no host key. */
export async function storeTestProfile<Type extends NetworkProfileType>(
  stores: Stores,
  type: Type,
  fields: TestProfileFields = {},
): Promise<ProfileOfType<Type>> {
  const profile: NetworkProfile = createTestProfile<NetworkProfileType>(type, fields);
  const secrets = convertToSecrets(createTestFormValues(type, fields));
  return (await saveProfileWithSecrets(stores, profile, secrets)) as ProfileOfType<Type>;
}
