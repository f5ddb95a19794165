import { randomUUID } from 'node:crypto';
import type { ProfileFormValues } from '../../../src/features/connections/form/profileFormSchema';
import { convertToProfile, createFormValues } from '../../../src/features/connections/form/profileFormValues';
import type { ProfileType, ServerProfile, SqliteProfile, SshProfile } from '../../../src/storage/Profile';

export type ProfileOfType<Type extends ProfileType> = Type extends 'ssh'
  ? SshProfile
  : Type extends 'sqlite'
    ? SqliteProfile
    : ServerProfile;

/** The fields of the profile editor. Those left out keep the editor's defaults. */
export type TestProfileFields = Partial<Omit<ProfileFormValues, 'type' | 'port'>> & { id?: string; port?: number };

export function createTestFormValues(type: ProfileType, fields: TestProfileFields = {}): ProfileFormValues {
  return { ...createFormValues(type), name: 'Test', host: '127.0.0.1', ...fields, port: String(fields.port ?? '') };
}

/** Returns the profile that the editor makes of `fields`, without saving it. */
export function createTestProfile<Type extends ProfileType>(
  type: Type,
  fields: TestProfileFields = {},
): ProfileOfType<Type> {
  const timestamp = '2026-01-01T00:00:00.000Z';
  const metadata = { id: fields.id ?? randomUUID(), createdAt: timestamp, updatedAt: timestamp };
  return convertToProfile(createTestFormValues(type, fields), metadata) as ProfileOfType<Type>;
}
