import { z } from 'zod';
import { AppError } from '../../../errors/AppError';
import { assertValidSshRoutes } from '../../../sessions/getSshRoute';
import {
  mongodbProfileSchema,
  type Profile,
  singleHostProfileSchema,
  sqliteProfileSchema,
  sshProfileSchema,
} from '../../../storage/Profile';

const FILE_FORMAT = 'database-ssh-workbench-profiles';
const FILE_VERSION = 1;
const MAX_PROFILE_COUNT = 2000;

const TIMESTAMPS = { createdAt: true, updatedAt: true } as const;

/** Parsing drops every field that refers to this device, on export and on import alike. */
const entrySchema = z.discriminatedUnion('engine', [
  singleHostProfileSchema.omit({ ...TIMESTAMPS, secretRef: true }),
  mongodbProfileSchema.omit({ ...TIMESTAMPS, secretRef: true }),
  sshProfileSchema.omit({ ...TIMESTAMPS, secretRef: true }),
  sqliteProfileSchema.omit({ ...TIMESTAMPS, sqlitePath: true, isSample: true }),
]);

const headerSchema = z.looseObject({ format: z.literal(FILE_FORMAT), version: z.int().positive() });

type ProfileEntry = z.infer<typeof entrySchema>;

export function serializeProfileFile(profiles: readonly Profile[]): string {
  const entries = profiles.map((profile) => entrySchema.parse(profile));
  return `${JSON.stringify({ format: FILE_FORMAT, version: FILE_VERSION, profiles: entries }, null, 2)}\n`;
}

function parseHeader(text: string): z.infer<typeof headerSchema> {
  try {
    return headerSchema.parse(JSON.parse(text));
  } catch {
    throw new AppError('invalidProfileFile', `text must be a JSON object with format ${FILE_FORMAT} and a version`);
  }
}

function createEntryError(index: number, field: string): AppError {
  return new AppError('invalidProfileEntry', `profiles[${index}].${field} is invalid`, { position: index + 1, field });
}

function parseEntries(text: string): ProfileEntry[] {
  const { version, profiles } = parseHeader(text);
  if (version > FILE_VERSION) {
    throw new AppError('profileFileTooNew', `version must be at most ${FILE_VERSION}, received ${version}`);
  }
  if (!Array.isArray(profiles)) throw new AppError('invalidProfileFile', 'profiles must be an array');
  if (profiles.length > MAX_PROFILE_COUNT) {
    throw new AppError('tooManyProfiles', `profiles has ${profiles.length} entries`, { limit: MAX_PROFILE_COUNT });
  }
  return profiles.map((entry, index) => {
    const { data, error } = entrySchema.safeParse(entry);
    if (error) throw createEntryError(index, error.issues[0]?.path.join('.') || 'engine');
    return data;
  });
}

/**
 * Returns the file's profiles with new ids and no secrets. Tunnel links resolve only within the file,
 * so an imported profile never reaches a host through an SSH login that is already on the device.
 */
export function parseProfileFile(text: string, createUuid: () => string): Profile[] {
  const entries = parseEntries(text);
  const newIds = new Map<string, string>();
  entries.forEach(({ id }, index) => {
    if (newIds.has(id)) throw createEntryError(index, 'id');
    newIds.set(id, createUuid());
  });
  const getNewId = (id: string): string => newIds.get(id) ?? id;
  const now = new Date().toISOString();

  const profiles = entries.map((entry): Profile => {
    const metadata = { id: getNewId(entry.id), createdAt: now, updatedAt: now };
    if (entry.engine === 'sqlite') return { ...entry, ...metadata, sqlitePath: null, isSample: false };
    const tunnelProfileId = entry.tunnelProfileId === null ? null : getNewId(entry.tunnelProfileId);
    return { ...entry, ...metadata, secretRef: null, tunnelProfileId };
  });
  assertValidSshRoutes(profiles);
  return profiles;
}
