import * as v from 'valibot';
import { AppError } from '../../../errors/AppError';
import { assertValidSshRoutes } from '../../../sessions/getSshRoute';
import {
  mongodbProfileSchema,
  type Profile,
  singleHostProfileSchema,
  sqliteProfileSchema,
  sshProfileSchema,
} from '../../../storage/Profile';
import { positiveIntegerSchema } from '../../../storage/scalarSchemas';

const FILE_FORMAT = 'database-ssh-workbench-profiles';
const FILE_VERSION = 1;
const MAX_PROFILE_COUNT = 2000;

const TIMESTAMPS = ['createdAt', 'updatedAt'] as const;

/** Parsing drops every field that refers to this device, on export and on import alike. */
const entrySchema = v.variant('engine', [
  v.omit(singleHostProfileSchema, [...TIMESTAMPS, 'secretRef']),
  v.omit(mongodbProfileSchema, [...TIMESTAMPS, 'secretRef']),
  v.omit(sshProfileSchema, [...TIMESTAMPS, 'secretRef']),
  v.omit(sqliteProfileSchema, [...TIMESTAMPS, 'sqlitePath', 'isSample']),
]);

const headerSchema = v.looseObject({ format: v.literal(FILE_FORMAT), version: positiveIntegerSchema });

type ProfileEntry = v.InferOutput<typeof entrySchema>;

export function serializeProfileFile(profiles: readonly Profile[]): string {
  const entries = profiles.map((profile) => v.parse(entrySchema, profile));
  return `${JSON.stringify({ format: FILE_FORMAT, version: FILE_VERSION, profiles: entries }, null, 2)}\n`;
}

function parseHeader(text: string): v.InferOutput<typeof headerSchema> {
  try {
    return v.parse(headerSchema, JSON.parse(text));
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
    const result = v.safeParse(entrySchema, entry);
    if (!result.success) throw createEntryError(index, v.getDotPath(result.issues[0]) ?? 'engine');
    return result.output;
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
